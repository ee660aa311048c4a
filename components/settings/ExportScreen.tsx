import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ShareFoodsCard } from '@/components/dataImport/ShareFoodsCard';
import { StaleDataBanner } from '@/components/syncStatus/StaleDataBanner';
import { Icon, ListRow, LoadingState, Text } from '@/components/ui';
import type { ListRowProps } from '@/components/ui/ListRow';
import { useStores } from '@/context/StoresContext';
import { useTheme } from '@/context/ThemeContext';
import { TABLE_ENTITIES } from '@/domain/dataExport/csvExport';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile } from '@/hooks/useProfiles';

import { SettingsPage } from './SettingsPage';
import { SettingsGroup, SettingsRow } from './SettingsRow';
import {
  EXPORT_FORMATS,
  type ExportKind,
  listProfileRecords,
  useDataExport,
} from './useDataExport';

const FORMAT_ICONS = { csv: 'grid-outline', json: 'code-slash-outline' } as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const profile = useActiveProfile();
  const { isReady, runningExport, shareExport } = useDataExport(profile);
  const records = useStore(
    useStores().data,
    useShallow(({ index }) => listProfileRecords(index, profile.id)),
  );
  const tables = TABLE_ENTITIES.map((entity) => ({ entity, count: records[entity].length }))
    .filter(({ count }) => count > 0)
    .sort((left, right) => right.count - left.count);

  function getRowProps(kind: ExportKind): Partial<ListRowProps> {
    return {
      trailing:
        runningExport === kind ? (
          <ActivityIndicator aria-hidden color={colors.accent.fill} />
        ) : (
          <Icon name="share-outline" color="accent" />
        ),
      hasChevron: false,
      isDisabled: runningExport !== null,
      onPress: () => shareExport(kind),
    };
  }

  return (
    <SettingsPage title={t('export.title')} profileName={profile.displayName}>
      <StaleDataBanner />
      {isReady ? (
        <>
          <Text color="muted">{t('export.message')}</Text>
          <SettingsGroup title={t('export.complete')}>
            {EXPORT_FORMATS.map((format, index) => (
              <SettingsRow
                key={format}
                {...getRowProps(format)}
                isFirst={index === 0}
                icon={FORMAT_ICONS[format]}
                title={t(`export.formats.${format}.title`)}
                subtitle={t(`export.formats.${format}.hint`)}
              />
            ))}
          </SettingsGroup>
          <ShareFoodsCard />
          <SettingsGroup title={t('export.singleTables')}>
            {tables.map(({ entity, count }, index) => (
              <ListRow
                key={entity}
                {...getRowProps(entity)}
                hasDivider={index > 0}
                isTransparent
                title={t(`export.tables.${entity}`)}
                subtitle={t('export.recordCount', { count, formattedCount: formatNumber(count) })}
              />
            ))}
          </SettingsGroup>
        </>
      ) : (
        <LoadingState label={t('export.loading')} />
      )}
    </SettingsPage>
  );
}
