import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import {
  getTargetStatus,
  isInTargetSpan,
  isUndetermined,
  type TargetStatus,
} from '@/domain/nutrition/targetStatus';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useRecordsOnDate } from '@/hooks/useRecords';

import { useMissingLimit } from './useMissingLimit';
import type { ShownDay } from './useShownDay';
import { useShortfallText } from './useShortfallText';

/** What qualifies the large figure. A day without any of it has no note. */
export function LeadNotes({ day, status }: { day: ShownDay; status: TargetStatus }): ReactElement {
  const { t } = useTranslation(['today', 'nutrition', 'sickDays']);
  const { formatDifference } = useNutrientFormat();
  const hasBreastfeeds = useRecordsOnDate('breastfeed', day.date).length > 0;
  const shortfallText = useShortfallText(status, day);
  const plannedStatus = getTargetStatus([...day.logs, ...day.plannedPortions], status.target);
  const missingLimit = useMissingLimit(day);
  const notes = [
    shortfallText,
    day.logs.some((log) => !isInTargetSpan(log, status.target)) &&
      t('sickDays:timeline.countedSince'),
    hasBreastfeeds && t('notes.breastfeeds'),
    missingLimit &&
      t('notes.noLimit', { nutrient: t(`nutrition:nutrientsInSentence.${missingLimit}`) }),
  ];

  return (
    <>
      {status.band === 'near' && !isUndetermined(status) && (
        <Text variant="captionStrong" color="warning">
          {t('notes.near')}
        </Text>
      )}
      {day.plans.length > 0 && !isUndetermined(status) && (
        <Text variant="caption" color={plannedStatus.band === 'over' ? 'danger' : 'muted'}>
          {t(`notes.planned.${isUndetermined(plannedStatus) ? 'unknown' : plannedStatus.band}`, {
            amount: formatDifference(plannedStatus),
          })}
        </Text>
      )}
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption" color="muted">
              {note}
            </Text>
          ),
      )}
    </>
  );
}
