import { api } from '@/api';
import { selectIsOnline, settingsChanged } from '@/store';

import { createFakeServices, NO_REPLY, startAppStore } from '../../../dev/testing';

async function startWithUnansweringServer(): ReturnType<typeof startAppStore> {
  const started = await startAppStore();
  started.server.isAnswering = false;
  await started.store.dispatch(api.endpoints.listStaff.initiate({}));
  await jest.advanceTimersByTimeAsync(0);
  return started;
}

it('is offline while the phone has no network', async () => {
  const { store, services } = await startAppStore();

  services.network.isConnected.set(false);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('is offline when the phone has a network but the server does not answer', async () => {
  const { store } = await startWithUnansweringServer();

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('stays online when one request is lost and the health probe answers', async () => {
  const { store, server } = await startAppStore();
  server.on('GET /staff', NO_REPLY);

  await store.dispatch(api.endpoints.listStaff.initiate({}));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(true);
});

it("is online again within 5 seconds of the server's return", async () => {
  const { store, server } = await startWithUnansweringServer();

  server.isAnswering = true;
  await jest.advanceTimersByTimeAsync(5_000);

  expect(selectIsOnline(store.getState())).toBe(true);
});

it('notices a second outage', async () => {
  const { store, server } = await startWithUnansweringServer();
  server.isAnswering = true;
  await jest.advanceTimersByTimeAsync(5_000);

  server.isAnswering = false;
  await store.dispatch(api.endpoints.listStaffNames.initiate({}));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('repeats a failed query once the server returns', async () => {
  const { store, server } = await startWithUnansweringServer();

  server.on('GET /staff', { items: [], nextCursor: null }).isAnswering = true;
  await jest.advanceTimersByTimeAsync(5_100);

  expect(api.endpoints.listStaff.select({})(store.getState()).data).toEqual({ items: [], nextCursor: null });
});

it('reads the network state only after the privacy notice is accepted', async () => {
  const services = createFakeServices();
  const subscribe = jest.spyOn(services.network, 'subscribe');
  const { store } = await startAppStore({ services, session: null, hasAcceptedPrivacyNotice: false });
  expect(subscribe).not.toHaveBeenCalled();

  store.dispatch(settingsChanged({ hasAcceptedPrivacyNotice: true }));

  expect(subscribe).toHaveBeenCalledTimes(1);
});
