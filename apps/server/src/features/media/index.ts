export { mediaFeature } from './routes.ts';
export { deleteImages, findImage, storeImage } from './store.ts';
