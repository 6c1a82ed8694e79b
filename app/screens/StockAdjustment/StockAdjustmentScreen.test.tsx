import { screen } from '@testing-library/react-native';

import type { AdjustmentType } from './adjustmentTypes';
import { replyWithError, StandInServer } from '../../../dev/testing';
import { buildProduct } from '../../../dev/testing/catalog';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

const products = [
  buildProduct({ name: 'Oats', stock: '10', barcode: '6901234500018' }),
  buildProduct({ name: 'Juice', barcode: '6901234500025' }),
];

async function renderAdjustment(type: AdjustmentType, productId?: string) {
  const server = new StandInServer().on('POST /stock-adjustments', { products: [] });
  const app = await renderCatalogScreen({
    route: { name: 'StockAdjustment', params: { type, productId } },
    server,
    products,
  });
  return { ...app, getSentBodies: () => server.getRequests('POST /stock-adjustments').map(({ body }) => body) };
}

it.each([
  ['receipt', 'Quantity', 'Stock 10 box → 13 box'],
  ['count', 'Counted', 'Recorded 10 box, difference −7 box'],
  ['waste', 'Quantity', 'Stock 10 box → 7 box'],
] as const)('previews a %s of 3', async (type, label, expectedText) => {
  const { fillField } = await renderAdjustment(type, 'oats');

  await fillField(label, '3');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('totals the cost of a receipt', async () => {
  const { fillField } = await renderAdjustment('receipt', 'oats');

  await fillField('Quantity', '0.285');
  await fillField('Cost per box', '7');

  expect(screen.getByText('¥2.00')).toBeOnTheScreen();
});

it('counts one unit for each scan of a product', async () => {
  const { scanCode, pressButton, getSentBodies } = await renderAdjustment('receipt');
  await scanCode('6901234500018');
  await scanCode('6901234500018');

  await pressButton('Receive 1 product');

  expect(getSentBodies()).toMatchObject([{ type: 'receipt', lines: [{ productId: 'oats', qty: '2' }] }]);
});

it('offers to create the product of an unknown barcode', async () => {
  const { scanCode } = await renderAdjustment('receipt');

  await scanCode('6900000000007');

  expect(screen.getByText(/6900000000007/)).toBeOnTheScreen();
});

it('refuses to write off a product whose stock is not tracked', async () => {
  const { scanCode } = await renderAdjustment('waste');

  await scanCode('6901234500025');

  expect(screen.getByText('Stock of “Juice” is not tracked.')).toBeOnTheScreen();
});

it.each([
  ['count', 'Counted', 'Save 1 count', 1],
  ['waste', 'Quantity', 'Write off 1 product', 0],
] as const)('sends a %s of 0 only if it is a count', async (type, label, button, expectedRequestCount) => {
  const { fillField, pressButton, getSentBodies } = await renderAdjustment(type, 'oats');
  await fillField(label, '0');

  await pressButton(button);

  expect(getSentBodies()).toHaveLength(expectedRequestCount);
});

it('repeats the same request after a failure', async () => {
  const { fillField, pressButton, getSentBodies, server } = await renderAdjustment('receipt', 'oats');
  server.on('POST /stock-adjustments', replyWithError(503, 'service_unavailable'));
  await fillField('Quantity', '3');

  await pressButton('Receive 1 product');
  await pressButton('Receive 1 product');

  const [first, second] = getSentBodies();
  expect(second).toEqual(first);
});
