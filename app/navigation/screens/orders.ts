import type { ListOrdersApiArg } from '@/api';
import { OrderDetailScreen } from '@/screens/OrderDetail';
import { OrdersScreen } from '@/screens/Orders';
import { PaymentAccountEditScreen } from '@/screens/PaymentAccountEdit';
import { PaymentAccountsScreen } from '@/screens/PaymentAccounts';

import type { StackScreenTable } from '../types';

export type OrderFilters = Omit<ListOrdersApiArg, 'cursor' | 'limit' | 'number'>;

export type OrdersStackParams = {
  /**
   * Without params the list shows today; with params but no dates, every date.
   * `subjectName` names the member, staff member or product that the filters select.
   */
  Orders: (OrderFilters & { subjectName?: string }) | undefined;
  OrderDetail: { orderId: string } | { queuedClientRef: string };
  PaymentAccounts: undefined;
  PaymentAccountEdit: { method: 'wechat' | 'alipay' };
};

export const ordersScreens: StackScreenTable<OrdersStackParams> = {
  Orders: { component: OrdersScreen },
  OrderDetail: { component: OrderDetailScreen },
  PaymentAccounts: { component: PaymentAccountsScreen, requires: 'manageStore' },
  PaymentAccountEdit: { component: PaymentAccountEditScreen, requires: 'manageStore' },
};
