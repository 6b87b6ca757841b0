export { BranchesScreen } from './screens/BranchesScreen';
