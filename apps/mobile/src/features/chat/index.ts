export { useUnreadMessages } from './hooks/useUnreadMessages';
export { ColleaguesScreen } from './screens/ColleaguesScreen';
export { RoomScreen } from './screens/RoomScreen';
export { RoomsScreen } from './screens/RoomsScreen';
