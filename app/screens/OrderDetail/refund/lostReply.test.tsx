import { screen } from '@testing-library/react-native';

import type { OrderRefundInput } from '@/api';

import { NO_REPLY } from '../../../../dev/testing';
import { buildRefund } from '../../../../dev/testing/refunds';
import { REFUND_ROUTE, renderRefund } from '../../../../dev/testing/renderRefund';

async function sendUnansweredRefund() {
  const { server, services, press, getRefundBodies } = await renderRefund();
  server.on(REFUND_ROUTE, NO_REPLY);
  await press('Refund');
  await press('Refund ¥12.50');
  screen.unmount();
  return { services, request: getRefundBodies()[0] as OrderRefundInput };
}

describe('a refund without an answer, after a restart', () => {
  it('keeps its clientRef when the clerk enters it again', async () => {
    const { services, request } = await sendUnansweredRefund();
    const { press, getRefundBodies } = await renderRefund({ services });

    await press('Refund');
    await press('Refund ¥12.50');

    expect(getRefundBodies()).toEqual([request]);
  });

  it('shows its result if the server had applied it', async () => {
    const { services, request } = await sendUnansweredRefund();

    await renderRefund({ services, refunds: [buildRefund({ clientRef: request.clientRef })] });

    expect(screen.getByRole('heading', { name: 'Refund complete' })).toBeOnTheScreen();
  });

  it('is followed by a new clientRef once that result has been seen', async () => {
    const { services, request } = await sendUnansweredRefund();
    const refunds = [buildRefund({ clientRef: request.clientRef })];
    const { press, getRefundBodies } = await renderRefund({ services, refunds });

    for (const name of ['Done', 'Refund', 'Refund ¥12.50']) {
      await press(name);
    }

    expect(getRefundBodies()).toEqual([{ ...request, clientRef: expect.not.stringMatching(request.clientRef) }]);
  });
});
