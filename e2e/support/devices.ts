import { expect } from '@playwright/test';

import type { Phone } from './Phone';

const DEVICE_NAMES = { printer: 'XP-58', scale: 'BT-Scale' };

/** Pairs a fake device on the Devices screen, in English, and returns to the More tab. */
export async function pairDevice(phone: Phone, kind: keyof typeof DEVICE_NAMES): Promise<void> {
  await phone.openMenuEntry('Devices');
  await phone.page.getByRole('button', { name: `Pair ${DEVICE_NAMES[kind]}` }).click();
  await expect(phone.page.getByText(`${DEVICE_NAMES[kind]} is paired`)).toBeVisible();
  await phone.page.getByRole('button', { name: 'Back' }).click();
}

/** Returns the text of each job that the fake printer received, with runs of spaces collapsed. */
export function getPrintedTexts(phone: Phone): Promise<string[]> {
  return phone.page.evaluate(() => window.phone?.bluetooth.printer.getPrintedTexts() ?? []);
}
