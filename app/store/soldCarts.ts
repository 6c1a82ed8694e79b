import { type Cart, cartCleared, selectCart } from './cart';
import type { AppThunk } from './types';

/** Identifies a cart by its id and lines. The id alone is reused. */
export function getCartFingerprint({ id, lines }: Cart): string {
  return JSON.stringify([id, lines.map((line) => [line.id, line.name, line.qtyThousandths, line.customPriceCents])]);
}

/** Clears the open cart if it was sold. That happens when the app stops between storing a sale and storing the cart. */
export function clearCartIfSold(soldFingerprints: string[]): AppThunk {
  return (dispatch, getState) => {
    if (soldFingerprints.includes(getCartFingerprint(selectCart(getState())))) {
      dispatch(cartCleared());
    }
  };
}
