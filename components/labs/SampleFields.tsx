import type { ReactElement } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField, Row, TextField, TimeField } from '@/components/ui';
import type { SampleData } from '@/domain/labs/sampleFields';
import { useToday } from '@/hooks/useToday';

/** When the blood was taken, and a note: the same for a sent sample and for its results. */
export function SampleFields<Values extends SampleData, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('labs');
  const today = useToday();
  const toPath = (name: keyof SampleData): FieldPath<Values> => name as FieldPath<Values>;
  const { field: timeField } = useController({ control, name: toPath('collectedTime') });

  return (
    <>
      <Row canWrap align="flex-start" gap="ms">
        <DateField
          control={control}
          name={toPath('collectedAt')}
          dependentField={toPath('collectedTime')}
          label={t('form.collectedAt')}
          maximumDate={today}
          style={styles.half}
        />
        <TimeField
          control={control}
          name={toPath('collectedTime')}
          label={t('form.collectedTime')}
          onClear={() => timeField.onChange(null)}
          style={styles.half}
        />
      </Row>
      <TextField
        control={control}
        name={toPath('note')}
        multiline
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 160 } });
