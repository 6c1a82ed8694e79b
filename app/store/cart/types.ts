import type { MemberDetailOutput } from '@/api';

import type { CatalogProduct } from '../catalog';

export type CartMember = MemberDetailOutput;
export type CartMemberCard = CartMember['cards'][number];
export type CartMemberCoupon = CartMember['coupons'][number];

export interface CartLine {
  id: number;
  /** The product when it was added, or null for a typed amount. Selectors replace it with its current version. */
  product: CatalogProduct | null;
  name: string;
  qtyThousandths: number;
  /** An edited price or a typed amount. With null, the line follows the product's list price. */
  customPriceCents: number | null;
  note: string;
  staffId: string | null;
  /** Whether a visit card that covers the product pays for it. */
  usesVisitCard: boolean;
  /** The visit card to use first. With null, the card that expires first is used. */
  preferredCardId: string | null;
  /** The part of the quantity that is already on a kitchen ticket. */
  sentQtyThousandths: number;
}

export type CartLineEdit = Partial<Omit<CartLine, 'id' | 'product' | 'name' | 'sentQtyThousandths'>>;

export interface Cart {
  /** Unique among the current carts, and reused afterwards. */
  id: number;
  /** Set with the first line and never reused. A stored sale names its cart by it. */
  uuid: string | null;
  /** Epoch milliseconds for a held cart, and null for the open one. */
  heldAt: number | null;
  lines: CartLine[];
  member: CartMember | null;
  applyMemberDiscount: boolean;
  memberCouponId: string | null;
  manualReductionCents: number;
  tableNo: string;
  licencePlate: string;
}
