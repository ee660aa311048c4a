import { act, fireEvent, render, screen } from 'expo-router/testing-library';

import { Touchable } from '@/components/ui';
import { TapShield } from '@/components/ui/TapShield';

function renderControls(firstProps) {
  jest.useFakeTimers();
  const onSecondPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" {...firstProps} />
      <Touchable aria-label="Second" onPress={onSecondPress} />
      <TapShield />
    </>,
  );
  return onSecondPress;
}

function tapControl(name, pageY = 300) {
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX: 200, pageY } });
}

afterEach(() => act(() => jest.runOnlyPendingTimersAsync()));

test('a double tap on one control acts once', () => {
  const onPress = jest.fn();
  renderControls({ onPress });
  tapControl('First');
  tapControl('First', 305);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the second tap does not reach a control that moved under the finger', () => {
  const onSecondPress = renderControls();
  tapControl('First');
  tapControl('Second');
  expect(onSecondPress).not.toHaveBeenCalled();
});

test('a quick tap on a neighboring control acts', () => {
  const onSecondPress = renderControls();
  tapControl('First');
  tapControl('Second', 344);
  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

test('a tap after the double-tap timeout acts', () => {
  const onSecondPress = renderControls();
  tapControl('First');
  act(() => jest.advanceTimersByTime(400));
  tapControl('Second');
  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

test('a second attempt acts on a screen without the shield', () => {
  jest.useFakeTimers();
  const onPress = jest.fn();
  render(<Touchable aria-label="Try again" onPress={onPress} />);
  tapControl('Try again');
  act(() => jest.advanceTimersByTime(400));
  tapControl('Try again');
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a control ignores presses until its action has finished', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderControls({ onPress });
  tapControl('First');
  act(() => jest.advanceTimersByTime(1000));
  tapControl('First');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a repeatable control counts every tap', () => {
  const onPress = jest.fn();
  renderControls({ onPress, isRepeatable: true });
  tapControl('First');
  tapControl('First');
  expect(onPress).toHaveBeenCalledTimes(2);
});
