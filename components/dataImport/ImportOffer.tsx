import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createOfferState, SetupOffer } from '@/components/setup/SetupOffer';
import { IconTile } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';

const IS_IMPORT_OFFERED = createOfferState('isImportOffered');

export function ImportOffer(): ReactElement | null {
  const { t } = useTranslation('dataImport');
  if (!usePermissions().canWrite('import_part')) return null;

  return (
    <SetupOffer
      state={IS_IMPORT_OFFERED}
      leading={<IconTile icon={FileSpreadsheet} hue="green" />}
      title={t('offer')}
      subtitle={t('menuHint')}
      dismissLabel={t('dismissOffer')}
      onOpen={() => router.push('/settings/import')}
    />
  );
}
