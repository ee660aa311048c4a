import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NumberField, Row, TextField } from '@/components/ui';

interface AmountFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  amountName: FieldPath<Values>;
  unitName: FieldPath<Values>;
  amountLabel: string;
}

/** The amount of a dose beside its unit. */
export function AmountFields<Values extends FieldValues, Output>({
  control,
  amountName,
  unitName,
  amountLabel,
}: AmountFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <Row align="flex-start">
      <NumberField control={control} name={amountName} label={amountLabel} style={styles.half} />
      <TextField
        control={control}
        name={unitName}
        label={t('form.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.half}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
