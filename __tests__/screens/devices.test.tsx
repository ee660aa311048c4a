import { act, screen, waitFor } from 'expo-router/testing-library';

import { pressControl } from '@/__tests__/support/controls';
import { createSignedInPhone, launchApp, renderApp } from '@/__tests__/support/renderApp';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { SAMPLE_TRACKER } from '@/dev/standIns/healthStore';
import { PULL_INTERVAL_MS } from '@/domain/devices/pullSchedule';

const STORE_NAME = 'Apple Health';
const SYNC_NOW = `Sync now, ${STORE_NAME}`;
const getStoreSwitch = () => screen.getByRole('switch', { name: STORE_NAME });
const skipHour = () => jest.setSystemTime(Date.now() + PULL_INTERVAL_MS);

async function requestConnection() {
  await pressControl('switch', STORE_NAME);
  await pressControl('button', 'Connect');
}

async function renderConnectedApp() {
  const app = await renderApp('/devices');
  await requestConnection();
  await screen.findByText(/^Synced \w+ \d/);
  return app;
}

test('connecting saves 30 days and shows the latest values', async () => {
  const app = await renderConnectedApp();
  expect(getStoreSwitch()).toBeChecked();
  expect(screen.getByText('3,100 steps')).toBeOnTheScreen();
  expect(app.listRecords('device_sample')).toHaveLength(90);
});

test.each([
  ['denied', 'Permission is off'],
  ['empty', 'No data came back'],
])('a store that is %s leaves the toggle off and links to settings', async (scenario, title) => {
  const { services } = await renderApp('/devices');
  services.healthStore.scenario = scenario;
  await requestConnection();
  await screen.findByText(title);
  await pressControl('button', 'Open settings');
  expect(getStoreSwitch()).not.toBeChecked();
  expect(services.healthStore.settingsOpenCount).toBe(1);
});

test('the tracker connection reads the chosen source', async () => {
  const { services } = await renderApp('/devices');
  const listAggregates = jest.spyOn(services.healthStore, 'listAggregates');
  await pressControl('switch', 'Fitness tracker');
  await pressControl('button', new RegExp(SAMPLE_TRACKER.name));
  await screen.findByText(`Connected to ${SAMPLE_TRACKER.name}`);
  expect(listAggregates.mock.calls).toEqual([[SAMPLE_TRACKER.id]]);
});

test('within the hour, Sync now says when the next sync is due', async () => {
  const { services } = await renderConnectedApp();
  await pressControl('button', SYNC_NOW);
  await screen.findByText(/The next sync is due at \d/);
  expect(services.healthStore.pullCount).toBe(1);
});

test('offline, Sync now says to try later', async () => {
  const { phone, services } = await renderConnectedApp();
  skipHour();
  await act(async () => phone.setOnline(false));
  await pressControl('button', SYNC_NOW);
  await waitFor(() => expect(screen.getByTestId('toast')).toHaveTextContent(/Offline — try later/));
  expect(services.healthStore.pullCount).toBe(1);
});

test('two foreground events after an hour make one pull', async () => {
  const { phone, services } = await renderConnectedApp();
  skipHour();
  await act(async () => {
    phone.enterForeground();
    phone.enterForeground();
    await jest.advanceTimersByTimeAsync(1000);
  });
  expect(services.healthStore.pullCount).toBe(2);
});

test('a launch pulls a connection that is due', async () => {
  const setup = await createSignedInPhone();
  const { stores } = await launchApp(setup, '/devices');
  await requestConnection();
  await screen.findByText(/^Synced \w+ \d/);
  screen.unmount();
  await stores.stop();
  const nextHour = Date.now() + PULL_INTERVAL_MS;
  await launchApp(
    { ...setup, services: { ...setup.services, getTime: () => nextHour } },
    '/devices',
  );
  await waitFor(() => expect(setup.services.healthStore.pullCount).toBe(2));
});

test('another profile sees the toggle off, and whose the connection is', async () => {
  const { stores } = await renderConnectedApp();
  await act(() =>
    stores.session.getSession().createProfile({ ...SAMPLE_PROFILE, displayName: 'Leo' }),
  );
  await screen.findByText('Saving to Mia’s profile');
  expect(getStoreSwitch()).not.toBeChecked();
});

test('disconnecting keeps the saved days', async () => {
  const app = await renderConnectedApp();
  await pressControl('switch', STORE_NAME);
  await waitFor(() => expect(getStoreSwitch()).not.toBeChecked());
  expect(app.listRecords('device_sample')).toHaveLength(90);
});

test('the readings of a disconnected source can be deleted, and the other source keeps its own', async () => {
  const app = await renderConnectedApp();
  await pressControl('switch', 'Fitness tracker');
  await pressControl('button', new RegExp(SAMPLE_TRACKER.name));
  await screen.findByText(`Connected to ${SAMPLE_TRACKER.name}`);
  await pressControl('switch', STORE_NAME);
  await pressControl('button', `Delete saved readings, ${STORE_NAME}`);
  expect(screen.getByText('Delete 30 days of readings?')).toBeOnTheScreen();
  await pressControl('button', 'Delete');

  await screen.findByText('Readings deleted');
  const sources = new Set(app.listRecords('device_sample').map(({ source }) => source));
  expect([...sources]).toEqual(['tracker']);
});
