import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { ScrollToViewContext } from '../FormScrollView';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export interface FieldFocusProps {
  /** Takes `field.ref`, so that a failed submit scrolls to a control that has no text input. */
  focusRef?: Ref<{ focus(): void }>;
}

export interface FormFieldProps<Values extends FieldValues, Output> extends FieldFrameProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Interpolated into the error's translation. `context` selects the key's variant. */
  errorValues?: Record<string, string | number>;
}

export interface FieldDependency<Values extends FieldValues> {
  /** Another field to revalidate when this one changes, for a rule that spans both. */
  dependentField?: FieldPath<Values>;
}

interface FormField<Values extends FieldValues> {
  field: UseControllerReturn<Values>['field'];
  error: string | undefined;
}

/** Binds a field to its form. An error's message is a translation key, or text to show as it is. */
export function useFormField<Values extends FieldValues, Output>({
  control,
  name,
  errorValues,
  dependentField,
}: Pick<FormFieldProps<Values, Output>, 'control' | 'name' | 'errorValues'> &
  FieldDependency<Values>): FormField<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentField } });
  const key = fieldState.error?.message;
  // i18next selects a key's variant from the options, and never from `replace`.
  const options = { replace: errorValues, context: errorValues?.context?.toString() };
  return { field, error: key ? t(key, { defaultValue: key, ...options }) : undefined };
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row role="alert" accessible gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" weight="semibold" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

interface FieldProps extends FieldFrameProps, FieldFocusProps {
  /** For a field under a heading that already names it. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  error?: string;
  /** For a control that can be taller than the screen. */
  isErrorAbove?: boolean;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. The control names itself. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isErrorAbove = false,
  style,
  focusRef,
  children,
}: FieldProps): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollToView = use(ScrollToViewContext);
  useImperativeHandle(
    focusRef,
    () => ({
      focus() {
        if (viewRef.current) scrollToView?.(viewRef.current);
      },
    }),
    [scrollToView],
  );

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="muted">
          {label}
        </Text>
      )}
      {isErrorAbove && <FieldError message={error} />}
      {children}
      {!isErrorAbove && <FieldError message={error} />}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  message: { flex: 1 },
});

export const useFieldStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent.fill },
  invalid: { borderColor: colors.danger.fill },
  content: { flex: 1, paddingHorizontal: SPACING.ms },
}));
