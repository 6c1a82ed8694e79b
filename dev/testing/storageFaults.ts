import type { FakeServices } from '../fakes';

/** Makes writes and removals fail for the keys that start with `keyPrefix`. Returns the function that ends the fault. */
export function failWrites({ storage }: FakeServices, keyPrefix: string): () => void {
  const { setItem, removeItem } = storage;
  const reject = (): Promise<void> => Promise.reject(new Error('disk full'));
  storage.setItem = (key, value) => (key.startsWith(keyPrefix) ? reject() : setItem.call(storage, key, value));
  storage.removeItem = (key) => (key.startsWith(keyPrefix) ? reject() : removeItem.call(storage, key));
  return () => Object.assign(storage, { setItem, removeItem });
}

let warnSpy: jest.SpyInstance | undefined;

afterEach(() => warnSpy?.mockRestore());

/** Keeps the storage warnings that a test provokes out of the output. Any other warning is still printed. */
export function captureStorageWarnings(): void {
  const { warn } = console;
  warnSpy = jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
    if (!String(message).startsWith('Could not ')) {
      warn(message, ...details);
    }
  });
}
