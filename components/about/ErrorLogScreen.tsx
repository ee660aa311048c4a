import { useMutation, useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import Bug from 'lucide-react-native/icons/bug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { Banner, Button, Card, EmptyState, IconTile, ListRow, LoadingState } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToast } from '@/hooks/useToast';
import { clearErrorLog, type ErrorLogEntry, readErrorLog } from '@/storage/errorLog';
import type { DocumentKey } from '@/types/documents';
import { toInstant } from '@/utils/dates';

function serializeLog(entries: readonly ErrorLogEntry[]): string {
  const log = {
    appVersion: Constants.expoConfig?.version,
    system: `${Platform.OS} ${Platform.Version}`,
    errors: entries.map((entry) => ({ ...entry, time: toInstant(entry.time) })),
  };
  return JSON.stringify(log, null, 2);
}

export function ErrorLogScreen(): ReactElement {
  const { t } = useTranslation('about', { keyPrefix: 'errorLog' });
  const services = useServices();
  const format = useFormat();
  const toast = useToast();
  const key: DocumentKey = { profileId: useActiveProfile().id, name: t('fileName'), type: 'json' };
  const { data: entries, refetch } = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => readErrorLog(services),
  });
  const sharing = useMutation({
    async mutationFn(sharedEntries: ErrorLogEntry[]) {
      await services.documents.saveText(key, serializeLog(sharedEntries));
      await services.documents.shareDocument(key, t('title'));
    },
    onError: () => toast.showError(t('shareFailed')),
  });

  if (!entries?.length) {
    return (
      <SubScreen title={t('title')}>
        {entries ? (
          <EmptyState icon="checkmark-done" title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <LoadingState />
        )}
      </SubScreen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('share')}
        icon="share-outline"
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(entries)}
      />
      <Button
        label={t('clear')}
        variant="text"
        onPress={() => clearErrorLog(services).then(() => refetch())}
      />
    </>
  );

  return (
    <SubScreen title={t('title')} footer={footer}>
      <Banner icon="lock-closed" message={t('privacy')} />
      <Card isFlush>
        {[...entries].reverse().map(({ time, source, name, count }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={Bug} hue="gray" />}
            title={t(`sources.${source}`)}
            subtitle={[format.formatInstant(time), name, t('count', { count })].join(' · ')}
            hasDivider={index > 0}
          />
        ))}
      </Card>
    </SubScreen>
  );
}
