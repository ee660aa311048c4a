import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createGrowthFormatter, type GrowthFormatter } from '@/domain/growth/growthFormatter';

import { useFormat } from './useFormat';
import { usePreferences } from './usePreferences';

/** In the body units chosen on this phone. */
export function useGrowthFormat(): GrowthFormatter {
  const { t } = useTranslation('growth');
  const format = useFormat();
  const { bodyUnits } = usePreferences();
  return useMemo(() => createGrowthFormatter(format, t, bodyUnits), [format, t, bodyUnits]);
}
