import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TabScreen } from '@/components/navigation';
import { HistoryLoadingState, SegmentedControl } from '@/components/ui';
import { getTrendSpan, TREND_DAY_COUNTS, type TrendDayCount } from '@/domain/trends/trends';
import { useToday } from '@/hooks/useToday';
import type { LocalDate } from '@/types/dates';

import { SELECTED_DAY_BAR_HEIGHT, SelectedDayBar } from './SelectedDayBar';
import { TrendCards } from './TrendCards';
import { useTrends } from './useTrends';

export function TrendsScreen(): ReactElement {
  const { t } = useTranslation('trends');
  const today = useToday();
  const [dayCount, setDayCount] = useState<TrendDayCount>(30);
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const span = useMemo(() => getTrendSpan(today, dayCount), [today, dayCount]);
  const trends = useTrends(span);
  const selectedDate = touchedDate !== null && touchedDate >= span.from ? touchedDate : null;

  return (
    <View style={styles.screen}>
      <TabScreen title={t('title')}>
        <SegmentedControl
          role="tab"
          label={t('period')}
          options={TREND_DAY_COUNTS.map((count) => ({
            value: count,
            label: t(`periods.${count}`),
          }))}
          value={dayCount}
          onChange={(value) => setDayCount(value)}
        />
        {trends ? (
          <TrendCards trends={trends} selectedDate={selectedDate} onSelectDate={setTouchedDate} />
        ) : (
          <HistoryLoadingState />
        )}
        {selectedDate && <View style={styles.barClearance} />}
      </TabScreen>
      {selectedDate && <SelectedDayBar date={selectedDate} span={span} onChange={setTouchedDate} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  barClearance: { height: SELECTED_DAY_BAR_HEIGHT },
});
