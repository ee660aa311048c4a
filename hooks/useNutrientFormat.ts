import {
  createNutrientFormatter,
  type NutrientFormatter,
} from '@/domain/nutrition/nutrientFormatter';
import { i18n } from '@/locales/i18n';
import type { ExchangeUnit } from '@/types/records';
import type { Formatter } from '@/utils/format';
import { memoizeByIdentity } from '@/utils/memoizeByIdentity';

import { useFormat } from './useFormat';
import { useRecords } from './useRecords';

/** All rows share one formatter, because creating it translates every unit. */
const getFormatter = memoizeByIdentity((format: Formatter) =>
  memoizeByIdentity((exchangeUnits: readonly ExchangeUnit[]) =>
    createNutrientFormatter(format, i18n.getFixedT(null, 'nutrition'), exchangeUnits),
  ),
);

/** Formats amounts in the active profile's units: milligrams, or its exchanges. */
export function useNutrientFormat(): NutrientFormatter {
  return getFormatter(useFormat())(useRecords('exchange_unit'));
}
