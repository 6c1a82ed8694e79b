import { act, screen } from '@testing-library/react-native';

import { advanceTime } from '../../../../dev/testing';
import { buildProduct } from '../../../../dev/testing/catalog';
import { getCartBar, getCartLine, renderCheckout } from '../../../../dev/testing/checkout';

const grapes = buildProduct({ name: 'Grapes', priceCents: 1000, unit: 'kg', weighed: true });

describe('WeighSheet', () => {
  it.each([
    ['0.285', 700, '¥2.00'],
    ['0.125', 100, '¥0.13'],
  ])('prices a typed weight of %s kg at %i fen as %s', async (weight, priceCents, expected) => {
    const { pressTile, pressKeys, pressButton } = await renderCheckout({ products: [{ ...grapes, priceCents }] });
    await pressTile('Grapes');

    await pressKeys(weight);
    await pressButton('Add to cart');

    expect(getCartBar()).toHaveAccessibleName(`Cart, ${expected}, 1 item`);
  });

  it('converts a live weight of 456 g to 0.912 斤', async () => {
    const checkout = await renderCheckout({ products: [{ ...grapes, unit: '斤' }], pairedDevice: 'scale' });
    await checkout.pressTile('Grapes');
    await advanceTime(600);

    await checkout.pressButton('Add to cart');
    await checkout.openCart();

    expect(getCartLine('Grapes').getByText('0.912 斤')).toBeOnTheScreen();
    expect(getCartLine('Grapes').getByText('¥9.12')).toBeOnTheScreen();
  });

  it.each([
    [450, 'unstable', 'Waiting for the scale to settle'],
    [0, 'stable', 'Put the item on the scale'],
    [-20, 'stable', 'Below zero. Zero the scale.'],
    [456, 'overload', 'Out of the scale’s range'],
    [456, 'silent', 'Put the item on the scale'],
  ] as const)('does not accept %i g while the scale is %s', async (weightGrams, status, message) => {
    const { pressTile, services } = await renderCheckout({ products: [grapes], pairedDevice: 'scale' });
    await pressTile('Grapes');

    act(() => services.bluetooth.scale.setWeight(weightGrams, status));
    await advanceTime(3000);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to cart' })).toBeDisabled();
  });

  it('accepts a typed weight while a scale is paired', async () => {
    const { pressTile, pressKeys, pressButton } = await renderCheckout({ products: [grapes], pairedDevice: 'scale' });
    await pressTile('Grapes');

    await pressButton('Type weight');
    await pressKeys('2');
    await pressButton('Add to cart');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥20.00, 1 item');
  });

  it('replaces the weight of a line', async () => {
    const { pressTile, pressKeys, pressButton, openCart } = await renderCheckout({ products: [grapes] });
    await pressTile('Grapes');
    await pressKeys('2');
    await pressButton('Add to cart');
    await openCart();

    await pressButton('2.000 kg');
    await pressKeys('3');
    await pressButton('Confirm');

    expect(screen.getByRole('button', { name: 'Pay ¥30.00' })).toBeOnTheScreen();
  });
});
