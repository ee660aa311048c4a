import { type ReactElement, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, NumberField, Row, TextField } from '@/components/ui';
import { COUNT_UNITS, MEASURE_UNITS } from '@/domain/medications/medicationFormatter';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { convertUnit } from '@/utils/units';

interface AmountFieldsProps {
  amountLabel: string;
  /** The amount that the form was filled with. */
  saved: { amount: number; unit: string } | undefined;
  hasUnitChips?: boolean;
}

/**
 * The `amount` and `unit` of the enclosing form. A new unit converts the saved amount, or clears it
 * where there is no conversion. An amount that was just typed stays.
 */
export function AmountFields({
  amountLabel,
  saved,
  hasUnitChips = false,
}: AmountFieldsProps): ReactElement {
  const { t } = useTranslation('medications');
  const { formatInput } = useFormat();
  const { control, setValue } = useFormContext<{ amount: string; unit: string }>();
  const unit = useWatch({ control, name: 'unit' });
  const isAmountTyped = useRef(false);
  const fieldStyle = useHasLargeText() ? { width: '100%' as const } : { flex: 1 };

  function convertAmount(nextUnit: string): void {
    if (!saved || isAmountTyped.current) return;
    const amount = convertUnit(saved.amount, saved.unit, nextUnit);
    setValue('amount', formatInput(amount), { shouldDirty: true });
  }

  return (
    <>
      <Row align="flex-start" canWrap>
        <NumberField
          control={control}
          name="amount"
          label={amountLabel}
          syntax={{ allowsFraction: true, unit: unit.trim() || undefined }}
          style={fieldStyle}
          onChangeText={() => {
            isAmountTyped.current = true;
          }}
        />
        <TextField
          control={control}
          name="unit"
          label={t('form.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          style={fieldStyle}
          onChangeText={convertAmount}
        />
      </Row>
      {hasUnitChips && (
        <ChipGroup<string>
          label={t('form.commonUnits')}
          options={[
            ...MEASURE_UNITS.map((value) => ({ value, label: value })),
            ...COUNT_UNITS.map((value) => ({ value, label: t(`units.${value}`, { count: 1 }) })),
          ]}
          value={unit}
          onChange={(value) => {
            setValue('unit', value, { shouldDirty: true, shouldValidate: true });
            convertAmount(value);
          }}
        />
      )}
    </>
  );
}
