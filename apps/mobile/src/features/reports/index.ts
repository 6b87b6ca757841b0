export { TodayByBranch } from './components/TodayByBranch';
export { useWaitingCount } from './hooks/useReviewQueue';
export { RecordsScreen } from './screens/RecordsScreen';
export { ReportScreen } from './screens/ReportScreen';
export { ReviewScreen } from './screens/ReviewScreen';
export { ShiftsScreen } from './screens/ShiftsScreen';
