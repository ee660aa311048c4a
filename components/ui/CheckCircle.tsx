import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 34;

/** Decorative: for a row that is pressed as a whole and carries the accessible name. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isChecked ? styles.checked : styles.empty]}>
      {isChecked && <Icon name="checkmark" size={22} color="onFill" />}
    </View>
  );
}

interface CheckCircleProps {
  /** Names the action, such as "Mark as taken: Tyrosine". */
  label: string;
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): unknown;
}

/** An empty circle for something to do, and a filled tick for something done. */
export function CheckCircle({
  label,
  isChecked = false,
  isDisabled,
  onPress,
}: CheckCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  empty: { borderWidth: 2, borderColor: colors.muted },
  checked: { backgroundColor: colors.success.fill },
}));
