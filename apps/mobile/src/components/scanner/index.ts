export * from './BarcodeCamera';
