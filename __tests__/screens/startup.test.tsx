import { screen } from 'expo-router/testing-library';

import { createSignedInPhone, launchApp } from '../support/renderApp';

test('opens Today from the stored session while offline', async () => {
  const setup = await createSignedInPhone();
  setup.phone.setOnline(false);

  await launchApp(setup);

  expect(await screen.findByText('Log your first food')).toBeOnTheScreen();
});

test('offers a restart when the stored data cannot be read', async () => {
  const setup = await createSignedInPhone();
  jest.spyOn(setup.phone.keyValueStore, 'getItem').mockRejectedValue(new Error('Disk error.'));

  await launchApp(setup);

  expect(await screen.findByRole('button', { name: 'Restart' })).toBeOnTheScreen();
});
