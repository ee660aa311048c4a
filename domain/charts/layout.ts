import type { DateSpan } from '@/types/dates';

import type { ChartData, ChartFrame, Rectangle } from './chartTypes';
import { createTimeAxis, type TimeAxis } from './timeAxis';
import { createValueAxis, type ValueAxis } from './valueAxis';

/** As multiples of the label size. */
const MARGINS = { top: 1.2, right: 0.6, bottom: 2.2, left: 3.3 };
const CAPTION_MARGIN = 2.4;
const CURVE_LABEL_MARGIN = 2.8;
const UNLABELLED_MARGIN = 0.6;

export type Layout = TimeAxis & ValueAxis & { data: ChartData; plot: Rectangle };

function getPlot({ percentiles }: ChartData, frame: ChartFrame): Rectangle {
  const { width, height, labelSize } = frame;
  const top = frame.hasCaption ? CAPTION_MARGIN : MARGINS.top;
  const bottom = frame.hidesDates ? UNLABELLED_MARGIN : MARGINS.bottom;
  const right = percentiles?.length ? CURVE_LABEL_MARGIN : MARGINS.right;
  return {
    x: MARGINS.left * labelSize,
    y: top * labelSize,
    width: width - (MARGINS.left + right) * labelSize,
    height: height - (top + bottom) * labelSize,
  };
}

export function createLayout(data: ChartData, frame: ChartFrame): Layout {
  const plot = getPlot(data, frame);
  return {
    ...createTimeAxis(data, frame, plot),
    ...createValueAxis(data, frame, plot),
    data,
    plot,
  };
}

/** A span that reaches the end of the axis also covers the edge inset. */
export function getSpanEdges(span: DateSpan, layout: Layout): { left: number; right: number } {
  const { data, plot, dayWidth } = layout;
  return {
    left: span.from <= data.from ? plot.x : layout.getDateX(span.from) - dayWidth / 2,
    right: span.to >= data.to ? plot.x + plot.width : layout.getDateX(span.to) + dayWidth / 2,
  };
}
