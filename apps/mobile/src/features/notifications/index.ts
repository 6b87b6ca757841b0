export { Bell } from './components/Bell';
export { PushHost } from './components/PushHost';
export { useReadOnSight } from './hooks/useFeed';
export { useOpenTapped } from './hooks/useOpenTapped';
export { NotificationsScreen } from './screens/NotificationsScreen';
