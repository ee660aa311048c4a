import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';

/** The largest scale at which the longest label fits its fifth of a 320-point screen. */
const LABEL_MAX_FONT_SCALE = 1.15;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactElement {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="micro"
        weight="bold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 2 },
});
