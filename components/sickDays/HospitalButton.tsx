import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SharePdfButton } from '@/components/emergencyCard/SharePdfButton';
import { useCardText } from '@/components/emergencyCard/useCardText';
import { useEmergencyCard } from '@/components/emergencyCard/useEmergencyCard';
import type { ButtonProps } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { renderHospitalDocument } from '@/domain/sickDays/hospitalDocument';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordsInRange } from '@/hooks/useRecords';
import { useShownSickPeriods } from '@/hooks/useSickPeriods';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

export function HospitalButton(props: Pick<ButtonProps, 'variant' | 'style'>): ReactElement {
  const { t } = useTranslation('sickDays');
  const { getTime } = useServices();
  const text = useCardText();
  const card = useEmergencyCard();
  const limitedNutrients = useProfileAminoAcids();
  const today = useToday();
  // A caregiver in another time zone can file an entry one day off.
  const [from, to] = [addDays(today, -3), addDays(today, 1)];
  const records = {
    food_log: useRecordsInRange('food_log', from, to),
    breastfeed: useRecordsInRange('breastfeed', from, to),
    skipped_feed: useRecordsInRange('skipped_feed', from, to),
    med_dose: useRecordsInRange('med_dose', from, to),
    symptom_entry: useRecordsInRange('symptom_entry', from, to),
    check_in: useRecordsInRange('check_in', from, to),
    periods: useShownSickPeriods(),
    disorder: useActiveProfile().disorder,
  };

  return (
    <SharePdfButton
      {...props}
      size="small"
      label={t('hospital.title')}
      title={t('hospital.title')}
      renderHtml={() =>
        renderHospitalDocument({ card, records, limitedNutrients, now: getTime() }, text)
      }
    />
  );
}
