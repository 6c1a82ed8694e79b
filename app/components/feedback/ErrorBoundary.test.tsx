import { act, screen } from '@testing-library/react-native';

import { useAppSelector } from '@/store';
import { selectCart } from '@/store/cart';
import { queueCashSale, selectQueuedOrders } from '@/store/orderQueue';

import { Text } from '..';
import { renderComponent } from '../../../dev/testing';
import { fillCart } from '../../../dev/testing/sales';

/** Renders a screen that throws whenever `fault.isActive` and the cart has a line. */
async function renderFaultyScreen() {
  const fault = { isActive: false };
  function SaleCounts() {
    const { lines } = useAppSelector(selectCart);
    const queuedOrders = useAppSelector(selectQueuedOrders);
    if (fault.isActive && lines.length > 0) {
      throw new Error('render failed');
    }
    return <Text>{`Lines: ${lines.length}, queued: ${queuedOrders.length}`}</Text>;
  }
  const app = await renderComponent(<SaleCounts />);

  async function crashAndReload() {
    fault.isActive = true;
    act(() => fillCart(app.store, 1250));
    fault.isActive = false;
    await app.user.press(screen.getByRole('button', { name: 'Reload' }));
  }
  return { ...app, crashAndReload };
}

describe('ErrorBoundary', () => {
  let logError: jest.SpyInstance;
  beforeEach(() => {
    logError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => logError.mockRestore());

  it('reloads the screens with the cart intact', async () => {
    const { crashAndReload } = await renderFaultyScreen();

    await crashAndReload();

    expect(await screen.findByText('Lines: 1, queued: 0')).toBeOnTheScreen();
  });

  it('reloads the screens with the queued sales intact', async () => {
    const { store, services, crashAndReload } = await renderFaultyScreen();
    await act(async () => {
      services.network.isConnected.set(false);
      fillCart(store, 800);
      await store.dispatch(queueCashSale({ clientRef: 'sale-1', payments: [{ method: 'cash', amountCents: 800 }] }));
    });

    await crashAndReload();

    expect(await screen.findByText('Lines: 1, queued: 1')).toBeOnTheScreen();
  });
});
