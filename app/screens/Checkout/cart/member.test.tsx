import { screen } from '@testing-library/react-native';

import type { MemberDetailOutput } from '@/api';
import { selectOrderRequest } from '@/store/cart';

import { advanceTime } from '../../../../dev/testing';
import { buildProduct } from '../../../../dev/testing/catalog';
import { getCartBar, getCartLine, renderCheckout } from '../../../../dev/testing/checkout';
import { buildDiscountCard, buildMember, buildMemberCoupon, buildVisitCard } from '../../../../dev/testing/members';

const products = [
  buildProduct({ name: 'Haircut', priceCents: 4000, isService: true }),
  buildProduct({ name: 'Shampoo', priceCents: 2000 }),
];

async function fillCart(member: Partial<MemberDetailOutput>, productNames: string[]) {
  const checkout = await renderCheckout({ products, member: buildMember(member) });
  for (const name of productNames) {
    await checkout.pressTile(name);
  }
  return checkout;
}

const getPayButton = () => screen.getByRole('button', { name: /^Pay ¥/ });

describe('discount card', () => {
  it('applies when the member is attached', async () => {
    await fillCart({ cards: [buildDiscountCard()] }, ['Haircut']);

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥38.00, 1 item · Saved ¥2.00');
  });

  it('can be switched off', async () => {
    const { pressButton, user } = await fillCart({ cards: [buildDiscountCard()] }, ['Haircut']);
    await pressButton('Wang Fang');

    await user.press(screen.getByRole('switch', { name: 'Discount card, 5% off' }));
    await pressButton('Close');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥40.00, 1 item');
  });

  it('applies when it is sold on another phone during the sale', async () => {
    const { server, services } = await fillCart({}, ['Haircut']);
    server.on('GET /members/:id', buildMember({ cards: [buildDiscountCard()] }));

    setTimeout(() => services.notifier.emitTopic('members'));
    await advanceTime(1000);

    expect(getCartBar()).toHaveAccessibleName(/¥38.00/);
  });
});

describe('visit card', () => {
  it('pays for one unit with the last visit and charges the second', async () => {
    const { openCart, store } = await fillCart({ cards: [buildVisitCard()] }, ['Haircut', 'Haircut']);

    await openCart();

    expect(getCartLine('Haircut').getByText('Ten cuts: 1 visit')).toBeOnTheScreen();
    expect(selectOrderRequest(store.getState())).toMatchObject({
      lines: [
        { qty: '1', memberCardId: 'visit-card' },
        { qty: '1', memberCardId: undefined },
      ],
      totalCents: 4000,
    });
  });

  it('can be declined for a line', async () => {
    const { openCart, pressButton } = await fillCart({ cards: [buildVisitCard()] }, ['Haircut']);
    await openCart();

    await pressButton('Ten cuts: 1 visit');
    await pressButton('Pay instead');

    expect(getPayButton()).toHaveAccessibleName('Pay ¥40.00');
  });
});

describe('coupons', () => {
  async function applyCoupon(member: Partial<MemberDetailOutput>, productNames: string[]) {
    const checkout = await fillCart(member, productNames);
    await checkout.openCart();
    await checkout.pressButton(/^.?Coupons/u);
    await checkout.user.press(screen.getByRole('radio'));
    return checkout;
  }

  it('says why each coupon does not apply', async () => {
    const coupons = [
      buildMemberCoupon({ id: '1' }),
      buildMemberCoupon({ id: '2', validTo: '2026-03-09' }),
      buildMemberCoupon({ id: '3', validFrom: '2026-03-20' }),
    ];
    const { openCart, pressButton } = await fillCart({ coupons }, ['Haircut']);
    await openCart();

    await pressButton(/None can be used/);

    expect(screen.getByText('Spend ¥10.00 more to reach ¥50')).toBeOnTheScreen();
    expect(screen.getByText('Expired on Mar 9')).toBeOnTheScreen();
    expect(screen.getByText('Starts on Mar 20')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('removes 10 off 50 with a message when the subtotal falls from 60 to 40', async () => {
    const { pressButton, store } = await applyCoupon({ coupons: [buildMemberCoupon()] }, ['Haircut', 'Shampoo']);
    expect(getPayButton()).toHaveAccessibleName('Pay ¥50.00');

    await pressButton('Decrease Shampoo');

    expect(screen.getByText('Coupon “10 off 50” removed. Spend ¥10.00 more to reach ¥50.')).toBeOnTheScreen();
    expect(selectOrderRequest(store.getState())).toMatchObject({ memberCouponId: undefined, totalCents: 4000 });
  });

  it('caps a 25.00 coupon after a 20% card at a total of 0', async () => {
    const cards = [buildDiscountCard({ discountPct: 20 })];

    await applyCoupon({ cards, coupons: [buildMemberCoupon({ value: 2500, minSpendCents: 0 })] }, ['Shampoo']);

    expect(getPayButton()).toHaveAccessibleName('Pay ¥0.00');
  });
});

describe('offline', () => {
  it('says that a member lookup needs a connection', async () => {
    const { setOffline, pressButton } = await renderCheckout({ products });
    await setOffline();

    await pressButton('Member');

    expect(screen.getByText('Offline – cash only')).toBeOnTheScreen();
    expect(screen.getByText('Looking up a member needs a connection')).toBeOnTheScreen();
  });

  it('continues without the member at the regular price', async () => {
    const { setOffline, pressButton } = await fillCart({ cards: [buildDiscountCard()] }, ['Haircut']);
    await setOffline();

    await pressButton('Continue without member');

    expect(getCartBar()).toHaveAccessibleName('Cart, ¥40.00, 1 item');
  });

  it('keeps the member when the clerk declines to pay without them', async () => {
    const { setOffline, pressButton } = await fillCart({ cards: [buildDiscountCard()] }, ['Haircut']);
    await setOffline();
    await pressButton('Pay');
    expect(screen.getByText('Continue without the member?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(getCartBar()).toHaveAccessibleName(/¥38.00/);
  });
});
