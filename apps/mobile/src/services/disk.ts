import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './storage';
import { checkActiveTab } from './tab';

/** For what exists only on this phone. A write that fails throws. */
export const disk: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  async set(key, value) {
    checkActiveTab();
    await AsyncStorage.setItem(key, value);
  },
  async remove(...keys) {
    checkActiveTab();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: () => AsyncStorage.getAllKeys(),
  async entries(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value] as [string, string]]));
  },
};
