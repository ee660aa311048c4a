import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation';
import { SignOutButton } from '@/components/signIn/SignOutButton';
import { SyncBanners } from '@/components/syncStatus/SyncBanners';
import { Button, useDiscardGuard } from '@/components/ui';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import {
  createPersonSchema,
  disorderFormSchema,
  EMPTY_PERSON_FORM,
  type Person,
} from '@/domain/profiles/profileForm';
import { useProfileActions } from '@/hooks/useProfileActions';
import { playSuccessHaptic } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import type { EntityData, RecordEdit } from '@/types/records';
import { usePlausibilityCheck } from '@/components/plausibility/usePlausibilityCheck';
import type { Prescription } from '@/domain/profiles/setupTargetsForm';

import { AccountFooter } from './AccountFooter';
import { DisorderField, PersonFields } from './ProfileFields';
import { TargetsStep, type TargetsDraft } from './TargetsStep';
import { useDuplicateCheck } from './useDuplicateCheck';
import { WizardStep } from './WizardStep';

type WizardState =
  | { step: 'person' }
  | { step: 'disorder'; person: Person }
  | { step: 'targets'; profile: EntityData['profile'] };

/** The route guard closes the first profile's wizard as soon as a profile exists. */
export function SetupScreen({ isFirstProfile }: { isFirstProfile: boolean }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const today = useToday();
  const { createProfile } = useProfileActions();
  const checkPerson = useDuplicateCheck();
  const { confirmPlausible, plausibilityDialog } = usePlausibilityCheck();
  const [state, setState] = useState<WizardState>({ step: 'person' });
  const [targetsDraft, setTargetsDraft] = useState<TargetsDraft>({});
  const personForm = useForm({
    resolver: zodResolver(createPersonSchema(today)),
    defaultValues: EMPTY_PERSON_FORM,
  });
  const disorderForm = useForm({
    resolver: zodResolver(disorderFormSchema),
    defaultValues: { subtype: null },
  });
  const hasUnsavedChanges = personForm.formState.isDirty && !isFirstProfile;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasUnsavedChanges);
  const showPersonStep = (): void => setState({ step: 'person' });
  useHardwareBack(state.step === 'disorder' ? showPersonStep : undefined);

  async function submitPerson(person: Person): Promise<void> {
    if (await confirmPlausible([checkPerson(person)])) setState({ step: 'disorder', person });
  }

  async function saveProfile(
    profile: EntityData['profile'],
    { targets, exchangeUnit }: Prescription,
  ): Promise<void> {
    const edits = targets.map((data): RecordEdit => ({ entity: 'target', data }));
    if (exchangeUnit) edits.push({ entity: 'exchange_unit', data: exchangeUnit });
    if ((await createProfile(profile, edits)) === null) return;
    playSuccessHaptic();
    allowLeaving();
    if (!isFirstProfile) router.dismissTo('/');
  }

  return (
    <>
      {state.step === 'person' && (
        <WizardStep
          step="person"
          onBack={isFirstProfile ? undefined : goBack}
          headerRight={isFirstProfile && <SignOutButton />}
          footer={
            <Button label={t('common:continue')} onPress={personForm.handleSubmit(submitPerson)} />
          }
        >
          {isFirstProfile && <SyncBanners />}
          <PersonFields control={personForm.control} isRelationshipLabelHidden />
          <Button
            variant="text"
            icon="ticket-outline"
            label={t('setup.inviteCode')}
            onPress={() => router.push('/join')}
          />
          {isFirstProfile && <AccountFooter />}
        </WizardStep>
      )}
      {state.step === 'disorder' && (
        <WizardStep
          step="disorder"
          onBack={showPersonStep}
          footer={
            <Button
              label={t('common:continue')}
              onPress={disorderForm.handleSubmit((disease) =>
                setState({ step: 'targets', profile: { ...state.person, ...disease } }),
              )}
            />
          }
        >
          <DisorderField control={disorderForm.control} isLabelHidden />
        </WizardStep>
      )}
      {state.step === 'targets' && (
        <TargetsStep
          patient={state.profile}
          draft={targetsDraft}
          onBack={(draft) => {
            setTargetsDraft(draft);
            setState({ step: 'disorder', person: state.profile });
          }}
          onSubmit={(prescription) => saveProfile(state.profile, prescription)}
        />
      )}
      {discardDialog}
      {plausibilityDialog}
    </>
  );
}
