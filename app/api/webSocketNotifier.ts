import type { Notifier, NotifierMessage } from '@/context';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that all phones do not reconnect at once after a server restart. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createWebSocketNotifier(apiBaseUrl: string): Notifier {
  const url = `${apiBaseUrl.replace(/^http/, 'ws')}/events`;
  const listeners = new Set<(message: NotifierMessage) => void>();

  function emitMessage(message: NotifierMessage): void {
    listeners.forEach((listener) => listener(message));
  }

  return {
    register(getToken) {
      let socket: WebSocket;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      let failureCount = 0;

      function openSocket(): void {
        socket = new WebSocket(url);
        // The token goes in a message, because proxies log URLs.
        socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
        socket.onmessage = (event) => {
          failureCount = 0;
          emitMessage(JSON.parse(String(event.data)) as NotifierMessage);
        };
        socket.onclose = () => {
          retryTimer = setTimeout(openSocket, getRetryDelayMs(failureCount));
          failureCount += 1;
          if (failureCount === 1) {
            emitMessage({ topic: 'disconnected' });
          }
        };
      }

      openSocket();
      return () => {
        clearTimeout(retryTimer);
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },

    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
