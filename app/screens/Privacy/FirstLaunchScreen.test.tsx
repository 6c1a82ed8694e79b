import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing';

const FRESH_INSTALL = { session: null, hasAcceptedPrivacyNotice: false };

it('opens the sign-in once the notice is accepted', async () => {
  const { user } = await renderApp(FRESH_INSTALL);

  await user.press(screen.getByRole('button', { name: 'Agree and continue' }));

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

it('stays on the notice when it is declined', async () => {
  const { user } = await renderApp(FRESH_INSTALL);

  await user.press(screen.getByRole('button', { name: 'Do not agree' }));
  await user.press(await screen.findByRole('button', { name: 'Read it again' }));

  expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
});
