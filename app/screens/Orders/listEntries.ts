import type { ListOrdersApiArg, OrderDayOutput, OrderOutput, OrderPage } from '@/api';
import type { QueuedOrder } from '@/store/orderQueue';

export type ListEntry =
  | { type: 'queueHeader'; key: string; orders: OrderOutput[] }
  | { type: 'dayHeader'; key: string; day: OrderDayOutput }
  | { type: 'order'; key: string; order: OrderOutput; queued?: QueuedOrder };

export function hasFilterBesidesDates(query: ListOrdersApiArg): boolean {
  return Object.values({ ...query, from: null, to: null }).some(Boolean);
}

/** Queued sales ignore the dates, so that an old one stays visible. Any filter but cash or a number hides them. */
export function filterQueuedOrders(queuedOrders: QueuedOrder[], query: ListOrdersApiArg): QueuedOrder[] {
  const { number, method, ...otherFilters } = query;
  if ((method && method !== 'cash') || hasFilterBesidesDates(otherFilters)) {
    return [];
  }
  return queuedOrders.filter(({ order }) => order.number.startsWith(number ?? ''));
}

/** Lists the queued sales first, then the server's orders under a header for each day. */
export function buildListEntries(queuedOrders: QueuedOrder[], pages: OrderPage[]): ListEntry[] {
  const orders = pages.flatMap((page) => page.items);
  const days = new Map(pages.flatMap((page) => page.days).map((day) => [day.date, day]));
  // An upload whose answer was lost is both in the queue and on the server.
  const uploadedClientRefs = new Set(orders.map((order) => order.clientRef));
  const localOrders = queuedOrders.filter(({ clientRef, error }) => error || !uploadedClientRefs.has(clientRef));

  const entries: ListEntry[] = localOrders.map((queued) => ({
    type: 'order',
    key: queued.clientRef,
    order: queued.order,
    queued,
  }));
  if (localOrders.length > 0) {
    entries.unshift({ type: 'queueHeader', key: 'queue', orders: localOrders.map(({ order }) => order) });
  }
  orders.forEach((order, index) => {
    const day = days.get(order.businessDate);
    if (day && order.businessDate !== orders[index - 1]?.businessDate) {
      entries.push({ type: 'dayHeader', key: day.date, day });
    }
    entries.push({ type: 'order', key: order.id, order });
  });
  return entries;
}
