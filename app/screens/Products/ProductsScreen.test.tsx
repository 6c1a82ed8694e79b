import { screen } from '@testing-library/react-native';

import { buildProduct, type ServedCatalog } from '../../../dev/testing/catalog';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

const categories = [{ id: 'fruit', name: 'Fruit', sort: 0 }];
const products = [
  buildProduct({ name: 'Apples', categoryId: 'fruit', stock: '6', lowStockThreshold: '5' }),
  buildProduct({ name: 'Berries', categoryId: 'fruit', stock: '5', lowStockThreshold: '5' }),
  buildProduct({ name: 'Cherries', stock: '-2', barcode: '0012345678905' }),
  buildProduct({ name: 'Dates', archived: true }),
];

function renderProducts(catalog: ServedCatalog = { products, categories }) {
  return renderCatalogScreen({ route: { name: 'Tabs', params: { screen: 'Products' } }, ...catalog });
}

function listVisibleNames(): string[] {
  return products.map(({ name }) => name).filter((name) => screen.queryByText(name));
}

it('invites a new store to add or import products', async () => {
  await renderProducts({});

  expect(screen.getByText('Add your first product')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import products' })).toBeOnTheScreen();
});

it.each([
  ['All', ['Apples', 'Berries', 'Cherries']],
  ['Low stock 2', ['Berries', 'Cherries']],
  ['Fruit', ['Apples', 'Berries']],
  ['No category', ['Cherries']],
  ['Archived', ['Dates']],
])('lists the products of the filter %s', async (filter, expectedNames) => {
  const { user } = await renderProducts();

  await user.press(screen.getByLabelText(filter));

  expect(listVisibleNames()).toEqual(expectedNames);
});

it('finds an archived product by search', async () => {
  const { fillField } = await renderProducts();

  await fillField('Name or barcode', 'dat');

  expect(listVisibleNames()).toEqual(['Dates']);
});

it.each([
  ['opens the product that has a scanned barcode', '012345678905', { productId: 'cherries' }],
  ['starts a new product from an unknown barcode', '6901234500018', { barcode: '6901234500018' }],
])('%s', async (_behavior, code, expectedParams) => {
  const { scanCode, navigation } = await renderProducts();

  await scanCode(code);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ProductEdit', params: expectedParams });
});
