import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, FormSheet, Text } from '@/components/ui';
import { transferFormSchema } from '@/domain/careTeam/forms';
import { getMemberName, listTransferCandidates } from '@/domain/careTeam/members';
import { useApi } from '@/hooks/useSession';
import type { AccessibleProfile } from '@/types/sync';

import { useTeamRequest } from './useTeamRequest';

interface TransferSheetProps {
  profile: AccessibleProfile;
  onClose(): void;
}

export function TransferSheet({ profile, onClose }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('careTeam');
  const api = useApi();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(transferFormSchema),
    defaultValues: { userId: '' },
  });
  const { mutate: offerProfile, isPending } = useTeamRequest(
    (body: { userId: string }) =>
      api.PUT('/profiles/{profileId}/transfer', {
        params: { path: { profileId: profile.id } },
        body,
      }),
    t('transfer.offered'),
  );

  return (
    <FormSheet
      title={t('transfer.title', { name: profile.displayName })}
      formState={{ isDirty: false, isSubmitting: isPending }}
      submitLabel={t('transfer.submit')}
      onSubmit={handleSubmit((body) => offerProfile(body, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <Text color="muted">{t('transfer.message')}</Text>
      <ChoiceField
        control={control}
        name="userId"
        label={t('transfer.recipient')}
        variant="list"
        options={listTransferCandidates(profile.members).map((member) => ({
          value: member.userId,
          icon: 'person-outline',
          label: getMemberName(member),
          description: member.displayName === null ? undefined : member.email,
        }))}
      />
    </FormSheet>
  );
}
