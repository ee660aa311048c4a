import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormSheet,
  IconButton,
  ListRow,
  NumberField,
  SectionHeader,
  TextField,
} from '@/components/ui';
import { createServingSchema } from '@/domain/nutrition/foodForms';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { playSuccessHaptic } from '@/hooks/useToast';
import type { CustomServing, Serving } from '@/types/records';

interface ServingSheetProps {
  foodId: string;
  initialGrams: number | null;
  ownServings: readonly CustomServing[];
  onSaved(serving: Serving): void;
  onClose(): void;
}

export function ServingSheet({
  foodId,
  initialGrams,
  ownServings,
  onSaved,
  onClose,
}: ServingSheetProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { decimalSeparator, formatInput } = useFormat();
  const { formatGrams } = useNutrientFormat();
  const { saveRecord } = useRecordWriter();
  const deleteServing = useDeleteWithUndo('custom_serving', ({ label }) =>
    t('toast.deleted', { name: label }),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createServingSchema(decimalSeparator)),
    defaultValues: { label: '', grams: formatInput(initialGrams) },
  });

  async function saveServing(serving: Serving): Promise<void> {
    if (!(await saveRecord('custom_serving', { ...serving, foodId }))) return;
    playSuccessHaptic();
    onSaved(serving);
    onClose();
  }

  return (
    <FormSheet
      title={t('serving.title')}
      formState={formState}
      submitLabel={t('serving.save')}
      onSubmit={handleSubmit(saveServing)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="label"
        label={t('serving.name')}
        placeholder={t('serving.namePlaceholder')}
      />
      <NumberField
        control={control}
        name="grams"
        label={t('serving.weight')}
        unit={t('nutrition:units.g')}
      />
      {ownServings.length > 0 && (
        <>
          <SectionHeader title={t('serving.saved')} />
          <Card isFlush>
            {ownServings.map((serving, index) => (
              <ListRow
                key={serving.id}
                title={serving.label}
                subtitle={formatGrams(serving.grams)}
                hasDivider={index > 0}
                action={
                  <IconButton
                    icon="trash-outline"
                    label={t('serving.delete', { name: serving.label })}
                    onPress={() => deleteServing(serving)}
                  />
                }
              />
            ))}
          </Card>
        </>
      )}
    </FormSheet>
  );
}
