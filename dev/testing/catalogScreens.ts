import { act, screen } from '@testing-library/react-native';

import { serveCatalog, type ServedCatalog } from './catalog';
import { advanceTime, renderApp } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Renders the app on `route` with a cached catalog, with functions for the owner's usual actions. */
export async function renderCatalogScreen(options: AppOptions & ServedCatalog) {
  const app = await renderApp({ ...options, server: serveCatalog(options, options.server) });
  await advanceTime(600);

  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime(300);
  }

  return {
    ...app,
    pressButton,
    async fillField(label: string, text: string): Promise<void> {
      await app.user.paste(screen.getByLabelText(label), text);
    },
    async scanCode(code: string): Promise<void> {
      await pressButton('Scan');
      await act(async () => app.services.camera.scan(code));
      await advanceTime(600);
    },
  };
}
