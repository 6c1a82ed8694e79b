import { screen } from '@testing-library/react-native';

import type { Industry } from '@/api';
import { selectOrderRequest } from '@/store/cart';

import { advanceTime, buildSession } from '../../../dev/testing';
import { buildProduct } from '../../../dev/testing/catalog';
import { renderCheckout } from '../../../dev/testing/checkout';

const products = [buildProduct({ name: 'Noodles' }), buildProduct({ name: 'Wash', isService: true })];
const EXTRAS = ['Scan to sell', 'Table number', 'Add note', 'Send to kitchen', 'Choose staff', 'Licence plate'];

function renderStore(industry: Industry, options: Parameters<typeof renderCheckout>[0] = {}) {
  return renderCheckout({ products, session: buildSession({ store: { industry } }), ...options });
}

describe('editions', () => {
  it('searches for the member by the plate that was typed', async () => {
    const { pressButton, fillField } = await renderStore('auto');
    await pressButton(/^Licence plate/);
    await fillField('Licence plate', '沪A12345');
    await pressButton('Done');

    await pressButton('Member');

    expect(screen.getByDisplayValue('沪A12345')).toBeOnTheScreen();
  });

  it.each([
    ['retail', 'industry', ['Scan to sell']],
    ['convenience', 'industry', ['Scan to sell']],
    ['restaurant', 'industry', ['Table number', 'Add note', 'Send to kitchen']],
    ['salon', 'industry', ['Choose staff']],
    ['auto', 'industry', ['Choose staff', 'Licence plate']],
    ['produce', 'industry', []],
    ['restaurant', 'standard', []],
    ['auto', 'standard', []],
  ] as const)('gives a %s store in the %s edition the extras %j', async (industry, edition, expected) => {
    const session = buildSession({ store: { industry, edition } });
    const { pressTile, openCart } = await renderCheckout({ products, session });
    await pressTile('Wash');

    await openCart();

    const isShown = (text: string) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
    expect(EXTRAS.filter(isShown)).toEqual(expected);
  });

  it('records the staff member of a service', async () => {
    const { pressTile, openCart, pressButton, store } = await renderStore('salon', {
      staffNames: [{ id: 'staff-tony', name: 'Tony' }],
    });
    await pressTile('Wash');
    await openCart();

    await pressButton('Choose staff');
    await pressButton('Tony');

    expect(selectOrderRequest(store.getState()).lines[0]?.staffId).toBe('staff-tony');
  });

  it('prints the staff member of a service on the receipt of a queued cash sale', async () => {
    const { pressTile, openCart, pressButton, services } = await renderStore('salon', {
      staffNames: [{ id: 'staff-tony', name: 'Tony' }],
      pairedDevice: 'printer',
    });
    await pressTile('Wash');
    await openCart();
    await pressButton('Choose staff');
    await pressButton('Tony');

    await pressButton(/^Pay ¥/);
    // DoubleTapGuard ignores presses just after Payment opens.
    await advanceTime(1000);
    await pressButton(/^Exact cash/);
    await advanceTime(10_000);

    expect(services.bluetooth.printer.getPrintedTexts()).toEqual([expect.stringContaining('By Tony')]);
  });

  it('labels a held cart with its normalized licence plate', async () => {
    const { pressTile, openCart, pressButton, fillField } = await renderStore('auto');
    await pressButton(/^Licence plate/);
    await fillField('Licence plate', '沪a·12345');
    await pressButton('Done');
    await pressTile('Wash');
    await openCart();

    await pressButton('Hold');
    await pressButton('Held 1');

    expect(screen.getByText('沪A12345')).toBeOnTheScreen();
  });
});

describe('kitchen tickets', () => {
  async function orderNoodles() {
    const checkout = await renderStore('restaurant', { pairedDevice: 'printer' });
    await checkout.pressButton(/^Table number/);
    await checkout.fillField('Table number', 'A3');
    await checkout.pressButton('Done');
    await checkout.pressTile('Noodles');
    await checkout.openCart();
    return checkout;
  }

  it('prints the table, the dish and its note when the cart is held', async () => {
    const { pressButton, fillField, services } = await orderNoodles();
    await pressButton('Add note');
    await fillField('Note', 'No chili');
    await pressButton('Done');

    await pressButton('Hold');
    await advanceTime(3000);

    expect(services.bluetooth.printer.getPrintedTexts()).toEqual([expect.stringMatching(/A3.*Noodles.*No chili/s)]);
  });

  it('prints only the units added since the last ticket', async () => {
    const { pressButton, services } = await orderNoodles();
    await pressButton(/Send to kitchen/);
    await advanceTime(3000);
    await pressButton('Increase Noodles');
    await pressButton('Increase Noodles');

    await pressButton(/Send to kitchen/);
    await advanceTime(3000);

    expect(services.bluetooth.printer.getPrintedTexts()[1]).toMatch(/Noodles\D+2\b/);
  });

  it('keeps the dishes unsent when printing fails', async () => {
    const { pressButton, services } = await orderNoodles();
    services.bluetooth.printer.setFault('paperOut');

    await pressButton(/Send to kitchen/);
    await advanceTime(3000);

    expect(screen.getByText(/^Kitchen ticket not printed/)).toBeOnTheScreen();
    expect(screen.getByText('1 item not sent yet')).toBeOnTheScreen();
  });
});
