import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { buildProduct, serveCatalog } from './benchmarks/catalog';
import { expect, getButton, test } from './support';
import { pairDevice } from './support/devices';

const MEMBER = { name: 'Wang Fang', phone: '13800136621' };

const getTile = (page: Page, name: string): Locator => getButton(page, new RegExp(`^${name}, `));
const getCartBar = (page: Page): Locator => getButton(page, /^Cart, /);

async function attachMember(page: Page): Promise<void> {
  await getButton(page, 'Member').click();
  await page.getByRole('searchbox', { name: /Last 4 digits/ }).fill('6621');
  await getButton(page, /Wang Fang/).click();
  await expect(getButton(page, 'Wang Fang')).toBeVisible();
}

test('Acceptance check 3: weighed sale', async ({ owner, phone, page }) => {
  await owner.api.post('/products', { name: 'Grapes', priceCents: 1000, weighed: true });
  await phone.open(owner);
  await pairDevice(phone, 'scale');
  await page.evaluate(() => window.phone?.bluetooth.scale.setWeight(456, 'stable'));
  await phone.openTab('Checkout');

  await getTile(page, 'Grapes').click();
  await expect(page.getByText('Weight is stable')).toBeVisible();
  await getButton(page, 'Add to cart').click();
  await getCartBar(page).click();

  const line = page.getByRole('listitem', { name: 'Grapes' });
  await expect(line).toContainText('0.456 kg');
  await expect(line).toContainText('¥4.56');
});

test('a long grid scrolls to its last product, and returns to its top for a search', async ({ owner, phone, page }) => {
  const productCount = 400;
  const getProductTile = (index: number) => getTile(page, buildProduct(index).name);
  await serveCatalog(page, productCount);
  await phone.open(owner);
  await getProductTile(0).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getProductTile(productCount - 1)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await page.getByRole('searchbox').fill('durian');
  await expect(page.getByText('Nothing found')).toBeInViewport();
  await page.getByRole('searchbox').fill('500g');
  await expect(getProductTile(0)).toBeInViewport();
});

test('the grid stays intact when a keystroke is undone before its results are shown', async ({
  owner,
  phone,
  page,
}) => {
  await serveCatalog(page, 400);
  await phone.open(owner);
  const { name, barcode } = buildProduct(399);
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill(String(barcode));
  await expect(getTile(page, name)).toBeVisible();

  // The number of tasks between the two keystrokes decides how far React has rendered the first one's results.
  for (let taskCount = 1; taskCount <= 6; taskCount++) {
    await searchBox.focus();
    await searchBox.evaluate(async (input: HTMLInputElement, count) => {
      const { port1, port2 } = new MessageChannel();
      const query = input.value;
      input.select();
      document.execCommand('insertText', false, '500g');
      for (let index = 0; index < count; index++) {
        port2.postMessage(null);
        await new Promise((resolve) => (port1.onmessage = resolve));
      }
      input.select();
      document.execCommand('insertText', false, query);
    }, taskCount);
    await getTile(page, name).click();
    await page.setViewportSize({ width: 390, height: 844 - 10 * taskCount });
  }

  await expect(getTile(page, name)).toHaveAccessibleName(/6 in the cart/);
});

test.describe('in a salon', () => {
  test.use({ storeInput: { industry: 'salon' } });

  test('Acceptance check 6: visit card', async ({ owner: { api }, owner, phone, page }) => {
    const service = await api.post('/products', { name: 'Haircut', priceCents: 3800, isService: true });
    const member = await api.post('/members', MEMBER);
    const plan = await api.post('/card-plans', {
      type: 'visit',
      name: 'Trial cut',
      priceCents: 2000,
      visits: 1,
      serviceProductIds: [service.id],
    });
    const payments = [{ method: 'cash', amountCents: 2000 }];
    await api.post('/orders', {
      clientRef: randomUUID(),
      kind: 'card',
      memberId: member.id,
      planId: plan.id,
      payments,
    });
    await phone.open(owner);

    await attachMember(page);
    await getTile(page, 'Haircut').click();
    await getCartBar(page).click();
    const line = page.getByRole('listitem', { name: 'Haircut' });
    await expect(line).toContainText('Trial cut: 1 visit');
    await expect(line).toContainText('¥0.00');
    await getButton(page, 'Pay ¥0.00').click();
    await getButton(page, 'Complete order').click();

    await expect
      .poll(() => api.get(`/members/${member.id}`))
      .toMatchObject({ cards: [{ status: 'used_up', remainingVisits: 0 }] });
  });
});

