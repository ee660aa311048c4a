import FileHeart from 'lucide-react-native/icons/file-heart';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { Banner, Button, Card, Column, IconTile, ListRow, Text } from '@/components/ui';
import type { ImportProblem } from '@/domain/dataImport/importTypes';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { ImportHistory } from './ImportHistory';
import { useImportFormat } from './useImportFormat';

const SOURCES = [
  { name: 'spreadsheet', icon: FileSpreadsheet, hue: 'green' },
  { name: 'apps', icon: Smartphone, hue: 'blue' },
  { name: 'aminote', icon: FileHeart, hue: 'purple' },
] as const;

interface StartStepProps {
  fileName: string;
  failure: ImportProblem | undefined;
  onChooseFile(): Promise<void>;
}

export function StartStep({ fileName, failure, onChooseFile }: StartStepProps): ReactElement {
  const { t } = useTranslation('dataImport');
  const { formatProblem } = useImportFormat();
  // Until the profile has arrived whole, a file's records cannot be told from new ones.
  const isReady = useIsHistoryLoaded(['import_part']);
  const footer = (
    <Button
      label={t(failure ? 'start.chooseAnother' : 'start.choose')}
      icon="folder-open-outline"
      isLoading={!isReady}
      onPress={onChooseFile}
    />
  );

  return (
    <SubScreen title={t('title')} profileName={useActiveProfile().displayName} footer={footer}>
      {failure && (
        <Banner
          tone="danger"
          title={t(
            failure.code === 'interrupted' ? 'start.interruptedTitle' : 'start.failedTitle',
            { fileName },
          )}
          message={formatProblem(failure)}
        />
      )}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('start.title')}
        </Text>
        <Text color="muted">{t('start.message')}</Text>
      </Column>
      <Card isFlush>
        {SOURCES.map(({ name, icon, hue }, index) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} hue={hue} />}
            title={t(`start.sources.${name}.title`)}
            subtitle={t(`start.sources.${name}.hint`)}
            hasDivider={index > 0}
          />
        ))}
      </Card>
      <ImportHistory />
    </SubScreen>
  );
}
