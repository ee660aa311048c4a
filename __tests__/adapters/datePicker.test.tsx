import Ionicons from '@expo/vector-icons/Ionicons';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DatePicker } from '@/adapters/DatePicker';
import { OverlayHost } from '@/components/ui/Overlay';
import { i18n } from '@/locales/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The app loads the icon font before its first render.
beforeAll(() => Ionicons.loadFont());

const IS_IOS = Platform.OS === 'ios';
const PICKED_DATE = new Date(2026, 2, 3);

function renderPicker() {
  const props = {
    mode: 'date',
    title: 'Collection date',
    value: new Date(2026, 2, 9),
    maximumDate: new Date(2026, 2, 10),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <OverlayHost>
          <DatePicker {...props} />
        </OverlayHost>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  const nativeProps = IS_IOS
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  return { props, nativeProps };
}

test('the native picker receives the value and its bounds', () => {
  const { props, nativeProps } = renderPicker();
  expect(nativeProps).toMatchObject({ value: props.value, maximumDate: props.maximumDate });
});

test('a picked date is confirmed once', () => {
  const { props, nativeProps } = renderPicker();
  act(() => nativeProps.onValueChange({}, PICKED_DATE));
  if (IS_IOS) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(props.onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
});

test('a dismissed picker cancels', () => {
  const { props, nativeProps } = renderPicker();
  if (IS_IOS) fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else nativeProps.onDismiss();
  expect(props.onCancel).toHaveBeenCalledTimes(1);
});
