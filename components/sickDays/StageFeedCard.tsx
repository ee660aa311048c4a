import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IngredientSheet } from '@/components/customFoods/IngredientSheet';
import { TimesInput } from '@/components/medications/TimesInput';
import { Card, Field, IconButton, PickerBox, Row, Text, useFormField } from '@/components/ui';
import type { StageFormValues } from '@/domain/sickDays/stageForm';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Portion, RecordEdit } from '@/types/records';

interface StageFeedCardProps {
  index: number;
  onChangePortion(portion: Portion, foodEdits: RecordEdit[]): void;
  onRemove(): void;
}

export function StageFeedCard({ index, onChangePortion, onRemove }: StageFeedCardProps): ReactElement {
  const { t } = useTranslation(['sickDays', 'common']);
  const { formatPortion } = useNutrientFormat();
  const { control } = useFormContext<StageFormValues>();
  const { portion, times } = useWatch({ control, name: `feeds.${index}` });
  const { field, error } = useFormField({ control, name: `feeds.${index}.times` });
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { name } = portion.snapshot;

  return (
    <Card aria-label={name}>
      <Row>
        <Text role="heading" variant="heading" style={{ flex: 1 }}>
          {name}
        </Text>
        <IconButton icon="trash-outline" iconSize={20} label={t('form.removeFeed', { name })} onPress={onRemove} />
      </Row>
      <PickerBox
        icon="water-outline"
        label={t('form.feedAmount')}
        text={formatPortion(portion)}
        placeholder={t('form.feedAmount')}
        onPress={() => setIsEditingAmount(true)}
      />
      <Field label={t('form.feedTimes')} focusRef={field.ref}>
        <TimesInput hasPresets times={times} error={error} onChange={field.onChange} />
      </Field>
      {isEditingAmount && (
        <IngredientSheet
          ingredient={portion}
          submitLabel={t('common:save')}
          onSubmit={(nextPortion, foodEdits) => {
            onChangePortion(nextPortion, foodEdits);
            setIsEditingAmount(false);
          }}
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </Card>
  );
}
