import { defineScenes } from '../support/defineScenes';
import { openAsOwner, pressRecord, searchFor } from '../support/steps';

defineScenes('members', {
  list: [openAsOwner, 'account.tabs.Members'],
  'no-results': [searchFor('zzz')],
  scanner: ['common.clear', 'common.scan'],
  invalid: ['common.close', 'common.add', 'common.save'],
  debtor: ['common.back', pressRecord('debtor')],
  'settle-debt': ['members.actions.settleDebt'],
});

defineScenes('member', {
  detail: [openAsOwner, 'account.tabs.Members', pressRecord('cardHolder')],
  code: ['members.detail.code'],
  'top-up': ['common.close', 'members.actions.topUp'],
  'sell-card': ['common.close', 'members.actions.sellCard'],
  points: ['common.close', 'members.actions.adjustPoints'],
  'extend-card': ['common.close', 'members.extend.action'],
  exchange: ['common.close', 'members.exchange.title'],
  'paper-card': ['common.close', 'members.opening.title'],
  'return-balance': ['common.close', 'members.balanceReturn.title'],
  edit: ['common.close', 'common.edit'],
  ledger: ['common.back', 'members.ledger.showAll'],
});
