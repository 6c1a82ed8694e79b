// Released versions left these values on phones. When a shape changes, migrate them, and keep this file passing.
import { selectSession } from '@/store';

import { selectCartPricing, selectHeldCarts } from './cart';
import { selectPairedDevices } from './devices';
import { selectQueuedOrders } from './orderQueue';
import { createFakeServices, StandInServer, startAppStore } from '../../dev/testing';
import { getCurrentPhase, type SalesApp } from '../../dev/testing/sales';
import { StandInOrders } from '../../dev/testing/StandInOrders';
import storedValues from '../../dev/testing/storedValuesV1.json';

async function startFromVersion1({ isConnected }: { isConnected: boolean }): Promise<SalesApp> {
  const services = createFakeServices();
  const backend = new StandInOrders(new StandInServer());
  services.network.isConnected.set(isConnected);
  await services.secureStorage.setItem('accessToken', 'stored-token');
  for (const [key, value] of Object.entries(storedValues)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }
  return { ...(await startAppStore({ services, server: backend.server, session: null })), backend };
}

describe('the storage of version 1', () => {
  it('restores the session and the paired printer', async () => {
    const { store } = await startFromVersion1({ isConnected: false });

    expect(selectSession(store.getState())?.store.name).toBe('Sunrise Fruit');
    expect(selectPairedDevices(store.getState()).printer?.bleId).toBe('fake-printer');
  });

  it('prices the open cart with the cached campaign', async () => {
    const { store } = await startFromVersion1({ isConnected: false });

    expect(selectCartPricing(store.getState()).totalCents).toBe(585);
  });

  it('restores a held cart', async () => {
    const { store } = await startFromVersion1({ isConnected: false });

    expect(selectHeldCarts(store.getState())).toMatchObject([{ lines: [{ name: 'Grapes', qtyThousandths: 500 }] }]);
  });

  it('lists a queued sale', async () => {
    const { store } = await startFromVersion1({ isConnected: false });

    expect(selectQueuedOrders(store.getState())).toMatchObject([{ order: { totalCents: 585 } }]);
  });

  it('sends a queued sale and an unconfirmed order', async () => {
    const app = await startFromVersion1({ isConnected: true });

    expect(app.backend.orders.map(({ clientRef }) => clientRef).sort()).toEqual(['order-ref', 'sale-1']);
    expect(getCurrentPhase(app)).toBe('paid');
  });
});
