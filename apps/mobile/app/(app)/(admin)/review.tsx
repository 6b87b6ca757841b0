export { ReviewScreen as default } from '@/features/reports';
