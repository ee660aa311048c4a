import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import {
  Badge,
  Button,
  Card,
  FailureBanner,
  FailureState,
  IconCircle,
  ListRow,
  LoadingState,
  RequestDialog,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { Schemas } from '@/types/records';

import { Footnote, SettingsPage } from './SettingsPage';

type Phone = Schemas['SignedInPhone'];

export function PhonesScreen(): ReactElement {
  const { t } = useTranslation('account');
  const api = useApi();
  const toast = useToast();
  const { formatInstant } = useFormat();
  const [selectedPhone, setSelectedPhone] = useState<Phone | null>(null);
  const {
    data: phones,
    error,
    refetch,
  } = useQuery({
    queryKey: ['phones'],
    queryFn: ({ signal }) => getData(api.GET('/account/sessions', { signal })),
    select: (list) => [...list].sort((left, right) => +right.isCurrent - +left.isCurrent),
  });
  const failure = { error, offlineMessage: t('phones.offline'), onRetry: refetch };
  const getName = ({ deviceName }: Phone): string => deviceName ?? t('phones.unnamed');

  async function signOutPhone(phone: Phone): Promise<void> {
    const params = { path: { sessionId: phone.id } };
    await api.DELETE('/account/sessions/{sessionId}', { params }).finally(refetch);
    toast.showSuccess(t('phones.signedOut', { name: getName(phone) }));
  }

  function renderPhone(phone: Phone, index: number): ReactElement {
    const { id, isCurrent, lastUsedAt } = phone;
    return (
      <ListRow
        key={id}
        title={getName(phone)}
        subtitle={isCurrent ? '' : t('phones.lastUsed', { time: formatInstant(lastUsedAt) })}
        leading={
          <IconCircle icon="phone-portrait-outline" tone={isCurrent ? 'accent' : 'neutral'} />
        }
        trailing={isCurrent && <Badge tone="accent" label={t('phones.current')} />}
        action={
          !isCurrent && (
            <Button
              variant="secondary"
              size="small"
              tone="danger"
              label={t('signOut')}
              aria-label={t('phones.signOutLabel', { name: getName(phone) })}
              onPress={() => setSelectedPhone(phone)}
            />
          )
        }
        hasDivider={index > 0}
      />
    );
  }

  return (
    <SettingsPage title={t('phones.title')}>
      {!phones && (error ? <FailureState {...failure} /> : <LoadingState />)}
      {phones && (
        <>
          {error && <FailureBanner {...failure} />}
          <Card isFlush>{phones.map(renderPhone)}</Card>
          <Footnote>{t('phones.footnote')}</Footnote>
        </>
      )}
      {selectedPhone && (
        <RequestDialog
          title={t('phones.confirmTitle', { name: getName(selectedPhone) })}
          message={t('phones.confirmMessage')}
          confirmLabel={t('phones.confirm')}
          sendRequest={() => signOutPhone(selectedPhone)}
          onClose={() => setSelectedPhone(null)}
        />
      )}
    </SettingsPage>
  );
}
