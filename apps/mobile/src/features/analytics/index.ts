export { AnalyticsScreen } from './screens/AnalyticsScreen';
