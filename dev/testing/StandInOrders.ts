import type { MemberDetailOutput, OrderInput, OrderOutput, PaymentInput, PaymentOutput } from '@/api';
import { sumIntegers } from '@/utils/fixedPoint';

import { buildOrder, buildPayment } from './orders';
import { NO_REPLY, type RecordedRequest, replyWithError, type StandInServer } from './StandInServer';

/** `lostRequest` never reaches the server. `lostReply` is applied, but the phone is not told. */
export type NetworkFault = 'lostRequest' | 'lostReply' | 'none';

const SCAN_METHODS = ['wechat', 'alipay', 'bestpay'];

/** The order and payment routes with the server's idempotency, for tests of retries. It does no pricing. */
export class StandInOrders {
  readonly orders: OrderOutput[] = [];
  /** Applied in order, one to each write. */
  faults: NetworkFault[] = [];
  /** The state of a new scan-to-pay charge. */
  chargeResult: Partial<PaymentOutput> = { status: 'succeeded' };
  /** The state of a charge after its cancel. */
  cancelResult: Partial<PaymentOutput> = { status: 'failed' };
  /** Returns an error reply for an order that the server refuses. */
  refuseOrder: (body: OrderInput) => unknown = () => undefined;

  constructor(readonly server: StandInServer, readonly member?: MemberDetailOutput) {
    const write = (handle: (request: RecordedRequest) => unknown) => (request: RecordedRequest) => {
      const fault = this.faults.shift();
      const reply = fault === 'lostRequest' ? undefined : handle(request);
      return fault === 'lostRequest' || fault === 'lostReply' ? NO_REPLY : reply;
    };
    server
      .on('GET /members/:id', () => member)
      .on('GET /orders/:id', ({ pathParams }) => this.findOrder(pathParams.id))
      .on('GET /payments/:id', () => this.payments.at(-1))
      .on('GET /payment-accounts', { items: SCAN_METHODS.map((method) => ({ method, status: 'ready' })) })
      .on(
        'POST /orders',
        write(({ body }) => this.createOrder(body as OrderInput))
      )
      .on(
        'POST /orders/:id/payments',
        write(({ pathParams, body }) => this.addPayment(this.findOrder(pathParams.id), body as PaymentInput))
      )
      .on(
        'POST /payments/:id/cancel',
        write(() => this.cancelCharge())
      )
      .on(
        'POST /orders/:id/cancel',
        write(({ pathParams }) => this.cancelOrder(this.findOrder(pathParams.id)))
      );
  }

  get payments(): PaymentOutput[] {
    return this.orders.flatMap((order) => order.payments);
  }

  /** Changes the latest payment, as the provider would. */
  updateCharge(change: Partial<PaymentOutput>): void {
    Object.assign(this.payments.at(-1) ?? {}, change);
    this.orders.forEach(updateTotals);
  }

  private findOrder(orderId?: string): OrderOutput {
    const order = this.orders.find(({ id }) => id === orderId);
    if (!order) {
      throw new Error(`No order has id ${orderId}`);
    }
    return order;
  }

  private createOrder(body: OrderInput): unknown {
    const reply = this.orders.find(({ clientRef }) => clientRef === body.clientRef) ?? this.refuseOrder(body);
    if (reply) {
      return reply;
    }
    const order = buildOrder({
      id: `order-${this.orders.length + 1}`,
      clientRef: body.clientRef,
      kind: body.kind ?? 'sale',
      status: 'pending',
      memberId: body.memberId ?? null,
      totalCents: body.totalCents ?? 0,
      payments: [],
    });
    updateTotals(order);
    body.payments?.forEach((payment) => this.addPayment(order, payment));
    this.orders.push(order);
    return order;
  }

  private addPayment(
    order: OrderOutput,
    { clientRef = null, method, amountCents, receivedCents }: PaymentInput
  ): unknown {
    const repeated = clientRef && order.payments.find((payment) => payment.clientRef === clientRef);
    if (repeated || order.status !== 'pending') {
      return repeated || replyWithError(409, 'order_not_pending');
    }
    const payment = buildPayment({
      id: `${order.id}-payment-${order.payments.length + 1}`,
      clientRef,
      method,
      amountCents,
      changeCents: (receivedCents ?? amountCents) - amountCents,
      ...(SCAN_METHODS.includes(method) && this.chargeResult),
    });
    order.payments.push(payment);
    updateTotals(order);
    return payment;
  }

  private cancelCharge(): unknown {
    if (this.payments.at(-1)?.status !== 'succeeded') {
      this.updateCharge({ cancelRequestedAt: new Date().toISOString(), errorCode: 'cancelled', ...this.cancelResult });
    }
    return this.payments.at(-1);
  }

  private cancelOrder(order: OrderOutput): unknown {
    return order.status === 'paid'
      ? replyWithError(409, 'order_not_pending')
      : Object.assign(order, { status: 'failed' });
  }
}

function updateTotals(order: OrderOutput): void {
  const paidPayments = order.payments.filter(({ status }) => status === 'succeeded');
  order.payments.forEach(
    (payment) => (payment.succeededAt = payment.status === 'succeeded' ? payment.createdAt : null)
  );
  order.paidCents = sumIntegers(paidPayments.map((payment) => payment.amountCents));
  order.changeCents = sumIntegers(paidPayments.map((payment) => payment.changeCents));
  order.dueCents = order.totalCents - order.paidCents;
  if (order.status === 'pending' && order.dueCents === 0) {
    order.status = 'paid';
  }
}
