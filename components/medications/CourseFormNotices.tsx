import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { toOccurrence } from '@/domain/medications/occurrences';
import { getPrescriptionStatus } from '@/domain/medications/prescriptions';
import type { RevisionBasis } from '@/domain/medications/revisionEdits';
import type { RevisionData } from '@/domain/medications/types';
import { useNow } from '@/hooks/useNow';

import type { CourseEntity, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

interface CourseFormNoticesProps<E extends CourseEntity> {
  /** The course as it is now. */
  view: CourseView<E>;
  basis: RevisionBasis<RevisionData>;
}

/** What saving will leave alone: a stop, the planned changes, and another phone's change. */
export function CourseFormNotices<E extends CourseEntity>({
  view,
  basis,
}: CourseFormNoticesProps<E>): ReactElement | null {
  const { t } = useTranslation('medications');
  const { formatDay, formatTerms } = useMedicationFormat();
  const moment = toOccurrence(useNow());
  const status = getPrescriptionStatus(view.prescriptions, moment);
  if (status === null) return null;
  const { current, planned } = status;
  const isUnseen = !basis.prescriptions.some(({ id }) => id === current.id);
  const entity: CourseEntity = view.entity;

  return (
    <>
      {!current.isActive && <Banner message={t(`form.${entity}.stoppedNotice`)} />}
      {current.isActive && isUnseen && (
        <Banner
          tone="warning"
          message={t('form.changedNotice', {
            terms: formatTerms(view.formatAmount(current), current.schedule),
          })}
        />
      )}
      {basis.editsShown && basis.shown && (
        <Banner
          message={t('form.upcomingNotice', {
            day: formatDay(basis.shown.effectiveFrom, moment.date),
          })}
        />
      )}
      {!basis.editsShown && planned.length > 0 && (
        <Banner message={t('form.plannedNotice', { count: planned.length })} />
      )}
    </>
  );
}
