import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 760;

export const useIsWide = (): boolean => useWindowDimensions().width >= TABLET_WIDTH;
