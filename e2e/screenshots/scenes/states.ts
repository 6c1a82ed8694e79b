import type { Route } from '@playwright/test';

import { defineScenes } from '../support/defineScenes';
import { goOffline, openAsClerk, openAsOwner, openEmptyStore, pressRecord, type Step } from '../support/steps';

const restartApp: Step = ({ phone }) => phone.restart();

/** The screens that load their content from the server. A restart keeps a loading scene within the request timeout. */
const SERVER_SCREENS: Record<string, Step[]> = {
  members: ['account.tabs.Members'],
  products: [restartApp, 'account.tabs.Products'],
  marketing: ['account.tabs.Marketing'],
  reports: [restartApp, 'account.tabs.Reports'],
  orders: [restartApp, 'account.tabs.More', 'account.more.orders'],
  shift: [restartApp, 'account.tabs.More', 'account.more.shift'],
  staff: [restartApp, 'account.tabs.More', 'account.staff.title'],
};

function openWithRequestHandler(handleRequest: (route: Route) => unknown): Step {
  return async ({ page, phone, store: { owner } }) => {
    const isDataRequest = ({ origin, pathname }: URL) =>
      origin === owner.api.baseUrl && !/^\/(dev|auth)/.test(pathname);
    await page.route(isDataRequest, handleRequest);
    await phone.open(owner);
  };
}

const failRequest = (route: Route) =>
  route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} });

defineScenes('empty', { checkout: [openEmptyStore], ...SERVER_SCREENS });

defineScenes(
  'loading',
  { checkout: [openWithRequestHandler(() => undefined)], ...SERVER_SCREENS },
  { waitsForResponses: false }
);

defineScenes('error', { checkout: [openWithRequestHandler(failRequest)], ...SERVER_SCREENS });

defineScenes('offline', {
  payment: [openAsOwner, pressRecord('product'), goOffline, 'checkout.pay'],
  checkout: ['payment.cash.exact', pressRecord('product')],
  ...SERVER_SCREENS,
  more: ['common.back'],
  'queued-order': ['account.more.orders', pressRecord('product')],
});

defineScenes('clerk', {
  checkout: [openAsClerk],
  member: ['account.tabs.Members', pressRecord('member')],
  more: ['common.back', 'account.tabs.More'],
  settings: ['account.settings.clerkTitle'],
});
