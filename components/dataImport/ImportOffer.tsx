import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card, IconButton, IconTile, ListRow } from '@/components/ui';
import { useLocalState } from '@/hooks/useLocalState';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';
import type { LocalStateDefinition } from '@/storage/localState';

const IS_IMPORT_OFFERED: LocalStateDefinition<boolean> = {
  name: 'isImportOffered',
  scope: 'profile',
  schema: z.boolean(),
  defaultValue: true,
};

/** Shown on the day of setup, until it is opened or dismissed. */
export function ImportOffer(): ReactElement | null {
  const { t } = useTranslation('dataImport');
  const [isOffered, updateIsOffered] = useLocalState(IS_IMPORT_OFFERED, useActiveProfile().id);
  const today = useToday();
  const isSetupDay = useTargetSchedule().initialTargets.some(
    ({ isInitial, effectiveFrom }) => isInitial && effectiveFrom === today,
  );
  const { canWrite } = usePermissions();
  if (!isOffered || !isSetupDay || !canWrite('import_part')) return null;
  const endOffer = (): Promise<boolean> => updateIsOffered(() => false);

  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} hue="green" />}
        title={t('offer')}
        subtitle={t('menuHint')}
        onPress={() => {
          router.push('/settings/import');
          return endOffer();
        }}
        action={<IconButton icon="close" label={t('dismissOffer')} onPress={endOffer} />}
      />
    </Card>
  );
}
