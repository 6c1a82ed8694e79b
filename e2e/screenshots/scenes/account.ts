import { generatePhoneNumber } from '../../support';
import { defineScenes } from '../support/defineScenes';
import { fillField, openAsOwner, pairDevice, pressRecord, runStep, type Step } from '../support/steps';

const fillNewPhoneNumber: Step = (context) =>
  runStep(fillField('account.signIn.phone', generatePhoneNumber()), context);
const fillSmsCode: Step = async (context) =>
  runStep(fillField('account.signIn.code', await context.phone.readSmsCode()), context);

function setBluetoothState(state: 'unauthorized' | 'poweredOff'): Step {
  return ({ page }) => page.evaluate((newState) => window.phone?.bluetooth.setState(newState), state);
}

defineScenes('onboarding', {
  privacy: [({ phone }) => phone.open()],
  'sign-in': ['account.privacy.accept'],
  'wrong-code': [
    fillNewPhoneNumber,
    'account.signIn.sendCode',
    fillField('account.signIn.code', '481902'),
    'account.signIn.submit',
  ],
  'store-setup': [fillSmsCode, 'account.signIn.submit', 'account.industries.produce.name'],
});

defineScenes('more', {
  menu: [openAsOwner, 'account.tabs.More'],
  'sign-out': ['account.signOut.action'],
  staff: ['common.cancel', 'account.staff.title'],
  clerk: [pressRecord('clerk')],
  'payment-accounts': ['common.close', 'common.back', 'account.more.paymentAccounts'],
  about: ['common.back', 'account.about.title'],
  licences: ['account.about.licences'],
  privacy: ['common.back', 'account.privacy.title'],
});

defineScenes('payment-account', {
  wechat: [openAsOwner, 'account.tabs.More', 'account.more.paymentAccounts', 'common.methods.wechat'],
  'alipay-invalid': ['common.back', 'common.methods.alipay', 'orders.accounts.save'],
});

defineScenes('settings', {
  list: [openAsOwner, 'account.tabs.More', 'account.settings.ownerTitle'],
  profile: ['account.settings.profile.title'],
  receipt: ['common.close', 'account.settings.receipt.title'],
  terms: ['common.close', 'account.settings.prepaymentTerms.title'],
  'scale-labels': ['common.close', 'account.settings.scaleLabels.title'],
  email: ['common.close', 'account.settings.reportEmail.title'],
  language: ['common.close', 'account.settings.language.title'],
  'delete-account': ['common.close', 'account.deletion.title'],
  'delete-account-code': ['account.deletion.continue'],
});

defineScenes('devices', {
  nearby: [openAsOwner, 'account.tabs.More', 'account.more.devices'],
  paired: ['common.back', ...pairDevice('XP-58'), ...pairDevice('BT-Scale'), 'account.more.devices'],
  options: ['devices.options'],
  'bluetooth-off': ['common.close', setBluetoothState('poweredOff')],
  'bluetooth-denied': [setBluetoothState('unauthorized')],
});
