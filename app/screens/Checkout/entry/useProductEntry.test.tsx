import { screen } from '@testing-library/react-native';

import { buildClerkSession, buildSession, NO_REPLY } from '../../../../dev/testing';
import { buildProduct } from '../../../../dev/testing/catalog';
import { getCartBar, renderCheckout } from '../../../../dev/testing/checkout';
import { buildMember } from '../../../../dev/testing/members';

const UNKNOWN_BARCODE = '6901234567892';
const gum = buildProduct({ name: 'Gum', priceCents: 300, barcode: '0012345678905' });
const grapes = buildProduct({ name: 'Grapes', priceCents: 1000, unit: 'kg', weighed: true, plu: 123 });
const products = [gum, grapes];

describe('scanned codes', () => {
  it('adds one product for its UPC-A and EAN-13 forms', async () => {
    const { scanWithGun } = await renderCheckout({ products });

    await scanWithGun('012345678905');
    await scanWithGun('0012345678905');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥6.00, 1 item');
  });

  it('adds a code that a barcode gun appends to an earlier search', async () => {
    const { user } = await renderCheckout({ products });

    await user.type(screen.getByLabelText('Name or barcode'), 'grap012345678905', { submitEditing: true });

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥3.00, 1 item');
    expect(screen.getByLabelText('Name or barcode')).toHaveDisplayValue('');
  });

  it('adds 0.456 kg for 4.56 from the weight label 2000123004563', async () => {
    const session = buildSession({ store: { scaleLabelLayout: 'FFWWWWWNNNNNC' } });
    const { scanWithGun } = await renderCheckout({ products, session });

    await scanWithGun('2000123004563');

    expect(screen.getByText('0.456')).toBeOnTheScreen();
    expect(getCartBar()).toHaveAccessibleName('Cart, ¥4.56, 1 item');
  });

  it('shows both amounts when the current price does not reproduce the label', async () => {
    const session = buildSession({ store: { scaleLabelLayout: 'FFWWWWWEEEEENNNNNC' } });
    const { scanWithGun } = await renderCheckout({ products: [{ ...grapes, plu: 124 }], session });

    await scanWithGun('210012400570004565');

    expect(screen.getByText('Grapes: the label says ¥5.70, but the current price gives ¥4.56')).toBeOnTheScreen();
  });

  it('refuses an archived product', async () => {
    const { scanWithGun } = await renderCheckout({ products: [{ ...gum, archived: true }] });

    await scanWithGun('0012345678905');

    expect(screen.getByText('Gum is no longer on sale')).toBeOnTheScreen();
  });

  it('attaches the member whose code is scanned', async () => {
    const member = buildMember({ code: '10002345' });
    const { scanWithGun, server } = await renderCheckout({ products });
    server.on('GET /members', { items: [member], nextCursor: null }).on('GET /members/:id', member);

    await scanWithGun('10002345');

    expect(screen.getByRole('button', { name: 'Wang Fang' })).toBeOnTheScreen();
  });
});

describe('an unknown barcode', () => {
  it('tells a clerk to ask the owner', async () => {
    const { scanWithGun } = await renderCheckout({ products, session: buildClerkSession(['editPrice']) });

    await scanWithGun(UNKNOWN_BARCODE);

    expect(screen.getByText('No product has barcode 6901234567892. Ask the owner to add it.')).toBeOnTheScreen();
  });

  it('cannot be added offline', async () => {
    const { scanWithGun, setOffline } = await renderCheckout({ products });
    await setOffline();

    await scanWithGun(UNKNOWN_BARCODE);

    expect(screen.getByText(/Adding it needs a connection/)).toBeOnTheScreen();
  });

  it('is created once when the first reply is lost', async () => {
    const { scanWithGun, fillField, pressButton, server } = await renderCheckout({ products });
    await scanWithGun(UNKNOWN_BARCODE);
    await fillField('Name', 'Cola');
    await fillField('Price', '3.5');
    server.on('POST /products', NO_REPLY);
    await pressButton('Save and add to cart');

    server.on('POST /products', buildProduct({ name: 'Cola', priceCents: 350, barcode: UNKNOWN_BARCODE }));
    await pressButton('Save and add to cart');

    const [firstRequest, secondRequest] = server.getRequests('POST /products');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
    expect(getCartBar()).toHaveAccessibleName('Cart, ¥3.50, 1 item');
  });
});
