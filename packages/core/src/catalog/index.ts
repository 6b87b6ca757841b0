export * from './claims.ts';
export * from './contract.ts';
export * from './shelf.ts';
export * from './transfer.ts';
export * from './grid.ts';
export { indexRow, type IndexedRow, type ShelfProduct } from './shelf-row.ts';
