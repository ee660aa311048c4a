import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { Button, TextField, useDiscardGuard } from '@/components/ui';
import { type EmergencyPlanData, planSchema } from '@/domain/emergencyCard/planForm';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { API_LIMITS } from '@/types/apiLimits';

import { ContactFields } from './ContactFields';
import { InstructionsField } from './InstructionsField';
import { useEmergencyPlan } from './useEmergencyPlan';

const BLANK_CONTACT = { label: '', phone: '' };

export function EmergencyPlanScreen(): ReactElement {
  const { t } = useTranslation('wellbeing');
  const { displayName } = useActiveProfile();
  const [base] = useState(useEmergencyPlan());
  const { contacts, instructions, allergies } = base;
  const { saveRecord } = useRecordWriter();
  const toast = useToast();
  const { control, formState, handleSubmit } = useForm<EmergencyPlanData>({
    defaultValues: {
      contacts: contacts.length > 0 ? contacts : [BLANK_CONTACT],
      instructions,
      allergies,
    },
    resolver: zodResolver(planSchema),
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (plan) => {
    if (!(await saveRecord('emergency_plan', plan, { base }))) return;
    toast.showSuccess(t('plan.saved'));
    allowLeaving();
    goBack();
  });

  return (
    <SubScreen
      title={t('plan.title')}
      profileName={displayName}
      footer={
        <Button label={t('plan.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      {fields.map(({ id }, index) => (
        <ContactFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < API_LIMITS.maxEmergencyContacts && (
        <Button
          variant="secondary"
          icon="add"
          label={t(fields.length > 0 ? 'plan.addContact' : 'card.addContact')}
          onPress={() => append(BLANK_CONTACT)}
        />
      )}
      <TextField
        control={control}
        name="allergies"
        autoCorrect={false}
        returnKeyType="done"
        label={t('card.allergies')}
        hint={t('plan.allergiesHint')}
      />
      <InstructionsField control={control} name="instructions" hint={t('plan.instructionsHint')} />
      {discardDialog}
    </SubScreen>
  );
}
