import { Keyboard, type KeyboardEvent, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const IS_IOS = Platform.OS === 'ios';

const useReportedHeight = create<number>(() => 0);

function setReportedHeight(event: KeyboardEvent, height: number): void {
  Keyboard.scheduleLayoutAnimation(event);
  useReportedHeight.setState(height);
}

// One subscription for the app's lifetime: a keyboard that stays open while a screen or a sheet
// mounts sends no new event. Android has no `keyboardWill*` events.
Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
  setReportedHeight(event, event.endCoordinates.height),
);
Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', (event) =>
  setReportedHeight(event, 0),
);

/** The height of the keyboard above the bottom inset; 0 while it is closed. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const reportedHeight = useReportedHeight();
  // Android's value already excludes the navigation bar.
  return Math.max(0, reportedHeight - (IS_IOS ? insets.bottom : 0));
}
