import type { Locator, Page } from '@playwright/test';

import { createI18n, type Language, type TranslationKey } from '@/lang';

import type { RecordNames, SceneStore } from './stores';
import { createOwner, loadAccount } from '../../support/accounts';
import type { Phone } from '../../support/Phone';

export interface StepContext {
  page: Page;
  phone: Phone;
  store: SceneStore;
  language: Language;
}

/** A translation key presses the control whose label starts with that text. */
export type Step = TranslationKey | ((context: StepContext) => Promise<unknown>);

const CONTROL_ROLES = ['radio', 'checkbox'] as const;
const i18n = createI18n('en');

const escapePattern = (text: string) => text.replace(/[.*+?^$()|[\]\\]/g, '\\$&');

/** Returns the source of a regular expression for the text of `key`, with any values in its placeholders. */
function getTextPattern(key: TranslationKey, language: Language): string {
  const template: string = i18n.t(key, { lng: language, count: 1, skipInterpolation: true });
  return escapePattern(template).replace(/{{\w+}}/g, '.+');
}

function findControls(page: Page, pattern: string): Locator {
  const name = new RegExp(pattern);
  return CONTROL_ROLES.reduce(
    (locator, role) => locator.or(page.getByRole(role, { name })),
    page.getByRole('button', { name })
  );
}

/** Prefers a whole label to one that only starts with `pattern`. */
async function pressControl(page: Page, pattern: string): Promise<void> {
  const prefixMatch = findControls(page, `^${pattern}`).first();
  await prefixMatch.waitFor();
  const exactMatch = findControls(page, `^${pattern}$`).last();
  await ((await exactMatch.count()) > 0 ? exactMatch : prefixMatch).click();
}

export function runStep(step: Step, context: StepContext): Promise<unknown> {
  if (typeof step !== 'string') {
    return step(context);
  }
  const pattern = getTextPattern(step, context.language);
  return step.startsWith('account.tabs.') ? context.phone.openTab(pattern) : pressControl(context.page, pattern);
}

/** Presses the first control whose label contains `text`. */
export function pressText(text: string): Step {
  return ({ page }) => pressControl(page, `.*${escapePattern(text)}`);
}

export function pressRecord(record: keyof RecordNames): Step {
  return (context) => runStep(pressText(context.store.names[record]), context);
}

/** Presses the first row whose badge, at the end of its label, has the text of `key`. */
export function pressStatus(key: TranslationKey): Step {
  return ({ page, language }) =>
    findControls(page, `${getTextPattern(key, language)}$`)
      .first()
      .click();
}

export function pressKeys(digits: string): Step[] {
  return [...digits].map(
    (digit): Step =>
      ({ page }) =>
        pressControl(page, digit)
  );
}

export function fillField(label: TranslationKey, text: string): Step {
  return ({ page, language }) => {
    const name = new RegExp(`^${getTextPattern(label, language)}$`);
    return page.getByRole('textbox', { name }).last().fill(text);
  };
}

export function searchFor(text: string): Step {
  return ({ page }) => page.getByRole('searchbox').last().fill(text);
}

export function waitForText(key: TranslationKey): Step {
  return ({ page, language }) =>
    page
      .getByText(new RegExp(getTextPattern(key, language)))
      .last()
      .waitFor();
}

export const openAsOwner: Step = ({ phone, store }) => phone.open(store.owner);
export const openAsClerk: Step = ({ phone, store }) => phone.open(store.clerk);
export const openEmptyStore: Step = async ({ phone, store }) =>
  phone.open(await createOwner(store.owner.api.baseUrl, { name: '果然鲜水果店' }));

export function openDemoStore(ownerPhoneNumber: string): Step {
  return async ({ phone, store }) => phone.open(await loadAccount(store.owner.api.baseUrl, ownerPhoneNumber));
}

export const goOffline: Step = ({ phone }) => phone.setOffline(true);
export const goOnline: Step = ({ phone }) => phone.setOffline(false);
export const denyCamera: Step = ({ phone }) => phone.denyCamera();

export function scanCode(code: string): Step {
  return ({ phone }) => phone.scan(code);
}

export function pairDevice(name: 'XP-58' | 'BT-Scale'): Step[] {
  const waitForToastToHide: Step = ({ page }) =>
    page.getByRole('status').filter({ hasText: name }).waitFor({ state: 'hidden' });
  return ['account.tabs.More', 'account.more.devices', pressText(name), waitForToastToHide, 'common.back'];
}
