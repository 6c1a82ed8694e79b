import { createWebSocketNotifier } from './webSocketNotifier';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;
  readonly send = jest.fn();
  readonly close = jest.fn(() => this.onclose?.());

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

function registerNotifier(getToken = () => 'token-1'): { topics: string[]; unregister(): void } {
  const notifier = createWebSocketNotifier('https://api.test');
  const topics: string[] = [];
  notifier.onMessage(({ topic }) => topics.push(topic));
  return { topics, unregister: notifier.register(getToken) };
}

function failConnections(count: number): void {
  for (let index = 0; index < count; index += 1) {
    sockets.at(-1)?.onclose?.();
    jest.runOnlyPendingTimers();
  }
}

function measureRetryDelayMs(): number {
  const startMs = Date.now();
  failConnections(1);
  return Date.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

it('sends the token in the first message, not in the address', () => {
  registerNotifier();

  sockets[0].onopen?.();

  expect(sockets[0].url).toBe('wss://api.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token-1"}');
});

it("delivers the server's topics", () => {
  const { topics } = registerNotifier();

  sockets[0].onmessage?.({ data: '{"topic":"catalog"}' });

  expect(topics).toEqual(['catalog']);
});

it('doubles the delay after each failed connection, up to a limit', () => {
  registerNotifier();

  const delaysMs = Array.from({ length: 7 }, measureRetryDelayMs);

  expect(delaysMs).toEqual([500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]);
});

it('returns to the shortest delay after a successful connection', () => {
  registerNotifier();
  failConnections(4);

  sockets.at(-1)?.onmessage?.({ data: '{"topic":"ready"}' });

  expect(measureRetryDelayMs()).toBe(500);
});

it('reconnects with the renewed token', () => {
  let token = 'token-1';
  registerNotifier(() => token);
  token = 'token-2';

  failConnections(1);
  sockets[1].onopen?.();

  expect(sockets[1].send).toHaveBeenCalledWith('{"token":"token-2"}');
});

it('reports an outage once', () => {
  const { topics } = registerNotifier();

  failConnections(3);

  expect(topics).toEqual(['disconnected']);
});

it('does not reconnect after it is unregistered', () => {
  const { unregister } = registerNotifier();

  unregister();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
  expect(sockets[0].close).toHaveBeenCalled();
});
