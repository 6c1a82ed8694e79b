import { act, screen } from '@testing-library/react-native';

import type { MemberOutput } from '@/api';

import {
  advanceTime,
  buildSession,
  type RecordedRequest,
  renderApp,
  replyWithError,
  StandInServer,
} from '../../../dev/testing';
import { buildPage } from '../../../dev/testing/marketing';
import { buildMember } from '../../../dev/testing/members';

const route = { name: 'Tabs', params: { screen: 'Members' } } as const;

function serveMembers(...members: MemberOutput[]): StandInServer {
  return new StandInServer()
    .on('GET /members/:id', buildMember())
    .on('GET /members/counts', { totalCount: 1204, joinedTodayCount: 6 })
    .on('GET /members', buildPage(members));
}

it('shows a member with a masked phone, debt, cards and last visit', async () => {
  const member = buildMember({
    debtCents: 8600,
    discountPct: 5,
    remainingVisits: 6,
    lastVisitAt: '2026-03-07T23:50:00+08:00',
  });

  await renderApp({ server: serveMembers(member), route });

  expect(await screen.findByRole('button', { name: /Wang Fang/ })).toHaveTextContent(
    /Owes ¥86.005% off6 visits138\*{4}6621 · 3 days ago/
  );
  expect(screen.getByText('1,204 in all · 6 new today')).toBeOnTheScreen();
});

it('shows "No members yet" in a new store', async () => {
  await renderApp({ server: serveMembers(), route });

  expect(await screen.findByText('No members yet')).toBeOnTheScreen();
});

it('sends one search after typing, with the selected filter', async () => {
  const server = serveMembers();
  const { user } = await renderApp({ server, route });

  await user.press(screen.getByRole('button', { name: 'Has debt' }));
  await user.type(screen.getByLabelText('Last 4 digits, name or code'), '6621');
  await advanceTime(300);

  const searches = server.getRequests('GET /members').filter(({ query }) => query.search);
  expect(searches.map(({ query }) => query)).toEqual([{ search: '6621', filter: 'has_debt' }]);
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('opens the member whose code is scanned', async () => {
  const server = serveMembers().on('GET /members', ({ query }: RecordedRequest) =>
    buildPage(query.search === '10002345' ? [buildMember()] : [])
  );
  const { services, user } = await renderApp({ server, route });

  await user.press(screen.getByRole('button', { name: 'Scan' }));
  await advanceTime(50);
  act(() => services.camera.scan('10002345'));

  expect(await screen.findByText('138****6621 · No. 1000 2345')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const server = serveMembers().on('GET /members', replyWithError(503, 'service_unavailable'));
  const { user } = await renderApp({ server, route });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.on('GET /members', buildPage([buildMember()]));

  await user.press(retryButton);

  expect(await screen.findByText('Wang Fang')).toBeOnTheScreen();
});

it('adds a member with a licence plate in the auto edition', async () => {
  const server = serveMembers().on('POST /members', buildMember());
  const session = buildSession({ store: { industry: 'auto' } });
  const { user } = await renderApp({ server, session, route: { name: 'MemberEdit' } });

  await user.paste(screen.getByLabelText('Name'), 'Wang Fang');
  await user.paste(screen.getByLabelText('Phone'), '+86 138 0013 6621');
  await user.paste(screen.getByLabelText('Licence plate'), '沪a·12345');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Member added')).toBeOnTheScreen();
  expect(server.getRequests('POST /members')).toMatchObject([
    { body: { phone: '13800136621', licencePlate: '沪A12345', birthday: null } },
  ]);
});
