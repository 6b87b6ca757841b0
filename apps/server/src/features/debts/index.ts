export { debts } from './routes.ts';
export { insertDebt, insertPayment, refreshBalance } from './service.ts';
export { findDebt, paymentsOf, toDebtPayment, toDebtRecord } from './store.ts';
