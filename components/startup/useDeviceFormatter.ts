import {
  type Calendar,
  getCalendars,
  getLocales,
  type Locale,
  useCalendars,
  useLocales,
} from 'expo-localization';
import { useMemo } from 'react';

import { createFormatter, type Formatter } from '@/utils/format';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

type RegionalSettings = Pick<Locale, 'decimalSeparator' | 'digitGroupingSeparator' | 'regionCode'> &
  Pick<Calendar, 'uses24hourClock'>;

function createRegionalFormatter(settings: RegionalSettings): Formatter {
  const usesDecimalComma = settings.decimalSeparator === ',';
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(settings.regionCode ?? 'US');
  return createFormatter({
    decimalSeparator: usesDecimalComma ? ',' : '.',
    groupingSeparator: settings.digitGroupingSeparator ?? (usesDecimalComma ? '.' : ','),
    isMonthFirst,
    uses24HourClock: settings.uses24hourClock ?? !isMonthFirst,
  });
}

/** For the background task, which mounts no component. */
export function getDeviceFormatter(): Formatter {
  return createRegionalFormatter({ ...getLocales()[0], ...getCalendars()[0] });
}

/** Each mount makes two blocking native calls, so the app calls it once and shares the result. */
export function useDeviceFormatter(): Formatter {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return useMemo(
    () =>
      createRegionalFormatter({
        decimalSeparator,
        digitGroupingSeparator,
        regionCode,
        uses24hourClock,
      }),
    [decimalSeparator, digitGroupingSeparator, regionCode, uses24hourClock],
  );
}
