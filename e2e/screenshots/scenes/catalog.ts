import { join } from 'node:path';

import { defineScenes } from '../support/defineScenes';
import { denyCamera, openAsOwner, pressRecord, runStep, searchFor, type Step, waitForText } from '../support/steps';

const SPREADSHEET_PATH = join(__dirname, '../../../server/tests/imports/fixtures/products-utf8.csv');

const chooseSpreadsheet: Step = async (context) => {
  const chooser = context.page.waitForEvent('filechooser');
  await runStep('imports.choose', context);
  await (await chooser).setFiles(SPREADSHEET_PATH);
};

defineScenes('products', {
  list: [openAsOwner, 'account.tabs.Products'],
  'no-results': [searchFor('zzz')],
  invalid: ['common.clear', 'common.add', 'common.save'],
  'photo-menu': ['catalog.photo.add'],
  camera: ['catalog.photo.camera'],
  'camera-denied': ['common.close', denyCamera, 'catalog.photo.add', 'catalog.photo.camera'],
  edit: ['common.close', 'common.back', pressRecord('product')],
  'stock-history': ['catalog.stock.current'],
  'stock-receipt': ['catalog.stock.receipt.action'],
  'stock-picker': ['catalog.stock.choose'],
});

defineScenes('catalog', {
  menu: [openAsOwner, 'account.tabs.Products', 'catalog.products.manage'],
  'stock-count': ['catalog.stock.count.title'],
  categories: ['common.back', 'catalog.products.manage', 'catalog.categories.manage'],
  category: [pressRecord('category')],
  export: ['common.close', 'common.back', 'catalog.products.manage', 'imports.export.title'],
  import: ['common.back', 'catalog.products.manage', 'imports.products.title'],
  'import-preview': [chooseSpreadsheet, waitForText('imports.columns.hint')],
});
