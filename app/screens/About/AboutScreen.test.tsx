import { screen } from '@testing-library/react-native';

import licences from './licences.json';
import { createFakeServices, renderApp } from '../../../dev/testing';
import { dependencies } from '../../../package.json';

it("shows the app's version and build number", async () => {
  const services = createFakeServices();
  Object.assign(services.deviceInfo, { appVersion: '2.3.4', buildNumber: '56' });

  await renderApp({ services, route: { name: 'About' } });

  expect(screen.getByText('Version 2.3.4 (56)')).toBeOnTheScreen();
});

it("shows a library's licence text", async () => {
  const { user } = await renderApp({ route: { name: 'About' } });

  await user.press(screen.getByText('Open-source licences'));
  await user.press(await screen.findByText('react'));

  expect(await screen.findByText(/Copyright \(c\) Meta Platforms/)).toBeOnTheScreen();
});

it('lists every dependency (scripts/generate-licences.mjs updates the list)', () => {
  expect(licences.map(({ name }) => name)).toEqual(['Raleway', 'Roboto', ...Object.keys(dependencies)]);
});
