import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordConfirmation } from '@/components/medications/useRecordConfirmation';
import { useServices } from '@/context/ServicesContext';
import { checkLargerFeed } from '@/domain/formula/feedChecks';
import type { FeedInput } from '@/domain/formula/feedForm';
import { createFeedLog } from '@/domain/formula/feedLogs';
import { findMatchingEntry } from '@/domain/formula/matchingEntry';
import type { FeedCourse, FeedSlot } from '@/domain/formula/types';
import { checkEarlyRecord } from '@/domain/medications/doseChecks';
import { useLimitWarning } from '@/hooks/useLimitWarning';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { FoodLog, RecordEdit } from '@/types/records';
import { toInstant } from '@/utils/dates';

import { useFeedFormat } from './useFeedFormat';
import { useSameFeedQuestion } from './useSameFeedQuestion';

/** Each function resolves to whether the write was stored. */
export interface FeedWriter {
  /** Asks first about a second record, one that is hours early, and one already logged as a food. */
  logFeed(slot: FeedSlot, input: FeedInput): Promise<boolean>;
  skipFeed(slot: FeedSlot): Promise<boolean>;
  confirmationDialogs: ReactElement;
  sameFeedDialog: ReactElement | null;
}

export function useFeedWriter(courses: readonly FeedCourse[]): FeedWriter {
  const { t } = useTranslation('formula');
  const { getTime } = useServices();
  const { saveRecords } = useRecordWriter();
  const { canEdit } = usePermissions();
  const { formatName, formatAmount } = useFeedFormat();
  const { confirmRecord, runExclusively, confirmationDialogs } = useRecordConfirmation();
  const { askIsSameFeed, sameFeedDialog } = useSameFeedQuestion();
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

  /** A feed that is taken after all replaces its skip. */
  function createSkipDeletions({ skippedDose: skip }: FeedSlot): RecordEdit[] {
    return skip && canEdit('skipped_feed', skip)
      ? [{ entity: 'skipped_feed', data: null, id: skip.id }]
      : [];
  }

  function linkEntry(slot: FeedSlot, log: FoodLog): Promise<boolean> {
    const { planId, date, time } = slot;
    const data = { ...log, feedOccurrence: { planId, date, time } };
    return saveEdits(
      [{ entity: 'food_log', id: log.id, base: log, data }, ...createSkipDeletions(slot)],
      t('toast.linked', { name: log.snapshot.name }),
    );
  }

  async function writeFeed(slot: FeedSlot, input: FeedInput): Promise<boolean> {
    const logs = courses.find(({ planId }) => planId === slot.planId)?.logs ?? [];
    const entry = findMatchingEntry(logs, slot, input);
    if (entry && canEdit('food_log', entry)) {
      const answer = await askIsSameFeed(entry);
      if (answer !== 'different') return answer === 'same' && linkEntry(slot, entry);
    }
    if (!(await confirmFeed(slot, input))) return false;
    const { portion, takenTime } = input;
    const log = createFeedLog(slot, portion, takenTime, getTime());
    const { name } = portion.snapshot;
    return saveEdits(
      [{ entity: 'food_log', data: log }, ...createSkipDeletions(slot)],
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
    sameFeedDialog,
  };
}
