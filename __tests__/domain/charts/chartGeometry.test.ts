import fc from 'fast-check';

import { createChartGeometry } from '@/domain/charts/chartGeometry';
import { selectAdjacentPoint, selectDate, selectPosition } from '@/domain/charts/chartSelection';
import { addDays, listDates } from '@/utils/dates';

const FRAME = { width: 320, height: 180, labelSize: 11 };
const WEEK = { from: '2027-03-08', to: '2027-03-14' };

function createPoint(date, value, tone = 'neutral') {
  return { date, value, tone, isPartial: false };
}

function createGeometry(data, frame = FRAME) {
  return createChartGeometry({ kind: 'dailyBars', points: [], ...WEEK, ...data }, frame);
}

function listPathYs(path) {
  return [...path.matchAll(/,([\d.]+)/g)].map((match) => Number(match[1]));
}

function countSubpaths(path) {
  return path.split('M').length - 1;
}

describe('time axis', () => {
  test('spaces samples by the time between them', () => {
    const points = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => createPoint(date, 1));
    const data = { kind: 'samples', from: '2027-01-01', to: '2027-01-11', points };
    const [first, second, third] = createGeometry(data).points;

    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(9);
  });

  test('puts a date at the same x in every kind of chart', () => {
    const xs = [
      ['dailyBars', 12_000],
      ['dailyLine', 3],
      ['samples', 420],
    ].map(
      ([kind, value]) =>
        createGeometry({ kind, points: [createPoint('2027-03-10', value)] }).points[0].x,
    );

    expect(new Set(xs).size).toBe(1);
  });

  test('labels every day of a week by its weekday', () => {
    const { dateTicks, dateStyle } = createGeometry({});

    expect(dateStyle).toBe('weekday');
    expect(dateTicks.map((tick) => tick.date)).toEqual(listDates(WEEK.from, WEEK.to));
  });

  test('labels a span of years by month', () => {
    expect(createGeometry({ from: '2024-01-01' }).dateStyle).toBe('month');
  });

  test('labels the last date and no date twice, for any span and width', () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.integer({ min: 200, max: 900 }), (dayCount, width) => {
        const data = { kind: 'samples', from: addDays(WEEK.to, -dayCount) };
        const dates = createGeometry(data, { ...FRAME, width }).dateTicks.map((tick) => tick.date);

        expect(dates.at(-1)).toBe(WEEK.to);
        expect(new Set(dates).size).toBe(dates.length);
      }),
      { seed: 1 },
    );
  });
});

