import { addCartListeners } from '../cart/listeners';
import { cartReducer } from '../cart/slice';
import { addCatalogListeners } from '../catalog/listeners';
import { catalogReducer } from '../catalog/slice';
import type { AppStartListening } from '../types';

export function createCheckoutReducers() {
  return { cart: cartReducer, catalog: catalogReducer };
}

export function addCheckoutListeners(startListening: AppStartListening): void {
  addCartListeners(startListening);
  addCatalogListeners(startListening);
}
