import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DEVICE_ICONS } from '@/components/trends/deviceIcons';
import { Column, Figure, Icon, Row, Text } from '@/components/ui';
import type { ConnectionKind } from '@/domain/devices/connections';
import { FIRST_PULL_DAY_COUNT } from '@/domain/devices/pullSchedule';
import { DEVICE_DECIMAL_COUNTS, DEVICE_KINDS, getDeviceTrend } from '@/domain/trends/deviceTrend';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

/** The newest value of each metric from one connection. */
export function LatestValues({ source }: { source: ConnectionKind }): ReactElement {
  const { t } = useTranslation(['trends', 'common']);
  const formatDate = useDateFormat();
  const { formatNumber } = useFormat();
  const today = useToday();
  const span = { from: addDays(today, -FIRST_PULL_DAY_COUNT), to: today };
  const samples = useRecordsInRange('device_sample', span.from, span.to).filter(
    (sample) => sample.source === source,
  );

  return (
    <Column>
      {DEVICE_KINDS.map((kind) => {
        const point = getDeviceTrend(samples, kind, span, today).chart.points.at(-1);

        return (
          <Row key={kind} accessible gap="ms">
            <Icon name={DEVICE_ICONS[kind]} color="info" />
            <Column gap="none" isFlexible>
              <Text variant="label">{t(`devices.${kind}.title`)}</Text>
              <Text variant="caption" color="muted">
                {!point && t('devices.noData')}
                {point &&
                  (point.date === today ? t('common:today') : formatDate(point.date, 'short'))}
              </Text>
            </Column>
            {point && (
              <Figure
                variant="heading"
                value={formatNumber(point.value, DEVICE_DECIMAL_COUNTS[kind])}
                unit={t(`devices.${kind}.unit`)}
              />
            )}
          </Row>
        );
      })}
    </Column>
  );
}
