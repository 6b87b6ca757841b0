export { StartingTab as default } from '@/features/home';
