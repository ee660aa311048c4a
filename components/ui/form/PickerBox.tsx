import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldFocusProps, type FieldFrameProps, useFieldStyles } from './Field';

interface PickerBoxProps extends FieldFrameProps, FieldFocusProps {
  icon: IconName;
  text: string | null;
  placeholder: string;
  error?: string;
  onPress(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerBox({
  icon,
  text,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;

  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, !!error && fieldStyles.invalid]}>
        <Touchable
          aria-label={t('field.labelWithValue', { label, value: text ?? placeholder })}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[fieldStyles.content, styles.button]}
        >
          <Icon name={icon} size={18} color="accent" />
          <Text color={text === null ? 'muted' : 'text'} style={styles.text}>
            {text ?? placeholder}
          </Text>
        </Touchable>
        {onClear && text !== null && (
          <IconButton icon="close-circle" label={t('clearField', { label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
