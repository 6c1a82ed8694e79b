import { defineScenes } from '../support/defineScenes';
import {
  denyCamera,
  fillField,
  openAsOwner,
  openDemoStore,
  pairDevice,
  pressKeys,
  pressRecord,
  pressText,
  scanCode,
  searchFor,
} from '../support/steps';

defineScenes('checkout', {
  'weigh-by-hand': [openAsOwner, pressRecord('weighedProduct'), ...pressKeys('1')],
  amount: ['common.close', 'checkout.header.amount', ...pressKeys('25')],
  'member-picker': ['common.close', 'checkout.header.member'],
  'member-not-found': [searchFor('13912345678')],
  'new-member': ['members.add'],
  weigh: [
    openAsOwner,
    ...pairDevice('BT-Scale'),
    ({ page }) => page.evaluate(() => window.phone?.bluetooth.scale.setWeight(456)),
    'account.tabs.Checkout',
    pressRecord('weighedProduct'),
  ],
  grid: ['checkout.addLine', pressRecord('product'), 'checkout.header.member', pressRecord('member')],
  member: [pressRecord('member')],
  cart: ['common.close', 'checkout.cart.title'],
  line: ['checkout.line.edit'],
  reduction: ['common.close', 'checkout.reduction.title'],
  'clear-cart': ['common.close', 'checkout.cart.clear'],
  coupons: ['common.cancel', 'checkout.coupon.title'],
  'held-carts': ['common.close', 'checkout.cart.hold', 'checkout.header.heldCarts'],
  'no-results': ['common.close', searchFor('zzz')],
});

defineScenes('scanner', {
  barcodes: [openAsOwner, pressRecord('product'), 'common.scan'],
  'new-product': [scanCode('6921168509256')],
  'camera-denied': [openAsOwner, denyCamera, 'common.scan'],
});

defineScenes('restaurant', {
  table: [openDemoStore('13800138030'), 'checkout.orderLabel.tableNo', fillField('checkout.orderLabel.tableNo', 'A3')],
  grid: ['common.done', pressText('红烧牛肉面'), pressText('凉拌黄瓜')],
  cart: ['checkout.cart.title'],
  note: ['checkout.line.addNote'],
});

defineScenes('salon', {
  cart: [
    openDemoStore('13800138040'),
    'checkout.header.member',
    pressText('陈思雨'),
    pressText('洗剪吹'),
    'checkout.cart.title',
  ],
  'visit-card': [pressText('次卡')],
  staff: ['common.close', 'checkout.line.pickStaff'],
});

defineScenes('auto', { plate: [openDemoStore('13800138050'), 'checkout.orderLabel.licencePlate'] });

defineScenes('convenience', { grid: [openDemoStore('13800138020')] });
