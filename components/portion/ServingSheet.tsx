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
import { convertQuantity } from '@/domain/nutrition/portionForm';
import { listMeasureUnits, toPortionAmount } from '@/domain/nutrition/portionUnits';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { playSuccessHaptic } from '@/hooks/useToast';
import type { Portion, Serving } from '@/types/records';

interface ServingSheetProps {
  food: Pick<Portion, 'foodId' | 'snapshot'>;
  initialGrams: number | null;
  onSaved(serving: Serving): void;
  onClose(): void;
}

export function ServingSheet({
  food: { foodId, snapshot },
  initialGrams,
  onSaved,
  onClose,
}: ServingSheetProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { decimalSeparator, formatInput } = useFormat();
  const { formatPortion } = useNutrientFormat();
  const ownServings = useRecords('custom_serving').filter((serving) => serving.foodId === foodId);
  const [unit = null] = listMeasureUnits(snapshot);
  const symbol = unit ? 'mL' : 'g';
  const { saveRecord } = useRecordWriter();
  const deleteServing = useDeleteWithUndo('custom_serving', ({ label }) =>
    t('toast.deleted', { name: label }),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createServingSchema(decimalSeparator, symbol)),
    defaultValues: {
      label: '',
      grams: formatInput(initialGrams && convertQuantity(initialGrams, unit)),
    },
  });

  async function saveServing({ label, grams: quantity }: Serving): Promise<void> {
    const serving = { label, grams: toPortionAmount(quantity, unit).grams };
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
        label={t(unit ? 'serving.volume' : 'serving.weight')}
        unit={t(`nutrition:portionUnits.${symbol}`)}
      />
      {ownServings.length > 0 && (
        <>
          <SectionHeader title={t('serving.saved')} />
          <Card isFlush>
            {ownServings.map((serving, index) => (
              <ListRow
                key={serving.id}
                title={serving.label}
                subtitle={formatPortion(
                  toPortionAmount(convertQuantity(serving.grams, unit), unit),
                )}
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
