import { useEffect, useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { hasErrorCode } from '@/api';
import { type KeyValueStorage, useServices } from '@/context';

import { useSession } from './hooks';
import { readJson, tryWriteJson } from './jsonStorage';

/** After this long, a form with the same content is a new write, such as the next day's identical stock receipt. */
const MAX_AGE_MS = 60 * 60 * 1000;

interface StoredAttempt {
  clientRef: string;
  sentAtMs: number;
}

interface Reply<Data> {
  data?: Data;
  error?: unknown;
}

interface ClientRefState {
  /** Null until a request is sent, unless an earlier one in this scope had no result. */
  clientRef: string | null;
  /** Stores the `clientRef` and calls `send` with it. A call during another one resolves to an empty reply. */
  sendOnce<Data>(send: (clientRef: string) => Promise<Reply<Data>>): Promise<Reply<Data>>;
  /** Starts the next write, for a form that stays mounted after its result. */
  renewClientRef(): void;
}

async function readClientRef(storage: KeyValueStorage, key: string): Promise<string | null> {
  const attempt = await readJson<StoredAttempt>(storage, key);
  return attempt && Math.abs(Date.now() - attempt.sentAtMs) < MAX_AGE_MS ? attempt.clientRef : null;
}

/**
 * Keeps the `clientRef` of a form's write until the server has applied it, also across closing the form and a restart.
 * The server therefore applies at most one of the attempts, even if the user edits the form between them.
 *
 * @param scope names the write and its target, such as `refund/<order id>`. It must not change while mounted.
 */
export function useClientRef(scope: string): ClientRefState {
  const { storage } = useServices();
  const key = `clientRef/v1/${useSession().store.id}/${scope}`;
  const [clientRef, setClientRef] = useState<string | null>(null);
  const isSending = useRef(false);

  useEffect(() => {
    void readClientRef(storage, key).then((stored) => stored && setClientRef((current) => current ?? stored));
  }, [key, storage]);

  function renewClientRef(): void {
    setClientRef(generateUuid());
    void tryWriteJson(storage, key, null);
  }

  async function sendOnce<Data>(send: (clientRef: string) => Promise<Reply<Data>>): Promise<Reply<Data>> {
    if (isSending.current) {
      return {};
    }
    isSending.current = true;
    try {
      const attempt: StoredAttempt = {
        clientRef: clientRef ?? (await readClientRef(storage, key)) ?? generateUuid(),
        sentAtMs: Date.now(),
      };
      setClientRef(attempt.clientRef);
      await tryWriteJson(storage, key, attempt);
      const reply = await send(attempt.clientRef);
      // Any other refusal keeps the clientRef, because it says nothing about an earlier, unanswered attempt.
      if (hasErrorCode(reply.error, 'client_ref_reused')) {
        renewClientRef();
      } else if (!reply.error) {
        void tryWriteJson(storage, key, null);
      }
      return reply;
    } finally {
      isSending.current = false;
    }
  }

  return { clientRef, sendOnce, renewClientRef };
}
