import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, NumberField } from '@/components/ui';
import { createExchangeSchema } from '@/domain/profiles/targetForm';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import type { AminoAcid } from '@/types/records';

import { useTargetFormat } from './useTargetFormat';

interface ExchangeSheetProps {
  nutrient: AminoAcid;
  onClose(): void;
}

export function ExchangeSheet({ nutrient, onClose }: ExchangeSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { displayName } = useActiveProfile();
  const toast = useToast();
  const { decimalSeparator, formatInput } = useFormat();
  const { getName, getUnit } = useTargetFormat();
  const { saveRecord, deleteRecord } = useRecordWriter();
  const [exchangeUnit] = useState(
    useRecords('exchange_unit').find((unit) => unit.nutrient === nutrient),
  );
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createExchangeSchema(decimalSeparator)),
    defaultValues: { milligrams: formatInput(exchangeUnit?.milligrams ?? null) },
  });

  async function storeSize(milligrams: number | null): Promise<boolean> {
    if (milligrams !== null) {
      return (
        (await saveRecord(
          'exchange_unit',
          { nutrient, milligrams },
          { base: exchangeUnit ?? null },
        )) !== null
      );
    }
    return !exchangeUnit || (await deleteRecord('exchange_unit', exchangeUnit.id)) !== null;
  }

  const submitSize = handleSubmit(async ({ milligrams }) => {
    if (!(await storeSize(milligrams))) return;
    toast.showSuccess(t('exchanges.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={t('exchanges.name', { nutrient: getName(nutrient) })}
      subtitle={t('common:forProfile', { name: displayName })}
      formState={formState}
      submitLabel={t('common:save')}
      onSubmit={submitSize}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="milligrams"
        label={t('exchanges.size')}
        unit={getUnit(nutrient)}
        hint={t('exchanges.hint')}
        variant="heading"
      />
    </FormSheet>
  );
}
