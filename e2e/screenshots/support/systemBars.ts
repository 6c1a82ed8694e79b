import type { Page } from '@playwright/test';

/** Those of an iPhone 14, and of a small Android phone with gesture navigation. */
const INSETS = { regular: { top: 47, bottom: 34 }, small: { top: 24, bottom: 24 } };

/** Gives the page a phone's safe areas, and draws the status bar and home indicator in them. */
export async function emulateSystemBars(page: Page, size: keyof typeof INSETS): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS[size] });
  await page.addInitScript(() => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
      html::before, html::after, body::after {
        position: fixed; z-index: 9999; color: #fff; mix-blend-mode: difference; pointer-events: none;
        font: 700 15px / env(safe-area-inset-top) Roboto;
      }
      html::before { content: '9:41'; top: 0; left: 32px; }
      body::after { content: '\\F08BE\\F05A9\\F0079'; top: 0; right: 24px; font-family: MaterialDesignIcons; font-weight: 400; letter-spacing: 4px; }
      html::after { content: ''; bottom: 8px; left: 33%; right: 33%; height: 5px; border-radius: 3px; background: #fff; }
    `);
    document.adoptedStyleSheets = [sheet];
  });
}
