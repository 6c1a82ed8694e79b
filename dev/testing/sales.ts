import type { MemberDetailOutput } from '@/api';
import { memberAttached, productAdded } from '@/store/cart';
import type { AppStore } from '@/store/createAppStore';

import { buildProduct } from './catalog';

/** Puts one unit at `priceCents` into the cart. */
export function fillCart(store: AppStore, priceCents: number, member?: MemberDetailOutput): void {
  store.dispatch(productAdded({ product: buildProduct({ priceCents }), qtyThousandths: 1000 }));
  if (member) {
    store.dispatch(memberAttached(member));
  }
}
