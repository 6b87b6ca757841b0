export { SetupGuide } from './components/SetupGuide';
