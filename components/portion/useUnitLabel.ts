import { useTranslation } from 'react-i18next';

import { getUnitName } from '@/domain/nutrition/portionForm';
import {
  EXCHANGE_LABEL,
  getMeasureSymbol,
  type PortionUnit,
} from '@/domain/nutrition/portionUnits';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** Returns a function that names a unit as it follows a number: "grams", "mL" or "slice". */
export function useUnitLabel(): (unit: PortionUnit) => string {
  const { t } = useTranslation(['food', 'nutrition']);
  const isNarrow = useIsNarrowWindow();
  return (unit) => {
    const symbol = getMeasureSymbol(unit);
    if (symbol === 'g' && isNarrow) return t('nutrition:portionUnits.g');
    if (symbol) return t(`amount.shortUnits.${symbol}`);
    if (unit?.label === EXCHANGE_LABEL) return t('amount.shortUnits.exchange');
    const name = getUnitName(unit);
    return /^\d/.test(name) ? `× ${name}` : name;
  };
}
