import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, Row, Text } from '@/components/ui';
import type { PrescriptionStatus } from '@/domain/medications/prescriptions';
import { useToday } from '@/hooks/useToday';

import { CourseIcon } from './CourseIcon';
import type { CourseEntity, CourseRevision, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

interface CourseCardProps<E extends CourseEntity> {
  view: CourseView<E>;
  status: PrescriptionStatus<CourseRevision<E>>;
  children?: ReactNode;
}

/** The terms in force. */
export function CourseCard<E extends CourseEntity>({
  view,
  status,
  children,
}: CourseCardProps<E>): ReactElement {
  const { t } = useTranslation('medications');
  const { formatSchedule, formatDay } = useMedicationFormat();
  const today = useToday();
  const { current, phase, phaseDate, endDate } = status;

  return (
    <Card>
      <Row gap="ms">
        <CourseIcon entity={view.entity} isActive={current.isActive} size={56} />
        <Column gap="none" isFlexible>
          <Text role="heading" variant="title">
            {view.name}
          </Text>
          <Text color="muted">
            <Text variant="bodyStrong">{view.formatAmount(current)}</Text>
            {` · ${formatSchedule(current.schedule)}`}
          </Text>
        </Column>
      </Row>
      {(phase !== 'active' || endDate) && (
        <Row canWrap>
          {phase !== 'active' && (
            <Badge
              tone={current.isActive ? 'info' : 'neutral'}
              label={t(`phase.${phase}`, { day: formatDay(phaseDate, today) })}
            />
          )}
          {endDate && (
            <Badge tone="info" label={t('phase.until', { day: formatDay(endDate, today) })} />
          )}
        </Row>
      )}
      {children}
    </Card>
  );
}
