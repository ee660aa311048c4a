import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Divider, SwitchField } from '@/components/ui';

import type { LabelForm } from './useLabelForm';

export function FoodTraitsCard({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation('customFoods');
  const { form, entry, restrictedAminoAcids } = labelForm;
  const lacksPhenylalanine =
    entry.containsAspartame && entry.values.phe === null && restrictedAminoAcids.includes('phe');

  return (
    <Card>
      <SwitchField
        control={form.control}
        name="isFormula"
        label={t('traits.formula')}
        description={t('traits.formulaHint')}
      />
      <Divider />
      <SwitchField
        control={form.control}
        name="containsAspartame"
        label={t('traits.aspartame')}
        description={t('traits.aspartameHint')}
      />
      {lacksPhenylalanine && <Banner tone="warning" message={t('traits.aspartameWarning')} />}
    </Card>
  );
}
