import { join } from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import { findProblems } from './findProblems';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const IDLE_DURATION_MS = 250;
const IDLE_TIMEOUT_MS = 3_000;

/** Waits until the page has not changed for `durationMs`, which ends its animations. */
export function waitForIdlePage(page: Page, durationMs = IDLE_DURATION_MS): Promise<void> {
  return page.evaluate(
    ([idleMs, timeoutMs]) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, idleMs);
        });
        let timer = setTimeout(finish, idleMs);
        function finish() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
        setTimeout(finish, timeoutMs);
      }),
    [durationMs, IDLE_TIMEOUT_MS]
  );
}

/** Scrolls the top screen or sheet to `top`, and returns whether that moved it. */
function scrollContent(page: Page, top: number): Promise<boolean> {
  return page.evaluate((scrollTop) => {
    const scrollView = [...document.querySelectorAll('div')]
      .filter((element) => element.scrollHeight > element.clientHeight + 24 && !element.closest('[aria-hidden=true]'))
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!scrollView) {
      return false;
    }
    const previousTop = scrollView.scrollTop;
    scrollView.scrollTop = scrollTop;
    return scrollView.scrollTop !== previousTop;
  }, top);
}

async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  const directory = [test.info().project.name, variant].filter(Boolean).join('-');
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, directory, `${name}.png`) });
  expect.soft(await page.evaluate(findProblems), `${directory}/${name}`).toEqual([]);
}

/** Saves the page as `name`, the end of its scrolling content as `name-end`, and its dark theme. */
export async function captureScene(page: Page, name: string, hasDarkVariant: boolean): Promise<void> {
  await scrollContent(page, 0);
  await waitForIdlePage(page);
  await saveScreenshot(page, '', name);
  if (hasDarkVariant) {
    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForIdlePage(page);
    await saveScreenshot(page, 'dark', name);
    await page.emulateMedia({ colorScheme: 'light' });
  }
  if (await scrollContent(page, Number.MAX_SAFE_INTEGER)) {
    await waitForIdlePage(page);
    await saveScreenshot(page, '', `${name}-end`);
    await scrollContent(page, 0);
  }
}
