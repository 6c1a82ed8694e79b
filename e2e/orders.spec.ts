import { randomUUID } from 'node:crypto';

import type { OrderOutput } from '@/api';

import { type Account, expect, getButton, test } from './support';

const SUCCEEDING_WECHAT_CODE = '134567890123456780';

async function createLine({ api }: Account, name: string, priceCents: number, qty = '1') {
  const product = await api.post('/products', { name, priceCents, stock: '10' });
  return { productId: product.id, qty };
}

function createOrder({ api }: Account, fields: object): Promise<OrderOutput> {
  return api.post<OrderOutput>('/orders', { clientRef: randomUUID(), ...fields });
}

function payByWechat({ api }: Account, order: OrderOutput) {
  const payment = { method: 'wechat', amountCents: order.totalCents, code: SUCCEEDING_WECHAT_CODE };
  return api.post(`/orders/${order.id}/payments`, payment);
}

test('Acceptance check 10: refund', async ({ owner, phone, page }) => {
  await owner.api.patch('/stores/current', { pointsPerYuan: '0.1' });
  const member = await owner.api.post('/members', { name: 'Wang Fang', phone: '13800136621' });
  const order = await createOrder(owner, {
    memberId: member.id,
    lines: [await createLine(owner, 'Cherries', 3000), await createLine(owner, 'Grapes', 2000)],
    payments: [{ method: 'cash', amountCents: 5000 }],
  });
  expect(await owner.api.get(`/members/${member.id}`)).toMatchObject({ points: 5 });
  await phone.open(owner);
  await phone.openMenuEntry('Orders');

  await getButton(page, /Cherries, Grapes/).click();
  await getButton(page, 'Refund').click();
  await getButton(page, 'Select all').click();
  await expect(page.getByRole('dialog')).toContainText(/Give back in cash¥50\.00Points taken back5/);
  await getButton(page, 'Refund ¥50.00').click();
  await expect(page.getByRole('alertdialog', { name: 'Refund complete' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Refund')).toHaveCount(0);
  expect(await owner.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'refunded' });
  expect(await owner.api.get(`/members/${member.id}`)).toMatchObject({ points: 0 });
});

test('A WeChat Pay order is refunded in part, by line and then by amount', async ({ owner, phone, page }) => {
  const line = await createLine(owner, 'Strawberries', 1250, '3');
  const order = await createOrder(owner, { lines: [line] });
  await payByWechat(owner, order);
  await phone.open(owner);
  await phone.openMenuEntry('Orders');
  await getButton(page, /Strawberries.*WeChat Pay/).click();

  await getButton(page, 'Refund').click();
  await getButton(page, 'Decrease Strawberries').click();
  await getButton(page, 'Refund ¥25.00').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Refund').click();
  await getButton(page, 'By amount').click();
  await page.getByRole('textbox', { name: 'Refund amount' }).fill('2.5');
  await getButton(page, 'Refund ¥2.50').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText(/^2 .*returned$/)).toBeVisible();
  await expect(page.getByText('Back to WeChat Pay')).toHaveCount(2);
  expect(await owner.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'partially_refunded',
    refundedCents: 2750,
  });
  expect(Number((await owner.api.get(`/products/${line.productId}`)).stock)).toBe(9);
});

test('Orders are filtered by method and status, and found by number', async ({ owner, phone, page }) => {
  const cash = [{ method: 'cash', amountCents: 1000 }];
  const cashOrder = await createOrder(owner, { lines: [await createLine(owner, 'Apples', 1000)], payments: cash });
  await payByWechat(owner, await createOrder(owner, { lines: [await createLine(owner, 'Bananas', 2000)] }));
  await createOrder(owner, { lines: [await createLine(owner, 'Cherries', 3000)] });
  const rows = getButton(page, /(Apples|Bananas|Cherries) \d\d:\d\d/);
  await phone.open(owner);
  await phone.openMenuEntry('Orders');
  await expect(rows).toHaveText([/Cherries/, /Bananas/, /Apples/]);
  await expect(page.getByText('3 orders · ¥30.00')).toBeVisible();

  await getButton(page, 'All methods').click();
  await getButton(page, 'WeChat Pay').click();
  await expect(rows).toHaveText([/Bananas/]);

  await getButton(page, 'All statuses').click();
  await getButton(page, 'Refunded').click();
  await expect(page.getByText('Nothing found')).toBeVisible();

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Order number on the receipt' }).fill(cashOrder.number.toLowerCase());
  await expect(rows).toHaveText([/Apples/]);
});

test.describe('A pending order with ¥5.00 paid in cash', () => {
  let order: OrderOutput;

  test.beforeEach(async ({ owner, phone, page }) => {
    const payments = [{ method: 'cash', amountCents: 500 }];
    order = await createOrder(owner, { lines: [await createLine(owner, 'Apples', 1250)], payments });
    await phone.open(owner);
    await phone.openMenuEntry('Orders');
    await getButton(page, /Apples.*Unpaid/).click();
  });

  test('is resumed and paid', async ({ owner, page }) => {
    await getButton(page, 'Collect ¥7.50').click();
    await getButton(page, /^Exact cash/).click();
    await getButton(page, 'Next sale').click();

    await expect(getButton(page, 'Refund')).toBeVisible();
    expect(await owner.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'paid', paidCents: 1250 });
  });

  test('is cancelled, and the cash is given back', async ({ owner, page }) => {
    await getButton(page, 'Cancel order').click();
    await expect(page.getByRole('alertdialog')).toContainText('Give the customer back ¥5.00 (Cash).');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' }).click();

    await expect(page.getByText('Give back in cash')).toBeVisible();
    expect(await owner.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'failed', refundableCents: 0 });
  });
});
