export { BranchTitle } from './components/BranchTitle';
export { ShiftCard, ShiftChip } from './components/ShiftStatus';
export { ShiftGate } from './components/ShiftGate';
