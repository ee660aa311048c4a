import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import {
  isSameUnit,
  OUNCE,
  type PortionUnit,
  toPortionAmount,
} from '@/domain/nutrition/portionUnits';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Serving } from '@/types/records';

/** Grams, ounces and three servings. */
const COLLAPSED_UNIT_COUNT = 5;

interface UnitChipsProps {
  servings: readonly Serving[];
  selectedUnit: PortionUnit;
  onSelect(unit: PortionUnit): void;
  onAddServing?(): void;
}

export function UnitChips({
  servings,
  selectedUnit,
  onSelect,
  onAddServing,
}: UnitChipsProps): ReactElement {
  const { t } = useTranslation('food');
  const { formatPortion } = useNutrientFormat();
  const [isExpanded, setIsExpanded] = useState(false);

  // An entry's serving may since have been removed from its food.
  const units = [null, OUNCE, ...servings, selectedUnit].filter(
    (unit, index, all) => all.findIndex((other) => isSameUnit(unit, other)) === index,
  );
  const visibleUnits = units.filter(
    (unit, index) => isExpanded || index < COLLAPSED_UNIT_COUNT || isSameUnit(unit, selectedUnit),
  );
  const hiddenUnitCount = units.length - visibleUnits.length;

  function getUnitLabel(unit: PortionUnit): string {
    if (unit === null) return t('amount.grams');
    return isSameUnit(unit, OUNCE) ? t('amount.ounces') : formatPortion(toPortionAmount(1, unit));
  }

  return (
    <ChipRow label={t('amount.unit')}>
      {visibleUnits.map((unit) => (
        <Chip
          key={`${unit?.label} ${unit?.grams}`}
          role="radio"
          label={getUnitLabel(unit)}
          isSelected={isSameUnit(unit, selectedUnit)}
          onPress={() => isSameUnit(unit, selectedUnit) || onSelect(unit)}
        />
      ))}
      {hiddenUnitCount > 0 && (
        <Chip
          icon="chevron-down"
          label={t('amount.moreServings', { count: hiddenUnitCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {onAddServing && <Chip icon="add" label={t('serving.add')} onPress={onAddServing} />}
    </ChipRow>
  );
}
