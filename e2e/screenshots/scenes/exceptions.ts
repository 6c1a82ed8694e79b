// States that a usual day does not reach. Each group has its own store, so that the other scenes stay as they are.
import { randomUUID } from 'node:crypto';

import { createOwner } from '../../support/accounts';
import type { ApiClient } from '../../support/ApiClient';
import { defineScenes } from '../support/defineScenes';
import { fillField, pressRecord, pressStatus, pressText, runStep, type Step, waitForText } from '../support/steps';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };
const UNREACHABLE_PAYMENT_CODE = '134567890123456784';

/** Opens a new store with one product and one funded member. */
const openNewStore: Step = async ({ phone, store: { owner: sceneOwner, names } }) => {
  const owner = await createOwner(sceneOwner.api.baseUrl, { name: sceneOwner.store.name });
  await owner.api.patch('/stores/current', { externalPaymentsEnabled: true });
  await owner.api.post('/products', { name: names.product, priceCents: 2990 });
  const member = await owner.api.post('/members', { name: names.member, phone: '13900006621' });
  const opening = { clientRef: randomUUID(), balanceCents: 90_000, bonusCents: 15_000 };
  await owner.api.post(`/members/${member.id}/openings`, opening);
  await phone.open(owner);
};

function replaceResponse(method: string, path: string, status: number, json: object): Step {
  return ({ page }) =>
    page.route(
      ({ pathname }) => pathname === path,
      (route) =>
        route.request().method() === method ? route.fulfill({ status, json, headers: CORS_HEADERS }) : route.fallback()
    );
}

async function createUnresolvedPayment(api: ApiClient): Promise<object> {
  const order = await api.post('/orders', { clientRef: randomUUID(), lines: [{ qty: '1', unitPriceCents: 2990 }] });
  const payment = { method: 'wechat', amountCents: 2990, code: UNREACHABLE_PAYMENT_CODE };
  return api.post(`/orders/${order.id}/payments`, payment);
}

/** The server lists a payment only after 10 minutes, and all scenes share its clock. */
const listUnresolvedPayment: Step = async (context) => {
  const { api } = await createOwner(context.store.owner.api.baseUrl);
  const page = { items: [await createUnresolvedPayment(api)], nextCursor: null };
  return runStep(replaceResponse('GET', '/payments/unresolved', 200, page), context);
};

defineScenes('unanswered', {
  'other-method': [openNewStore, pressRecord('product'), 'checkout.pay', 'common.methods.external'],
  unconfirmed: [
    replaceResponse('POST', '/orders', 503, { code: 'service_unavailable', details: {} }),
    'payment.external.confirm',
    waitForText('payment.unconfirmed.title'),
  ],
});

defineScenes('rejected', {
  orders: [
    openNewStore,
    replaceResponse('POST', '/orders', 422, { code: 'inconsistent_amounts', details: {} }),
    pressRecord('product'),
    'checkout.pay',
    'payment.cash.exact',
    'account.tabs.More',
    'account.more.orders',
  ],
  order: [pressStatus('orders.queue.rejected')],
});

defineScenes('unresolved', {
  list: [listUnresolvedPayment, openNewStore, 'account.tabs.More', 'account.more.paymentAccounts'],
  close: [pressText('29.90')],
});

defineScenes('payout', {
  'balance-returned': [
    openNewStore,
    'account.tabs.Members',
    pressRecord('member'),
    'members.balanceReturn.title',
    pressText('750.00'),
    waitForText('members.balanceReturn.paidOut'),
  ],
  'new-members': ['common.close', 'common.back', 'account.tabs.Reports', 'reports.newMembers'],
  'handed-over': [
    'common.back',
    'account.tabs.More',
    'account.more.shift',
    fillField('reports.shift.openingCash', '1000'),
    fillField('reports.shift.countedCash', '249.5'),
    'reports.shift.submit',
  ],
});

defineScenes('crash', {
  // A response without `takings` makes the screen throw while it renders.
  screen: [
    openNewStore,
    replaceResponse('GET', '/shifts/current', 200, { startedAt: '2027-01-10T00:00:00Z', netCashCents: 0 }),
    'account.tabs.More',
    'account.more.shift',
    waitForText('common.crash.title'),
  ],
});
