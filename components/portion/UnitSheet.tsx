import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';
import { OptionList } from '@/components/ui/OptionList';
import {
  EXCHANGE_LABEL,
  getMeasureSymbol,
  isSameUnit,
  type PortionUnit,
  toPortionAmount,
} from '@/domain/nutrition/portionUnits';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { FoodSnapshot } from '@/types/records';

import type { AmountForm } from './useAmountForm';

interface UnitSheetProps {
  amountForm: AmountForm;
  snapshot: FoodSnapshot;
  onAddServing?(): void;
  onClose(): void;
}

export function UnitSheet({
  amountForm: { units, unit: selectedUnit, selectUnit },
  snapshot,
  onAddServing,
  onClose,
}: UnitSheetProps): ReactElement {
  const { t } = useTranslation('food');
  const { formatPortion, formatExchangeWeight } = useNutrientFormat();
  const selectedIndex = units.findIndex((unit) => isSameUnit(unit, selectedUnit));

  function getLabel(unit: PortionUnit): string {
    const symbol = getMeasureSymbol(unit);
    if (symbol) return t(`amount.units.${symbol}`);
    if (unit?.label === EXCHANGE_LABEL) return formatExchangeWeight(unit, snapshot);
    return formatPortion({ ...toPortionAmount(1, unit), snapshot });
  }

  return (
    <Sheet title={t('amount.unit')} subtitle={snapshot.name} onClose={onClose}>
      <OptionList
        label={t('amount.unit')}
        options={units.map((unit, index) => ({ value: index, label: getLabel(unit) }))}
        value={selectedIndex}
        onChange={(index) => {
          if (index !== selectedIndex) selectUnit(units[index] ?? null);
          onClose();
        }}
      />
      {onAddServing && (
        <Button variant="text" icon="add" label={t('serving.title')} onPress={onAddServing} />
      )}
    </Sheet>
  );
}
