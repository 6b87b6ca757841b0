export { AdminStack as default } from '@/features/home';
