import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { MissingRecordScreen, SubScreen } from '@/components/navigation';
import { AddChip, Column, ListRow, SectionHeader, SwipeableRow } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { GROWTH_KINDS } from '@/domain/growth/growthTypes';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useGrowthFormat } from '@/hooks/useGrowthFormat';
import { useActiveProfile } from '@/hooks/useProfiles';
import type { GrowthMeasurement } from '@/types/records';

import { GrowthChartCard } from './GrowthChartCard';
import { openGrowthForm } from './growthRoutes';
import { useMeasurementCaption } from './useMeasurementCaption';
import { useMeasurements } from './useMeasurements';

function MeasurementRow({ measurement }: { measurement: GrowthMeasurement }): ReactElement {
  const { t } = useTranslation('growth');
  const title = useGrowthFormat().formatMeasurement(measurement);
  const caption = useMeasurementCaption()(measurement);
  const deleteMeasurement = useDeleteWithUndo('growth_measurement', t('deleted'));
  return (
    <SwipeableRow
      actionLabel={t('deleteNamed', { measurement: title, caption })}
      onAction={() => deleteMeasurement(measurement)}
    >
      <ListRow
        hasChevron
        hasDivider
        title={title}
        subtitle={caption}
        onPress={() => openGrowthForm({ id: measurement.id })}
      />
    </SwipeableRow>
  );
}

export function GrowthSeriesScreen(): ReactElement {
  const { t } = useTranslation(['growth', 'common']);
  const params = useLocalSearchParams<{ kind?: string }>();
  const kind = GROWTH_KINDS.find((item) => item === params.kind) ?? 'weight';
  const { displayName, birthDate } = useActiveProfile();
  const { formatKind } = useGrowthFormat();
  const measurements = useMeasurements(kind);
  const newestFirst = useMemo(() => [...measurements].reverse(), [measurements]);
  const [latest] = newestFirst;
  if (!latest) {
    return (
      <MissingRecordScreen
        screenTitle={t(`kinds.${kind}`)}
        icon="scale-outline"
        title={t('noneLeft')}
      />
    );
  }

  return (
    <SubScreen
      isScrollable={false}
      title={formatKind(kind, birthDate, latest.measuredOn)}
      profileName={displayName}
      headerRight={
        <AddChip label={t('common:add')} aria-label={t('add')} onPress={() => openGrowthForm()} />
      }
    >
      <FlatList
        data={newestFirst}
        keyExtractor={(measurement) => measurement.id}
        ListHeaderComponent={
          <Column style={{ padding: SPACING.md, paddingBottom: SPACING.sm }}>
            <GrowthChartCard measurements={measurements} />
            <SectionHeader title={t('count', { count: measurements.length })} />
          </Column>
        }
        renderItem={({ item }) => <MeasurementRow measurement={item} />}
      />
    </SubScreen>
  );
}
