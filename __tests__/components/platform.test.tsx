import { screen } from 'expo-router/testing-library';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo } from 'react-native';

import { getColors } from '@/constants/theme';

import { pressControl, typeText } from '../support/controls';
import { createPhone, launchApp, renderApp } from '../support/renderApp';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

test('native dialogs follow the phone by default', async () => {
  const { services } = await renderApp('/settings/appearance');
  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('unspecified');
});

test('the dark appearance reaches native dialogs and the window', async () => {
  const { services } = await renderApp('/settings/appearance');
  await pressControl('radio', /Dark/);
  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(getColors('dark', 'green').page);
});

test("a field's error is announced to screen readers", async () => {
  await launchApp(createPhone(), '/sign-in');
  await pressControl('button', 'Sign in');
  const [message] = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall;
  expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
});

test('a sheet is hidden from screen readers while a dialog is above it', async () => {
  await renderApp('/care-team');
  await pressControl('button', /^Invite/);
  await typeText('Their email', 'dad@example.com');
  await pressControl('button', 'Close');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();

  await pressControl('button', 'Keep editing');
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
