import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { MemberDetailOutput, Session } from '@/api';
import type { DeviceKind } from '@/hardware';
import { memberAttached } from '@/store/cart';

import { pairFakeDevices } from '../bluetooth';
import { createFakeServices } from '../fakes';
import { serveCatalog, type ServedCatalog } from './catalog';
import { advanceTime, renderApp } from './renderApp';

interface CheckoutOptions extends ServedCatalog {
  session?: Session;
  /** Attached to the cart. */
  member?: MemberDetailOutput;
  pairedDevice?: DeviceKind;
}

export const getTile = (name: string) => screen.getByRole('button', { name: new RegExp(`^${name}, `) });
export const getCartBar = () => screen.getByRole('button', { name: /^Cart, / });
export const getCartLine = (name: string) => within(screen.getByLabelText(name));

/** Renders the app on the Checkout tab, with functions for the clerk's usual actions. */
export async function renderCheckout({ session, member, pairedDevice, ...catalog }: CheckoutOptions) {
  const services = createFakeServices();
  await pairFakeDevices(services, pairedDevice ? [pairedDevice] : []);
  const server = serveCatalog(catalog).on('GET /members/:id', member ?? null);
  const app = await renderApp({ session, services, server });
  if (member) {
    await act(async () => app.store.dispatch(memberAttached(member)));
  }
  await advanceTime(600);

  async function pressButton(name: string | RegExp): Promise<void> {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime(0);
  }

  return {
    ...app,
    pressButton,
    pressTile: (name: string) => app.user.press(getTile(name)),
    openCart: () => app.user.press(getCartBar()),
    async pressKeys(text: string): Promise<void> {
      for (const key of text) {
        await pressButton(key === '.' ? 'Decimal point' : key);
      }
    },
    async fillField(label: string, text: string): Promise<void> {
      await app.user.paste(screen.getByLabelText(label), text);
    },
    async scanWithGun(text: string): Promise<void> {
      const input = screen.getByTestId('wedge-input', { includeHiddenElements: true });
      fireEvent.changeText(input, text);
      fireEvent(input, 'submitEditing', { nativeEvent: { text } });
      await advanceTime(50);
    },
    async setOffline(): Promise<void> {
      await act(async () => app.services.network.isConnected.set(false));
    },
  };
}
