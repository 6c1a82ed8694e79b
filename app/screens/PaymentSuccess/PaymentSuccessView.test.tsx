import { screen } from '@testing-library/react-native';

import { pairFakeDevices } from '../../../dev/bluetooth';
import { parseEscPos } from '../../../dev/bluetooth/parseEscPos';
import { advanceTime, buildSession, createFakeServices } from '../../../dev/testing';
import { renderPayment } from '../../../dev/testing/renderPayment';

const EXACT_CASH = /^Exact cash/;

async function renderWithPrinter(store: Parameters<typeof buildSession>[0] = {}) {
  const services = createFakeServices();
  await pairFakeDevices(services, ['printer']);
  return { ...(await renderPayment({ services, session: buildSession(store) })), printer: services.bluetooth.printer };
}

describe('the success view', () => {
  it('returns to Checkout after 2 s, and does not mention a printer when none is paired', async () => {
    const { press, getRouteName } = await renderPayment();

    await press(EXACT_CASH);
    expect(screen.queryByText(/print/i)).toBeNull();
    await advanceTime(2_000);

    expect(getRouteName()).toBe('Checkout');
  });

  it('waits for a tap when change is due', async () => {
    const { press } = await renderPayment();

    await press(/^Cash/, '¥100', 'Confirm payment');
    await advanceTime(10_000);

    expect(screen.getByText('¥55.00')).toBeOnTheScreen();
  });

  it('prints one receipt', async () => {
    const { press, printer } = await renderWithPrinter();

    await press(EXACT_CASH);
    await advanceTime(10_000);

    expect(printer.getPrintedTexts()).toEqual([expect.stringContaining('Total ￥45.00')]);
  });

  it('only opens the drawer when automatic printing is off', async () => {
    const { press, printer } = await renderWithPrinter({ store: { autoPrint: false } });

    await press(EXACT_CASH);
    expect(screen.getByRole('button', { name: 'Print receipt' })).toBeOnTheScreen();
    await advanceTime(10_000);

    expect(printer.jobs.map(parseEscPos)).toEqual([{ lines: [], isDrawerOpened: true, isCut: false }]);
  });

  it('does not open the drawer again for a receipt printed on request', async () => {
    const { press, printer } = await renderWithPrinter({ store: { autoPrint: false } });

    await press(EXACT_CASH, 'Print receipt');
    await advanceTime(10_000);

    expect(printer.jobs.map((job) => parseEscPos(job).isDrawerOpened)).toEqual([true, false]);
  });

  it('keeps the order and offers Reprint when printing fails', async () => {
    const { press, printer, backend } = await renderWithPrinter();
    printer.setFault('paperOut');
    await press(EXACT_CASH);
    await advanceTime(10_000);
    printer.setFault('none');

    await press('Reprint');
    await advanceTime(10_000);

    expect(backend.orders).toHaveLength(1);
    expect(screen.getByText('Receipt printed')).toBeOnTheScreen();
  });

  it('does not wait for a slow printer, and offers Reprint when it fails during the next sale', async () => {
    const { press, printer, getRouteName } = await renderWithPrinter();
    jest.spyOn(printer, 'receiveBytes').mockImplementation();
    await press(EXACT_CASH, 'Next sale');
    expect(getRouteName()).toBe('Checkout');

    printer.dropLink();
    await advanceTime(30_000);

    expect(screen.getByRole('button', { name: 'Reprint' })).toBeOnTheScreen();
  });

  it('prints a restaurant’s kitchen ticket after the receipt', async () => {
    const { press, printer } = await renderWithPrinter({ store: { industry: 'restaurant' } });

    await press(EXACT_CASH);
    await advanceTime(10_000);

    expect(printer.getPrintedTexts()).toEqual([expect.stringContaining('Total'), expect.stringMatching(/kitchen/i)]);
  });

  it('offers to reprint a paid order’s kitchen ticket that failed', async () => {
    const { press, printer } = await renderWithPrinter({ store: { industry: 'restaurant', autoPrint: false } });
    printer.setFault('paperOut');
    await press(EXACT_CASH);
    await advanceTime(10_000);
    printer.setFault('none');
    printer.clearJobs();

    await press('Reprint');
    await advanceTime(10_000);

    expect(printer.getPrintedTexts()).toEqual([expect.stringMatching(/kitchen/i)]);
  });
});
