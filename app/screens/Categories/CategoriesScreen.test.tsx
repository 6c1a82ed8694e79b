import { screen } from '@testing-library/react-native';

import { replyWithError } from '../../../dev/testing';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

const categories = ['Fruit', 'Drinks', 'Snacks'].map((name, sort) => ({ id: name.toLowerCase(), name, sort }));

function renderCategories() {
  return renderCatalogScreen({ route: { name: 'Categories' }, categories });
}

it('saves several moves as one new order', async () => {
  const { pressButton, server } = await renderCategories();
  await pressButton('Reorder');
  await pressButton('Move Snacks up');
  await pressButton('Move Snacks up');

  await pressButton('Save new order');

  expect(server.getRequests('PUT /category-order')).toMatchObject([
    { body: { categoryIds: ['snacks', 'fruit', 'drinks'] } },
  ]);
});

it('renames a category', async () => {
  const { pressButton, fillField, server } = await renderCategories();
  await pressButton(/^Drinks/);
  await fillField('Category name', 'Juice');

  await pressButton('Save');

  expect(server.getRequests('PATCH /categories/drinks')).toMatchObject([{ body: { name: 'Juice' } }]);
});

it('shows a duplicate name under the field', async () => {
  const { pressButton, fillField, server } = await renderCategories();
  server.on('POST /categories', replyWithError(409, 'duplicate_category'));
  await pressButton('New category');
  await fillField('Category name', 'Fruit');

  await pressButton('Save');

  expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();
});

it.each([
  ['Delete', 1],
  ['Cancel', 0],
])('answers %s in the deletion dialog with %i requests', async (answer, expectedRequestCount) => {
  const { pressButton, server } = await renderCategories();
  await pressButton(/^Drinks/);
  await pressButton('Delete category');

  await pressButton(answer);

  expect(server.getRequests('DELETE /categories/drinks')).toHaveLength(expectedRequestCount);
});
