import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chart } from '@/components/charts/Chart';
import { ChartHeader } from '@/components/charts/ChartHeader';
import { Card, Column, Figure, Row, Text } from '@/components/ui';
import { type ChartSelection, selectDate } from '@/domain/charts/chartSelection';
import type { ChartData, ChartLabels } from '@/domain/charts/chartTypes';
import { hasEnoughPoints } from '@/domain/trends/trends';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { LocalDate } from '@/types/dates';

import { TrendPrompt, type TrendPromptProps } from './TrendPrompt';

export const CHART_HEIGHTS = { large: 160, regular: 124 };

/** At the default text size. With less room, the second figure moves below the first. */
const MIN_FIGURE_WIDTH = 116;

/** The day that is selected on every chart at once. */
export interface DaySelectionProps {
  selectedDate: LocalDate | null;
  onSelectDate(date: LocalDate): void;
}

export interface Headline {
  value: string;
  unit?: string;
  /** Tells apart two figures that share a line. */
  caption?: string;
  /** Opposite the title: a string, or a badge whose words are repeated in `statusText`. */
  trailing?: ReactNode;
  statusText?: string;
  /** Mutes `value`, which says that there is no data. */
  isEmpty?: boolean;
}

export interface TrendCardContent {
  title: string;
  chart: ChartData;
  /** The figure of the whole period; null without any data. */
  summary: Headline | null;
  getDayHeadline(selection: ChartSelection): Headline;
  prompt: TrendPromptProps;
}

interface TrendCardProps extends DaySelectionProps, TrendCardContent {
  size?: keyof typeof CHART_HEIGHTS;
  labels?: ChartLabels;
  /** The figure of `upperChart`, shown before the card's own. */
  leadingHeadline?: Headline;
  /** Stacked on the card's chart, with the same time axis. */
  upperChart?: ReactNode;
  /** Below the chart. */
  children?: ReactNode;
}

function HeadlineFigure({ value, unit, isEmpty, caption }: Headline): ReactElement {
  const flexBasis = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Column gap="none" style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      <Figure variant="figure" value={value} unit={unit} color={isEmpty ? 'muted' : 'text'} />
      {caption ? (
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

export function TrendCard(props: TrendCardProps): ReactElement {
  const { title, chart, size = 'regular', selectedDate, onSelectDate, prompt, children } = props;
  const { labels, leadingHeadline, upperChart } = props;
  const { t } = useTranslation('trends');
  const formatDate = useDateFormat();
  // Tells apart the samples of one date, which the shared date cannot.
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const hasChart = hasEnoughPoints(chart);
  const selection =
    chart.points.length > 0 && selectedDate ? selectDate(chart, selectedDate, touchedIndex) : null;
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
        <Row align="flex-start" gap="ms" canWrap>
          {leadingHeadline && <HeadlineFigure {...leadingHeadline} />}
          {headline && (
            <HeadlineFigure {...headline} caption={leadingHeadline && t('intake.eaten')} />
          )}
        </Row>
      </Column>
      <Column gap="none">
        {upperChart}
        {hasChart && (
          <Chart
            data={chart}
            height={CHART_HEIGHTS[size]}
            labels={labels}
            stacking={upperChart ? 'lower' : undefined}
            label={t('chartLabel', { title })}
            valueText={valueText.filter(Boolean).join(', ')}
            selection={selection}
            onSelect={selectPoint}
          />
        )}
      </Column>
      {hasChart ? children : <TrendPrompt {...prompt} />}
    </Card>
  );
}
