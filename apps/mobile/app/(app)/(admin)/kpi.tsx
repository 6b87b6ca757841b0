export { KpiElementsScreen as default } from '@/features/payroll';
