import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, SwitchField } from '@/components/ui';

import type { LabelForm } from './useLabelForm';

export function AspartameCard({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation('customFoods');
  const { form, entry, restrictedAminoAcids } = labelForm;
  const lacksPhenylalanine =
    entry.containsAspartame && entry.values.phe === null && restrictedAminoAcids.includes('phe');

  return (
    <Card>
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
