import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { MemberDetailOutput, OrderOutput } from '@/api';

import { type Account, expect, pressButtons, test } from './support';
import { getPrintedTexts, pairDevice } from './support/devices';

/** The last digit selects the fake provider's behavior. */
const PAYS_AFTER_PASSWORD = '134567890123456782';
const NEVER_CONFIRMS = '134567890123456783';

function createProduct({ api }: Account, priceCents: number) {
  return api.post('/products', { name: 'Strawberries', priceCents, stock: '10' });
}

function openPayment(page: Page): Promise<void> {
  return pressButtons(page, /^Strawberries, /, 'Pay');
}

async function listOrders({ api }: Account): Promise<OrderOutput[]> {
  return (await api.get<{ items: OrderOutput[] }>('/orders')).items;
}

test('Acceptance check 2: cash sale', async ({ owner, phone, page }) => {
  await createProduct(owner, 1250);
  await phone.open(owner);
  await pairDevice(phone, 'printer');
  await phone.openTab('Checkout');

  await openPayment(page);
  await pressButtons(page, /^Cash/, '2', '0');
  await expect(page.getByText('¥7.50')).toBeVisible();
  await pressButtons(page, 'Confirm payment');

  await expect(page.getByText('Receipt printed')).toBeVisible();
  expect(await getPrintedTexts(phone)).toEqual([expect.stringMatching(/Total ￥12\.50[^]*Change 7\.50/)]);
  await expect.poll(() => listOrders(owner)).toMatchObject([{ status: 'paid', totalCents: 1250, changeCents: 750 }]);
});

test('A cash sale takes 3 taps and returns to an empty cart', async ({ owner, phone, page }) => {
  await createProduct(owner, 1250);
  await phone.open(owner);

  await pressButtons(page, /^Strawberries, /, 'Pay', /^Exact cash/);

  await expect(page.getByText('Payment received')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay', exact: true, disabled: false })).toHaveCount(0);
  await expect.poll(() => listOrders(owner)).toMatchObject([{ status: 'paid', totalCents: 1250 }]);
});

test('Acceptance check 4: stored value refused', async ({ owner, phone, page }) => {
  await createProduct(owner, 4500);
  const { id: memberId } = await owner.api.post('/members', { name: 'Wang Fang', phone: '13800136621' });
  const payments = [{ method: 'cash', amountCents: 3000 }];
  await owner.api.post('/orders', { clientRef: randomUUID(), kind: 'topup', memberId, amountCents: 3000, payments });
  await phone.open(owner);
  await openPayment(page);
  await pressButtons(page, /^Select member/, /^Wang Fang/);

  await pressButtons(page, /^Stored value/);
  await expect(page.getByRole('dialog', { name: 'Not enough stored value' })).toContainText('Balance¥30.00');
  await pressButtons(page, /^Cash/, 'Confirm payment');

  await expect(page.getByText('Wang Fang · Balance ¥0.00')).toBeVisible();
  expect((await owner.api.get<MemberDetailOutput>(`/members/${memberId}`)).balanceCents).toBe(0);
  expect((await listOrders(owner))[0]).toMatchObject({
    status: 'paid',
    payments: [
      { method: 'stored_value', amountCents: 3000 },
      { method: 'cash', amountCents: 1500 },
    ],
  });
});

test.describe('Acceptance check 8: scan-to-pay polling', () => {
  test.beforeEach(async ({ owner, phone, page }) => {
    await createProduct(owner, 3000);
    await phone.open(owner);
    await openPayment(page);
    await pressButtons(page, /^Scan to pay/);
  });

  test('the order is paid after polling', async ({ owner, phone, page }) => {
    await phone.scan(PAYS_AFTER_PASSWORD);
    await expect(page.getByText('Waiting for the customer’s password')).toBeVisible();

    await owner.api.post('/dev/clock/advance', { seconds: 5 });

    await expect(page.getByText('Payment received')).toBeVisible();
    expect(await listOrders(owner)).toMatchObject([{ status: 'paid', payments: [{ method: 'wechat' }] }]);
  });

  test('a payment that never confirms is reopened after a restart and fails at 60 s', async ({
    owner,
    phone,
    page,
  }) => {
    await phone.scan(NEVER_CONFIRMS);
    await expect(page.getByText('Waiting for the customer’s password')).toBeVisible();
    await phone.restart();
    await expect(page.getByText('Waiting for the customer’s password')).toBeVisible();

    await owner.api.post('/dev/clock/advance', { seconds: 60 });

    await expect(page.getByText('Payment failed')).toBeVisible();
    expect(await listOrders(owner)).toMatchObject([
      { status: 'pending', payments: [{ status: 'failed', errorCode: 'timed_out' }] },
    ]);
  });
});

test.describe('Acceptance check 9: offline cash', () => {
  test.beforeEach(async ({ owner, phone, page }) => {
    await createProduct(owner, 1250);
    await phone.open(owner);
    await openPayment(page);
    await phone.setOffline(true);
    await expect(page.getByRole('button', { name: /^Scan to pay/ })).toBeDisabled();
    await pressButtons(page, /^Exact cash/);
    await expect(page.getByText('1 to upload')).toBeVisible();
    expect(await listOrders(owner)).toEqual([]);
  });

  async function expectOneSyncedOrder(page: Page, owner: Account): Promise<void> {
    const listStorageKeys = () => page.evaluate(async () => String(await window.phone?.services.storage.getAllKeys()));
    await expect.poll(listStorageKeys).not.toContain('orderQueue/');
    expect(await listOrders(owner)).toMatchObject([{ status: 'paid', totalCents: 1250 }]);
    expect(await owner.api.get('/products')).toMatchObject({ items: [{ stock: '9' }] });
  }

  test('the order syncs once after reconnecting', async ({ owner, phone, page }) => {
    await phone.setOffline(false);

    await expectOneSyncedOrder(page, owner);
  });

  test('the order syncs once after a restart while offline', async ({ owner, phone, page }) => {
    await phone.restart();
    await expect(page.getByText('1 to upload')).toBeVisible();

    await phone.setOffline(false);

    await expectOneSyncedOrder(page, owner);
  });

  test('the order syncs once when the upload’s reply is lost', async ({ owner, phone, page }) => {
    let uploadCount = 0;
    await page.route('**/orders', async (route) => {
      if (route.request().method() === 'POST' && ++uploadCount === 1) {
        await route.fetch();
        await route.abort();
      } else {
        await route.continue();
      }
    });

    await phone.setOffline(false);

    await expectOneSyncedOrder(page, owner);
    expect(uploadCount).toBe(2);
  });
});
