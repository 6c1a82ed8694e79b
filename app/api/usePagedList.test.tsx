import { act, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { api, usePagedList } from '.';
import { advanceTime, type RecordedRequest, renderComponent, StandInServer } from '../../dev/testing';

function StaffNames() {
  const { items, hasMore, loadMore } = usePagedList(api.endpoints.listStaff, { limit: 1 });
  return (
    <>
      <Text>{items.map(({ name }) => name).join(', ')}</Text>
      {hasMore && <Button title="More" onPress={loadMore} />}
    </>
  );
}

function listNames(names: string[]): (request: RecordedRequest) => object {
  return ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return { items: [{ name: names[index] }], nextCursor: index + 1 < names.length ? String(index + 1) : null };
  };
}

async function renderTwoPages(): ReturnType<typeof renderComponent> {
  const app = await renderComponent(<StaffNames />, {
    server: new StandInServer().on('GET /staff', listNames(['Chen', 'Lin'])),
  });
  await app.user.press(await screen.findByText('More'));
  await advanceTime(50);
  return app;
}

it('appends pages until the cursor ends', async () => {
  await renderTwoPages();

  expect(screen.getByText('Chen, Lin')).toBeOnTheScreen();
  expect(screen.queryByText('More')).toBeNull();
});

it("refetches every loaded page when the endpoint's topic changes", async () => {
  const { server, services } = await renderTwoPages();
  server.on('GET /staff', listNames(['Chen', 'Wang']));

  await act(async () => services.notifier.emitTopic('staff'));

  expect(await screen.findByText('Chen, Wang')).toBeOnTheScreen();
});
