export { CashScreen as default } from '@/features/cash';
