export { CameraGridScreen } from './screens/CameraGridScreen';
export { LiveScreen } from './screens/LiveScreen';
export { RecognitionsScreen } from './screens/RecognitionsScreen';
export { RecordingsScreen } from './screens/RecordingsScreen';
