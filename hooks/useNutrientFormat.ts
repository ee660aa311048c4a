import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createNutrientFormatter,
  type NutrientFormatter,
} from '@/domain/nutrition/nutrientFormatter';

import { useFormat } from './useFormat';
import { useRecords } from './useRecords';

/** Formats amounts in the active profile's units: milligrams, or its exchanges. */
export function useNutrientFormat(): NutrientFormatter {
  const { t } = useTranslation('nutrition');
  const format = useFormat();
  const exchangeUnits = useRecords('exchange_unit');
  return useMemo(
    () => createNutrientFormatter(format, t, exchangeUnits),
    [format, t, exchangeUnits],
  );
}
