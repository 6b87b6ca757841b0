export { ReceiptsScreen as default } from '@/features/sales';
