import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChecklistRow } from './ChecklistRow';
import { DoseStatusIcon } from './DoseStatusIcon';
import type { RecordView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

interface ExtraDoseRowProps {
  view: RecordView;
  /** An as-needed dose is not called unscheduled. */
  isAsNeeded?: boolean;
}

/** A taken dose that answers no slot: as needed, extra, or of a medication that was deleted. */
export function ExtraDoseRow({ view, isAsNeeded = false }: ExtraDoseRowProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatAuthor } = useMedicationFormat();
  const { record, isFlagged } = view;
  const isUnscheduled = !isAsNeeded && record.scheduledOccurrence === null;
  return (
    <ChecklistRow
      time={record.localTime}
      name={view.name}
      details={t(isUnscheduled ? 'checklist.extra' : 'checklist.doseAndAuthor', {
        dose: view.amount,
        author: formatAuthor(record),
      })}
      alert={isFlagged ? { text: t(`double.${view.entity}.title`), tone: 'danger' } : undefined}
      statusIcon={<DoseStatusIcon record={record} isFlagged={isFlagged} />}
      onPress={view.open}
    />
  );
}
