export { RoomsScreen as default } from '@/features/chat';
