import { screen, waitFor } from '@testing-library/react-native';

import { MemberPickerSheet } from './MemberPickerSheet';
import { renderComponent, replyWithError, StandInServer } from '../../../dev/testing';
import { buildPage } from '../../../dev/testing/marketing';
import { buildMember, buildMemberCoupon } from '../../../dev/testing/members';

const member = buildMember({ coupons: [buildMemberCoupon()] });

async function renderPicker() {
  const server = new StandInServer().on('GET /members', buildPage([buildMember()])).on('GET /members/:id', member);
  const onSelect = jest.fn();
  const { user } = await renderComponent(<MemberPickerSheet onClose={jest.fn()} onSelect={onSelect} />, {
    server,
  });

  async function addSearchedPhone() {
    await user.paste(screen.getByLabelText('Last 4 digits, name or code'), '13800136621');
    await user.press(screen.getByRole('button', { name: 'Add member' }));
    await user.paste(screen.getByLabelText('Name'), 'Ms Wang');
    await user.press(screen.getByRole('button', { name: 'Add and select' }));
  }

  return { addSearchedPhone, onSelect, server, user };
}

it('selects a member with their current coupons', async () => {
  const { onSelect, user } = await renderPicker();

  await user.press(await screen.findByRole('button', { name: /Wang Fang/ }));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(member));
});

it('selects nobody and says why when the member cannot be loaded', async () => {
  const { onSelect, server, user } = await renderPicker();
  server.on('GET /members/:id', replyWithError(409, 'member_erased'));

  await user.press(await screen.findByRole('button', { name: /Wang Fang/ }));

  expect(await screen.findByText(/This member was erased/)).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

it('adds and selects a member with the phone that was searched', async () => {
  const { addSearchedPhone, onSelect, server } = await renderPicker();
  server.on('POST /members', member);

  await addSearchedPhone();

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(member));
  expect(server.getRequests('POST /members')).toMatchObject([{ body: { name: 'Ms Wang', phone: '13800136621' } }]);
});

it('offers the existing member for a duplicate phone', async () => {
  const { addSearchedPhone, onSelect, server, user } = await renderPicker();
  server.on('POST /members', replyWithError(409, 'duplicate_member_phone', { memberId: member.id, name: member.name }));

  await addSearchedPhone();
  await user.press(await screen.findByRole('button', { name: 'Select member' }));

  await waitFor(() => expect(onSelect).toHaveBeenCalledWith(member));
});
