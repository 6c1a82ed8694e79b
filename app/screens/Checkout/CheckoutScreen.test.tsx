import { screen } from '@testing-library/react-native';

import * as ProductPhotoModule from './ProductPhoto';
import { advanceTime, buildClerkSession, renderApp, replyWithError, StandInServer } from '../../../dev/testing';
import { buildProduct, serveCatalog } from '../../../dev/testing/catalog';
import { getCartBar, getTile, renderCheckout } from '../../../dev/testing/checkout';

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

  it('hides the categories during a search, and returns to the chosen one afterwards', async () => {
    const { pressButton, fillField } = await renderCheckout({ products, categories });
    await pressButton('Drinks');
    await fillField('Name or barcode', 'durian');
    expect(screen.queryByRole('button', { name: 'Drinks' })).toBeNull();

    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Drinks' })).toBeSelected();
    expect(getTile('Juice')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing found')).toBeNull();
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

describe('typed amount', () => {
  it('adds a line without a product', async () => {
    const { pressButton, pressKeys } = await renderCheckout({ products });
    await pressButton('Amount');

    await pressKeys('8.8');
    await pressButton('Add to cart');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥8.80, 1 item');
  });
});
