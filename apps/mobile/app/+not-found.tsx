export { NoSuchPage as default } from '@/features/home';
