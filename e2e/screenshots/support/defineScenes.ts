import type { Request } from '@playwright/test';

import { captureScene, waitForIdlePage } from './capture';
import { test } from './fixtures';
import { runStep, type Step } from './steps';
import { emulateSystemBars } from './systemBars';

const EXTREME_FONT_SCALE = '1.3';
const RESPONSE_TIMEOUT_MS = 4_000;

/** Captures `scenes` in order as `<group>-<scene>.png`. Each scene's steps continue from the previous scene. */
export function defineScenes(group: string, scenes: Record<string, Step[]>, { waitsForResponses = true } = {}): void {
  test(group, async ({ page, phone, store, language, isExtreme }) => {
    const pendingRequests = new Set<Request>();
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));

    /** The timeout is no failure, since a request of a reloaded page may never report its end. */
    async function waitForResponses(): Promise<void> {
      const deadlineMs = Date.now() + RESPONSE_TIMEOUT_MS;
      do {
        await waitForIdlePage(page, 100);
      } while (waitsForResponses && pendingRequests.size > 0 && Date.now() < deadlineMs);
      pendingRequests.clear();
    }

    await emulateSystemBars(page, isExtreme ? 'small' : 'regular');
    if (isExtreme) {
      await page.addInitScript((scale) => localStorage.setItem('fontScale', scale), EXTREME_FONT_SCALE);
    }
    for (const [name, steps] of Object.entries(scenes)) {
      await test.step(name, async () => {
        for (const step of steps) {
          await runStep(step, { page, phone, store, language });
          await waitForResponses();
        }
        await captureScene(page, `${group}-${name}`, !isExtreme);
      });
    }
  });
}
