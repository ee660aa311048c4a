import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, type ForegroundColor, Icon, type IconName, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import type { DayState, DaySummary } from '@/domain/medications/adherence';
import { useFormat } from '@/hooks/useFormat';

/** Each state has its own shape, so the strip reads without color. */
const MARKS: Record<DayState, { name: IconName; color: ForegroundColor }> = {
  taken: { name: 'checkmark-circle', color: 'success' },
  partial: { name: 'contrast', color: 'success' },
  skipped: { name: 'remove-circle-outline', color: 'muted' },
  missed: { name: 'close-circle-outline', color: 'muted' },
  open: { name: 'ellipse-outline', color: 'muted' },
  none: { name: 'remove-outline', color: 'muted' },
};

export function WeekStrip({ days }: { days: readonly DaySummary[] }): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormat();
  const labels = days.map(({ date, state }) =>
    t(`strip.${state}`, { day: formatDate(date, 'weekday') }),
  );
  return (
    <Row accessible role="img" aria-label={labels.join(', ')} gap="none">
      {days.map(({ date, state }, index) => {
        const isToday = index === days.length - 1;
        return (
          <Column key={date} gap="none" align="center" isFlexible>
            <Icon {...MARKS[state]} size={24} />
            <Text
              variant="micro"
              weight={isToday ? 'bold' : undefined}
              color={isToday ? 'text' : 'muted'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {formatDate(date, 'weekday').slice(0, 1)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}