test('Acceptance check 7: coupon minimum', async ({ owner: { api }, owner, phone, page }) => {
  await api.post('/products', { name: 'Melon', priceCents: 2000 });
  const member = await api.post('/members', MEMBER);
  const coupon = await api.post('/coupons', {
    name: '10 off 50',
    kind: 'amount_off',
    value: 1000,
    minSpendCents: 5000,
    validFrom: '2020-01-01',
    validTo: '2099-12-31',
    totalQty: 1,
  });
  await api.post(`/coupons/${coupon.id}/issues`, { clientRef: randomUUID(), memberIds: [member.id] });
  await phone.open(owner);
  await attachMember(page);
  await getTile(page, 'Melon').click();
  await getCartBar(page).click();
  await getButton(page, 'Increase Melon').click();

  await getButton(page, /^Coupons/).click();
  await page.getByText('10 off 50').click();
  await expect(page.getByText('Spend ¥10.00 more to reach ¥50')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Pay ¥40.00')).toBeVisible();

  await getButton(page, 'Increase Melon').click();
  await getButton(page, /^Coupons/).click();
  await page.getByRole('radio', { name: /10 off 50/ }).click();
  await getButton(page, 'Pay ¥50.00').click();
  await getButton(page, /Exact cash/).click();

  await expect.poll(() => api.get('/orders')).toMatchObject({ items: [{ status: 'paid', totalCents: 5000 }] });
  expect(await api.get(`/members/${member.id}`)).toMatchObject({ coupons: [{ status: 'redeemed' }] });
});

test('the cart and the catalog survive a restart without a network', async ({ owner, phone, page }) => {
  await owner.api.post('/products', { name: 'Melon', priceCents: 2000 });
  await phone.open(owner);
  await getTile(page, 'Melon').click();
  await phone.setOffline(true);

  await phone.restart();
  await getTile(page, 'Melon').click();

  await expect(page.getByText('Offline – cash only')).toBeVisible();
  await expect(getCartBar(page)).toContainText('¥40.00');
});

test.describe('in a restaurant', () => {
  test.use({ storeInput: { industry: 'restaurant' } });

  test('a cart held for a table is resumed after a restart and paid', async ({ owner, phone, page }) => {
    await owner.api.post('/products', { name: 'Noodles', priceCents: 1800 });
    await phone.open(owner);
    await getButton(page, /^Table number/).click();
    await page.getByRole('textbox', { name: 'Table number' }).fill('A3');
    await getButton(page, 'Done').click();
    await getTile(page, 'Noodles').click();
    await getCartBar(page).click();
    await getButton(page, 'Hold').click();
    await expect(getCartBar(page)).toBeHidden();

    await phone.restart();
    await getButton(page, 'Held 1').click();
    await getButton(page, /^Table A3/).click();
    await getButton(page, 'Pay').click();
    await getButton(page, /Exact cash/).click();

    await expect.poll(() => owner.api.get('/orders')).toMatchObject({ items: [{ tableNo: 'A3', totalCents: 1800 }] });
  });
});

test.describe('in a convenience store', () => {
  test.use({ storeInput: { industry: 'convenience' } });

  test.beforeEach(async ({ owner, phone, page }) => {
    await owner.api.post('/products', { name: 'Gum', priceCents: 300, barcode: '012345678905' });
    await phone.open(owner);
    await expect(getTile(page, 'Gum')).toBeVisible();
  });

  test('the camera adds known products and creates an unknown one', async ({ owner, phone, page }) => {
    await getButton(page, /^Scan to sell/).click();
    await phone.scan('0012345678905');
    await expect(getCartBar(page)).toContainText('¥3.00');

    await phone.scan('6901234567892');
    await page.getByRole('textbox', { name: 'Name' }).fill('Cola');
    await page.getByRole('textbox', { name: 'Price' }).fill('3.5');
    await getButton(page, 'Save and add to cart').click();
    await expect(getCartBar(page)).toContainText('¥6.50');
    await getButton(page, 'Pay').click();
    await getButton(page, /Exact cash/).click();

    await expect.poll(() => owner.api.get('/orders')).toMatchObject({ items: [{ totalCents: 650 }] });
  });

  test('a barcode gun adds products before and after a tap on a tile', async ({ page }) => {
    await page.keyboard.type('012345678905\n012345678905\n');
    await getTile(page, 'Gum').click();
    await page.keyboard.type('012345678905\n');

    await expect(getCartBar(page)).toContainText('¥12.00');
  });
});
