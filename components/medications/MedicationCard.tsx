import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, IconCircle, Row, Text } from '@/components/ui';
import { summarizeDays } from '@/domain/medications/adherence';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { MedicationHistory } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { addDays } from '@/utils/dates';

import { openMedication } from './medicationRoutes';
import { useMedicationFormat } from './useMedicationFormat';
import { WeekStrip } from './WeekStrip';

export const STRIP_DAY_COUNT = 7;

export function MedicationCard({
  history,
  now,
}: {
  history: MedicationHistory;
  now: number;
}): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDate } = useFormat();
  const { formatPrescription, formatDay } = useMedicationFormat();
  const hasLargeText = useHasLargeText();
  const { id, name } = history.medication;
  const moment = toOccurrence(now);
  const status = getPrescriptionStatus(history.prescriptions, moment);
  const days =
    status?.phase === 'active'
      ? summarizeDays(history, addDays(moment.date, 1 - STRIP_DAY_COUNT), moment.date, now)
      : [];

  function formatNotice(): string | null {
    if (status === null) return null;
    const { phase, phaseDate, upcoming } = status;
    if (phase !== 'active') return t(`phase.${phase}`, { day: formatDay(phaseDate, moment.date) });
    return upcoming && t('phase.changes', { day: formatDay(upcoming.effectiveFrom, moment.date) });
  }

  const summary = status ? formatPrescription(status.current) : t('list.noPrescription');
  const notice = formatNotice();
  const isStopped = status?.phase === 'stopped';
  const dayLabels = days.map(({ date, state }) =>
    t(`strip.${state}`, { day: formatDate(date, 'weekday') }),
  );

  return (
    <Card
      aria-label={[name, summary, notice, dayLabels.join(', ')].filter(Boolean).join('. ')}
      onPress={() => openMedication(id)}
    >
      <Row gap="ms">
        {!hasLargeText && (
          <IconCircle
            icon={isStopped ? 'pause' : 'medical'}
            tone={isStopped ? 'neutral' : 'accent'}
          />
        )}
        <Column gap="none" isFlexible>
          <Text variant="heading" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
          {notice && (
            <Text variant="captionStrong" color={isStopped ? 'muted' : 'info'}>
              {notice}
            </Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
      {days.length > 0 && <WeekStrip days={days} />}
    </Card>
  );
}
