import { screen } from '@testing-library/react-native';

import * as ProductPhotoModule from './ProductPhoto';
import { advanceTime, buildClerkSession, renderApp, replyWithError, StandInServer } from '../../../dev/testing';
import { buildDiscountCampaign, buildProduct, serveCatalog } from '../../../dev/testing/catalog';
import { getCartBar, getCartLine, getTile, renderCheckout } from '../../../dev/testing/checkout';

const juice = buildProduct({ name: 'Juice', priceCents: 650, categoryId: 'drinks' });
const melon = buildProduct({ name: '西瓜', pinyinInitials: 'xg', priceCents: 2000, categoryId: 'fruit' });
const products = [juice, melon];
const categories = [
  { id: 'drinks', name: 'Drinks', sort: 0 },
  { id: 'fruit', name: 'Fruit', sort: 1 },
];

describe('product grid', () => {
  it('shows the quantity on the tile and the total in the cart bar', async () => {
    const { pressTile } = await renderCheckout({ products });

    await pressTile('Juice');
    await pressTile('Juice');

    expect(getTile('Juice')).toHaveAccessibleName('Juice, ¥6.50/box, 2 in the cart');
    expect(getCartBar()).toHaveAccessibleName('Cart, ¥13.00, 1 item');
  });

  it('renders only the tile of the added product', async () => {
    const { pressTile } = await renderCheckout({ products });
    const renderPhoto = jest.spyOn(ProductPhotoModule, 'ProductPhoto');

    await pressTile('Juice');

    expect(new Set(renderPhoto.mock.calls.map(([{ product }]) => product.name))).toEqual(new Set(['Juice']));
    renderPhoto.mockRestore();
  });

  it('filters by category', async () => {
    const { pressButton } = await renderCheckout({ products, categories });

    await pressButton('Fruit');

    expect(getTile('西瓜')).toBeOnTheScreen();
    expect(screen.queryByText('Juice')).toBeNull();
  });

  it('searches all categories by pinyin initials', async () => {
    const { pressButton, fillField } = await renderCheckout({ products, categories });
    await pressButton('Drinks');

    await fillField('Name or barcode', 'xg');

    expect(getTile('西瓜')).toBeOnTheScreen();
    expect(screen.queryByText('Juice')).toBeNull();
  });

  it('adds the only search result on Enter', async () => {
    const { user } = await renderCheckout({ products });

    await user.type(screen.getByLabelText('Name or barcode'), 'xg', { submitEditing: true });

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥20.00, 1 item');
  });

  it('says when a search finds nothing', async () => {
    const { fillField } = await renderCheckout({ products });

    await fillField('Name or barcode', 'durian');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('warns when the cart exceeds the stock, and still adds the product', async () => {
    const { pressTile } = await renderCheckout({ products: [{ ...juice, stock: '1' }] });
    await pressTile('Juice');
    expect(screen.queryByText(/in stock/)).toBeNull();

    await pressTile('Juice');

    expect(screen.getByText('Juice: only 1 box in stock. You can still sell it.')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('Cart, ¥13.00, 1 item');
  });
});

describe('offline', () => {
  async function sellJuiceOffline() {
    const checkout = await renderCheckout({ products: [{ ...juice, stock: '1' }] });
    await checkout.setOffline();
    await checkout.pressTile('Juice');
    await checkout.pressButton('Pay');
    // Payment ignores the second tap of a double tap.
    await advanceTime(300);
    await checkout.pressButton(/Exact cash/);
    await advanceTime(3000);
  }

  it('shows the number of queued sales in the banner', async () => {
    await sellJuiceOffline();

    expect(screen.getByText('Offline – cash only')).toBeOnTheScreen();
    expect(screen.getByText('1 to upload')).toBeOnTheScreen();
  });

  it('deducts queued sales from the stock', async () => {
    await sellJuiceOffline();

    expect(getTile('Juice')).toHaveAccessibleName('Juice, ¥6.50/box, No stock');
  });
});

describe('states without products', () => {
  it('offers the owner to add a product or charge an amount', async () => {
    await renderCheckout({});

    expect(screen.getByText('Add your first product')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add product' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Charge an amount' })).toBeOnTheScreen();
  });

  it('offers a clerk without editPrice neither action', async () => {
    await renderCheckout({ session: buildClerkSession() });

    expect(screen.getByText('No products yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add product|amount/i })).toBeNull();
  });

  it('retries a failed first download', async () => {
    const server = new StandInServer().on('GET /catalog', replyWithError(503, 'unavailable'));
    const { user } = await renderApp({ server });
    serveCatalog({ products }, server);

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await advanceTime(50);

    expect(getTile('Juice')).toBeOnTheScreen();
  });
});

describe('cart sheet', () => {
  async function openCartWithJuice(options: Parameters<typeof renderCheckout>[0] = {}) {
    const checkout = await renderCheckout({ products, ...options });
    await checkout.pressTile('Juice');
    await checkout.openCart();
    return checkout;
  }

  it('shows 19.50 after 1 × 6.50 is changed to 3', async () => {
    const { pressButton } = await openCartWithJuice();

    await pressButton('Increase Juice');
    await pressButton('Increase Juice');

    expect(getCartLine('Juice').getByText('¥19.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay ¥19.50' })).toBeOnTheScreen();
  });

  it('closes when its last unit is removed', async () => {
    const { pressButton } = await openCartWithJuice();

    await pressButton('Decrease Juice');

    expect(getTile('Juice')).toHaveAccessibleName('Juice, ¥6.50/box');
  });

  it('applies a typed quantity and unit price', async () => {
    const { pressButton, fillField } = await openCartWithJuice();
    await pressButton('Edit Juice');

    await fillField('Quantity', '12');
    await fillField('Unit price', '5');
    await pressButton('Done');

    expect(getCartLine('Juice').getByText('¥60.00')).toBeOnTheScreen();
    expect(getCartLine('Juice').getByText('Price changed')).toBeOnTheScreen();
  });

  it('refuses a quantity of 0', async () => {
    const { pressButton, fillField } = await openCartWithJuice();
    await pressButton('Edit Juice');

    await fillField('Quantity', '0');
    await pressButton('Done');

    expect(screen.getByText('Enter a valid quantity')).toBeOnTheScreen();
  });

  it('hides the reduction and the unit price from a clerk without editPrice', async () => {
    const { pressButton } = await openCartWithJuice({ session: buildClerkSession() });
    expect(screen.queryByText('Reduce or round down')).toBeNull();

    await pressButton('Edit Juice');

    expect(screen.queryByLabelText('Unit price')).toBeNull();
  });

  it('rounds 6.50 down to 6.00', async () => {
    const { pressButton } = await openCartWithJuice();
    await pressButton(/Reduce or round down/);

    await pressButton('Round to ¥6.00');

    expect(screen.getByRole('button', { name: 'Pay ¥6.00' })).toBeOnTheScreen();
  });

  it('refuses a reduction above the amount due', async () => {
    const { pressButton, pressKeys } = await openCartWithJuice();
    await pressButton(/Reduce or round down/);

    await pressKeys('7');

    expect(screen.getByText('At most ¥6.50')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('lists a running campaign among the totals', async () => {
    await openCartWithJuice({ campaigns: [buildDiscountCampaign()] });

    expect(screen.getByText('−¥0.65')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay ¥5.85' })).toBeOnTheScreen();
  });

  it('clears the cart after a confirmation', async () => {
    const { pressButton } = await openCartWithJuice();
    await pressButton('Clear');
    expect(screen.getByText('Clear the cart?')).toBeOnTheScreen();

    await pressButton('Clear');

    expect(getTile('Juice')).toHaveAccessibleName('Juice, ¥6.50/box');
  });

  it('labels a held cart with its time', async () => {
    const { pressButton } = await openCartWithJuice();
    await pressButton('Hold');

    await pressButton('Held 1');

    expect(screen.getByText('Held at 12:00')).toBeOnTheScreen();
  });

  it('deletes a held cart after a confirmation', async () => {
    const { pressButton } = await openCartWithJuice();
    await pressButton('Hold');
    await pressButton('Held 1');

    await pressButton('Delete Held at 12:00');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /^Held/ })).toBeNull();
  });

  it('refuses to pay for more than ¥1,000,000.00', async () => {
    const { pressButton } = await openCartWithJuice({ products: [{ ...juice, priceCents: 60_000_000 }] });
    await pressButton('Increase Juice');

    await pressButton('Pay ¥1,200,000.00');

    expect(screen.getByText(/at most ¥1,000,000.00/)).toBeOnTheScreen();
  });
});

describe('typed amount', () => {
  it('adds a line without a product', async () => {
    const { pressButton, pressKeys } = await renderCheckout({ products });
    await pressButton('Amount');

    await pressKeys('8.8');
    await pressButton('Add to cart');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥8.80, 1 item');
  });
});
