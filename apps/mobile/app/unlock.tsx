export { UnlockScreen as default } from '@/features/auth';
