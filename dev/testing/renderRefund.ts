import { screen } from '@testing-library/react-native';

import type { OrderOutput, RefundOutput } from '@/api';

import { buildOrder } from './orders';
import { buildRefund } from './refunds';
import { advanceTime, renderApp } from './renderApp';
import { serveOrder } from './serveOrder';
import type { StoreOptions } from './startAppStore';

export const PREVIEW_ROUTE = 'POST /orders/order-1/refunds/preview';
export const REFUND_ROUTE = 'POST /orders/order-1/refunds';
const DEBOUNCE_MS = 300;

interface RefundOptions extends Pick<StoreOptions, 'services' | 'session'> {
  order?: OrderOutput;
  refunds?: RefundOutput[];
  preview?: object;
}

/** The preview is requested after the debounce, and its reply is rendered one step later. */
async function waitForPreview() {
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(50);
}

/** Opens Order Detail, with functions for the refund sheet. */
export async function renderRefund({
  order = buildOrder(),
  refunds,
  preview = buildRefund(),
  ...options
}: RefundOptions = {}) {
  const server = serveOrder(order, refunds).on(PREVIEW_ROUTE, preview).on(REFUND_ROUTE, buildRefund());
  const app = await renderApp({ server, ...options, route: { name: 'OrderDetail', params: { orderId: 'order-1' } } });
  await advanceTime(50);

  async function press(name: string | RegExp, role: 'button' | 'checkbox' | 'radio' | 'switch' = 'button') {
    await app.user.press(screen.getByRole(role, { name }));
    await waitForPreview();
  }

  async function enterText(label: string, text: string) {
    await app.user.paste(screen.getByLabelText(label), text);
    await waitForPreview();
  }

  const getRefundBodies = () => server.getRequests(REFUND_ROUTE).map(({ body }) => body);
  return { ...app, press, enterText, getRefundBodies };
}
