import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, type Tone } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/ThemeContext';

interface ProgressBarProps {
  /** The filled share, from 0; the bar is clipped at 1. */
  fraction: number;
  /** A lighter segment after `fraction`, for an amount that is not saved yet. */
  addedFraction?: number;
  tone: Tone;
}

/** Has no accessible name: adjacent text must state the same values. */
export function ProgressBar({ fraction, addedFraction = 0, tone }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = colors[tone].fill;
  const filledShare = Math.min(fraction, 1);
  const addedShare = Math.min(addedFraction, 1 - filledShare);

  return (
    <View style={styles.track}>
      {filledShare > 0 && <View style={{ width: `${filledShare * 100}%`, backgroundColor }} />}
      {addedShare > 0 && (
        <View style={[styles.added, { width: `${addedShare * 100}%`, backgroundColor }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  added: { opacity: 0.5 },
}));
