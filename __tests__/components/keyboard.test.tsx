import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getNumberKeyboardType } from '@/components/ui';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';

const IS_IOS = Platform.OS === 'ios';
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const HEIGHT_ABOVE_INSET = 300;

function showKeyboard() {
  const height = HEIGHT_ABOVE_INSET + (IS_IOS ? INSETS.bottom : 0);
  const eventName = IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height } }));
}

function hideKeyboard() {
  act(() => DeviceEventEmitter.emit(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', {}));
}

function renderWithInsets(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

/** Shrinks a form to 400 points while a 48-point input at `inputTop` has the focus. */
function shrinkForm(inputTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 300, 48),
  });
  renderWithInsets(<FormScrollView>{null}</FormScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.mocked(scrollView.instance.scrollTo).mockClear();
  showKeyboard();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  return scrollTo;
}

afterEach(hideKeyboard);

test('a view that mounts under an open keyboard ends at it', () => {
  showKeyboard();
  renderWithInsets(<KeyboardSafeView testID="view" />);
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: HEIGHT_ABOVE_INSET });
});

test('a view regains its height when the keyboard closes', () => {
  renderWithInsets(<KeyboardSafeView testID="view" />);
  showKeyboard();
  hideKeyboard();
  expect(screen.getByTestId('view')).toHaveStyle({ paddingBottom: 0 });
});

test('a form scrolls to an input that the keyboard would cover', () => {
  expect(shrinkForm(600)).toHaveBeenCalledWith({ y: 280 });
});

test('a form does not scroll when the focused input stays visible', () => {
  expect(shrinkForm(100)).not.toHaveBeenCalled();
});

test('a field for fractions opens a number keyboard that the platform has', () => {
  expect(getNumberKeyboardType(true)).toBe(IS_IOS ? 'numbers-and-punctuation' : 'decimal-pad');
});