describe('value axis', () => {
  test('labels the bounds of the range', () => {
    const { valueTicks } = createGeometry({
      kind: 'samples',
      points: [createPoint('2027-03-10', 420)],
      ranges: [{ ...WEEK, low: 120, high: 360 }],
    });

    expect(valueTicks.map((tick) => tick.value)).toEqual(expect.arrayContaining([0, 120, 360]));
  });

  test('keeps every point and the target inside the plot', () => {
    const value = fc
      .double({ min: 0, max: 1e7, noNaN: true })
      .map((v) => Math.round(v * 1e3) / 1e3);
    fc.assert(
      fc.property(value, value, fc.constantFrom('fromZero', 'fitted'), (point, limit, axis) => {
        const { plot, points, valueTicks } = createGeometry({
          kind: 'dailyLine',
          valueAxis: axis,
          points: [createPoint('2027-03-10', point)],
          targets: [{ ...WEEK, value: limit }],
        });

        for (const y of [points[0].y, valueTicks.find((tick) => tick.value === limit).y]) {
          expect(y).toBeGreaterThanOrEqual(plot.y);
          expect(y).toBeLessThanOrEqual(plot.y + plot.height);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('range band', () => {
  const points = [createPoint('2027-03-10', 130, 'above'), createPoint('2027-03-12', 60)];

  test('with only an upper bound fills down to the baseline and draws that bound', () => {
    const ranges = [{ ...WEEK, low: null, high: 100 }];
    const geometry = createGeometry({ kind: 'samples', points, ranges });
    const [band] = geometry.bands;

    expect(band.y + band.height).toBeCloseTo(geometry.plot.y + geometry.plot.height);
    expect(listPathYs(geometry.bandEdgePath)).toEqual([expect.closeTo(band.y, 1)]);
    expect(geometry.points.map((point) => point.y < band.y)).toEqual([true, false]);
  });

  test('with only a lower bound fills up to the top', () => {
    const ranges = [{ ...WEEK, low: 100, high: null }];
    const { bands, plot } = createGeometry({ kind: 'samples', points, ranges });

    expect(bands[0].y).toBe(plot.y);
  });
});

describe('target line', () => {
  const firstTarget = { from: '2027-03-08', to: '2027-03-09', value: 300 };

  test('steps between the last day of one target and the first of the next', () => {
    const geometry = createGeometry({
      targets: [firstTarget, { from: '2027-03-10', to: '2027-03-14', value: 250 }],
    });
    const positions = geometry.targetPath
      .slice(1)
      .split('L')
      .map((position) => position.split(',').map(Number));
    const stepX = (geometry.getDateX('2027-03-09') + geometry.getDateX('2027-03-10')) / 2;

    expect([positions[1][0], positions[2][0]]).toEqual([
      expect.closeTo(stepX, 1),
      expect.closeTo(stepX, 1),
    ]);
    expect(positions[2][1]).toBeGreaterThan(positions[1][1]);
  });

  test('is interrupted while no target is in force', () => {
    const targets = [firstTarget, { from: '2027-03-13', to: '2027-03-14', value: 250 }];

    expect(countSubpaths(createGeometry({ targets }).targetPath)).toBe(2);
  });
});

describe('gaps', () => {
  const points = ['08', '09', '11', '12'].map((day) => createPoint(`2027-03-${day}`, 3));

  test('a day without a bar gets a dash', () => {
    expect(countSubpaths(createGeometry({ points }).gapPath)).toBe(3);
  });

  test('a logged zero has a visible bar', () => {
    const { plot, points: bars } = createGeometry({ points: [createPoint('2027-03-08', 0)] });

    expect(bars[0].y).toBeLessThan(plot.y + plot.height);
  });

  test.each([
    ['dailyLine', 2],
    ['samples', 1],
  ])('a %s chart with a missing day has %i line segments', (kind, expectedCount) => {
    expect(countSubpaths(createGeometry({ kind, points }).linePath)).toBe(expectedCount);
  });
});

describe('marks', () => {
  function getMark(kind, tone) {
    return createGeometry({ kind, points: [createPoint('2027-03-10', 5, tone)] }).points[0];
  }

  test('a value above its range is a triangle that points up', () => {
    const [tipY, baseY] = listPathYs(getMark('samples', 'above').markPath);

    expect(tipY).toBeLessThan(baseY);
  });

  test('a value below its range is a triangle that points down', () => {
    const [tipY, baseY] = listPathYs(getMark('samples', 'below').markPath);

    expect(tipY).toBeGreaterThan(baseY);
  });

  test('only a bar above its limit has a mark', () => {
    expect(getMark('dailyBars', 'near').markPath).toBeNull();
    expect(getMark('dailyBars', 'above').markPath).not.toBeNull();
  });
});

describe('selection', () => {
  test('each of 90 narrow bars is selected by a touch anywhere in its column', () => {
    const dates = listDates('2027-01-01', '2027-03-31');
    const points = dates.map((date) => createPoint(date, 1));
    const data = { kind: 'dailyBars', from: dates[0], to: dates.at(-1), points };
    const geometry = createGeometry(data);

    const selectedDates = geometry.points.map(
      ({ x }) => selectPosition(data, geometry, { x: x + geometry.dayWidth * 0.4, y: 0 }).date,
    );

    expect(selectedDates).toEqual(dates);
  });

  test('a touch on the axis labels selects the first day', () => {
    const data = { kind: 'dailyBars', ...WEEK, points: [] };

    expect(selectPosition(data, createGeometry(data), { x: 0, y: 0 })).toEqual({
      date: WEEK.from,
      pointIndex: null,
    });
  });

  test('height decides between samples of one date', () => {
    const points = [createPoint('2027-03-10', 200), createPoint('2027-03-10', 40)];
    const data = { kind: 'samples', ...WEEK, points };
    const geometry = createGeometry(data);

    expect(selectPosition(data, geometry, { x: 300, y: 0 }).pointIndex).toBe(0);
    expect(selectPosition(data, geometry, { x: 300, y: 180 }).pointIndex).toBe(1);
  });

  test.each([
    [null, 1, '2027-03-09'],
    [null, -1, '2027-03-12'],
    ['2027-03-09', 1, '2027-03-12'],
    ['2027-03-10', 1, '2027-03-12'],
    ['2027-03-10', -1, '2027-03-09'],
    ['2027-03-12', 1, undefined],
  ])('stepping from %s by %i selects %s', (date, step, expectedDate) => {
    const points = [createPoint('2027-03-09', 1), createPoint('2027-03-12', 2)];
    const data = { kind: 'dailyBars', ...WEEK, points };

    expect(selectAdjacentPoint(data, date && selectDate(data, date), step)?.date).toBe(
      expectedDate,
    );
  });
});
