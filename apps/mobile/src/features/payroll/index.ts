export { KpiElementsScreen } from './screens/KpiElementsScreen';
export { PayrollScreen } from './screens/PayrollScreen';
