import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { ChoiceField, NumberField } from '@/components/ui';
import type { Prescription, SetupTargetsValues } from '@/domain/profiles/setupTargetsForm';
import type { ExchangeNutrient } from '@/types/records';

interface ExchangeFieldsProps {
  control: Control<SetupTargetsValues, unknown, Prescription>;
  /** What an exchange can measure for this disorder. */
  nutrients: readonly ExchangeNutrient[];
}

export function ExchangeFields({ control, nutrients }: ExchangeFieldsProps): ReactElement {
  const { t } = useTranslation(['targets', 'account']);
  const { getName, getUnit } = useTargetFormat();
  const nutrient = useWatch({ control, name: 'exchangeNutrient' });

  return (
    <>
      {nutrients.length > 1 && (
        <ChoiceField
          control={control}
          name="exchangeNutrient"
          label={t('setup.exchangeNutrient')}
          options={nutrients.map((value) => ({ value, label: getName(value) }))}
        />
      )}
      <NumberField
        control={control}
        name="exchangeSize"
        label={t('account:exchanges.size')}
        unit={getUnit(nutrient)}
      />
      <NumberField
        control={control}
        name="exchangeCount"
        label={t('setup.exchangeCount')}
        syntax={{ allowsFraction: true }}
      />
    </>
  );
}
