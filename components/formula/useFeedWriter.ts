import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordConfirmation } from '@/components/medications/useRecordConfirmation';
import { useServices } from '@/context/ServicesContext';
import { checkLargerFeed } from '@/domain/formula/feedChecks';
import type { FeedInput } from '@/domain/formula/feedForm';
import { createFeedLog } from '@/domain/formula/feedLogs';
import type { FeedSlot } from '@/domain/formula/types';
import { checkEarlyRecord } from '@/domain/medications/doseChecks';
import { useLimitWarning } from '@/hooks/useLimitWarning';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { RecordEdit } from '@/types/records';
import { toInstant } from '@/utils/dates';

import { useFeedFormat } from './useFeedFormat';

/** Each function resolves to whether the write was stored. */
export interface FeedWriter {
  /** A second record, or one that is hours early, is asked about first. */
  logFeed(slot: FeedSlot, input: FeedInput): Promise<boolean>;
  skipFeed(slot: FeedSlot): Promise<boolean>;
  confirmationDialogs: ReactElement;
}

export function useFeedWriter(): FeedWriter {
  const { t } = useTranslation('formula');
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const { canEdit } = usePermissions();
  const { formatName, formatAmount } = useFeedFormat();
  const { confirmRecord, runExclusively, confirmationDialogs } = useRecordConfirmation();
  const getLimitWarning = useLimitWarning();
  const toast = useToast();

  async function saveEdits(
    edits: RecordEdit[],
    message: string,
    warning?: string,
  ): Promise<boolean> {
    const saved = await saveRecords(edits);
    if (saved) toast.showSuccess(message, { onUndo: saved.undo, warning });
    return saved !== null;
  }

  function confirmFeed(slot: FeedSlot, { portion, takenTime }: FeedInput): Promise<boolean> {
    const { name } = portion.snapshot;
    const record = slot.takenDoses.at(-1);
    const timing = {
      status: 'taken',
      takenAt: toInstant(takenTime),
      scheduledOccurrence: slot,
    } as const;
    return confirmRecord(
      record?.log
        ? {
            entity: 'formula_plan',
            reason: 'sameOccurrence',
            record,
            name,
            amount: formatAmount(record.log),
          }
        : null,
      [
        checkEarlyRecord(name, timing),
        checkLargerFeed(t('feed.amount'), portion, slot.prescription.portion),
      ],
    );
  }

  async function writeFeed(slot: FeedSlot, input: FeedInput): Promise<boolean> {
    if (!(await confirmFeed(slot, input))) return false;
    const { portion, takenTime } = input;
    const skip = slot.skippedDose;
    const log = createFeedLog(slot, portion, takenTime, getTime());
    const edits: RecordEdit[] = [{ entity: 'food_log', data: log }];
    if (skip && canEdit('skipped_feed', skip)) {
      edits.push({ entity: 'skipped_feed', data: null, id: skip.id });
    }
    const { name } = portion.snapshot;
    return saveEdits(
      edits,
      t('toast.logged', { name, amount: formatAmount(portion) }),
      getLimitWarning([log]),
    );
  }

  return {
    logFeed: (slot, input) => runExclusively(slot.planId, () => writeFeed(slot, input)),
    skipFeed: ({ planId, date, time, prescription }) =>
      saveEdits(
        [{ entity: 'skipped_feed', data: { planId, localDate: date, localTime: time } }],
        t('toast.skipped', { name: formatName(prescription.portion) }),
      ),
    confirmationDialogs,
  };
}
