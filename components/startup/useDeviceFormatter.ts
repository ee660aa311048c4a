import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/utils/format';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

/** Each mount makes two blocking native calls, so the app calls it once and shares the result. */
export function useDeviceFormatter(): Formatter {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();

  return useMemo(() => {
    const usesDecimalComma = decimalSeparator === ',';
    const isMonthFirst = MONTH_FIRST_REGIONS.includes(regionCode ?? 'US');
    return createFormatter({
      decimalSeparator: usesDecimalComma ? ',' : '.',
      groupingSeparator: digitGroupingSeparator ?? (usesDecimalComma ? '.' : ','),
      isMonthFirst,
      uses24HourClock: uses24hourClock ?? !isMonthFirst,
    });
  }, [decimalSeparator, digitGroupingSeparator, regionCode, uses24hourClock]);
}
