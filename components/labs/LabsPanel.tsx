import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  HistoryLoadingState,
  SectionHeader,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { LabSeries } from '@/domain/labs/labSeries';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { BloodSpotCard } from './BloodSpotCard';
import { LabOverview } from './LabOverview';
import { openLabForm, openLabSeries } from './labRoutes';
import { LabRow } from './LabRow';
import { PendingSampleList } from './PendingSampleList';
import { RatioCard } from './RatioCard';
import { useLabFormat } from './useLabFormat';
import { useLabSeries } from './useLabSeries';
import { usePheTyrRatios } from './usePheTyrRatios';
import { useDateFormat } from '@/hooks/useDateFormat';

const RECENT_RESULT_COUNT = 12;

function PrincipalSeries({ series }: { series: LabSeries }): ReactElement {
  const { t } = useTranslation('labs');
  const recentReadings = useMemo(() => series.readings.slice(-RECENT_RESULT_COUNT), [series]);
  return (
    <LabOverview
      readings={recentReadings}
      footer={
        <Button
          variant="text"
          size="small"
          label={t('allResults', { count: series.readings.length })}
          onPress={() => openLabSeries(series.key)}
          style={{ marginTop: -SPACING.sm, marginBottom: -SPACING.ms }}
        />
      }
    />
  );
}

function SeriesCard({ series: { key, analyte, latest } }: { series: LabSeries }): ReactElement {
  const { formatAnalyte, formatMeasurement } = useLabFormat();
  const formatSampleDate = useDateFormat();
  return (
    <Card isFlush>
      <LabRow
        title={<Text variant="heading">{formatAnalyte(analyte)}</Text>}
        subtitle={`${formatMeasurement(latest)} · ${formatSampleDate(latest.date)}`}
        status={latest.status}
        onPress={() => openLabSeries(key)}
      />
    </Card>
  );
}

function Results(): ReactElement {
  const { t } = useTranslation('labs');
  const [principalSeries, ...otherSeries] = useLabSeries();
  const ratios = usePheTyrRatios();
  const recentRatios = useMemo(() => ratios.slice(-RECENT_RESULT_COUNT), [ratios]);

  if (!principalSeries) {
    return (
      <>
        <Card>
          <EmptyState
            icon="flask-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('add'), icon: 'add', onPress: () => openLabForm() }}
          />
        </Card>
        <BloodSpotCard />
      </>
    );
  }

  return (
    <>
      <PrincipalSeries series={principalSeries} />
      <Button variant="tinted" icon="add" label={t('add')} onPress={() => openLabForm()} />
      <BloodSpotCard />
      {otherSeries.length > 0 && <SectionHeader title={t('otherResults')} />}
      {otherSeries.map((series) => (
        <SeriesCard key={series.key} series={series} />
      ))}
      <RatioCard ratios={recentRatios} />
    </>
  );
}

/** The Labs section of the Health tab. Its cards are siblings, spaced by the parent. */
export function LabsPanel(): ReactElement {
  if (!useIsHistoryLoaded(['lab_result'])) return <HistoryLoadingState />;
  return (
    <>
      <PendingSampleList />
      <Results />
    </>
  );
}
