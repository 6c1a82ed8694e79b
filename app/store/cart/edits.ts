import { MAX_QTY_THOUSANDTHS } from '@/utils/quantity';

import type { CatalogProduct } from '../catalog';
import type { Cart, CartLine, CartMember } from './types';

export function getNextId(items: readonly { id: number }[]): number {
  return Math.max(0, ...items.map(({ id }) => id)) + 1;
}

export function createCart(id: number): Cart {
  return {
    id,
    uuid: null,
    heldAt: null,
    lines: [],
    member: null,
    applyMemberDiscount: true,
    memberCouponId: null,
    manualReductionCents: 0,
    tableNo: '',
    licencePlate: '',
  };
}

export function appendLine(
  cart: Cart,
  line: Pick<CartLine, 'product' | 'name' | 'qtyThousandths' | 'customPriceCents'>
): void {
  cart.lines.push({
    id: getNextId(cart.lines),
    note: '',
    staffId: null,
    usesVisitCard: true,
    preferredCardId: null,
    sentQtyThousandths: 0,
    ...line,
  });
}

/** Each weighing is its own line. Counted units join a line whose price, note and staff member are unedited. */
export function findMergeableLine(cart: Cart, product: CatalogProduct, qtyThousandths: number): CartLine | undefined {
  return cart.lines.find(
    (line) =>
      !product.weighed &&
      line.product?.id === product.id &&
      line.customPriceCents === null &&
      line.note === '' &&
      line.staffId === null &&
      line.qtyThousandths + qtyThousandths <= MAX_QTY_THOUSANDTHS
  );
}

export function setMember(cart: Cart, member: CartMember | null): void {
  if (cart.member?.id !== member?.id) {
    cart.applyMemberDiscount = true;
    cart.memberCouponId = null;
    if (cart.licencePlate === (cart.member?.licencePlate ?? '')) {
      cart.licencePlate = member?.licencePlate ?? '';
    }
  }
  cart.member = member;
}
