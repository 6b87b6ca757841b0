export * from './useAction';
export * from './useFormat';
export * from './useIsWide';
