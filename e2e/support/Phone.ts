import { expect, type Page } from '@playwright/test';

import type { SharedFile } from '@/context';

import type {} from '../../dev/preview/createPreviewPhone';
import type { Account } from './accounts';

/** The app in one browser context. `window.phone` in the page holds its fakes. */
export class Phone {
  constructor(readonly page: Page, private readonly apiUrl: string) {}

  /** Opens the app signed in as `account`, or as a fresh install. */
  async open(account?: Account): Promise<void> {
    const params = new URLSearchParams({ api: this.apiUrl, ...(account && { signIn: account.phoneNumber }) });
    await this.page.goto(`${process.env.PREVIEW_URL}phone.html?${params}`);
    await expect(this.page.getByRole(account ? 'tab' : 'button').first()).toBeVisible();
  }

  /** Restarts the app. Storage and airplane mode are kept. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Opens an entry of the More tab by its title. */
  async openMenuEntry(title: string): Promise<void> {
    await this.page.getByRole('tab').last().click();
    await this.page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.evaluate((isConnected) => window.phone?.network.isConnected.set(isConnected), !isOffline);
  }

  /** Waits for an active scanner and shows it `code`. */
  async scan(code: string): Promise<void> {
    await this.page.waitForFunction(() => Boolean(window.phone?.camera.activeListener.get()));
    await this.page.evaluate((scannedCode) => window.phone?.camera.scan(scannedCode), code);
  }

  async denyCamera(): Promise<void> {
    await this.page.evaluate(() => window.phone?.camera.permission.set('denied'));
  }

  /** Waits for an SMS, and returns its code. */
  async readSmsCode(): Promise<string> {
    const code = await this.page.waitForFunction(() => window.phone?.lastSms.get()?.code);
    await this.page.evaluate(() => window.phone?.lastSms.set(null));
    return String(await code.jsonValue());
  }

  getSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.phone?.sharing.texts.get() ?? []);
  }

  getSharedFiles(): Promise<SharedFile[]> {
    return this.page.evaluate(() => window.phone?.sharing.files.get() ?? []);
  }
}
