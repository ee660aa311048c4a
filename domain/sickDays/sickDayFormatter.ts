import type { TFunction } from 'i18next';

import { API_LIMITS } from '@/types/apiLimits';
import type { Formatter } from '@/utils/format';
import { toNonBreaking } from '@/utils/text';

import type { CheckInValues } from './checkIns';
import { KETONE_UNIT } from './readings';

export interface SickDayFormatter {
  /** "Once", for the form's chips. */
  formatVomitCount(count: number): string;
  /** One text for each recorded field: "38.4 °C", "Urine ketones small". */
  listFindings(checkIn: CheckInValues): string[];
}

export function createSickDayFormatter(
  { formatNumber }: Formatter,
  t: TFunction<'sickDays'>,
): SickDayFormatter {
  const formatReading = ({ value, unit }: { value: number; unit: string }): string =>
    toNonBreaking(`${formatNumber(value)} ${unit}`);

  function formatVomitCount(count: number): string {
    if (count >= API_LIMITS.maxVomitCount) return t('vomitCounts.atLeast', { count });
    return t('vomitCounts.exact', { count });
  }

  function listFindings(checkIn: CheckInValues): string[] {
    const { temperature, vomitCount, alertness, urineKetones, bloodKetones, glucose } = checkIn;
    return [
      temperature && formatReading(temperature),
      vomitCount === 0 && t('findings.noVomiting'),
      vomitCount && t('findings.vomited', { times: formatVomitCount(vomitCount).toLowerCase() }),
      alertness && t(`alertness.${alertness}`),
      urineKetones &&
        t('findings.urineKetones', { level: t(`urineKetones.${urineKetones}`).toLowerCase() }),
      bloodKetones !== null &&
        t('findings.bloodKetones', {
          level: formatReading({ value: bloodKetones, unit: KETONE_UNIT }),
        }),
      glucose && t('findings.glucose', { level: formatReading(glucose) }),
    ].filter((finding) => typeof finding === 'string');
  }

  return { formatVomitCount, listFindings };
}
