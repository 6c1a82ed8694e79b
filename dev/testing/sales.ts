import type { MemberDetailOutput, Session } from '@/api';
import { type CartLine, memberAttached, productAdded, selectCart, selectOrderRequest } from '@/store/cart';
import type { AppStore } from '@/store/createAppStore';
import { queueCashSale } from '@/store/orderQueue';
import { getPhase, type PaymentPhase, selectPaymentSession, submitOrder, type Tender } from '@/store/paymentSession';

import { buildProduct } from './catalog';
import { buildMember } from './members';
import { type NetworkFault, StandInOrders } from './StandInOrders';
import { StandInServer } from './StandInServer';
import { startAppStore, type StartedStore } from './startAppStore';

/** The `clientRef` that `submitCart` uses, and tenders for the cart of `startMemberSale`. */
export const CLIENT_REF = 'order-ref';
export const STORED_VALUE: Tender = { method: 'stored_value', amountCents: 4500 };
export const CASH: Tender = { method: 'cash', amountCents: 4500 };
export const WECHAT: Tender = { method: 'wechat', amountCents: 4500, code: '134567890123456780' };

export interface SalesApp extends StartedStore {
  backend: StandInOrders;
}

/** Puts one unit at `priceCents` into the cart. */
export function fillCart(store: AppStore, priceCents: number, member?: MemberDetailOutput): void {
  store.dispatch(productAdded({ product: buildProduct({ priceCents }), qtyThousandths: 1000 }));
  if (member) {
    store.dispatch(memberAttached(member));
  }
}

export async function startSalesApp({
  isConnected = true,
  server = new StandInServer(),
  member = buildMember(),
} = {}): Promise<SalesApp> {
  const backend = new StandInOrders(server, member);
  const app = await startAppStore({ server });
  app.services.network.isConnected.set(isConnected);
  return { ...app, backend };
}

/** Starts the app with a member's ¥45.00 cart. */
export async function startMemberSale(faults: NetworkFault[] = []): Promise<SalesApp> {
  const member = buildMember({ balanceCents: 10_000 });
  const app = await startSalesApp({ member });
  app.backend.faults = faults;
  fillCart(app.store, 4500, member);
  return app;
}

export async function restartApp(app: SalesApp, session?: Session): Promise<SalesApp> {
  return { ...app, ...(await startAppStore({ server: app.server, services: app.services, session })) };
}

export async function sellForCash({ store }: StartedStore, clientRef: string, amountCents = 1250): Promise<void> {
  fillCart(store, amountCents);
  await store.dispatch(queueCashSale({ clientRef, payments: [{ method: 'cash', amountCents, receivedCents: 2000 }] }));
  await jest.advanceTimersByTimeAsync(0);
}

export function submitCart({ store }: StartedStore, ...tenders: Tender[]): Promise<void> {
  const order = { ...selectOrderRequest(store.getState()), clientRef: CLIENT_REF };
  return store.dispatch(submitOrder({ order, cart: selectCart(store.getState()), tenders }));
}

export function getCartLines({ store }: StartedStore): CartLine[] {
  return selectCart(store.getState()).lines;
}

export function getCurrentPhase({ store }: StartedStore): PaymentPhase | undefined {
  const session = selectPaymentSession(store.getState(), CLIENT_REF);
  return session && getPhase(session);
}

export async function listQueueKeys({ services }: StartedStore): Promise<string[]> {
  return (await services.storage.getAllKeys()).filter((key) => key.startsWith('orderQueue/'));
}
