import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { COMPACT_MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/theme';
import { createChartGeometry } from '@/domain/charts/chartGeometry';
import {
  type ChartSelection,
  selectAdjacentPoint,
  selectPosition,
} from '@/domain/charts/chartSelection';
import type { ChartData, ChartLabels } from '@/domain/charts/chartTypes';

import { ChartAxes } from './ChartAxes';
import { ChartBands } from './ChartBands';
import { ChartCursor } from './ChartCursor';
import { ChartSeries } from './ChartSeries';

/** A drag must be this far horizontal before it takes the touch from the page's scroll view. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartProps {
  data: ChartData;
  height: number;
  edgeInset?: number;
  labels?: ChartLabels;
  /** Joins two charts with the same dates, which only the lower one labels. */
  stacking?: 'upper' | 'lower';
  /** The accessible name. */
  label: string;
  /** What a screen reader says for `selection`, or the headline without one. */
  valueText: string;
  selection: ChartSelection | null;
  onSelect(selection: ChartSelection): void;
}

/** Fills its parent's width. Screen readers step through the points as they would a slider. */
export function Chart(props: ChartProps): ReactElement {
  const { data, height, edgeInset, labels, stacking, label, valueText, selection, onSelect } =
    props;
  const { fontScale } = useWindowDimensions();
  const labelSize = TYPOGRAPHY.micro.fontSize * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const hasBars = data.kind === 'dailyBars';
  const [width, setWidth] = useState(0);
  const hasCaption = labels?.caption !== undefined;
  const hidesDates = stacking === 'upper';
  const geometry = useMemo(() => {
    const frame = { width, height, labelSize, edgeInset, hasCaption, hidesDates };
    return width > 0 ? createChartGeometry(data, frame) : null;
  }, [data, width, height, labelSize, edgeInset, hasCaption, hidesDates]);

  function selectTouchedValue(position: { x: number; y: number }): void {
    if (!geometry) return;
    const touched = selectPosition(data, geometry, position);
    if (touched.date === selection?.date && touched.pointIndex === selection.pointIndex) return;
    void selectionAsync();
    onSelect(touched);
  }

  function selectAdjacentValue(actionName: string): void {
    const adjacent = selectAdjacentPoint(data, selection, actionName === 'increment' ? 1 : -1);
    if (adjacent) onSelect(adjacent);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectTouchedValue),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(selectTouchedValue),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={data.points.length}
        aria-valuenow={(selection?.pointIndex ?? -1) + 1}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => selectAdjacentValue(event.nativeEvent.actionName)}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        {geometry && (
          <Svg width={width} height={height}>
            <ChartBands
              geometry={geometry}
              shadeEdges={{
                top: stacking === 'lower' ? 0 : geometry.plot.y,
                bottom: hidesDates ? height : geometry.plot.y + geometry.plot.height,
              }}
            />
            <ChartAxes geometry={geometry} labelSize={labelSize} labels={labels} />
            {selection && (
              <ChartCursor geometry={geometry} selection={selection} hasBars={hasBars} />
            )}
            <ChartSeries geometry={geometry} hasBars={hasBars} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
