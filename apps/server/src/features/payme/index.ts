export { receiptPostings } from './credits.ts';
export { payme } from './routes.ts';
