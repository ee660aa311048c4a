import Ionicons from '@expo/vector-icons/Ionicons';
import { reloadAppAsync } from 'expo';
import { router } from 'expo-router';
import { act, fireEvent, render, screen } from 'expo-router/testing-library';

import { ListRow, SwipeableRow } from '@/components/ui';

import { pressControl, typeText } from '../support/controls';
import { renderApp } from '../support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

// The app loads the icon font before its first render.
beforeAll(() => Ionicons.loadFont());

async function leaveEditedForm() {
  await renderApp('/');
  act(() => router.push('/add-profile'));
  await typeText('Name', 'Leo');
  await pressControl('button', 'Back');
}

test('a swipe action is offered to screen readers on the row itself', () => {
  const onAction = jest.fn();
  render(
    <SwipeableRow actionLabel="Delete Bananas" onAction={onAction}>
      <ListRow title="Bananas" onPress={jest.fn()} />
    </SwipeableRow>,
  );
  const row = screen.getByRole('button', { name: 'Bananas' });
  const [action] = row.props.accessibilityActions;

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: action.name } });

  expect(action.label).toBe('Delete Bananas');
  expect(onAction).toHaveBeenCalledTimes(1);
});

test('"Keep editing" stays on an edited form', async () => {
  await leaveEditedForm();
  await pressControl('button', 'Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
});

test('"Discard" leaves an edited form', async () => {
  await leaveEditedForm();
  await pressControl('button', 'Discard');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('a tab opens its screen and becomes selected', async () => {
  await renderApp('/');
  await pressControl('tab', 'Trends');
  expect(await screen.findByRole('heading', { name: 'Trends' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Trends' })).toBeSelected();
});

test('the More menu hides the screen behind it from screen readers', async () => {
  await renderApp('/');
  await pressControl('tab', 'More');
  expect(await screen.findAllByRole('menuitem')).toHaveLength(6);
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull();
});

test('an unknown link leads back to Today', async () => {
  await renderApp('/no-such-page');
  await pressControl('button', 'Go to Today');
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

test('an error during rendering offers a restart', async () => {
  const { stores } = await renderApp('/');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  act(() => stores.data.setState({ refusals: null }));

  await pressControl('button', 'Restart Aminote');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  consoleError.mockRestore();
});
