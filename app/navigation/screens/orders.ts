import type { StackScreenTable } from '../types';

export interface OrderFilters {
  from?: string;
  to?: string;
  method?: string;
  status?: string;
  kind?: string;
  memberId?: string;
  clerkId?: string;
  productId?: string;
  hasCoupon?: boolean;
  needsReview?: boolean;
}

export type OrdersStackParams = {
  Orders: OrderFilters | undefined;
  OrderDetail: { orderId: string } | { queuedClientRef: string };
  PaymentAccounts: undefined;
};

export const ordersScreens: StackScreenTable<OrdersStackParams> = {};
