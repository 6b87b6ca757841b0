import { cacheStore } from './cacheStore';
import { forgiving } from './storage';

export const cache = forgiving(cacheStore);
