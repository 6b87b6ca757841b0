export { ReceiptsScreen } from './screens/ReceiptsScreen';
export { SaleScreen } from './screens/SaleScreen';
export { SalesScreen } from './screens/SalesScreen';
export { ScannerScreen } from './screens/ScannerScreen';
