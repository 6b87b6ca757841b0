export { sales } from './routes.ts';
export { toCartRemoval, toReturn, toSale, toSaleFigures } from './store.ts';
