import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLabFormat } from '@/components/labs/useLabFormat';
import type { Addition } from '@/domain/dataImport/importPlan';
import { checkMeasurement } from '@/domain/growth/growthPlausibility';
import { checkLabResult } from '@/domain/labs/labPlausibility';
import type { AnomalyCheck } from '@/domain/plausibility/anomaly';
import { formatAnomaly } from '@/domain/plausibility/anomalyFormatter';
import { useFormat } from '@/hooks/useFormat';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useActiveProfile } from '@/hooks/useProfiles';

/** The levels and measurements that a form would have asked about, and the first such question. */
export function useUnusualValues(
  additions: readonly Addition[],
): { count: number; example: string } | null {
  const { t, i18n } = useTranslation('growth');
  const format = useFormat();
  const labFormat = useLabFormat();
  const growth = useGrowthFormat();
  const { birthDate } = useActiveProfile();

  return useMemo(() => {
    const subject = { birthDate, sex: null };
    function checkAddition({ entity, data }: Addition): AnomalyCheck | undefined {
      if (entity === 'lab_result') return checkLabResult(data, [], labFormat);
      if (entity !== 'growth_measurement') return null;
      const context = { subject, otherMeasurements: [], bodyUnits: 'metric', growth, t } as const;
      return checkMeasurement(data, context)[0];
    }
    const anomalies = additions.flatMap((addition) => checkAddition(addition) ?? []);
    return anomalies[0]
      ? { count: anomalies.length, example: formatAnomaly(anomalies[0], format, i18n) }
      : null;
  }, [additions, birthDate, format, growth, i18n, labFormat, t]);
}
