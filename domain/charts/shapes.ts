import type { ChartTone, Rectangle } from './chartTypes';

const MAX_BAR_RADIUS = 5;
const MIN_ROUNDED_BAR_WIDTH = 2;
const MARKER_SIZE = 3;
/** A triangle needs a larger radius than a dot to look equally heavy. */
const TRIANGLE_SCALE = 1.7;

/** Two decimals are finer than a pixel, and keep path data short. */
function roundCoordinate(coordinate: number): number {
  return Math.round(coordinate * 100) / 100;
}

function formatPosition(x: number, y: number): string {
  return `${roundCoordinate(x)},${roundCoordinate(y)}`;
}

export function createHorizontalPath(fromX: number, toX: number, y: number): string {
  return `M${formatPosition(fromX, y)}H${roundCoordinate(toX)}`;
}

/** A hairline with a diamond on top. */
export function createMarkerPath(x: number, top: number, bottom: number): string {
  const size = MARKER_SIZE;
  const diamond = `l${size},${-size}l${-size},${-size}l${-size},${size}Z`;
  return `M${formatPosition(x, bottom)}V${roundCoordinate(top)}M${formatPosition(x, top)}${diamond}`;
}

/** A bar with rounded top corners, unless it is too narrow to show them. */
export function createBarPath({ x, y, width, height }: Rectangle): string {
  if (width < MIN_ROUNDED_BAR_WIDTH) {
    return `M${formatPosition(x, y + height)}V${roundCoordinate(y)}h${roundCoordinate(width)}V${roundCoordinate(y + height)}Z`;
  }
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, height);
  const right = x + width;
  return (
    `M${formatPosition(x, y + height)}V${roundCoordinate(y + radius)}` +
    `Q${formatPosition(x, y)} ${formatPosition(x + radius, y)}H${roundCoordinate(right - radius)}` +
    `Q${formatPosition(right, y)} ${formatPosition(right, y + radius)}` +
    `V${roundCoordinate(y + height)}Z`
  );
}

/** A triangle that points up for `above` and down for `below` and `short`, else a dot. */
export function createMarkPath(tone: ChartTone, x: number, y: number, radius: number): string {
  if (tone !== 'above' && tone !== 'below' && tone !== 'short') {
    const arc = `A${formatPosition(radius, radius)} 0 1 0 `;
    const start = formatPosition(x - radius, y);
    return `M${start}${arc}${formatPosition(x + radius, y)}${arc}${start}Z`;
  }

  const size = radius * TRIANGLE_SCALE;
  const direction = tone === 'above' ? -1 : 1;
  const baseY = y - direction * size * 0.7;
  return (
    `M${formatPosition(x, y + direction * size)}` +
    `L${formatPosition(x + size, baseY)}L${formatPosition(x - size, baseY)}Z`
  );
}
