export { ScannerScreen as default } from '@/features/sales';
