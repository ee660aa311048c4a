import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Card, Row, Text } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { toRecordEdits } from '@/domain/medications/medicationEdits';
import { toOccurrence } from '@/domain/medications/occurrences';
import { isPlanned } from '@/domain/medications/prescriptions';
import {
  listRevisionConflicts,
  type RevisionConflict,
} from '@/domain/medications/revisionConflicts';
import { createTermEdits } from '@/domain/medications/revisionEdits';
import type { AmountPicker } from '@/domain/medications/revisions';
import type { Revision, Term } from '@/domain/medications/types';
import { useFormat } from '@/hooks/useFormat';
import { useLocalState } from '@/hooks/useLocalState';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { LocalStateDefinition } from '@/storage/localState';

import type { CourseEntity, CourseRevision, CourseView } from './courseView';
import { useMedicationFormat } from './useMedicationFormat';

const MAX_DISMISSED_COUNT = 50;

/** Kept on the phone, so that each caregiver sees a conflict until they answer it themselves. */
const DISMISSED_CONFLICTS: LocalStateDefinition<string[]> = {
  name: 'dismissedRevisionConflicts',
  scope: 'profile',
  schema: z.array(z.string()),
  defaultValue: [],
};

function getConflictKey({ term, winner, loser }: RevisionConflict<Revision>): string {
  return [term, winner.id, loser.id].join('/');
}

/** Tells both caregivers when they changed the same term. Renders nothing otherwise. */
export function RevisionConflicts<E extends CourseEntity>({
  view,
  now,
}: {
  view: CourseView<E>;
  now: number;
}): ReactElement[] {
  const { t } = useTranslation('medications');
  const { getTime } = useServices();
  const { formatDate } = useFormat();
  const { formatSchedule, formatPerson, formatTerms } = useMedicationFormat();
  const { saveRecords } = useRecordWriter();
  const canWrite = usePermissions().canWrite(view.entity);
  const [dismissedKeys, updateDismissedKeys] = useLocalState(DISMISSED_CONFLICTS);
  const { name, kind, prescriptions } = view;
  type Conflict = RevisionConflict<CourseRevision<E>>;

  function formatValue(revision: CourseRevision<E>, term: Term): string {
    if (term === 'amount') return view.formatAmount(revision);
    if (term === 'schedule') return formatSchedule(revision.schedule);
    if (term === 'isActive') return formatTerms(view.formatAmount(revision), revision.schedule);
    const { endDate } = revision;
    return endDate ? t('conflict.until', { date: formatDate(endDate) }) : t('conflict.noEnd');
  }

  function dismissConflict(conflict: Conflict): Promise<boolean> {
    return updateDismissedKeys((keys) =>
      [...keys, getConflictKey(conflict)].slice(-MAX_DISMISSED_COUNT),
    );
  }

  function restoreValue({ term, winner, loser }: Conflict): Promise<unknown> {
    const date = isPlanned(winner, toOccurrence(getTime())) ? winner.effectiveFrom : null;
    const change = { source: loser, changedTerms: [term], date };
    return saveRecords(
      toRecordEdits(view.entity, createTermEdits(kind, prescriptions, change, getTime())),
    );
  }

  const pickAmount = kind.pickAmount as AmountPicker<CourseRevision<E>>;
  return listRevisionConflicts(prescriptions, pickAmount, toOccurrence(now))
    .filter((conflict) => canWrite && !dismissedKeys.includes(getConflictKey(conflict)))
    .map((conflict) => {
      const { term, winner, loser } = conflict;
      const isStop = term === 'isActive';
      const values = {
        name,
        winner: formatPerson(winner.enteredBy) ?? t('conflict.someone'),
        loser: formatPerson(loser.enteredBy) ?? t('conflict.someone'),
        winnerValue: formatValue(winner, term),
        loserValue: formatValue(loser, term),
      };
      return (
        <Card key={getConflictKey(conflict)} tone="warning">
          <Text role="heading" variant="bodyStrong">
            {t(isStop ? 'conflict.stopTitle' : 'conflict.title', values)}
          </Text>
          <Text variant="label" weight="medium">
            {t(isStop ? 'conflict.stopMessage' : 'conflict.message', values)}
          </Text>
          <Row canWrap>
            <Button
              label={t(isStop ? 'conflict.acknowledge' : `conflict.keep`)}
              tone="warning"
              size="small"
              onPress={() => dismissConflict(conflict)}
            />
            {!isStop && (
              <Button
                label={t('conflict.restore', values)}
                variant="secondary"
                tone="warning"
                size="small"
                onPress={() => restoreValue(conflict)}
              />
            )}
          </Row>
        </Card>
      );
    });
}
