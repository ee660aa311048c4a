import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, FormSheet, ListRow, TextField } from '@/components/ui';
import { savedMealSchema } from '@/domain/nutrition/foodForms';
import { toPortion } from '@/domain/nutrition/portions';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { API_LIMITS } from '@/types/apiLimits';
import type { Portion } from '@/types/records';

interface SaveMealSheetProps {
  portions: readonly Portion[];
  onClose(): void;
}

export function SaveMealSheet({ portions, onClose }: SaveMealSheetProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatPortion } = useNutrientFormat();
  const { saveRecord } = useRecordWriter();
  const toast = useToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(savedMealSchema),
    defaultValues: { name: '' },
  });

  async function saveMeal({ name }: { name: string }): Promise<void> {
    if (portions.length > API_LIMITS.maxPortionsPerRecord) {
      return toast.showError(t('saveMeal.tooManyFoods', { max: API_LIMITS.maxPortionsPerRecord }));
    }
    if (!(await saveRecord('saved_meal', { name, portions: portions.map(toPortion) }))) return;
    toast.showSuccess(t('saveMeal.saved', { name }));
    onClose();
  }

  return (
    <FormSheet
      title={t('meal.save')}
      subtitle={t('saveMeal.hint')}
      formState={formState}
      submitLabel={t('saveMeal.confirm')}
      onSubmit={handleSubmit(saveMeal)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('saveMeal.name')}
        placeholder={t('saveMeal.placeholder')}
        returnKeyType="done"
      />
      <Card isFlush>
        {portions.map((portion, index) => (
          <ListRow
            key={index}
            title={portion.snapshot.name}
            subtitle={formatPortion(portion)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </FormSheet>
  );
}
