import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, SectionHeader, SegmentedControl } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { LabSeries } from '@/domain/labs/labSeries';
import { getDaysBetween } from '@/utils/dates';

import { LabOverview } from './LabOverview';

const PERIODS = ['quarter', 'year', 'all'] as const;
/** Counted back from the latest result, so no period is empty. */
const PERIOD_DAY_COUNTS = { quarter: 92, year: 366, all: Infinity };

interface LabSeriesHeaderProps {
  series: LabSeries;
  /** The units of the same analyte's other series. */
  separateUnits: readonly string[];
}

export function LabSeriesHeader({ series, separateUnits }: LabSeriesHeaderProps): ReactElement {
  const { t } = useTranslation('labs');
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('all');
  const { readings, latest, unit } = series;
  const periodReadings = useMemo(
    () =>
      readings.filter(({ date }) => getDaysBetween(date, latest.date) <= PERIOD_DAY_COUNTS[period]),
    [readings, latest, period],
  );
  const spanDayCount = getDaysBetween((readings[0] ?? latest).date, latest.date);

  return (
    <Column style={{ padding: SPACING.md, paddingBottom: SPACING.sm }}>
      {spanDayCount > PERIOD_DAY_COUNTS.quarter && (
        <SegmentedControl
          label={t('periods.label')}
          options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={period}
          onChange={(value) => setPeriod(value)}
        />
      )}
      <LabOverview readings={periodReadings} />
      {separateUnits.length > 0 && (
        <Banner message={t('series.separateUnits', { units: separateUnits.join(', '), unit })} />
      )}
      <SectionHeader title={t('resultCount', { count: readings.length })} />
    </Column>
  );
}
