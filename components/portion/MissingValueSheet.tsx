import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet, NumberField } from '@/components/ui';
import { createMissingValueSchema } from '@/domain/nutrition/foodForms';
import { scaleToBasis, type ValueBasis } from '@/domain/nutrition/valueBasis';
import { useFormat } from '@/hooks/useFormat';
import type { AminoAcid } from '@/types/records';

import type { SnapshotDraft } from './useSnapshotDraft';

interface MissingValueSheetProps {
  aminoAcid: AminoAcid;
  basis: ValueBasis;
  draft: SnapshotDraft;
  onClose(): void;
}

export function MissingValueSheet({
  aminoAcid,
  basis,
  draft,
  onClose,
}: MissingValueSheetProps): ReactElement {
  const { t } = useTranslation(['food', 'nutrition']);
  const { decimalSeparator, formatInput } = useFormat();
  const { snapshot } = draft;
  const valuePer100g = snapshot.per100g[aminoAcid];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      createMissingValueSchema(decimalSeparator, snapshot, aminoAcid, basis.grams),
    ),
    defaultValues: { milligrams: formatInput(valuePer100g && scaleToBasis(valuePer100g, basis)) },
  });
  const submitValue = handleSubmit(({ milligrams }) => {
    draft.setValue(aminoAcid, milligrams);
    onClose();
  });

  return (
    <FormSheet
      title={t('missingValue.action')}
      subtitle={snapshot.name}
      formState={formState}
      submitLabel={t('missingValue.save')}
      onSubmit={submitValue}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="milligrams"
        label={t(`missingValue.label.${basis.kind}`, {
          nutrient: t(`nutrition:nutrients.${aminoAcid}`),
        })}
        hint={t('missingValue.hint')}
        unit={t('nutrition:units.mg')}
      />
    </FormSheet>
  );
}
