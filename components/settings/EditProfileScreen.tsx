import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import { DisorderField, PersonFields } from '@/components/setup/ProfileFields';
import { useDuplicateCheck } from '@/components/setup/useDuplicateCheck';
import { Button, useDiscardGuard } from '@/components/ui';
import { createPersonSchema, disorderFormSchema } from '@/domain/profiles/profileForm';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { EntityData } from '@/types/records';

import { DisorderChangeDialog } from './DisorderChangeDialog';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [profile] = useState(useActiveProfile());
  const { displayName, birthDate, relationship, disorder, subtype } = profile;
  const { saveRecord } = useRecordWriter();
  const { can } = usePermissions();
  const toast = useToast();
  const checkPerson = useDuplicateCheck(profile.id);
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const personForm = useForm({
    resolver: zodResolver(createPersonSchema(useToday())),
    defaultValues: { displayName, birthDate, relationship },
  });
  const disorderForm = useForm({
    resolver: zodResolver(disorderFormSchema),
    defaultValues: { disorder, subtype },
  });
  const [unconfirmedData, setUnconfirmedData] = useState<EntityData['profile'] | null>(null);
  const isPersonChanged = personForm.formState.isDirty;
  const isDisorderChanged = disorderForm.formState.isDirty;
  const { discardDialog, allowLeaving } = useDiscardGuard(isPersonChanged || isDisorderChanged);

  async function saveProfile(data: EntityData['profile'], leaveScreen: () => void): Promise<void> {
    setUnconfirmedData(null);
    if ((await saveRecord('profile', data, { base: profile })) === null) return;
    toast.showSuccess(t('profile.saved'));
    allowLeaving();
    leaveScreen();
  }

  const submitForms = personForm.handleSubmit(async (person) => {
    if (isPersonChanged && !(await confirmPlausible([checkPerson(person)]))) return;
    const data = { ...person, ...disorderForm.getValues() };
    if (data.disorder === disorder) await saveProfile(data, goBack);
    else setUnconfirmedData(data);
  });

  return (
    <SubScreen
      title={t('profile.title')}
      profileName={displayName}
      footer={
        <Button
          label={t('common:save')}
          isLoading={personForm.formState.isSubmitting}
          onPress={submitForms}
        />
      }
    >
      <PersonFields control={personForm.control} asksRelationship={can('manage_team')} />
      <DisorderField control={disorderForm.control} />
      {unconfirmedData && (
        <DisorderChangeDialog
          disorder={unconfirmedData.disorder}
          onConfirm={() => saveProfile(unconfirmedData, () => router.replace('/targets'))}
          onCancel={() => setUnconfirmedData(null)}
        />
      )}
      {discardDialog}
      {plausibilityDialog}
    </SubScreen>
  );
}
