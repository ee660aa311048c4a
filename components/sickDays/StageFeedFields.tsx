import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IngredientSheet } from '@/components/customFoods/IngredientSheet';
import { DailyTotalCard } from '@/components/formula/DailyTotalCard';
import { CourseIcon } from '@/components/medications/CourseIcon';
import { TimesInput } from '@/components/medications/TimesInput';
import { Card, Field, IconButton, ListRow, useFormField } from '@/components/ui';
import type { StageFormValues } from '@/domain/sickDays/stageForm';
import { useFoodLookup } from '@/hooks/useFoodLookup';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import type { Portion, RecordEdit } from '@/types/records';

interface StageFeedFieldsProps {
  index: number;
  onChangePortion(portion: Portion, foodEdits: RecordEdit[]): void;
  onRemove(): void;
}

export function StageFeedFields({
  index,
  onChangePortion,
  onRemove,
}: StageFeedFieldsProps): ReactElement {
  const { t } = useTranslation(['formula', 'sickDays']);
  const { formatPortion } = useNutrientFormat();
  const { control } = useFormContext<StageFormValues>();
  const { portion: savedPortion, times } = useWatch({ control, name: `feeds.${index}` });
  const portion = useFoodLookup().refreshPortion(savedPortion);
  const { field, error } = useFormField({ control, name: `feeds.${index}.times` });
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { name } = portion.snapshot;

  return (
    <>
      <Card isFlush>
        <ListRow
          leading={<CourseIcon entity="formula_plan" />}
          title={name}
          subtitle={t('form.perFeed', { amount: formatPortion(portion) })}
          action={
            <IconButton
              icon="trash-outline"
              iconSize={20}
              label={t('sickDays:form.removeFeed', { name })}
              onPress={onRemove}
            />
          }
          onPress={() => setIsEditingAmount(true)}
        />
      </Card>
      <Field label={t('sickDays:form.feedTimes', { name })} focusRef={field.ref}>
        <TimesInput hasPresets times={times} error={error} onChange={field.onChange} />
      </Field>
      {times.length > 0 && <DailyTotalCard portion={portion} feedCount={times.length} />}
      {isEditingAmount && (
        <IngredientSheet
          ingredient={portion}
          submitLabel={t('form.useAmount')}
          onSubmit={(nextPortion, foodEdits) => {
            onChangePortion(nextPortion, foodEdits);
            setIsEditingAmount(false);
          }}
          onClose={() => setIsEditingAmount(false)}
        />
      )}
    </>
  );
}
