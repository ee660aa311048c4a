import type { ComponentProps, ReactElement } from 'react';

import { Figure } from '@/components/ui';
import type { Amount } from '@/domain/nutrition/amounts';
import { isWhollyUnknown } from '@/domain/nutrition/nutrientFormatter';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { TargetNutrient } from '@/types/records';

interface AmountTextProps extends Pick<ComponentProps<typeof Figure>, 'variant' | 'color'> {
  nutrient: TargetNutrient;
  amount: Amount;
  prefix?: string;
}

/** A bold value with its marks and a muted unit, or "Unknown". */
export function AmountText({
  nutrient,
  amount,
  prefix = '',
  ...figureProps
}: AmountTextProps): ReactElement {
  const { formatAmount, formatValue, getUnit } = useNutrientFormat();
  if (isWhollyUnknown(amount)) {
    return <Figure {...figureProps} color="muted" value={formatAmount(nutrient, amount)} />;
  }
  return (
    <Figure
      {...figureProps}
      value={prefix + formatValue(nutrient, amount)}
      unit={getUnit(nutrient)}
    />
  );
}
