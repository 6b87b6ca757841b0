export { DebtScreen as default } from '@/features/debts';
