import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Card, Column, IconCircle, Row, Text } from '@/components/ui';
import type { PrescriptionStatus } from '@/domain/medications/prescriptions';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useToday } from '@/hooks/useToday';
import type { Medication } from '@/types/records';

import { LabelLink } from './LabelLink';
import { useMedicationFormat } from './useMedicationFormat';

interface PrescriptionCardProps {
  medication: Medication;
  status: PrescriptionStatus;
}

export function PrescriptionCard({ medication, status }: PrescriptionCardProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatDose, formatSchedule, formatPrescription, formatDay } = useMedicationFormat();
  const cancelChange = useDeleteWithUndo('prescription', t('toast.changeCancelled'));
  const today = useToday();
  const { current, upcoming, phase, phaseDate } = status;
  const isStopped = phase === 'stopped';

  return (
    <Card>
      <Row gap="ms">
        <IconCircle
          icon={isStopped ? 'pause' : 'medical'}
          tone={isStopped ? 'neutral' : 'accent'}
          size={56}
        />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="title">
            {medication.name}
          </Text>
          <Text color="muted">
            <Text variant="bodyStrong">{formatDose(current.dose, current.unit)}</Text>
            {` · ${formatSchedule(current.schedule)}`}
          </Text>
        </Column>
      </Row>
      {phase !== 'active' && (
        <Row>
          <Badge
            tone={isStopped ? 'neutral' : 'info'}
            label={t(`phase.${phase}`, { day: formatDay(phaseDate, today) })}
          />
        </Row>
      )}
      {medication.note !== '' && <Text>{medication.note}</Text>}
      {upcoming && (
        <Banner
          icon="calendar"
          title={t('phase.changes', { day: formatDay(upcoming.effectiveFrom, today) })}
          message={upcoming.isActive ? formatPrescription(upcoming) : t('list.stopped')}
          action={{ label: t('detail.cancelChange'), onPress: () => cancelChange(upcoming) }}
        />
      )}
      {medication.labelSetId !== null && <LabelLink labelSetId={medication.labelSetId} />}
    </Card>
  );
}
