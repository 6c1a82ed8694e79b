import { test as baseTest, expect } from '@playwright/test';

import { type Account, createOwner, type StoreInput } from './accounts';
import { SERVER_START_TIMEOUT_MS, startApiServer } from './apiServer';
import { Phone } from './Phone';

interface TestFixtures {
  /** Set with `test.use({ storeInput: { industry: 'salon' } })`. The default is a produce store. */
  storeInput: StoreInput;
  /** The owner of a new, empty store. */
  owner: Account;
  /** The phone that shows `page`. */
  phone: Phone;
  secondPhone: Phone;
}

async function providePhone(phone: Phone, provide: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
  await provide(phone);
  expect(uncaughtErrors).toEqual([]);
}

export const test = baseTest.extend<TestFixtures, { apiUrl: string }>({
  // A server per worker lets a test advance the server's clock without disturbing a parallel test.
  apiUrl: [
    // Playwright reads a fixture's dependencies from this destructuring pattern, so it cannot be omitted.
    async ({ browserName: _browserName }, provide) => {
      const server = await startApiServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
  storeInput: [{}, { option: true }],
  owner: async ({ apiUrl, storeInput }, provide) => provide(await createOwner(apiUrl, storeInput)),
  phone: ({ page, apiUrl }, provide) => providePhone(new Phone(page, apiUrl), provide),
  secondPhone: async ({ browser, apiUrl }, provide) => {
    const context = await browser.newContext();
    await providePhone(new Phone(await context.newPage(), apiUrl), provide);
    await context.close();
  },
});
