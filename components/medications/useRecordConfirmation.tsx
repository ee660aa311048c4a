import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { ConfirmDialog } from '@/components/ui';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';

import type { RecordView } from './slotView';
import { useMedicationFormat } from './useMedicationFormat';

/** An earlier record that the new one may repeat. */
export interface RecordConflict extends Pick<RecordView, 'record' | 'entity' | 'name' | 'amount'> {
  reason: 'sameOccurrence' | 'recent';
}

export interface RecordConfirmation {
  /** Asks about a conflict, or else about anomalies. Resolves to whether the record may be saved. */
  confirmRecord(conflict: RecordConflict | null, checks: readonly AnomalyCheck[]): Promise<boolean>;
  /** Resolves to false, without calling `write`, while another write for `key` is running. */
  runExclusively(key: string, write: () => Promise<boolean>): Promise<boolean>;
  confirmationDialogs: ReactElement;
}

export function useRecordConfirmation(): RecordConfirmation {
  const { t } = useTranslation('medications');
  const { formatAuthor, formatMoment } = useMedicationFormat();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const [pending, setPending] = useState<{
    conflict: RecordConflict;
    respond(isConfirmed: boolean): void;
  } | null>(null);
  // The second tap of a double tap arrives before the first record is in the store.
  const runningKeys = useRef(new Set<string>());

  function renderDialog({ conflict, respond }: NonNullable<typeof pending>): ReactElement {
    const { record, entity, name, amount, reason } = conflict;
    return (
      <ConfirmDialog
        isDestructive
        title={t(reason === 'recent' ? 'double.recent' : `double.${entity}.alreadyRecorded`)}
        message={t(`double.${entity}.question`, {
          name,
          amount,
          author: formatAuthor(record),
          moment: formatMoment({ date: record.localDate, time: record.localTime }),
        })}
        confirmLabel={t(`double.${entity}.confirm`)}
        onConfirm={() => respond(true)}
        onCancel={() => respond(false)}
      />
    );
  }

  return {
    async confirmRecord(conflict, checks) {
      if (conflict === null) return confirmPlausible(checks);
      const isConfirmed = await new Promise<boolean>((respond) =>
        setPending({ conflict, respond }),
      );
      setPending(null);
      return isConfirmed;
    },
    async runExclusively(key, write) {
      if (runningKeys.current.has(key)) return false;
      runningKeys.current.add(key);
      return write().finally(() => runningKeys.current.delete(key));
    },
    confirmationDialogs: (
      <>
        {pending && renderDialog(pending)}
        {plausibilityDialog}
      </>
    ),
  };
}
