import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, NumberField, Row, TextField } from '@/components/ui';
import { COUNT_UNITS, MEASURE_UNITS } from '@/domain/medications/medicationFormatter';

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
      <Row align="flex-start">
        <NumberField control={control} name="dose" label={t('form.dose')} style={styles.field} />
        <TextField
          control={control}
          name="unit"
          label={t('form.unit')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          style={styles.field}
        />
      </Row>
      <ChipGroup<string>
        label={t('form.commonUnits')}
        options={unitOptions}
        value={unit}
        onChange={(value) => setValue('unit', value, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
