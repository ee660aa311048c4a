import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, ListRow, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { LocalTime } from '@/types/dates';

/** Below this width, in points of unscaled text, the time moves into the subtitle. */
const MIN_WIDTH_FOR_TIME_COLUMN = 340;
const TIME_COLUMN_WIDTH = 62;

interface ChecklistRowProps {
  time: LocalTime;
  /** Set when the dose is not from the list's own day. */
  dayLabel?: string;
  name: string;
  details: string;
  /** Follows `details` in a strong color. */
  alert?: { text: string; tone: 'warning' | 'danger' | 'accent' };
  statusIcon?: ReactNode;
  action?: ReactNode;
  onPress(): void;
}

export function ChecklistRow({
  time,
  dayLabel,
  name,
  details,
  alert,
  statusIcon,
  action,
  onPress,
}: ChecklistRowProps): ReactElement {
  const { formatTime } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const hasTimeColumn = width / fontScale >= MIN_WIDTH_FOR_TIME_COLUMN;
  const timeText = [dayLabel, formatTime(time)].filter(Boolean).join(' ');

  const timeColumn = (
    <Column gap="none" style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
      {dayLabel ? (
        <Text variant="micro" color="muted">
          {dayLabel}
        </Text>
      ) : null}
      <Text variant="captionStrong" color="muted">
        {formatTime(time)}
      </Text>
    </Column>
  );

  return (
    <ListRow
      aria-label={[timeText, name, details, alert?.text].filter(Boolean).join(', ')}
      title={name}
      subtitle={
        <Row gap="none" canWrap>
          <Text variant="caption" color="muted">
            {!hasTimeColumn && <Text variant="captionStrong">{`${timeText} · `}</Text>}
            {alert && hasTimeColumn ? `${details} · ` : details}
          </Text>
          {alert && (
            <Text
              variant="captionStrong"
              color={alert.tone}
              style={!hasTimeColumn && { width: '100%' }}
            >
              {alert.text}
            </Text>
          )}
        </Row>
      }
      leading={hasTimeColumn && timeColumn}
      trailing={statusIcon}
      action={action}
      hasDivider
      onPress={onPress}
    />
  );
}
