export { CatalogScreen } from './screens/CatalogScreen';
export { EditProductScreen } from './screens/EditProductScreen';
export { ImportScreen } from './screens/ImportScreen';
export { NewProductScreen } from './screens/NewProductScreen';
export { ProductScreen } from './screens/ProductScreen';
