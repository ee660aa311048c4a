import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, ListRow, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { LocalTime } from '@/types/dates';
import { toNonBreaking } from '@/utils/text';

/** Below this width, in points of unscaled text, the time moves into the subtitle. */
const MIN_WIDTH_FOR_TIME_COLUMN = 340;
const TIME_COLUMN_WIDTH = 62;

/** What starts a row: its time, or an icon. A timeline supplies the time and the divider itself. */
export type RowLayout = 'time' | 'icon' | 'timeline';

interface ChecklistRowProps {
  time: LocalTime;
  /** Set when the dose is not from the list's own day. */
  dayLabel?: string;
  name: string;
  details: string;
  /** Follows `details` in a strong color. */
  alert?: { text: string; tone: 'warning' | 'danger' | 'accent' };
  layout?: RowLayout;
  icon?: ReactNode;
  statusIcon?: ReactNode;
  action?: ReactNode;
  onPress?(): void;
}

export function ChecklistRow({
  time,
  dayLabel,
  name,
  details,
  alert,
  layout = 'time',
  icon,
  statusIcon,
  action,
  onPress,
}: ChecklistRowProps): ReactElement {
  const { formatTime } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = !useHasLargeText() && layout !== 'time';
  const hasTimeColumn = layout === 'time' && width / fontScale >= MIN_WIDTH_FOR_TIME_COLUMN;
  const timeText = [dayLabel, formatTime(time)].filter(Boolean).join(' ');

  const timeColumn = (
    <Column gap="none" style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
      {dayLabel ? (
        <Text variant="micro" color="muted">
          {dayLabel}
        </Text>
      ) : null}
      <Text variant="captionStrong">{formatTime(time)}</Text>
    </Column>
  );

  return (
    <ListRow
      aria-label={[timeText, name, details, alert?.text].filter(Boolean).join(', ')}
      title={name}
      subtitle={
        <Text variant="caption" color="muted">
          {[layout === 'timeline' ? dayLabel : !hasTimeColumn && timeText, details]
            .filter(Boolean)
            .join(' · ')}
          {alert && ' · '}
          {alert && (
            <Text variant="captionStrong" color={alert.tone}>
              {toNonBreaking(alert.text)}
            </Text>
          )}
        </Text>
      }
      leading={hasTimeColumn ? timeColumn : hasIcon && icon}
      trailing={statusIcon}
      action={action}
      hasDivider={layout !== 'timeline'}
      onPress={onPress}
    />
  );
}
