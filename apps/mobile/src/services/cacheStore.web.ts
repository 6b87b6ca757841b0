import { delMany, get, getMany, keys, set } from 'idb-keyval';
import type { Storage } from './storage';
import { checkActiveTab } from './tab';

// IndexedDB, so that a large catalog cannot crowd the queue out of localStorage.
export const cacheStore: Storage = {
  get: async (key) => (await get<string>(key)) ?? null,
  async set(key, value) {
    checkActiveTab();
    await set(key, value);
  },
  async remove(...names) {
    checkActiveTab();
    await delMany(names);
  },
  keys: async () => keys<string>(),
  async entries(prefix) {
    const names = (await keys<string>()).filter((name) => name.startsWith(prefix));
    const values = await getMany<string | undefined>(names);
    return names.map((name, index) => [name, values[index] ?? '']);
  },
};
