import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { Card, Column, Figure } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { ChartData } from '@/domain/charts/chartTypes';
import type { PheTyrRatio } from '@/domain/labs/pheTyrRatio';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormat } from '@/hooks/useFormat';

const CHART_HEIGHT = 110;

/** `ratios` are oldest first. No range is drawn: the app has no sourced one. */
export function RatioCard({ ratios }: { ratios: readonly PheTyrRatio[] }): ReactElement | null {
  const { t } = useTranslation('labs');
  const { formatNumber } = useFormat();
  const formatDate = useDateFormat();
  const [touchedRatio, setTouchedRatio] = useState<PheTyrRatio>();
  const selected = ratios.find((ratio) => ratio === touchedRatio) ?? ratios.at(-1);
  const chart = useMemo((): ChartData | null => {
    const [first, last] = [ratios[0], ratios.at(-1)];
    if (!first || !last || first === last) return null;
    const points = ratios.map((ratio) => ({ ...ratio, tone: 'plain' as const, isPartial: false }));
    return { kind: 'samples', from: first.date, to: last.date, points };
  }, [ratios]);
  if (!selected) return null;

  const [value, date] = [formatNumber(selected.value), formatDate(selected.date)];
  return (
    <Card aria-label={t('ratio.title')}>
      <Column gap="none">
        <ChartHeader title={t('ratio.title')} />
        <Figure variant="figure" value={value} unit={date} />
      </Column>
      {chart && (
        <Chart
          data={chart}
          height={CHART_HEIGHT}
          edgeInset={SPACING.md}
          label={t('ratio.chart')}
          valueText={`${date}: ${value}`}
          selection={{ date: selected.date, pointIndex: ratios.indexOf(selected) }}
          onSelect={({ pointIndex }) => setTouchedRatio(ratios[pointIndex ?? -1])}
        />
      )}
    </Card>
  );
}
