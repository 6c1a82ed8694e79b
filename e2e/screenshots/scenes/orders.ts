import { defineScenes } from '../support/defineScenes';
import { fillField, openAsOwner, pressRecord, searchFor } from '../support/steps';

defineScenes('orders', {
  list: [openAsOwner, 'account.tabs.More', 'account.more.orders'],
  'method-filter': ['orders.filters.allMethods'],
  'no-results': ['common.close', 'common.search', searchFor('ZZZZ')],
});

defineScenes('order', {
  detail: [
    openAsOwner,
    pressRecord('product'),
    'checkout.pay',
    'payment.cash.exact',
    'account.tabs.More',
    'account.more.orders',
    pressRecord('product'),
  ],
  refund: ['orders.refund.title'],
  'refund-invalid': ['orders.refund.byAmount', fillField('orders.refund.amount', '999999')],
  'refund-complete': [fillField('orders.refund.amount', '5'), 'orders.refund.confirmAmount'],
  refunded: ['common.done'],
});

defineScenes('reports', {
  today: [openAsOwner, 'account.tabs.Reports'],
  week: ['common.dates.last7Days'],
  month: ['common.dates.thisMonth'],
  dates: ['common.dates.custom'],
});

defineScenes('shift', {
  handover: [openAsOwner, 'account.tabs.More', 'account.more.shift', fillField('reports.shift.countedCash', '300')],
  history: ['reports.shift.history'],
});
