import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { SubScreen } from '@/components/navigation';
import { AddChip } from '@/components/ui';
import { getAnalyteKey } from '@/domain/labs/analyteNames';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { LabResultRow } from './LabResultRow';
import { openLabForm } from './labRoutes';
import { LabSeriesHeader } from './LabSeriesHeader';
import { MissingLabScreen } from './MissingLabScreen';
import { useLabFormat } from './useLabFormat';
import { useLabSeries } from './useLabSeries';

export function LabSeriesScreen(): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const { key } = useLocalSearchParams<{ key?: string }>();
  const { displayName } = useActiveProfile();
  const { formatAnalyte } = useLabFormat();
  const allSeries = useLabSeries();
  const series = allSeries.find((candidate) => candidate.key === key);
  const newestFirst = useMemo(() => [...(series?.readings ?? [])].reverse(), [series]);
  const isHistoryLoaded = useIsHistoryLoaded(['lab_result']);
  if (!series || !isHistoryLoaded) return <MissingLabScreen subject="series" />;

  const { analyte } = series;
  const separateUnits = allSeries
    .filter((other) => other !== series && getAnalyteKey(other.analyte) === getAnalyteKey(analyte))
    .map((other) => other.unit);

  return (
    <SubScreen
      isScrollable={false}
      title={formatAnalyte(analyte)}
      profileName={displayName}
      headerRight={
        <AddChip
          label={t('common:add')}
          aria-label={t('add')}
          onPress={() => openLabForm({ analyte })}
        />
      }
    >
      <FlatList
        data={newestFirst}
        keyExtractor={(reading) => reading.result.id}
        ListHeaderComponent={<LabSeriesHeader series={series} separateUnits={separateUnits} />}
        renderItem={({ item }) => <LabResultRow reading={item} />}
      />
    </SubScreen>
  );
}
