export { disk as cacheStore } from './disk';
