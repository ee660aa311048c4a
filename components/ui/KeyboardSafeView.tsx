import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A full-height view that ends at the keyboard. Its content adds the bottom inset itself. */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...viewProps}
      // An edge-to-edge Android window is not resized by the keyboard, so both platforms pad.
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-insets.bottom}
      style={[{ flex: 1 }, style]}
    />
  );
}
