import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  /** The accessible name and the default placeholder. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          label={t('search.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.frosted,
    boxShadow: SHADOWS.low,
  },
  input: { flex: 1 },
}));
