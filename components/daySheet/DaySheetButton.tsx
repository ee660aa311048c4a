import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SharePdfButton } from '@/components/emergencyCard/SharePdfButton';
import { useCardText } from '@/components/emergencyCard/useCardText';
import { useEmergencyPlan } from '@/components/emergencyCard/useEmergencyPlan';
import { useFeedCourses } from '@/components/formula/useFeedCourses';
import { useDoses, useMedicationHistories } from '@/components/medications/useMedicationHistories';
import { useServices } from '@/context/ServicesContext';
import { renderDaySheet } from '@/domain/daySheet/daySheetDocument';
import { listFeedSlots } from '@/domain/formula/feedCourses';
import { buildChecklist } from '@/domain/medications/checklist';
import { getRunningPeriod } from '@/domain/sickDays/periods';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useShownSickPeriods } from '@/hooks/useSickPeriods';
import type { LocalDate } from '@/types/dates';
import type { PlannedEntry } from '@/types/records';

interface DaySheetButtonProps {
  date: LocalDate;
  plans: readonly PlannedEntry[];
}

export function DaySheetButton({ date, plans }: DaySheetButtonProps): ReactElement {
  const { t } = useTranslation('daySheet');
  const { getTime } = useServices();
  const text = useCardText();
  const { refreshPortion } = useFoodLookup();
  const profile = useActiveProfile();
  const plan = useEmergencyPlan();
  const period = getRunningPeriod(useShownSickPeriods());
  const courses = useFeedCourses(date, date);
  const doses = useDoses(date, date);
  const histories = useMedicationHistories(doses);

  function renderHtml(): string {
    const feedSlots = listFeedSlots(courses, date, getTime()).map((slot) => ({
      ...slot,
      prescription: { ...slot.prescription, portion: refreshPortion(slot.prescription.portion) },
    }));
    const doseSlots = buildChecklist(histories, doses, date, getTime()).slots;
    return renderDaySheet({ date, profile, plan, period, plans, feedSlots, doseSlots }, text);
  }

  return (
    <SharePdfButton
      variant="text"
      icon="print-outline"
      label={t('button')}
      title={t('fileName', { date })}
      renderHtml={renderHtml}
    />
  );
}
