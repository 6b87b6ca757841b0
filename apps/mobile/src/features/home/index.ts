export { AppRoot } from './screens/AppRoot';
export { HomeTabs, StartingTab } from './screens/HomeTabs';
export { MenuScreen } from './screens/MenuScreen';
export { AdminStack, NoSuchPage, SignedInStack } from './screens/stacks';
