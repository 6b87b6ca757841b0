export { PaymeReceiptScreen } from './screens/PaymeReceiptScreen';
export { PaymeScreen } from './screens/PaymeScreen';
