import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { DiscardDialog } from './DiscardGuard';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay, OVERLAY_DURATION_MS } from './Overlay';
import { useOverlayStore } from './overlayStore';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  isVisible?: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Asks before the close button, the backdrop or the back button closes the sheet. */
  hasUnsavedChanges?: boolean;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Rendered in a portal: route hooks and the screen's own contexts do not reach them. */
  children: ReactNode;
}

export function Sheet({
  isVisible = true,
  title,
  subtitle,
  onClose,
  hasUnsavedChanges = false,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toastHeight = useOverlayStore((state) => (isVisible ? state.toastHeight : 0));
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  if (!isVisible) return null;

  const requestClose = hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose;

  return (
    <>
      <Overlay onDismiss={requestClose}>
        {toastHeight > 0 && (
          <View style={[styles.toastSpace, { height: insets.top + toastHeight }]} />
        )}
        <Animated.View
          role="dialog"
          aria-label={title}
          entering={SlideInDown.duration(OVERLAY_DURATION_MS)}
          exiting={SlideOutDown.duration(OVERLAY_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom + SPACING.sm }]}
        >
          <Row style={styles.header}>
            <Column gap="none" isFlexible>
              <Text role="heading" variant="title" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <IconButton icon="close" label={t('close')} variant="frosted" onPress={requestClose} />
          </Row>
          <FormScrollView hasFooter={Boolean(footer)} contentStyle={styles.content}>
            {children}
          </FormScrollView>
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Animated.View>
      </Overlay>
      <DiscardDialog
        isVisible={isConfirmingClose}
        onCancel={() => setIsConfirmingClose(false)}
        onConfirm={() => {
          setIsConfirmingClose(false);
          onClose();
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toastSpace: { pointerEvents: 'none' },
  sheet: {
    flexShrink: 1,
    maxHeight: '88%',
    marginTop: 'auto',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.ms,
  },
  content: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.ms,
    paddingHorizontal: SPACING.md,
    gap: SPACING.ms,
  },
  footer: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
}));
