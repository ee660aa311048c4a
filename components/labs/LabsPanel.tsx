import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddChip,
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

import { LabOverview } from './LabOverview';
import { openLabForm, openLabSeries } from './labRoutes';
import { LabRow } from './LabRow';
import { useLabFormat } from './useLabFormat';
import { useLabSeries } from './useLabSeries';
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

/** The Labs section of the Health tab. Its cards are siblings, spaced by the parent. */
export function LabsPanel(): ReactElement {
  const { t } = useTranslation('labs');
  const isHistoryLoaded = useIsHistoryLoaded();
  const [principalSeries, ...otherSeries] = useLabSeries();

  if (!isHistoryLoaded) return <HistoryLoadingState />;
  if (!principalSeries) {
    return (
      <Card>
        <EmptyState
          icon="flask-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: 'add', onPress: () => openLabForm() }}
        />
      </Card>
    );
  }

  return (
    <>
      <PrincipalSeries series={principalSeries} />
      {otherSeries.length > 0 ? (
        <SectionHeader
          title={t('otherResults')}
          trailing={<AddChip label={t('add')} onPress={() => openLabForm()} />}
        />
      ) : (
        <Button variant="tinted" icon="add" label={t('add')} onPress={() => openLabForm()} />
      )}
      {otherSeries.map((series) => (
        <SeriesCard key={series.key} series={series} />
      ))}
    </>
  );
}
