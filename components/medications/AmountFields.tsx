import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField, Row, TextField } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';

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
  const fieldStyle = useHasLargeText() ? { width: '100%' as const } : { flex: 1 };
  return (
    <Row align="flex-start" canWrap>
      <NumberField control={control} name={amountName} label={amountLabel} style={fieldStyle} />
      <TextField
        control={control}
        name={unitName}
        label={t('form.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        style={fieldStyle}
      />
    </Row>
  );
}
