export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(...keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Every key that starts with the prefix, with its value, in no set order. */
  entries(prefix: string): Promise<[key: string, value: string][]>;
}

/** Keys in the cache that start with this are cleared when the user signs out. */
export const cachePrefixOf = (userId: string) => `user:${userId}:`;

/** For what the server can send again: a full or broken store only makes it forget. */
export function forgiving(store: Storage): Storage {
  return {
    get: (key) => store.get(key).catch(() => null),
    set: (key, value) => store.set(key, value).catch(() => undefined),
    remove: (...keys) => store.remove(...keys).catch(() => undefined),
    keys: () => store.keys().catch(() => []),
    entries: (prefix) => store.entries(prefix).catch(() => []),
  };
}
