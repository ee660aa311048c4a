import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { FormSheet, NumberField } from '@/components/ui';
import { createExchangeUnit } from '@/domain/nutrition/exchanges';
import { checkExchangeSize } from '@/domain/profiles/targetPlausibility';
import { getExchangeSizeRules } from '@/domain/profiles/targetRules';
import { useExchangeSize } from '@/hooks/useExchangeSize';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { ExchangeNutrient, RecordEdit } from '@/types/records';
import { createOptionalNumberSchema } from '@/utils/parseNumber';

import { useTargetFormat } from './useTargetFormat';

interface ExchangeSheetProps {
  nutrient: ExchangeNutrient;
  onClose(): void;
}

export function ExchangeSheet({ nutrient, onClose }: ExchangeSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'targets', 'common']);
  const { displayName } = useActiveProfile();
  const toast = useToast();
  const { decimalSeparator, formatInput } = useFormat();
  const { getName, getUnit } = useTargetFormat();
  const { saveRecords } = useRecordWriter();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const [base = null] = useState(
    useRecords('exchange_unit').find((unit) => unit.nutrient === nutrient),
  );
  const sizeSchema = createOptionalNumberSchema(getExchangeSizeRules(nutrient, decimalSeparator));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ size: sizeSchema })),
    defaultValues: { size: formatInput(useExchangeSize(nutrient)) },
  });
  const title = t('exchanges.name', { nutrient: getName(nutrient) });

  /** A blank size returns the nutrient to its own unit. */
  function createEdit(size: number | null): RecordEdit | null {
    if (size === null) return base && { entity: 'exchange_unit', id: base.id, data: null };
    return { entity: 'exchange_unit', data: createExchangeUnit(nutrient, size), base };
  }

  const submitSize = handleSubmit(async ({ size }) => {
    const edit = createEdit(size);
    if (!edit) return onClose();
    const check =
      size === null ? null : checkExchangeSize({ subject: title, nutrient, value: size });
    const saved = (await confirmPlausible([check])) && (await saveRecords([edit]));
    if (!saved) return;
    onClose();
    toast.showSuccess(t('exchanges.saved'), { onUndo: saved.undo });
  });

  return (
    <FormSheet
      title={title}
      subtitle={t('common:forProfile', { name: displayName })}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={submitSize}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="size"
        label={t('exchanges.size')}
        unit={getUnit(nutrient)}
        hint={t('targets:exchanges.hint', { unit: getUnit(nutrient) })}
        variant="heading"
      />
      {plausibilityDialog}
    </FormSheet>
  );
}
