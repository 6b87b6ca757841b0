export { MenuScreen as default } from '@/features/home';
