import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { hideMessage } from 'react-native-flash-message';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useTheme } from '@/context/ThemeContext';

import { KeyboardSafeView } from './KeyboardSafeView';
import { registerOverlay, useHasOverlay, useOverlayStore } from './overlayStore';
import { useSinglePress } from './TapShield';
import { useHardwareBack } from './useHardwareBack';

export const OVERLAY_DURATION_MS = 200;

interface OverlayProps {
  onDismiss(): void;
  children: ReactNode;
}

/** Hides a layer from VoiceOver and TalkBack while an overlay is above it. */
function getLayerProps(isCovered: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/**
 * A modal layer that is open while it is mounted. It renders through a portal, since a native
 * modal would cover the toasts and iOS presents only one at a time.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  const isCovered = useOverlayStore((state) => state.overlayIds.slice(0, -1).includes(id));
  const dismissOnce = useSinglePress(onDismiss);
  useHardwareBack(onDismiss);
  useEffect(() => registerOverlay(id), [id]);
  // A covered input would keep the focus and receive what is typed.
  useEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would put its Undo over the overlay's controls.
  useEffect(() => hideMessage(), []);

  return (
    <Portal>
      <View
        {...getLayerProps(isCovered)}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(OVERLAY_DURATION_MS)}
          exiting={FadeOut.duration(OVERLAY_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            testID="overlay-backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={dismissOnce}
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
  const isCovered = useHasOverlay();
  return (
    <Portal.Host>
      <View {...getLayerProps(isCovered)} style={styles.host}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1 },
  content: { pointerEvents: 'box-none' },
});
