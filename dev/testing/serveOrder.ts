import type { OrderOutput, RefundOutput } from '@/api';

import { StandInServer } from './StandInServer';

/** Answers the requests of Order Detail. */
export function serveOrder(order: OrderOutput, refunds: RefundOutput[] = []): StandInServer {
  return new StandInServer()
    .on(`GET /orders/${order.id}`, order)
    .on(`GET /orders/${order.id}/refunds`, { items: refunds, nextCursor: null });
}
