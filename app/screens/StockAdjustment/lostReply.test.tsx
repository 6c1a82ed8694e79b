import type { StockAdjustmentInput } from '@/api';

import { createFakeServices, NO_REPLY, replyWithError, StandInServer, TEST_NOW } from '../../../dev/testing';
import { buildProduct } from '../../../dev/testing/catalog';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';
import { captureStorageWarnings, failWrites } from '../../../dev/testing/storageFaults';

const ROUTE = 'POST /stock-adjustments';
const SAVED = { products: [] };

/** A phone whose requests get `replies` in turn. Each `openReceipt` restarts its app. */
function createPhone(...replies: unknown[]) {
  const services = createFakeServices();
  const server = new StandInServer().on(ROUTE, () => replies.shift() ?? SAVED);

  async function openReceipt(now = TEST_NOW) {
    const route = { name: 'StockAdjustment', params: { type: 'receipt', productId: 'oats' } } as const;
    const products = [buildProduct({ name: 'Oats', stock: '10' })];
    const { fillField, pressButton } = await renderCatalogScreen({ route, server, services, now, products });
    return async function submitQuantity(quantity: string) {
      await fillField('Quantity', quantity);
      await pressButton('Receive 1 product');
    };
  }

  /** For each request, the index of the first request that had its clientRef. */
  function listClientRefIndexes(): number[] {
    const clientRefs = server.getRequests(ROUTE).map(({ body }) => (body as StockAdjustmentInput).clientRef);
    return clientRefs.map((clientRef) => clientRefs.indexOf(clientRef));
  }

  return { services, openReceipt, listClientRefIndexes };
}

it.each([
  ['keeps its clientRef after a lost reply and a restart', NO_REPLY, '2026-03-10T12:30:00+08:00', [0, 0]],
  ['has a new clientRef on the day after a lost reply', NO_REPLY, '2026-03-11T12:00:00+08:00', [0, 1]],
  ['has a new clientRef after a saved receipt', SAVED, '2026-03-10T12:01:00+08:00', [0, 1]],
])('a receipt that is entered again %s', async (_description, firstReply, secondTime, expectedIndexes) => {
  const { openReceipt, listClientRefIndexes } = createPhone(firstReply);
  const submitFirst = await openReceipt();
  await submitFirst('3');

  const submitSecond = await openReceipt(new Date(secondTime));
  await submitSecond('3');

  expect(listClientRefIndexes()).toEqual(expectedIndexes);
});

it('an edited receipt gets a new clientRef only after the server says that the first was saved', async () => {
  const replies = [NO_REPLY, replyWithError(422, 'invalid_input'), replyWithError(409, 'client_ref_reused')];
  const { openReceipt, listClientRefIndexes } = createPhone(...replies);
  const submitQuantity = await openReceipt();

  for (const quantity of ['3', '4', '5', '5']) {
    await submitQuantity(quantity);
  }

  expect(listClientRefIndexes()).toEqual([0, 0, 0, 3]);
});

it('a receipt is sent and keeps its clientRef when storage is full', async () => {
  const { services, openReceipt, listClientRefIndexes } = createPhone(NO_REPLY);
  captureStorageWarnings();
  failWrites(services, 'clientRef/');
  const submitQuantity = await openReceipt();

  await submitQuantity('3');
  await submitQuantity('3');

  expect(listClientRefIndexes()).toEqual([0, 0]);
});
