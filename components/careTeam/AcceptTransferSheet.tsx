import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceField, Sheet, Text } from '@/components/ui';
import { createAcceptanceFormSchema } from '@/domain/careTeam/forms';
import { RELATIONSHIPS } from '@/domain/profiles/profileForm';
import { useApi } from '@/hooks/useSession';
import { useToday } from '@/hooks/useToday';
import { API_LIMITS } from '@/types/apiLimits';
import type { Schemas } from '@/types/records';
import type { AccessibleProfile } from '@/types/sync';
import { getAgeInYears } from '@/utils/dates';

import { useTeamRequest } from './useTeamRequest';

interface AcceptTransferSheetProps {
  profile: AccessibleProfile;
  onClose(): void;
}

export function AcceptTransferSheet({ profile, onClose }: AcceptTransferSheetProps): ReactElement {
  const { t } = useTranslation(['careTeam', 'account']);
  const api = useApi();
  const { displayName: name, birthDate } = profile;
  const params = { path: { profileId: profile.id } };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAcceptanceFormSchema(getAgeInYears(birthDate, useToday()))),
    defaultValues: { relationship: null },
  });
  const acceptance = useTeamRequest(
    (body: Schemas['TransferAcceptance']) =>
      api.POST('/profiles/{profileId}/transfer/accept', { params, body }),
    t('transfer.accepted', { name }),
  );
  const refusal = useTeamRequest(
    () => api.DELETE('/profiles/{profileId}/transfer', { params }),
    t('transfer.declined'),
  );

  const footer = (
    <>
      <Button
        label={t('transfer.accept')}
        isLoading={acceptance.isPending}
        onPress={handleSubmit((body) => acceptance.mutate(body))}
      />
      <Button
        variant="text"
        label={t('transfer.decline')}
        isLoading={refusal.isPending}
        onPress={() => refusal.mutate()}
      />
    </>
  );

  return (
    <Sheet title={t('transfer.acceptTitle', { name })} footer={footer} onClose={onClose}>
      <Text color="muted">{t('transfer.acceptMessage')}</Text>
      <ChoiceField
        control={control}
        name="relationship"
        label={t('account:setup.relationship')}
        errorValues={{ age: API_LIMITS.minSelfManagedAge }}
        variant="list"
        options={RELATIONSHIPS.map((value) => ({
          value,
          label: t(`account:setup.relationships.${value}`),
        }))}
      />
    </Sheet>
  );
}
