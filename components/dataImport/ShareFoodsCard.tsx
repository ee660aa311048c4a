import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/settings/SettingsRow';
import { Icon } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createFoodsExport } from '@/domain/dataExport/jsonExport';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useToast } from '@/hooks/useToast';
import type { DocumentKey } from '@/types/documents';

export function ShareFoodsCard(): ReactElement | null {
  const { t } = useTranslation(['dataImport', 'settings']);
  const { documents } = useServices();
  const toast = useToast();
  const records = {
    custom_food: useRecords('custom_food'),
    custom_serving: useRecords('custom_serving'),
  };
  const key: DocumentKey = {
    profileId: useActiveProfile().id,
    name: t('shareFoods.fileName'),
    type: 'json',
  };
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await documents.saveText(key, createFoodsExport(records));
      await documents.shareDocument(key, t('shareFoods.title'));
    },
    onError: () => toast.showError(t('settings:export.failed')),
  });
  if (records.custom_food.length === 0) return null;

  return (
    <SettingsGroup>
      <SettingsRow
        isFirst
        icon="nutrition-outline"
        title={t('shareFoods.title')}
        subtitle={t('shareFoods.hint')}
        trailing={<Icon name="share-outline" color="accent" />}
        hasChevron={false}
        isDisabled={isPending}
        onPress={() => mutate()}
      />
    </SettingsGroup>
  );
}
