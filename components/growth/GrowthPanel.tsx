import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AddChip, Card, EmptyState } from '@/components/ui';
import { isChildOn } from '@/domain/growth/growthChart';
import { GROWTH_KINDS } from '@/domain/growth/growthTypes';
import { listMeasurements } from '@/domain/growth/measurements';
import { useRecords } from '@/hooks/useRecords';

import { GrowthChartCard } from './GrowthChartCard';
import { openGrowthForm } from './growthRoutes';
import { GrowthRow } from './GrowthRow';
import { PerKgCard } from './PerKgCard';
import { SexCard } from './SexCard';
import { useGrowthSubject } from './useGrowthSubject';

/** The Growth section of the Health tab. Its cards are siblings, spaced by the parent. */
export function GrowthPanel(): ReactElement {
  const { t } = useTranslation(['growth', 'common']);
  const { birthDate, sex } = useGrowthSubject();
  const measurements = useRecords('growth_measurement');
  const seriesList = useMemo(
    () =>
      GROWTH_KINDS.map((kind) => listMeasurements(measurements, kind)).filter(
        (series) => series.length > 0,
      ),
    [measurements],
  );
  const [leadingSeries] = seriesList;
  const latestMeasurements = seriesList.flatMap((series) => series.slice(-1));
  const hasCurves = latestMeasurements.some(({ measuredOn }) => isChildOn(birthDate, measuredOn));

  if (!leadingSeries) {
    return (
      <Card>
        <EmptyState
          icon="scale-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: 'add', onPress: () => openGrowthForm() }}
        />
      </Card>
    );
  }

  return (
    <>
      <GrowthChartCard
        measurements={leadingSeries}
        action={
          <AddChip label={t('common:add')} aria-label={t('add')} onPress={() => openGrowthForm()} />
        }
      />
      {hasCurves && sex === null && <SexCard />}
      <PerKgCard />
      <Card isFlush>
        {latestMeasurements.map((latest, index) => (
          <GrowthRow key={latest.kind} latest={latest} hasDivider={index > 0} />
        ))}
      </Card>
      {sex !== null && <SexCard />}
    </>
  );
}
