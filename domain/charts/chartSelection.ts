import type { LocalDate } from '@/types/dates';

import type { ChartData, ChartGeometry } from './chartTypes';

export interface ChartSelection {
  date: LocalDate;
  /** An index into `ChartData.points`, or null for a date without a point. */
  pointIndex: number | null;
}

/** Selects the point at `preferredIndex` if it is on `date`, else the date's last point. */
export function selectDate(
  data: ChartData,
  date: LocalDate,
  preferredIndex: number | null = null,
): ChartSelection {
  if (data.points[preferredIndex ?? -1]?.date === date) return { date, pointIndex: preferredIndex };
  const index = data.points.map((point) => point.date).lastIndexOf(date);
  return { date, pointIndex: index === -1 ? null : index };
}

/**
 * The whole chart is the touch target: a touch selects the day under it, or in a `samples` chart
 * the nearest sample. `y` only decides between samples of one date.
 */
export function selectPosition(
  data: ChartData,
  geometry: ChartGeometry,
  position: { x: number; y: number },
): ChartSelection {
  const [nearest] = geometry.points
    .map(({ point, x, y }, pointIndex) => ({
      selection: { date: point.date, pointIndex },
      xDistance: Math.abs(x - position.x),
      yDistance: Math.abs(y - position.y),
    }))
    .sort((left, right) => left.xDistance - right.xDistance || left.yDistance - right.yDistance);

  return data.kind === 'samples' && nearest
    ? nearest.selection
    : selectDate(data, geometry.getDateAt(position.x));
}

/** The next or previous point, for screen readers. Null when there is none in that direction. */
export function selectAdjacentPoint(
  { points }: ChartData,
  selection: ChartSelection | null,
  step: 1 | -1,
): ChartSelection | null {
  function getAdjacentIndex(): number {
    if (!selection) return step === 1 ? 0 : points.length - 1;
    if (selection.pointIndex !== null) return selection.pointIndex + step;
    const earlierCount = points.filter((point) => point.date < selection.date).length;
    return step === 1 ? earlierCount : earlierCount - 1;
  }

  const pointIndex = getAdjacentIndex();
  const point = points[pointIndex];
  return point ? { date: point.date, pointIndex } : null;
}
