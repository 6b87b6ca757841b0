export { SetPinScreen as default } from '@/features/auth';
