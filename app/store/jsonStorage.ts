import type { KeyValueStorage } from '@/context';

/** Returns null for a missing or unreadable value. An unreadable one keeps its key for the next start. */
export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch (error) {
    console.warn(`Could not read the value at key ${key}`, error);
    return null;
  }
}

export async function listKeys(storage: KeyValueStorage, keyPrefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Returns the readable values under `keyPrefix`. It never rejects, so a storage fault cannot stop a listener. */
export async function readJsonValues<Value>(storage: KeyValueStorage, keyPrefix: string): Promise<Value[]> {
  const keys = await listKeys(storage, keyPrefix).catch((error: unknown) => {
    console.warn(`Could not list the keys under ${keyPrefix}`, error);
    return [];
  });
  const values = await Promise.all(keys.map((key) => readJson<Value>(storage, key)));
  return values.flatMap((value) => (value === null ? [] : [value]));
}

/** Writes `value`, or removes the key for null. For changes whose loss is recoverable, since it never rejects. */
export async function tryWriteJson(storage: KeyValueStorage, key: string, value: object | null): Promise<void> {
  try {
    await (value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)));
  } catch (error) {
    console.warn(`Could not change the value at key ${key}`, error);
  }
}
