import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberField, SwitchRow, TextField } from '@/components/ui';
import { getServingUnit } from '@/domain/customFoods/labelInput';
import { splitNumber } from '@/utils/parseNumber';

import { FieldGrid } from './FieldGrid';
import type { LabelForm } from './useLabelForm';

export function LabelServingFields({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { form, input } = labelForm;
  const unit = getServingUnit(input);

  function setIsVolume(isVolume: boolean): void {
    // A unit typed after the number would override the switch.
    const { digits, unit: typedUnit } = splitNumber(input.servingGrams);
    if (typedUnit !== '') form.setValue('servingGrams', digits);
    form.setValue('servingUnit', isVolume ? 'mL' : 'g', { shouldDirty: true });
  }

  return (
    <>
      <FieldGrid>
        <NumberField
          control={form.control}
          name="servingGrams"
          label={t('label.servingGrams')}
          unit={t(`nutrition:portionUnits.${unit}`)}
        />
        <TextField
          control={form.control}
          name="servingLabel"
          label={t('label.servingLabel')}
          placeholder={t('label.defaultServingLabel')}
          autoCapitalize="none"
        />
      </FieldGrid>
      <SwitchRow label={t('label.isVolume')} value={unit === 'mL'} onChange={setIsVolume} />
    </>
  );
}
