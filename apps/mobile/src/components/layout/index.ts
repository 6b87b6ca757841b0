export * from './List';
export * from './onDemand';
export * from './Screen';
export * from './TopBar';
export * from './useEditor';
