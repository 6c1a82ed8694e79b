import { act, screen } from '@testing-library/react-native';

import type { Industry, ProductInput, ProductOutput } from '@/api';

import { advanceTime, buildSession, replyWithError, StandInServer } from '../../../dev/testing';
import { buildProduct } from '../../../dev/testing/catalog';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

async function renderNewProduct(industry: Industry = 'retail', barcode?: string) {
  const server = new StandInServer().on('POST /products', buildProduct());
  const session = buildSession({ store: { industry } });
  const app = await renderCatalogScreen({ route: { name: 'ProductEdit', params: { barcode } }, server, session });
  return {
    ...app,
    getSentProducts: () => server.getRequests('POST /products').map(({ body }) => body as ProductInput),
    async fillRequiredFields(): Promise<void> {
      await app.fillField('Name', 'Oats');
      await app.user.paste(screen.getByLabelText(/^Price per/), '19.9');
    },
  };
}

async function renderExistingProduct(overrides: Partial<ProductOutput> = {}) {
  const product = buildProduct({ stock: '8', costCents: 700, ...overrides });
  const server = new StandInServer().on('GET /products/:id', product).on('PATCH /products/:id', product);
  const route = { name: 'ProductEdit', params: { productId: product.id } } as const;
  const app = await renderCatalogScreen({ route, server, products: [product] });
  return { ...app, product, getSentPatch: () => server.getRequests('PATCH /products/:id')[0]?.body };
}

describe('a new product', () => {
  it.each([
    ['retail', undefined, { weighed: false, isService: false, unit: 'pc' }],
    ['produce', undefined, { weighed: true, isService: false, unit: 'kg' }],
    ['produce', '6901234500018', { weighed: false, barcode: '6901234500018' }],
    ['salon', undefined, { weighed: false, isService: true, unit: 'visit' }],
  ] as const)('takes the defaults of a %s store with barcode %s', async (industry, barcode, expectedFields) => {
    const { fillRequiredFields, pressButton, getSentProducts } = await renderNewProduct(industry, barcode);
    await fillRequiredFields();

    await pressButton('Save');

    expect(getSentProducts()).toMatchObject([{ name: 'Oats', priceCents: 1990, ...expectedFields }]);
  });

  it('is not sent without a name and a price', async () => {
    const { pressButton, getSentProducts } = await renderNewProduct();

    await pressButton('Save');

    expect(screen.getAllByRole('alert')).toHaveLength(2);
    expect(getSentProducts()).toEqual([]);
  });

  it('is sent with its initial stock when stock is tracked', async () => {
    const { fillRequiredFields, fillField, pressButton, getSentProducts, user } = await renderNewProduct();
    await fillRequiredFields();
    await user.press(screen.getByRole('switch', { name: 'Track stock' }));
    await fillField('Stock now', '１２。５');

    await pressButton('Save');

    expect(getSentProducts()).toMatchObject([{ stock: '12.5' }]);
  });

  it('is saved although a hidden field holds an invalid value', async () => {
    const { fillRequiredFields, fillField, pressButton, getSentProducts, user } = await renderNewProduct();
    await fillRequiredFields();
    await user.press(screen.getByRole('switch', { name: 'Track stock' }));
    await fillField('Stock now', 'many');
    await user.press(screen.getByRole('switch', { name: 'Track stock' }));

    await pressButton('Save');

    expect(getSentProducts()).toHaveLength(1);
  });

  it('keeps its clientRef when the save is retried', async () => {
    const { fillRequiredFields, pressButton, getSentProducts, server } = await renderNewProduct();
    server.on('POST /products', replyWithError(503, 'service_unavailable'));
    await fillRequiredFields();

    await pressButton('Save');
    await pressButton('Save');

    const [first, second] = getSentProducts();
    expect(second).toEqual(first);
  });

  it('is followed by an empty form with another clientRef after Save & new', async () => {
    const { fillRequiredFields, pressButton, getSentProducts } = await renderNewProduct('retail', '6901234500018');
    await fillRequiredFields();
    await pressButton('Save & new');

    await fillRequiredFields();
    await pressButton('Save');

    const [first, second] = getSentProducts();
    expect(second?.barcode).toBeNull();
    expect(second?.clientRef).not.toBe(first?.clientRef);
  });

  it('is sent with a photo from the camera', async () => {
    const { fillRequiredFields, pressButton, getSentProducts, server } = await renderNewProduct();
    server.on('POST /uploads', { url: '/uploads/store/photo.webp' });
    await fillRequiredFields();
    await pressButton('Add photo');
    await pressButton('Take photo');
    await pressButton('Take photo');

    await pressButton('Save');

    expect(getSentProducts()).toMatchObject([{ photoUrl: '/uploads/store/photo.webp' }]);
  });

  it('asks before typed text is discarded', async () => {
    const { fillField, pressButton } = await renderNewProduct();
    await fillField('Name', 'Oats');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing product', () => {
  it('is saved without its tracked stock', async () => {
    const { fillField, pressButton, getSentPatch } = await renderExistingProduct();
    await fillField('Price per box', '13');

    await pressButton('Save');

    expect(getSentPatch()).toMatchObject({ priceCents: 1300 });
    expect(getSentPatch()).not.toHaveProperty('stock');
  });

  it('stops tracking when the switch is turned off', async () => {
    const { pressButton, getSentPatch, user } = await renderExistingProduct();
    await user.press(screen.getByRole('switch', { name: 'Track stock' }));

    await pressButton('Save');

    expect(getSentPatch()).toMatchObject({ stock: null });
  });

  it('keeps a typed name and takes the new cost when another phone changes the product', async () => {
    const { fillField, pressButton, getSentPatch, product, server, services } = await renderExistingProduct();
    await fillField('Name', 'Berries');
    server.on('GET /products/:id', { ...product, costCents: 900 });
    await act(async () => services.notifier.emitTopic('catalog'));
    await advanceTime(1000);

    await pressButton('Save');

    expect(getSentPatch()).toMatchObject({ name: 'Berries', costCents: 900 });
  });

  it('is archived after confirmation', async () => {
    const { pressButton, getSentPatch } = await renderExistingProduct();

    await pressButton('Archive product');
    await pressButton('Archive');

    expect(getSentPatch()).toEqual({ archived: true });
  });

  it('is restored from its notice', async () => {
    const { pressButton, getSentPatch } = await renderExistingProduct({ archived: true });

    await pressButton('Restore');

    expect(getSentPatch()).toEqual({ archived: false });
  });
});
