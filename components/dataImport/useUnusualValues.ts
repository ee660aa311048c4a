import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLabFormat } from '@/components/labs/useLabFormat';
import type { Addition } from '@/domain/dataImport/importPlan';
import { checkMeasurement } from '@/domain/growth/growthPlausibility';
import { checkLabResult } from '@/domain/labs/labPlausibility';
import type { SlipCheck } from '@/domain/plausibility/slip';
import { formatSlip } from '@/domain/plausibility/slipFormatter';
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
    function checkAddition({ entity, data }: Addition): SlipCheck | undefined {
      if (entity === 'lab_result') return checkLabResult(data, [], labFormat);
      if (entity !== 'growth_measurement') return null;
      const context = { subject, otherMeasurements: [], bodyUnits: 'metric', growth, t } as const;
      return checkMeasurement(data, context)[0];
    }
    const slips = additions.flatMap((addition) => checkAddition(addition) ?? []);
    return slips[0] ? { count: slips.length, example: formatSlip(slips[0], format, i18n) } : null;
  }, [additions, birthDate, format, growth, i18n, labFormat, t]);
}
