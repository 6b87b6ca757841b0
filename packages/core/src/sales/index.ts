export * from './cart.ts';
export * from './contract.ts';
export * from './returns.ts';
export * from './sale.ts';
