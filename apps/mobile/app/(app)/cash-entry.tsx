export { ForgottenEntryScreen as default } from '@/features/cash';
