import { formatDuration } from '@/domain/duration';
import { i18n } from '@/locales/i18n';

test.each([
  [25, '25 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
])('%d minutes reads "%s"', (minuteCount, expected) => {
  expect(formatDuration(minuteCount, i18n.getFixedT(null, 'common'))).toBe(expected);
});
