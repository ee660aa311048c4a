import { useTranslation } from 'react-i18next';

import { BAND_STYLES } from '@/components/nutrition/bandStyles';
import type { Tone } from '@/constants/theme';
import type { IntakePoint } from '@/domain/nutrition/intakeSeries';
import { useToday } from '@/hooks/useToday';

interface IntakeStatus {
  label: string;
  tone: Tone;
}

/** Returns a function that words a day's status. A partial total is never called within limit. */
export function useIntakeStatus(): (point: IntakePoint) => IntakeStatus | null {
  const { t } = useTranslation('trends');
  const today = useToday();

  return ({ date, band, isIncomplete, isSick, isBelowRange }) => {
    if (isSick)
      return { label: t(band === 'over' ? 'intake.sickOver' : 'intake.sick'), tone: 'sick' };
    const isSettled = band === 'over' || band === 'reached';
    if (!isSettled && date === today) return { label: t('intake.soFar'), tone: 'neutral' };
    if (!isSettled && isIncomplete) return { label: t('intake.incomplete'), tone: 'neutral' };
    if (isBelowRange) return { label: t('intake.belowRange'), tone: 'info' };
    return band && { label: t(`intake.bands.${band}`), tone: BAND_STYLES[band].tone };
  };
}
