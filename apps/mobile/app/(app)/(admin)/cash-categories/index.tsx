export { CategoriesScreen as default } from '@/features/cash';
