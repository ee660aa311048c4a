import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

/**
 * A full-height view that ends at the keyboard, which resizes neither an iOS window nor an
 * edge-to-edge Android one. Its content adds the bottom inset itself. `KeyboardAvoidingView`
 * would miss a keyboard that opened before it mounted.
 */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps): ReactElement {
  const paddingBottom = useKeyboardHeight();
  return <View {...viewProps} style={[{ flex: 1, paddingBottom }, style]} />;
}
