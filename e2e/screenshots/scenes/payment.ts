import { defineScenes } from '../support/defineScenes';
import {
  goOffline,
  goOnline,
  pressStatus,
  openAsOwner,
  pairDevice,
  pressKeys,
  pressRecord,
  scanCode,
  type Step,
  waitForText,
} from '../support/steps';

const failPrinter: Step = ({ page }) => page.evaluate(() => window.phone?.bluetooth.printer.setFault('paperOut'));

defineScenes('payment', {
  guest: [openAsOwner, ...pairDevice('XP-58'), 'account.tabs.Checkout', pressRecord('product'), 'checkout.pay'],
  member: ['payment.member.select', pressRecord('member')],
  'on-account': ['common.methods.on_account'],
  split: ['common.cancel', 'payment.split.action', ...pressKeys('10')],
  'split-first-part': ['payment.split.next'],
  cash: ['payment.split.undo', 'common.methods.cash'],
  'print-failed': [failPrinter, 'payment.cash.confirm', waitForText('payment.success.reprint')],
});

defineScenes('cash', {
  'short-balance': [
    openAsOwner,
    'checkout.header.amount',
    ...pressKeys('999'),
    'checkout.amount.takePayment',
    'payment.member.select',
    pressRecord('lowBalanceMember'),
    'common.methods.stored_value',
  ],
  'too-little': ['common.close', 'common.methods.cash', ...pressKeys('10')],
  change: pressKeys('00'),
  paid: ['payment.cash.confirm'],
});

defineScenes('scan-to-pay', {
  scanner: [openAsOwner, pressRecord('product'), 'checkout.pay', 'payment.scan.action'],
  'unsupported-code': [scanCode('994567890123456780')],
  failed: [scanCode('134567890123456781'), waitForText('payment.charge.failed')],
  password: [
    'payment.charge.scanAgain',
    scanCode('134567890123456783'),
    waitForText('payment.charge.enteringPassword'),
  ],
  cancelled: ['payment.charge.cancel', waitForText('payment.charge.cancelled')],
  leave: ['payment.charge.otherMethod', goOffline, 'common.back'],
  'set-aside': ['payment.leave.keep'],
  'pending-order': [goOnline, 'account.tabs.More', 'account.more.orders', pressStatus('orders.statuses.pending')],
  'cancel-order': ['orders.pending.cancel'],
  'cancelled-order': ['orders.pending.cancel'],
});
