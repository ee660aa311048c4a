import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, Text } from '@/components/ui';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { CourseIcon } from './CourseIcon';
import type { CourseEntity, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

interface CourseRowProps<E extends CourseEntity> {
  view: CourseView<E>;
  now: number;
  hasDivider: boolean;
  onPress(): void;
}

/** A medication or a formula plan in a list, with what changes next. */
export function CourseRow<E extends CourseEntity>({
  view,
  now,
  hasDivider,
  onPress,
}: CourseRowProps<E>): ReactElement {
  const { t } = useTranslation('medications');
  const { formatTerms, formatDay } = useMedicationFormat();
  const hasLargeText = useHasLargeText();
  const moment = toOccurrence(now);
  const status = getPrescriptionStatus(view.prescriptions, moment);

  function formatNotice(): string | null {
    if (status === null) return null;
    const { phase, phaseDate, planned, endDate } = status;
    if (phase !== 'active') return t(`phase.${phase}`, { day: formatDay(phaseDate, moment.date) });
    const [next] = planned;
    if (!next) return endDate && t('phase.until', { day: formatDay(endDate, moment.date) });
    const day = formatDay(next.effectiveFrom, moment.date);
    return next.terms.includes('amount')
      ? t('phase.amountFrom', { amount: view.formatAmount(next), day })
      : t('phase.changes', { day });
  }

  const summary = status
    ? formatTerms(view.formatAmount(status.current), status.current.schedule)
    : t('list.noPrescription');
  const notice = formatNotice();
  const isActive = status?.current.isActive ?? true;

  return (
    <ListRow
      aria-label={[view.name, summary, notice].filter(Boolean).join('. ')}
      title={view.name}
      subtitle={
        <Column gap="none">
          <Text variant="caption" color="muted">
            {summary}
          </Text>
          {notice && (
            <Text variant="captionStrong" color={isActive ? 'info' : 'muted'}>
              {notice}
            </Text>
          )}
        </Column>
      }
      leading={!hasLargeText && <CourseIcon entity={view.entity} isActive={isActive} />}
      hasChevron
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}
