import { onDemand } from '@/components/layout';

export { DriverField } from './components/DriverField';
export { DriverSheet } from './components/DriverSheet';
export { Pane } from './components/Pane';
export { useParkPeriod } from './hooks/useParkPeriod';

// The cash desk imports this file for its driver field, and must not bring the screens with it.
export const FleetScreen = onDemand(async () => (await import('./screens/FleetScreen')).FleetScreen);
export const DriverScreen = onDemand(async () => (await import('./screens/DriverScreen')).DriverScreen);
