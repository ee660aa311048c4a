import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui';
import { COUNT_UNITS, MEASURE_UNITS } from '@/domain/medications/medicationFormatter';

import { AmountFields } from './AmountFields';
import type { MedicationForm } from './useMedicationForm';

export function DoseFields({ form }: { form: MedicationForm }): ReactElement {
  const { t } = useTranslation('medications');
  const { control, setValue } = form;
  const unit = useWatch({ control, name: 'unit' });
  const unitOptions = [
    ...MEASURE_UNITS.map((value) => ({ value, label: value })),
    ...COUNT_UNITS.map((value) => ({ value, label: t(`units.${value}`, { count: 1 }) })),
  ];

  return (
    <>
      <AmountFields
        control={control}
        amountName="dose"
        unitName="unit"
        amountLabel={t('form.dose')}
      />
      <ChipGroup<string>
        label={t('form.commonUnits')}
        options={unitOptions}
        value={unit}
        onChange={(value) => setValue('unit', value, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}
