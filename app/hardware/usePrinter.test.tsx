import { act } from '@testing-library/react-native';

import type { Session } from '@/api';

import { type Printer, type PrintResult, usePrinter } from './usePrinter';
import { pairFakeDevices } from '../../dev/bluetooth';
import { parseEscPos } from '../../dev/bluetooth/parseEscPos';
import { buildSession, createFakeServices, renderComponent } from '../../dev/testing';
import { buildOrder, buildPayment } from '../../dev/testing/orders';

async function renderPrinter({ isPaired = true, session }: { isPaired?: boolean; session?: Session } = {}) {
  const services = createFakeServices();
  await pairFakeDevices(services, isPaired ? ['printer'] : []);
  let printer: Printer;
  function PrinterUser() {
    printer = usePrinter();
    return null;
  }
  await renderComponent(<PrinterUser />, { services, session });

  async function printOrder(...parameters: Parameters<Printer['printOrder']>): Promise<PrintResult | undefined> {
    let result: PrintResult | undefined;
    await act(async () => {
      result = await printer.printOrder(...parameters);
    });
    return result;
  }
  return { printOrder, fakePrinter: services.bluetooth.printer };
}

describe('usePrinter', () => {
  it('reports no failure without a paired printer', async () => {
    const { printOrder } = await renderPrinter({ isPaired: false });

    expect(await printOrder(buildOrder())).toEqual({ status: 'unpaired' });
  });

  it('resolves to a translated failure when the link drops', async () => {
    const { printOrder, fakePrinter } = await renderPrinter();
    fakePrinter.setFault('dropsLink');

    expect(await printOrder(buildOrder())).toEqual({
      status: 'failed',
      reason: 'connectionLost',
      message: 'The printer disconnected, so the receipt may be incomplete.',
    });
  });

  it('prints the whole receipt on a reprint after a dropped link', async () => {
    const { printOrder, fakePrinter } = await renderPrinter();
    fakePrinter.setFault('dropsLink');
    await printOrder(buildOrder());
    fakePrinter.setFault('none');

    await printOrder(buildOrder());

    expect(fakePrinter.jobs.map((job) => parseEscPos(job).isCut)).toEqual([false, true]);
  });

  it.each([
    ['cash', false, true],
    ['cash', true, false],
    ['wechat', false, false],
  ] as const)('for %s with isCopy %s, opens the drawer: %s', async (method, isCopy, expected) => {
    const { printOrder, fakePrinter } = await renderPrinter();

    await printOrder(buildOrder({ payments: [buildPayment({ method })] }), { isCopy });

    expect(fakePrinter.jobs.map((job) => parseEscPos(job).isDrawerOpened)).toEqual([expected]);
  });

  it.each([
    ['industry', true],
    ['standard', false],
  ] as const)("in an auto store's %s edition, lists parts separately: %s", async (edition, expected) => {
    const session = buildSession({ store: { industry: 'auto', edition } });
    const { printOrder, fakePrinter } = await renderPrinter({ session });

    await printOrder(buildOrder());

    expect(fakePrinter.getPrintedTexts()[0]?.includes('Parts total')).toBe(expected);
  });
});
