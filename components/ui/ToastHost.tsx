import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHADOWS, SPACING } from '@/constants/theme';
import type { ToastMessage } from '@/hooks/useToast';

import { TONE_ICONS } from './Banner';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { OVERLAY_DURATION_MS } from './Overlay';
import { useHasOverlay, useOverlayStore } from './overlayStore';
import { Text } from './Text';
import { Touchable } from './Touchable';

function setToastHeight(toastHeight: number): void {
  useOverlayStore.setState({ toastHeight });
}

function ToastCard(props: MessageComponentProps): ReactElement {
  const { t } = useTranslation();
  // FlashMessage passes on the object that `useToast` gave to `showMessage`.
  const { type, message, onUndo } = props.message as ToastMessage;
  useEffect(() => () => setToastHeight(0), []);

  return (
    <Animated.View
      key={message}
      entering={FadeInDown.duration(OVERLAY_DURATION_MS)}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height + 2 * SPACING.sm)}
    >
      <Card isFlush testID="toast" style={styles.toast} contentStyle={styles.content}>
        <Icon name={TONE_ICONS[type]} size={22} color={type} />
        <Text weight="semibold" style={styles.message}>
          {message}
        </Text>
        {onUndo ? (
          <Touchable
            onPress={() => {
              hideMessage();
              onUndo();
            }}
            style={styles.undo}
          >
            <Text variant="bodyStrong" color="accent">
              {t('undo')}
            </Text>
          </Touchable>
        ) : (
          <IconButton icon="close" iconSize={18} label={t('dismiss')} onPress={hideMessage} />
        )}
      </Card>
    </Animated.View>
  );
}

/** Shows toasts above the focused screen's bottom controls, the keyboard and an open sheet. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const clearance = useOverlayStore((state) => state.toastClearance);
  const position = useHasOverlay() ? 'top' : 'bottom';
  const margins = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: insets.bottom + clearance + SPACING.sm,
  };

  return (
    <KeyboardSafeView style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={[styles.layer, margins]}>
        {/* The library's hide animation would also clear a message that arrives during it. */}
        <FlashMessage position={position} animated={false} MessageComponent={ToastCard} />
      </View>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
  toast: { marginHorizontal: SPACING.md, boxShadow: SHADOWS.high },
  content: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  undo: { paddingHorizontal: SPACING.ms },
});
