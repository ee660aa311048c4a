import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import type { TimelineItem } from './timelineItem';

const TIME_WIDTH = 62;

/** The time stands beside its row where there is room, and otherwise above it. */
export function TimelineRow({ time, row }: Omit<TimelineItem, 'key'>): ReactElement {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { formatTime } = useFormat();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrowWindow() || hasLargeText;

  return (
    <View style={[styles.item, !isStacked && styles.sideBySide]}>
      <Text
        variant="captionStrong"
        color={time ? 'text' : 'muted'}
        style={isStacked ? styles.timeAbove : styles.timeBeside}
      >
        {time ? formatTime(time) : t('timeline.noTime')}
      </Text>
      <View style={!isStacked && styles.row}>{row}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  // Both overlap the row's own padding.
  timeBeside: { zIndex: 1, width: TIME_WIDTH, marginLeft: SPACING.md, marginRight: -SPACING.ms },
  timeAbove: {
    zIndex: 1,
    marginHorizontal: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  row: { flex: 1 },
}));
