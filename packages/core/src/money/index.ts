export * from './arithmetic.ts';
export * from './format.ts';
export * from './schemas.ts';
export * from './typed.ts';
