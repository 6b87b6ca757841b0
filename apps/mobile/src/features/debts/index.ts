export { DebtTermsFields, useBlankTerms } from './components/DebtTermsFields';
export { DebtScreen } from './screens/DebtScreen';
export { DebtsScreen } from './screens/DebtsScreen';
