import { act, screen } from '@testing-library/react-native';

import type { MemberDetailOutput } from '@/api';
import type { PaymentSource } from '@/navigation/screens/payment';

import { advanceTime, renderApp } from './renderApp';
import { fillCart } from './sales';
import { StandInOrders } from './StandInOrders';
import { StandInServer } from './StandInServer';
import type { StoreOptions } from './startAppStore';

const TAP_INTERVAL_MS = 300;

interface PaymentOptions extends Omit<StoreOptions, 'server'> {
  totalCents?: number;
  member?: MemberDetailOutput;
  source?: PaymentSource;
  /** Sets up the server before the screen opens. */
  prepare?: (backend: StandInOrders) => void;
}

/** Opens Payment for a cart of one product at `totalCents`, or for `source`. */
export async function renderPayment({ totalCents = 4500, member, source, prepare, ...options }: PaymentOptions = {}) {
  const backend = new StandInOrders(new StandInServer(), member);
  prepare?.(backend);
  const app = await renderApp({ server: backend.server, ...options });
  act(() => {
    if (!source) {
      fillCart(app.store, totalCents, member);
    }
    app.navigation.navigate('Payment', { source: source ?? { type: 'cart' } });
  });
  await advanceTime(50);

  /** Presses the buttons in turn. */
  async function press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await advanceTime(TAP_INTERVAL_MS);
      await app.user.press(await screen.findByRole('button', { name }));
      await advanceTime(0);
    }
  }

  async function scan(code: string): Promise<void> {
    await act(async () => app.services.camera.scan(code));
    await advanceTime(0);
  }

  return { ...app, backend, press, scan, getRouteName: () => app.navigation.getCurrentRoute()?.name };
}
