import { createTickFormatter } from '@/domain/charts/tickFormatter';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

test.each([
  [[0, 5000, 9000], '0 5,000 9,000'],
  [[0, 5000, 10_000], '0 5k 10k'],
  [[0, 1_500_000], '0 1.5M'],
  [[0.05, 5.95, 250 / 15], '0.05 5.95 16.7'],
])('ticks %j read "%s"', (values, expectedLabels) => {
  const ticks = values.map((value) => ({ value, y: 0 }));
  const formatTick = createTickFormatter(ticks, createFormatter(US_FORMAT_SETTINGS));

  expect(values.map(formatTick).join(' ')).toBe(expectedLabels);
});
