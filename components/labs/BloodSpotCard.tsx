import Bell from 'lucide-react-native/icons/bell';
import Droplet from 'lucide-react-native/icons/droplet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { Card, IconTile, ListRow } from '@/components/ui';
import { getNextSampleDate } from '@/domain/labs/sampleSchedule';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';
import { useRecords, useRecordsOnDate } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { SampleSchedule } from '@/types/records';

import { PendingSampleSheet } from './PendingSampleSheet';
import { SampleScheduleSheet } from './SampleScheduleSheet';

type OpenSheet = { name: 'sample' } | { name: 'schedule'; schedule?: SampleSchedule };

/** Records a sample as sent, and sets the reminder to take the next one. */
export function BloodSpotCard(): ReactElement {
  const { t } = useTranslation('labs');
  const { formatTime } = useFormat();
  const formatDate = useDateFormat();
  const today = useToday();
  const [schedule] = useRecords('sample_schedule');
  const samples = [...useRecords('pending_sample'), ...useRecordsOnDate('lab_result', today)];
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function formatSchedule(saved: SampleSchedule): string {
    const nextDate = getNextSampleDate(
      saved,
      today,
      samples.map((sample) => sample.collectedAt),
    );
    return t(nextDate === today ? 'schedule.dueToday' : 'schedule.next', {
      interval: t('schedule.interval', { count: saved.intervalDays }),
      date: formatDate(nextDate, 'weekdayShort'),
      time: formatTime(saved.time),
    });
  }

  return (
    <>
      <Card isFlush>
        <ListRow
          hasChevron
          leading={<IconTile icon={Droplet} hue="red" />}
          title={t('pending.add')}
          subtitle={t('pending.addHint')}
          onPress={() => setSheet({ name: 'sample' })}
        />
        <ListRow
          hasChevron
          hasDivider
          leading={<IconTile icon={Bell} hue="yellow" />}
          title={t('schedule.title')}
          subtitle={schedule ? formatSchedule(schedule) : t('schedule.off')}
          onPress={() => setSheet({ name: 'schedule', schedule })}
        />
      </Card>
      {schedule && <ReminderPermissionBanner />}
      {sheet?.name === 'sample' && <PendingSampleSheet onClose={closeSheet} />}
      {sheet?.name === 'schedule' && (
        <SampleScheduleSheet schedule={sheet.schedule} onClose={closeSheet} />
      )}
    </>
  );
}
