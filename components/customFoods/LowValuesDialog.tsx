import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import type { AminoAcid, NutrientValues } from '@/types/records';

interface LowValuesDialogProps {
  aminoAcids: readonly AminoAcid[];
  values: NutrientValues;
  onConfirm(): void;
  onCancel(): void;
}

export function LowValuesDialog({
  aminoAcids,
  values,
  ...dialogProps
}: LowValuesDialogProps): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatInput } = useFormat();
  const descriptions = aminoAcids.map((aminoAcid) =>
    t('lowValues.value', {
      amount: `${formatInput(values[aminoAcid])} ${t('nutrition:units.mg')}`,
      nutrient: t(`nutrition:nutrientsInSentence.${aminoAcid}`),
    }),
  );

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('lowValues.title')}
      message={t('lowValues.message', {
        values: descriptions.join(', '),
        protein: `${formatInput(values.protein)}\u00a0${t('nutrition:units.g')}`,
      })}
      confirmLabel={t('lowValues.confirm')}
      cancelLabel={t('lowValues.cancel')}
    />
  );
}
