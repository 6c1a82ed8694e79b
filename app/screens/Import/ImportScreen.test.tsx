import { screen } from '@testing-library/react-native';

import type { MemberImportOutput } from '@/api';

import { replyWithError, StandInServer } from '../../../dev/testing';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

const output: MemberImportOutput = {
  layout: {
    sheetName: null,
    headerRow: 1,
    columns: ['姓名', '余额', '结余'].map((header) => ({ header, samples: [] })),
    mapping: { name: 0, balance: 1 },
  },
  rowCount: 2,
  acceptedRowCount: 2,
  existingRowCount: 0,
  invalidRowCount: 0,
  errorCount: 0,
  errors: [],
  totalBalanceCents: 141_057,
  totalBonusCents: 6000,
  totalDebtCents: 0,
  totalPoints: 135,
};

async function previewFile(reply: object) {
  const server = new StandInServer().on('POST /imports/members', reply);
  const app = await renderCatalogScreen({ route: { name: 'Import', params: { kind: 'members' } }, server });
  app.services.documentPicker.selectFile('members.csv', 'text/csv');
  await app.pressButton('Choose file');
  return { ...app, getSentQueries: () => server.getRequests('POST /imports/members').map(({ query }) => query) };
}

it('shows the control totals of a dry run', async () => {
  const { getSentQueries } = await previewFile(output);

  expect(screen.getByText('¥1,410.57')).toBeOnTheScreen();
  expect(getSentQueries()).toEqual([{ dryRun: true }]);
});

it('previews and imports with a field moved to another column', async () => {
  const { pressButton, getSentQueries } = await previewFile(output);

  await pressButton(/^结余/);
  await pressButton('Balance with bonus');
  await pressButton('Import 2 members');

  const mapping = '{"name":0,"balance":2}';
  expect(getSentQueries().slice(1)).toMatchObject([
    { dryRun: true, mapping },
    { dryRun: false, mapping },
  ]);
});

it('imports nothing until the owner accepts the rows left out', async () => {
  const errors = [{ row: 3, column: '余额', field: 'balance', code: 'fraction_of_fen', value: '1.005' }];
  const { pressButton, getSentQueries } = await previewFile({ ...output, invalidRowCount: 1, errorCount: 1, errors });

  await pressButton('Import 2 members');
  await pressButton('Cancel');

  expect(getSentQueries()).toHaveLength(1);
});

it('repeats its clientRef when the import is retried', async () => {
  const { pressButton, getSentQueries, server } = await previewFile(output);
  server.on('POST /imports/members', replyWithError(503, 'service_unavailable'));

  await pressButton('Import 2 members');
  await pressButton('Import 2 members');

  const [, first, second] = getSentQueries();
  expect(second).toEqual({ dryRun: false, clientRef: first?.clientRef });
});

it('offers no import when every row is already in the store', async () => {
  await previewFile({ ...output, acceptedRowCount: 0, existingRowCount: 2 });

  expect(screen.getByText('This file has no rows to import.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it.each([
  [replyWithError(422, 'import_file_password_protected'), /has a password/],
  [replyWithError(413, 'too_large'), /over 20 MB/],
  [replyWithError(413, 'import_row_limit', { limit: 50000 }), /more than 50000 rows/],
  [
    replyWithError(422, 'import_columns_missing', { layout: output.layout, missingFields: ['name'] }),
    /found for: Name/,
  ],
])('names the cause of refusal %#', async (reply, expectedText) => {
  await previewFile(reply);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
