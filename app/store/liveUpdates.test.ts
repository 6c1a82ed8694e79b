import { api } from '@/api';
import { appResumed, selectAuthStatus, signOut } from '@/store';

import { replyWithError, StandInServer, startAppStore } from '../../dev/testing';

async function startWithMemberList(): ReturnType<typeof startAppStore> {
  const started = await startAppStore({
    server: new StandInServer().on('GET /members', { items: [], nextCursor: null }),
  });
  await started.store.dispatch(api.endpoints.listMembers.initiate({}));
  return started;
}

it.each([
  ['members', 2],
  ['ready', 2],
  ['shifts', 1],
])('after the topic %s, the member list has been requested %d times', async (topic, expectedCount) => {
  const { server, services } = await startWithMemberList();

  services.notifier.emitTopic(topic);
  await jest.advanceTimersByTimeAsync(50);

  expect(server.getRequests('GET /members')).toHaveLength(expectedCount);
});

it("refetches members after this phone's own sale", async () => {
  const { server, store } = await startWithMemberList();
  server.on('POST /orders', { id: 'order-1' });

  await store.dispatch(api.endpoints.createOrder.initiate({ orderInput: { clientRef: 'ref-1' } }));
  await jest.advanceTimersByTimeAsync(50);

  expect(server.getRequests('GET /members')).toHaveLength(2);
});

it('refetches for the first event of a burst and once after it', async () => {
  const { server, services } = await startWithMemberList();

  for (let index = 0; index < 10; index++) {
    services.notifier.emitTopic('members');
    await jest.advanceTimersByTimeAsync(50);
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.getRequests('GET /members')).toHaveLength(3);
});

it('refetches after an event while an unrelated request is pending', async () => {
  const { server, services, store } = await startWithMemberList();
  server.on('GET /staff', () => new Promise(() => undefined));
  void store.dispatch(api.endpoints.listStaff.initiate({}));

  services.notifier.emitTopic('members');
  await jest.advanceTimersByTimeAsync(50);

  expect(server.getRequests('GET /members')).toHaveLength(2);
});

it('repeats a request that was pending when its topic changed', async () => {
  const { server, services, store } = await startAppStore();
  server.on('GET /members', () => new Promise((resolve) => setTimeout(resolve, 100, { items: [], nextCursor: null })));
  void store.dispatch(api.endpoints.listMembers.initiate({}));
  await jest.advanceTimersByTimeAsync(50);

  services.notifier.emitTopic('members');
  await jest.advanceTimersByTimeAsync(500);

  expect(server.getRequests('GET /members')).toHaveLength(2);
});

it('refetches when the app returns to the foreground', async () => {
  const { server, store } = await startWithMemberList();

  store.dispatch(appResumed());
  await jest.advanceTimersByTimeAsync(50);

  expect(server.getRequests('GET /members')).toHaveLength(2);
});

it('keeps one registration when the app returns to the foreground', async () => {
  const { services, store } = await startAppStore();

  store.dispatch(appResumed());
  await jest.advanceTimersByTimeAsync(0);

  expect(services.notifier.registrationCount).toBe(1);
});

it('unregisters at sign-out', async () => {
  const { services, store } = await startAppStore();

  await store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(0);

  expect(services.notifier.registrationCount).toBe(0);
});

it('signs a deactivated clerk out when the server closes the socket', async () => {
  const { server, services, store } = await startAppStore();
  server.on('GET /auth/session', replyWithError(401, 'not_signed_in'));

  services.notifier.emitTopic('disconnected');
  await jest.advanceTimersByTimeAsync(50);

  expect(selectAuthStatus(store.getState())).toBe('signedOut');
});
