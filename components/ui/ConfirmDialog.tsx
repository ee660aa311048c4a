import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Button } from './Button';
import { FormScrollView } from './FormScrollView';
import { Overlay, OVERLAY_DURATION_MS } from './Overlay';
import { Column } from './Stack';
import { Text } from './Text';

export interface ConfirmDialogProps {
  isVisible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A second way to go on, shown between the confirm and cancel buttons. */
  alternative?: { label: string; onPress(): unknown };
  isDestructive?: boolean;
  /** Gives the cancel button the primary style. */
  isCancelPreferred?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  alternative,
  isDestructive = false,
  isCancelPreferred = false,
  isLoading,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!isVisible) return null;

  return (
    <Overlay onDismiss={onCancel}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        entering={FadeIn.duration(OVERLAY_DURATION_MS)}
        style={styles.dialog}
      >
        <FormScrollView hasFooter contentStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
        </FormScrollView>
        <Column style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isCancelPreferred ? 'secondary' : 'primary'}
            tone={isDestructive ? 'danger' : 'accent'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          {alternative && <Button {...alternative} variant="secondary" />}
          <Button
            label={cancelLabel ?? t('cancel')}
            variant={isCancelPreferred ? 'primary' : 'secondary'}
            onPress={onCancel}
          />
        </Column>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    width: '86%',
    maxWidth: 380,
    maxHeight: '86%',
    margin: 'auto',
    borderRadius: RADIUS.xl,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.high,
  },
  content: { padding: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.sm },
  actions: { padding: SPACING.lg, paddingTop: SPACING.ms },
}));
