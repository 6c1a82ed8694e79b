import { screen } from '@testing-library/react-native';

import { buildClerkSession } from '../../../../dev/testing';
import { buildDiscountCampaign, buildProduct } from '../../../../dev/testing/catalog';
import { getCartLine, getTile, renderCheckout } from '../../../../dev/testing/checkout';

const juice = buildProduct({ name: 'Juice', priceCents: 650 });
const products = [juice];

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

  it('hides the reduction from a clerk without editPrice', async () => {
    await openCartWithJuice({ session: buildClerkSession() });

    expect(screen.queryByText('Reduce or round down')).toBeNull();
  });

  it('hides the unit price from a clerk without editPrice', async () => {
    const { pressButton } = await openCartWithJuice({ session: buildClerkSession() });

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
