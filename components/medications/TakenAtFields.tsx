import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateField, Row, TimeField } from '@/components/ui';
import { useToday } from '@/hooks/useToday';

interface TakenAtFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  dateName: FieldPath<Values>;
  timeName: FieldPath<Values>;
}

/** The day and time of a dose or a feed. */
export function TakenAtFields<Values extends FieldValues, Output>({
  control,
  dateName,
  timeName,
}: TakenAtFieldsProps<Values, Output>): ReactElement {
  const { t } = useTranslation('medications');
  return (
    <Row align="flex-start" canWrap>
      <DateField
        control={control}
        name={dateName}
        label={t('dose.date')}
        maximumDate={useToday()}
        style={styles.field}
      />
      <TimeField control={control} name={timeName} label={t('dose.time')} style={styles.field} />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 148 } });
