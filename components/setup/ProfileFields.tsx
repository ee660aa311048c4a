import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubtypePicker } from '@/components/emergencyCard/SubtypePicker';
import { ChoiceField, DateField, TextField } from '@/components/ui';
import { DISORDERS } from '@/constants/disorders';
import type { Disease } from '@/domain/emergencyCard/subtypes';
import {
  EARLIEST_BIRTH_DATE,
  type Person,
  type PersonFormValues,
  RELATIONSHIPS,
} from '@/domain/profiles/profileForm';
import { useToday } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';

const RELATIONSHIP_ICONS = { self: 'person-outline', dependent: 'heart-outline' } as const;

interface PersonFieldsProps {
  control: Control<PersonFormValues, unknown, Person>;
  /** False for a caregiver, because "Myself" means the profile's owner. */
  asksRelationship?: boolean;
  isRelationshipLabelHidden?: boolean;
}

export function PersonFields({
  control,
  asksRelationship = true,
  isRelationshipLabelHidden,
}: PersonFieldsProps): ReactElement {
  const { t } = useTranslation('account');
  const today = useToday();
  return (
    <>
      {asksRelationship && (
        <ChoiceField
          control={control}
          name="relationship"
          dependentField="birthDate"
          variant="list"
          label={t('setup.relationship')}
          isLabelHidden={isRelationshipLabelHidden}
          options={RELATIONSHIPS.map((value) => ({
            value,
            label: t(`setup.relationships.${value}`),
            icon: RELATIONSHIP_ICONS[value],
          }))}
        />
      )}
      <TextField
        control={control}
        name="displayName"
        label={t('setup.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DateField
        control={control}
        name="birthDate"
        label={t('setup.birthDate')}
        errorValues={{
          age: API_LIMITS.minSelfManagedAge,
          context: asksRelationship ? '' : 'caregiver',
        }}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
      />
    </>
  );
}

export function DisorderField({
  control,
  isLabelHidden,
}: {
  control: Control<Disease>;
  isLabelHidden?: boolean;
}): ReactElement {
  const { t } = useTranslation(['account', 'nutrition']);
  const disorder = useWatch({ control, name: 'disorder' });
  const { field: subtype } = useController({ control, name: 'subtype' });
  return (
    <>
      <ChoiceField
        control={control}
        name="disorder"
        variant="list"
        label={t('setup.disorder.label')}
        isLabelHidden={isLabelHidden}
        options={DISORDERS.map((value) => ({ value, label: t(`nutrition:disorders.${value}`) }))}
        onSelect={(value) => value !== disorder && subtype.onChange(null)}
      />
      <SubtypePicker
        key={disorder}
        disease={{ disorder, subtype: subtype.value }}
        onChange={subtype.onChange}
      />
    </>
  );
}
