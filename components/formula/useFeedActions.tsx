import type { ReactElement } from 'react';

import { openEntry } from '@/components/foodSearch/foodRoutes';
import type { RecordView, SlotView } from '@/components/medications/slotView';
import { useSlotSheet } from '@/components/medications/useSlotSheet';
import { useServices } from '@/context/ServicesContext';
import { listFeedSlots } from '@/domain/formula/feedCourses';
import type { Feed, FeedCourse, FeedSlot } from '@/domain/formula/types';
import { getRecordingTime } from '@/domain/medications/doseRecords';
import { listSlotRecords } from '@/domain/medications/doseSlots';
import { getOccurrenceKey } from '@/domain/medications/occurrences';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { usePermissions } from '@/hooks/usePermissions';

import { FeedSheet } from './FeedSheet';
import { useFeedFormat } from './useFeedFormat';
import { useFeedWriter } from './useFeedWriter';

export interface FeedActions {
  getSlotView(slot: FeedSlot): SlotView;
  /** The sheets and the dialogs. Render them anywhere in the screen. */
  overlays: ReactElement;
}

export function useFeedActions(
  courses: readonly FeedCourse[],
  now: number,
  initialSlot?: FeedSlot,
): FeedActions {
  const { getTime } = useServices();
  const { refreshPortion } = useFoodLookup();
  const { formatName, formatAmount, formatTaken } = useFeedFormat();
  const { canWrite, canEdit } = usePermissions();
  const { openSlot, closeSheet, renderSheet } = useSlotSheet(initialSlot);
  const writer = useFeedWriter(courses);

  function recordSlot(slot: FeedSlot): Promise<boolean> {
    return writer.logFeed(slot, {
      portion: refreshPortion(slot.prescription.portion),
      takenTime: getRecordingTime(slot, getTime()),
    });
  }

  function getRecordView({ prescription, takenDoses }: FeedSlot, feed: Feed): RecordView {
    const { log } = feed;
    const openLog = (): void => {
      closeSheet();
      if (log) openEntry(log);
    };
    return {
      record: feed,
      entity: 'formula_plan',
      name: log?.snapshot.name ?? formatName(prescription.portion),
      amount: log ? formatTaken(log, prescription.portion) : formatAmount(prescription.portion),
      isFlagged: takenDoses.length > 1,
      open: log && canEdit('food_log', log) ? openLog : undefined,
    };
  }

  function getSlotView(slot: FeedSlot): SlotView {
    const { portion } = slot.prescription;
    const amount = formatAmount(refreshPortion(portion));
    const scheduledAmount = formatAmount(refreshPortion(slot.scheduledPrescription.portion));
    const open = (): void => openSlot(slot);
    return {
      key: `${slot.planId}/${getOccurrenceKey(slot)}`,
      courseId: slot.planId,
      entity: 'formula_plan',
      slot,
      name: formatName(portion),
      amount,
      scheduledAmount,
      records: listSlotRecords(slot).map((feed) => getRecordView(slot, feed)),
      isFlagged: slot.takenDoses.length > 1,
      canRecord: canWrite('food_log'),
      take: amount === scheduledAmount ? () => recordSlot(slot) : open,
      open,
    };
  }

  const sheet = renderSheet({
    findSlot: ({ planId, date, time }) =>
      listFeedSlots(courses, date, now).find(
        (slot) => slot.planId === planId && slot.time === time,
      ),
    getView: getSlotView,
    recordSlot,
    renderForm: (slot) => (
      // A plan that changes while the sheet is open replaces the prefilled amount.
      <FeedSheet
        key={slot.prescription.sourceIds.amount}
        slot={slot}
        writer={writer}
        onClose={closeSheet}
      />
    ),
  });

  return {
    getSlotView,
    overlays: (
      <>
        {sheet}
        {writer.confirmationDialogs}
        {writer.sameFeedDialog}
      </>
    ),
  };
}
