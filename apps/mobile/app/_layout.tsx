import '../global.css';

export { AppRoot as default } from '@/features/home';
