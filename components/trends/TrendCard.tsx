import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chart } from '@/components/charts/Chart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { Card, Column, Figure } from '@/components/ui';
import { type ChartSelection, selectDate } from '@/domain/charts/chartSelection';
import type { ChartData } from '@/domain/charts/chartTypes';
import { hasEnoughPoints } from '@/domain/trends/trends';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { LocalDate } from '@/types/dates';

import { TrendPrompt, type TrendPromptProps } from './TrendPrompt';

export const CHART_HEIGHTS = { large: 176, regular: 124 };

/** The day that is selected on every chart at once. */
export interface DaySelectionProps {
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
}

export interface Headline {
  value: string;
  unit?: string;
  /** Opposite the title: a string, or a badge whose words are repeated in `statusText`. */
  trailing?: ReactNode;
  statusText?: string;
  /** Mutes `value`, which says that there is no data. */
  isEmpty?: boolean;
}

interface TrendCardProps extends DaySelectionProps {
  title: string;
  chart: ChartData;
  size?: keyof typeof CHART_HEIGHTS;
  /** The figure of the whole period; null without any data. */
  summary: Headline | null;
  getDayHeadline(selection: ChartSelection): Headline;
  prompt: TrendPromptProps;
  /** Below the chart. */
  children?: ReactNode;
}

export function TrendCard(props: TrendCardProps): ReactElement {
  const { title, chart, size = 'regular', selectedDate, onSelectDate, prompt, children } = props;
  const { t } = useTranslation('trends');
  const formatDate = useDateFormat();
  // Tells apart the samples of one date, which the shared date cannot.
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const hasChart = hasEnoughPoints(chart);
  const selection = hasChart && selectedDate ? selectDate(chart, selectedDate, touchedIndex) : null;
  const headline = selection ? props.getDayHeadline(selection) : props.summary;
  const valueText = [
    selection && formatDate(selection.date, 'long'),
    [headline?.value, headline?.unit].filter(Boolean).join(' '),
    headline?.statusText,
  ];

  function selectPoint({ date, pointIndex }: ChartSelection): void {
    setTouchedIndex(pointIndex);
    onSelectDate(date);
  }

  return (
    <Card aria-label={title}>
      <Column gap="none">
        <ChartHeader title={title} trailing={headline?.trailing} />
        {headline && (
          <Figure
            variant="figure"
            value={headline.value}
            unit={headline.unit}
            color={headline.isEmpty ? 'muted' : 'text'}
          />
        )}
      </Column>
      {hasChart ? (
        <>
          <Chart
            data={chart}
            height={CHART_HEIGHTS[size]}
            label={t('chartLabel', { title })}
            valueText={valueText.filter(Boolean).join(', ')}
            selection={selection}
            onSelect={selectPoint}
          />
          {children}
        </>
      ) : (
        <TrendPrompt {...prompt} />
      )}
    </Card>
  );
}
