export { StaffScreen } from './screens/StaffScreen';
