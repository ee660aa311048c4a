import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayEffect } from '@/components/portion/DayEffect';
import { EntryFrame } from '@/components/portion/EntryFrame';
import { useEntryEditor, useEntrySlot } from '@/components/portion/useEntryEditor';
import { Card, NumberField, Text, TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { previewPortion } from '@/domain/nutrition/portionPreview';
import type { EntrySlot } from '@/domain/nutrition/portions';
import { useDayStatus } from '@/hooks/useDayStatus';
import type { FoodLog } from '@/types/records';

import { TotalFields } from './TotalFields';
import { useQuickAddForm } from './useQuickAddForm';

interface QuickAddEditorProps {
  name: string;
  slot: EntrySlot;
  /** The entry being edited. */
  log?: FoodLog;
}

export function QuickAddEditor({
  name,
  slot: initialSlot,
  log,
}: QuickAddEditorProps): ReactElement {
  const { t } = useTranslation(['feeds', 'nutrition']);
  const slotState = useEntrySlot(initialSlot);
  const [slot] = slotState;
  const day = useDayStatus(slot, log?.id);
  const quickAdd = useQuickAddForm(name, day.primaryNutrient, log);
  const { form, portion } = quickAdd;
  const editor = useEntryEditor(log, slotState, form.formState.isDirty);
  const status = day.primaryStatus;
  const statusAfter = portion && previewPortion(portion, day).statusAfter;

  return (
    <EntryFrame
      editor={editor}
      title={t('quickAdd.title')}
      onSubmit={() => quickAdd.submitPortion(editor.saveEntry)}
    >
      <Card contentStyle={{ gap: SPACING.ms }}>
        <TotalFields quickAdd={quickAdd} autoFocus={!log} />
        {status && (
          <DayEffect before={status} after={statusAfter ?? status} date={slot.localDate} />
        )}
        <TextField
          control={form.control}
          name="name"
          label={t('quickAdd.name')}
          placeholder={t('quickAdd.namePlaceholder')}
          returnKeyType="done"
        />
        <NumberField
          control={form.control}
          name="kcal"
          label={t('quickAdd.kcal')}
          unit={t('nutrition:units.kcal')}
          syntax={{ unit: 'kcal' }}
        />
        <Text variant="caption" color="muted">
          {t('quickAdd.note')}
        </Text>
      </Card>
    </EntryFrame>
  );
}
