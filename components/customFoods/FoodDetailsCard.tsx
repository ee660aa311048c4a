import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  NumberField,
  Row,
  SectionHeader,
  TextField,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getSizeUnit, MAX_OTHER_SERVING_COUNT } from '@/domain/customFoods/labelForm';

import { FoodGroupField } from './FoodGroupField';
import type { LabelForm } from './useLabelForm';

export function FoodDetailsCard({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { control, setValue } = labelForm.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'otherServings' });

  return (
    <Card>
      <SectionHeader placement="card" title={t('details.title')} />
      <TextField control={control} name="brand" label={t('details.brand')} autoCapitalize="words" />
      <FoodGroupField
        group={labelForm.input.group}
        onChange={(group) => setValue('group', group, { shouldDirty: true })}
      />
      {fields.map(({ id }, index) => (
        <Row key={id} gap="none" align="flex-start">
          <Row isFlexible align="flex-start">
            <TextField
              control={control}
              name={`otherServings.${index}.label`}
              label={t('details.servingLabel', { number: index + 1 })}
              placeholder={t('details.servingPlaceholder')}
              autoCapitalize="none"
              style={styles.label}
            />
            <NumberField
              control={control}
              name={`otherServings.${index}.grams`}
              label={t('details.servingGrams', { number: index + 1 })}
              unit={t(`nutrition:portionUnits.${getSizeUnit(labelForm.input, labelForm.source)}`)}
              style={styles.weight}
            />
          </Row>
          <View style={styles.remove}>
            <IconButton
              icon="close-circle-outline"
              label={t('details.removeServing', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      {fields.length < MAX_OTHER_SERVING_COUNT && (
        <Button
          variant="text"
          icon="add"
          label={t('details.addServing')}
          onPress={() => append({ label: '', grams: '' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 4 },
  weight: { flex: 3 },
  // Level with the inputs, below their labels.
  remove: { marginTop: SPACING.lg, marginRight: -SPACING.sm },
});
