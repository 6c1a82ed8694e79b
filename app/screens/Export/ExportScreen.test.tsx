import { act, screen } from '@testing-library/react-native';

import { replyWithError, StandInServer } from '../../../dev/testing';
import { renderCatalogScreen } from '../../../dev/testing/catalogScreens';

function renderExport(reply: object = new Uint8Array([0x50, 0x4b, 0xff]).buffer) {
  return renderCatalogScreen({
    route: { name: 'Export' },
    server: new StandInServer().on('GET /exports/:kind', reply),
  });
}

it('hands the downloaded workbook to the share sheet', async () => {
  const { pressButton, services } = await renderExport();

  await pressButton(/^Member ledger/);

  expect(services.sharing.files.get()).toMatchObject([{ name: 'Member_ledger_2026-03-10.xlsx', base64: 'UEv/' }]);
});

it('exports the orders of the selected period in the language of the app', async () => {
  const { pressButton, server } = await renderExport();
  await pressButton('All dates');
  await pressButton('This month');

  await pressButton(/^Orders/);

  expect(server.getRequests('GET /exports/orders')[0]?.query).toEqual({
    language: 'en',
    from: '2026-03-01',
    to: '2026-03-10',
  });
});

it('shares nothing when the download fails', async () => {
  const { pressButton, services } = await renderExport(replyWithError(503, 'service_unavailable'));

  await pressButton(/^Products/);

  expect(services.sharing.files.get()).toEqual([]);
  expect(screen.getByText(/try again/i)).toBeOnTheScreen();
});

it('disables the exports while offline', async () => {
  const { services } = await renderExport();

  await act(async () => services.network.isConnected.set(false));

  expect(screen.getAllByRole('button', { name: 'Needs a connection', disabled: true })).toHaveLength(4);
});
