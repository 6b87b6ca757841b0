export { ColleaguesScreen as default } from '@/features/chat';
