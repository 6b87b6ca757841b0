export { BoardScreen } from './screens/BoardScreen';
export { TaskScreen } from './screens/TaskScreen';
