export * from './List';
export * from './ListCell';
export * from './onDemand';
export * from './Screen';
export * from './TopBar';
export * from './useEditor';
