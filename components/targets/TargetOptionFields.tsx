import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/ui';
import type { FormFieldProps } from '@/components/ui/form/Field';
import { TARGET_KINDS } from '@/domain/profiles/targetRules';
import type { TargetKind } from '@/types/records';

export function KindField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation('account');
  const kind: TargetKind = useWatch({ control: props.control, name: props.name });
  return (
    <ChoiceField
      {...props}
      variant="segments"
      hint={t(`targets.kindHints.${kind}`)}
      options={TARGET_KINDS.map((value) => ({ value, label: t(`targets.kinds.${value}`) }))}
    />
  );
}

export function IncludesFormulaField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <ChoiceField
      {...props}
      label={t('targets.includesFormula')}
      options={[
        { value: false, label: t('targets.includesFormulaOptions.no') },
        { value: true, label: t('targets.includesFormulaOptions.yes') },
      ]}
    />
  );
}
