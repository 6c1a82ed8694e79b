import { randomUUID } from 'node:crypto';

import { type Account, expect, test } from './support';

async function sellAmount(owner: Account, name: string, amountCents: number, method = 'cash'): Promise<void> {
  const product = await owner.api.post('/products', { name, priceCents: amountCents });
  const order = await owner.api.post('/orders', {
    clientRef: randomUUID(),
    lines: [{ productId: product.id, qty: '1' }],
  });
  const code = method === 'wechat' ? '130061098828009400' : undefined;
  await owner.api.post(`/orders/${order.id}/payments`, { method, amountCents, code });
}

async function sellThreeOrders(owner: Account): Promise<void> {
  await sellAmount(owner, 'Lemons', 1000);
  await sellAmount(owner, 'Pears', 2000);
  await sellAmount(owner, 'Cherries', 3000, 'wechat');
}

test('Acceptance check 12: report totals', async ({ owner, phone, page }) => {
  await sellThreeOrders(owner);
  await phone.open(owner);

  await phone.openTab('Reports');

  await expect(page.getByRole('button', { name: /^Revenue ¥\s?60\.00/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Orders 3' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Average ¥20.00' })).toBeVisible();
});

test('a new store has no sales in this period', async ({ owner, phone, page }) => {
  await phone.open(owner);

  await phone.openTab('Reports');

  await expect(page.getByText('No sales in this period')).toBeVisible();
});

test('a method opens the orders behind its figure', async ({ owner, phone, page }) => {
  await sellThreeOrders(owner);
  await phone.open(owner);
  await phone.openTab('Reports');

  await page.getByRole('button', { name: /^WeChat Pay ¥30\.00 50%/ }).click();

  await expect(page.getByRole('button', { name: /Cherries.*WeChat Pay/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Pears.*Cash/ })).toBeHidden();
});

test('a handover records the difference and is listed', async ({ owner, phone, page }) => {
  await sellThreeOrders(owner);
  await phone.open(owner);
  await phone.openMenuEntry('Shift');
  await page.getByLabel('Opening cash').fill('200');
  await page.getByLabel('Counted cash').fill('229.50');

  await page.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('button', { name: 'Close' }).last().click();
  await phone.openMenuEntry('Shift');
  await page.getByRole('button', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: /¥229\.50 Short ¥0\.50/ })).toBeVisible();
});
