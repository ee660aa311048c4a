import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Activity from 'lucide-react-native/icons/activity';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

import { openCheckInForm } from '@/components/sickDays/sickDayRoutes';
import { Badge } from '@/components/ui';
import { MoodFace } from '@/components/wellbeing/MoodFace';
import { openMoodForm, openSymptomForm } from '@/components/wellbeing/wellbeingRoutes';
import { usePermissions } from '@/hooks/usePermissions';
import { useRecordsOnDate } from '@/hooks/useRecords';
import type { LocalDate } from '@/types/dates';

import { ACTION_ICON_SIZE, ActionRow, ActionTile } from './ActionTile';
import { useDueDoses } from './useDueDoses';
import { useOpenFoodSearch } from './useOpenFoodSearch';

export function QuickActions({
  date,
  isSickDay,
}: {
  date: LocalDate;
  isSickDay: boolean;
}): ReactElement {
  const { t } = useTranslation(['today', 'sickDays']);
  const { canWrite } = usePermissions();
  const openFoodSearch = useOpenFoodSearch(date);
  const latestMood = useRecordsOnDate('mood_entry', date).at(-1);
  const dueDoses = useDueDoses(date);
  const dueBadge = dueDoses.length > 0 && (
    <Badge
      tone={dueDoses.some(({ state }) => state === 'overdue') ? 'warning' : 'accent'}
      label={t('actions.dueDoses', { count: dueDoses.length })}
      style={{ minHeight: ACTION_ICON_SIZE }}
    />
  );

  return (
    <ActionRow>
      {canWrite('food_log') && (
        <ActionTile isPrimary icon={Plus} label={t('actions.food')} onPress={openFoodSearch} />
      )}
      {isSickDay && canWrite('check_in') && (
        <ActionTile
          icon={ClipboardList}
          label={t('sickDays:checkIn.open')}
          onPress={() => openCheckInForm({ date })}
        />
      )}
      {!isSickDay && canWrite('mood_entry') && (
        <ActionTile
          icon={FaceSlightlySmiling}
          state={latestMood && <MoodFace score={latestMood.score} size={ACTION_ICON_SIZE} />}
          label={t('actions.mood')}
          onPress={() => openMoodForm({ date })}
        />
      )}
      {canWrite('symptom_entry') && (
        <ActionTile
          icon={Activity}
          label={t('actions.symptom')}
          onPress={() => openSymptomForm({ date })}
        />
      )}
      {canWrite('med_dose') && (
        <ActionTile
          icon={Pill}
          state={dueBadge}
          // While a dose is due, "Med taken" would read as if it had been given.
          label={t(dueBadge ? 'actions.dueMedication' : 'actions.medication')}
          onPress={() => router.navigate('/medications/doses')}
        />
      )}
    </ActionRow>
  );
}
