export { CategoryScreen as default } from '@/features/cash';
