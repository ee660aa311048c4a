import { useTranslation } from 'react-i18next';

import { getGrowthRank } from '@/domain/growth/growthReference';
import type { GrowthData } from '@/domain/growth/growthTypes';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { joinDetails } from '@/utils/text';

import { useGrowthSubject } from './useGrowthSubject';

/** Returns a function that gives "Jan 12 · 40th percentile", or only the date without a rank. */
export function useMeasurementCaption(): (measurement: GrowthData) => string {
  const { t } = useTranslation('growth');
  const { formatOrdinal } = useGrowthFormat();
  const formatDate = useDateFormat();
  const subject = useGrowthSubject();

  return (measurement) => {
    const rank = getGrowthRank(measurement, subject);
    return joinDetails([
      formatDate(measurement.measuredOn),
      rank && t('percentile', { ordinal: formatOrdinal(rank.percentile) }),
    ]);
  };
}
