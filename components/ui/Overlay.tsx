import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

import { KeyboardSafeView } from './KeyboardSafeView';
import { registerOverlay, useOverlayStore } from './overlayStore';
import { useHardwareBack } from './useHardwareBack';

export const OVERLAY_DURATION_MS = 200;

interface OverlayProps {
  onDismiss(): void;
  children: ReactNode;
}

/**
 * A modal layer that is open while it is mounted. It renders through a portal, since a native
 * modal would cover the toasts and iOS presents only one at a time.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  useHardwareBack(onDismiss);
  useEffect(() => registerOverlay(), []);
  // KeyboardAvoidingView misses a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would put its Undo over the overlay's controls.
  useEffect(() => hideMessage(), []);

  return (
    <Portal>
      <View onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        <Animated.View
          entering={FadeIn.duration(OVERLAY_DURATION_MS)}
          exiting={FadeOut.duration(OVERLAY_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            testID="overlay-backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <KeyboardSafeView style={styles.content}>{children}</KeyboardSafeView>
      </View>
    </Portal>
  );
}

/** Hosts the overlays, and hides `children` from screen readers while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore((state) => state.overlayCount > 0);
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.host}
      >
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  content: { pointerEvents: 'box-none' },
});
