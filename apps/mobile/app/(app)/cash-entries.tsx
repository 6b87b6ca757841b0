export { EntriesScreen as default } from '@/features/cash';
