import { useTranslation } from 'react-i18next';

import { convertDistance } from '@/domain/places/distance';
import { useFormat } from '@/hooks/useFormat';
import { usePreferences } from '@/hooks/usePreferences';

/** Returns a function that gives "1.4 km" or "0.9 mi", by the user's distance unit. */
export function useDistanceFormat(): (meters: number) => string {
  const { t } = useTranslation('nearby');
  const { formatNumber } = useFormat();
  const { distanceUnit } = usePreferences();
  return (meters) =>
    t(`distance.${distanceUnit}`, { value: formatNumber(convertDistance(meters, distanceUnit)) });
}
