import { router } from 'expo-router';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import type { TimelineItem } from '@/components/today/timeline/timelineItem';
import { IconTile, ListRow, Text } from '@/components/ui';
import { useAuthorFormat } from '@/components/wellbeing/useAuthorFormat';
import { useWellbeingEntries } from '@/components/wellbeing/useWellbeingEntries';
import { WellbeingRow } from '@/components/wellbeing/WellbeingRow';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useRecordsOnDate } from '@/hooks/useRecords';
import { useShownSickPeriods } from '@/hooks/useSickPeriods';
import type { LocalDate } from '@/types/dates';
import type { MedDose } from '@/types/records';
import { joinDetails } from '@/utils/text';

function DoseRow({ dose }: { dose: MedDose }): ReactElement {
  const { t } = useTranslation('sickDays');
  const { formatDose, formatAuthor } = useMedicationFormat();
  const author = useAuthorFormat()(dose);
  const amount =
    dose.status === 'taken' ? formatDose(dose.amount, dose.unit) : t('timeline.skipped');
  return (
    <ListRow
      leading={!useHasLargeText() && <IconTile icon={Pill} hue="purple" />}
      title={<Text weight="semibold">{dose.medicationName}</Text>}
      subtitle={joinDetails([amount, dose.needsUpdate ? formatAuthor(dose) : author])}
      onPress={() => router.navigate('/medications/doses')}
    />
  );
}

/** What the day's timeline shows beside the feeds: doses, check-ins, symptoms and stage changes. */
export function useHealthTimelineItems(date: LocalDate): TimelineItem[] {
  const { t } = useTranslation('sickDays');
  const stageItems = useShownSickPeriods()
    .filter(({ startDate }) => startDate === date)
    .map(({ stage, startedAt, startTime }) => ({
      key: startedAt,
      time: startTime,
      row: (
        <ListRow
          title={t('start.saved', { stage: stage.name })}
          titleVariant="label"
          titleColor="sick"
        />
      ),
    }));
  const entryItems = useWellbeingEntries(date).map((entry) => ({
    key: entry.id,
    time: entry.localTime,
    row: <WellbeingRow isInTimeline entry={entry} />,
  }));
  const doseItems = useRecordsOnDate('med_dose', date).map((dose) => ({
    key: dose.id,
    time: dose.localTime,
    row: <DoseRow dose={dose} />,
  }));
  return [...stageItems, ...entryItems, ...doseItems];
}
