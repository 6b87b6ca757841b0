export { cash } from './routes.ts';
export { categoriesIn } from './categories.ts';
export { toCashOperation } from './operations.ts';
export { entryPostings } from './postings.ts';
