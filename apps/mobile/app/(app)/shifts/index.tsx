export { ShiftsScreen as default } from '@/features/reports';
