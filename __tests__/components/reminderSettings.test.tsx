import { renderRouter, screen } from 'expo-router/testing-library';

import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { AppProviders } from '@/components/startup/AppProviders';
import { OverlayHost } from '@/components/ui/Overlay';
import { createStores } from '@/stores/createStores';

import { pressControl, typeText } from '../support/controls';
import { createPhone } from '../support/renderApp';

function renderSettings(promptResult) {
  const { services } = createPhone();
  Object.assign(services.reminders, { permission: 'requestable', promptResult });
  const stores = createStores(services);
  renderRouter({
    index: () => (
      <AppProviders services={services} stores={stores}>
        <OverlayHost>
          <ReminderSettings />
        </OverlayHost>
      </AppProviders>
    ),
  });
  return stores;
}

test('the logging reminder can be switched on and given a time', async () => {
  const stores = renderSettings('granted');
  await pressControl('switch', 'Daily logging reminder');
  await pressControl('button', /^Remind me at/);
  await typeText('HH:mm', '19:30');
  await pressControl('button', 'OK');
  expect(stores.preferences.getState()).toMatchObject({
    loggingReminderEnabled: true,
    loggingReminderTime: '19:30',
  });
});

test('refusing the permission prompt offers the phone’s settings', async () => {
  renderSettings('blocked');
  await pressControl('switch', 'Daily logging reminder');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
