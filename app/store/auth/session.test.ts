import { api } from '@/api';
import { deleteAccount, selectAuthStatus, selectSession, signIn, signOut } from '@/store';

import {
  buildClerkSession,
  buildSession,
  createFakeServices,
  NO_REPLY,
  replyWithError,
  StandInServer,
  startAppStore,
} from '../../../dev/testing';

const TWO_DAYS_LATER = new Date('2026-03-12T12:00:00+08:00');

describe('starting the app', () => {
  it('restores the stored session without a network', async () => {
    const services = createFakeServices();
    services.network.isConnected.set(false);

    const { store } = await startAppStore({ services });

    expect(selectSession(store.getState())?.store.name).toBe('Sunrise Fruit');
  });

  it("replaces the stored permissions with the server's", async () => {
    const server = new StandInServer().on('GET /auth/session', buildClerkSession(['refund']));

    const { store } = await startAppStore({ server, session: buildClerkSession([]) });

    expect(selectSession(store.getState())?.staff.permissions).toEqual(['refund']);
  });

  it('discards a token that survived a reinstall', async () => {
    const services = createFakeServices();
    await services.secureStorage.setItem('accessToken', 'old-token');

    await startAppStore({ services, session: null });

    expect(await services.secureStorage.getItem('accessToken')).toBeNull();
  });

  it('asks for a sign-in when secure storage cannot be read', async () => {
    const services = createFakeServices();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Keystore key is missing'));

    const { store } = await startAppStore({ services });

    expect(selectAuthStatus(store.getState())).toBe('signedOut');
  });
});

describe('token renewal', () => {
  it('does not renew a token on its first day', async () => {
    const { server } = await startAppStore();

    expect(server.getRequests('POST /auth/renew')).toEqual([]);
  });

  it('replaces a token that is two days old', async () => {
    const { services, server } = await startAppStore();
    server.on('POST /auth/renew', { token: 'renewed-token' });

    await startAppStore({ services, server, session: null, now: TWO_DAYS_LATER });

    expect(await services.secureStorage.getItem('accessToken')).toBe('renewed-token');
  });

  it('replaces a token that was issued while the clock was ahead', async () => {
    const { services, server } = await startAppStore({ now: new Date('2027-03-10T12:00:00+08:00') });
    server.on('POST /auth/renew', { token: 'renewed-token' });

    await startAppStore({ services, server, session: null, now: TWO_DAYS_LATER });

    expect(await services.secureStorage.getItem('accessToken')).toBe('renewed-token');
  });

  it('keeps the token when the renewal gets no answer', async () => {
    const { services, server } = await startAppStore();
    server.on('POST /auth/renew', NO_REPLY);

    await startAppStore({ services, server, session: null, now: TWO_DAYS_LATER });

    expect(await services.secureStorage.getItem('accessToken')).toBe('stored-token');
  });
});

describe('a 401 answer', () => {
  it('ends the session and clears the token', async () => {
    const { store, server, services } = await startAppStore();
    server.on('GET /staff', replyWithError(401, 'not_signed_in'));

    await store.dispatch(api.endpoints.listStaff.initiate({}));

    expect(selectAuthStatus(store.getState())).toBe('signedOut');
    expect(await services.secureStorage.getItem('accessToken')).toBeNull();
  });

  it("does not end a later session when it answers an earlier token's request", async () => {
    const { store, server } = await startAppStore();
    server.on('GET /staff', async () => {
      await store.dispatch(signIn('later-token', buildSession()));
      return replyWithError(401, 'not_signed_in');
    });

    await store.dispatch(api.endpoints.listStaff.initiate({}));

    expect(selectAuthStatus(store.getState())).toBe('signedIn');
  });
});

describe('signing out', () => {
  it('revokes the token on the server', async () => {
    const { store, server } = await startAppStore();

    await store.dispatch(signOut());

    expect(server.getRequests('POST /auth/sign-out')).toMatchObject([{ token: 'stored-token' }]);
  });

  it('stays signed out after a restart, even when the server did not answer', async () => {
    const { store, server, services } = await startAppStore();
    server.isAnswering = false;
    await store.dispatch(signOut());

    const restarted = await startAppStore({ services, session: null });

    expect(selectAuthStatus(restarted.store.getState())).toBe('signedOut');
  });

  it('drops cached server data', async () => {
    const server = new StandInServer().on('GET /staff', { items: [], nextCursor: null });
    const { store } = await startAppStore({ server });
    await store.dispatch(api.endpoints.listStaff.initiate({}));

    await store.dispatch(signOut());
    await jest.advanceTimersByTimeAsync(0);

    expect(api.endpoints.listStaff.select({})(store.getState()).data).toBeUndefined();
  });
});

describe('deleting the account', () => {
  it.each([
    ['an owner', buildSession(), ['example/store-2']],
    ['a clerk', buildClerkSession(), ['example/store-1', 'example/store-2']],
  ])('as %s leaves only the data of stores that still exist', async (_role, session, expectedKeys) => {
    const server = new StandInServer().on('POST /account/deletion', null);
    const { store, services } = await startAppStore({ server, session });
    await services.storage.setItem('example/store-1', '{}');
    await services.storage.setItem('example/store-2', '{}');

    await store.dispatch(deleteAccount('481902'));

    expect((await services.storage.getAllKeys()).filter((key) => key.startsWith('example/'))).toEqual(expectedKeys);
  });
});
