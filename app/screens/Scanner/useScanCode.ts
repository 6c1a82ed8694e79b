import { useCallback } from 'react';

import { useAppNavigation } from '@/navigation';

interface ScanPrompt {
  title: string;
  hint: string;
}

// Route parameters must be serializable, so the screen receives an id instead of the callback.
const resolversByRequestId = new Map<number, (code: string | null) => void>();
let lastRequestId = 0;

/** Resolves the request's promise. Returns false if it was already resolved. */
export function resolveScanRequest(requestId: number, code: string | null): boolean {
  resolversByRequestId.get(requestId)?.(code);
  return resolversByRequestId.delete(requestId);
}

/** Returns a function that opens the scanner and resolves to one scanned or typed code, or to null if it is closed. */
export function useScanCode(): (prompt: ScanPrompt) => Promise<string | null> {
  const navigation = useAppNavigation();
  return useCallback(
    (prompt) =>
      new Promise((resolve) => {
        const requestId = ++lastRequestId;
        resolversByRequestId.set(requestId, resolve);
        navigation.navigate('Scanner', { ...prompt, requestId });
      }),
    [navigation]
  );
}
