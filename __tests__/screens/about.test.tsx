import { screen } from 'expo-router/testing-library';

import { readErrorLog, recordError } from '@/storage/errorLog';

import { pressControl } from '../support/controls';
import { createSignedInPhone, launchApp, renderApp } from '../support/renderApp';

async function openLogWithError() {
  const setup = await createSignedInPhone();
  await recordError(setup.services, 'sync', new TypeError('Cannot read Sapropterin'));
  return launchApp(setup, '/settings/error-log');
}

test('About opens an empty error log', async () => {
  await renderApp('/settings/about');
  await pressControl('button', /^Error log/);

  expect(await screen.findByText('No errors')).toBeOnTheScreen();
});

test('the shared log has the error and not its message', async () => {
  const { sharedDocuments } = await openLogWithError();
  await pressControl('button', 'Share log');

  const [{ content }] = sharedDocuments;
  expect(JSON.parse(content).errors).toMatchObject([{ source: 'sync', name: 'TypeError' }]);
  expect(content).not.toContain('Sapropterin');
});

test('clearing empties the log', async () => {
  const { services } = await openLogWithError();
  await pressControl('button', 'Clear log');

  expect(await screen.findByText('No errors')).toBeOnTheScreen();
  expect(await readErrorLog(services)).toEqual([]);
});

test('a package’s row opens its license', async () => {
  await renderApp('/settings/notices');
  await pressControl('button', /^zustand/);

  expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
