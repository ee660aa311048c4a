import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { useDiscardGuard } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import type { SlotTime } from '@/domain/nutrition/entryTimeForm';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useRecordId } from '@/hooks/useRecordId';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useSelectedDate, useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';
import type { Breastfeed } from '@/types/records';
import { toInstant, toLocalDate, toLocalTime, toWallClockInstant } from '@/utils/dates';

interface BreastfeedEditor {
  time: SlotTime;
  discardDialog: ReactElement;
  changeTime(time: SlotTime): void;
  saveFeed(values: Pick<Breastfeed, 'minutes' | 'side'>): Promise<void>;
  deleteFeed(feed: Breastfeed): Promise<void>;
}

export function useBreastfeedEditor(
  feed: Breastfeed | undefined,
  date: LocalDate,
  isDirty: boolean,
): BreastfeedEditor {
  const { t } = useTranslation('feeds');
  const { getTime } = useServices();
  const { saveRecord } = useRecordWriter();
  const deleteWithUndo = useDeleteWithUndo('breastfeed', t('breastfeed.deleted'));
  const toast = useToast();
  const id = useRecordId(feed?.id);
  const today = useToday();
  const [, selectDate] = useSelectedDate();
  const [initialTime] = useState<SlotTime>(
    feed ?? { localDate: date, localTime: date === today ? undefined : toLocalTime(getTime()) },
  );
  const [time, changeTime] = useState(initialTime);
  const isMoved =
    time.localDate !== initialTime.localDate || time.localTime !== initialTime.localTime;
  const { discardDialog, allowLeaving } = useDiscardGuard(isDirty || isMoved);

  /** An unchanged time keeps its instant, which another time zone may have saved. */
  function getMoment(): Pick<Breastfeed, 'at' | 'localDate' | 'localTime'> {
    if (feed && !isMoved)
      return { at: feed.at, localDate: feed.localDate, localTime: feed.localTime };
    const { localDate, localTime } = time;
    if (localTime) return { at: toWallClockInstant(localDate, localTime), localDate, localTime };
    const now = getTime();
    return { at: toInstant(now), localDate: toLocalDate(now), localTime: toLocalTime(now) };
  }

  async function saveFeed(values: Pick<Breastfeed, 'minutes' | 'side'>): Promise<void> {
    const data = { ...values, ...getMoment() };
    const saved = await saveRecord('breastfeed', data, { id, base: feed });
    if (!saved) return;
    toast.showSuccess(t('breastfeed.saved'), { onUndo: saved.undo });
    selectDate(data.localDate);
    allowLeaving();
    router.dismissTo('/');
  }

  async function deleteFeed(savedFeed: Breastfeed): Promise<void> {
    if (!(await deleteWithUndo(savedFeed))) return;
    allowLeaving();
    goBack();
  }

  return { time, discardDialog, changeTime, saveFeed, deleteFeed };
}
