export { useStarterSet } from './hooks/useStarterSet';
export { CashScreen, ForgottenEntryScreen } from './screens/CashScreen';
export { CategoriesScreen } from './screens/CategoriesScreen';
export { CategoryScreen } from './screens/CategoryScreen';
export { EntriesScreen } from './screens/EntriesScreen';
