export * from './drawer';
export * from './RecordPills';
export * from './VoidSheet';
