import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildSession,
  NO_REPLY,
  renderApp,
  type RenderedApp,
  replyWithError,
  StandInServer,
} from '../../../dev/testing';

function renderSignIn(): Promise<RenderedApp> {
  return renderApp({
    session: null,
    server: new StandInServer().on('POST /auth/sms/request', { resendAfterSeconds: 60 }),
  });
}

async function requestCode({ user }: RenderedApp, phone = '13800138000'): Promise<void> {
  await user.paste(screen.getByLabelText('Mobile number'), phone);
  await user.press(screen.getByRole('button', { name: 'Get code' }));
}

async function submitCode(app: RenderedApp): Promise<void> {
  await requestCode(app);
  await screen.findByText('Resend in 60 s');
  await app.user.paste(screen.getByLabelText('Verification code'), '481902');
  await app.user.press(screen.getByRole('button', { name: 'Sign in / Register' }));
}

it('sends no SMS to a number that is too short', async () => {
  const app = await renderSignIn();

  await requestCode(app, '1380013');

  expect(await screen.findByText('Enter an 11-digit mobile number')).toBeOnTheScreen();
  expect(app.server.getRequests('POST /auth/sms/request')).toEqual([]);
});

it('normalizes a number pasted with a country code and full-width digits', async () => {
  const app = await renderSignIn();

  await requestCode(app, '+86 １３８-0013-8000');

  await screen.findByText('Resend in 60 s');
  expect(app.server.getRequests('POST /auth/sms/request')[0].body).toEqual({ phone: '13800138000' });
});

it('offers to resend the code after 60 seconds', async () => {
  await requestCode(await renderSignIn());
  await screen.findByText('Resend in 60 s');

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Resend' })).toBeOnTheScreen();
});

it('offers a code at once when the number is corrected during the countdown', async () => {
  const app = await renderSignIn();
  await requestCode(app);
  await screen.findByText('Resend in 60 s');

  await app.user.paste(screen.getByLabelText('Mobile number'), '13900139000');

  expect(screen.getByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

it('shows how long to wait when the SMS limit is reached', async () => {
  const app = await renderSignIn();
  app.server.on('POST /auth/sms/request', replyWithError(429, 'sms_rate_limited', { retryAfterSeconds: 1800 }));

  await requestCode(app);

  expect(await screen.findByText('Resend in 30 min')).toBeOnTheScreen();
});

it('requests the code again on Retry when the server was unreachable', async () => {
  const app = await renderSignIn();
  app.server.on('POST /auth/sms/request', NO_REPLY);
  await requestCode(app);
  await screen.findByText('Cannot reach the server. Check the connection and try again.');
  app.server.on('POST /auth/sms/request', { resendAfterSeconds: 60 });

  await app.user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Resend in 60 s')).toBeOnTheScreen();
});

it('shows an inline error for an expired code', async () => {
  const app = await renderSignIn();
  app.server.on('POST /auth/sms/verify', replyWithError(422, 'sms_code_expired'));

  await submitCode(app);

  expect(await screen.findByText('This code is no longer valid. Get a new one.')).toBeOnTheScreen();
});

it('keeps the token in secure storage only', async () => {
  const app = await renderSignIn();
  app.server.on('POST /auth/sms/verify', { ...buildSession(), token: 'issued-token', isNew: false });

  await submitCode(app);

  await screen.findByRole('button', { name: 'More' });
  expect(await app.services.secureStorage.getItem('accessToken')).toBe('issued-token');
  expect([...app.services.storage.values.values()].join()).not.toContain('issued-token');
});

it('opens Store Setup for a new number', async () => {
  const app = await renderSignIn();
  app.server.on('POST /auth/sms/verify', { token: 'setup-token', staff: null, store: null, isNew: true });

  await submitCode(app);

  expect(await screen.findByRole('heading', { name: 'Open a store' })).toBeOnTheScreen();
});
