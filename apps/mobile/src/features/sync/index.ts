export { SyncStatusLine } from './components/SyncStatusLine';
export { OtherTabScreen } from './screens/OtherTabScreen';
export { SyncScreen } from './screens/SyncScreen';
