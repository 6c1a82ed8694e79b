import type { StackScreenTable, TabScreenTable } from '../types';

export type CheckoutStackParams = {};

export type CheckoutTabParams = {
  Checkout: undefined;
};

export const checkoutScreens: StackScreenTable<CheckoutStackParams> = {};

export const checkoutTabs: TabScreenTable<CheckoutTabParams> = {};
