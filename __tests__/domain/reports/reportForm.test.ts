import {
  createReportSchema,
  getDefaultReportValues,
  getReportSpan,
} from '@/domain/reports/reportForm';
import { createReportName } from '@/domain/reports/savedReports';

const TODAY = '2027-03-30';
const DEFAULTS = getDefaultReportValues(TODAY);

test('the default period is the 30 days that end today', () => {
  expect(getReportSpan(DEFAULTS, TODAY)).toEqual({ from: '2027-03-01', to: TODAY });
});

test.each([
  ['one day', { from: TODAY }, undefined],
  ['366 days', { from: '2026-03-30' }, undefined],
  ['367 days', { from: '2026-03-29' }, 'reports:errors.rangeTooLong'],
  ['an inverted range', { to: '2027-02-28' }, 'reports:errors.invertedRange'],
  ['a future day', { to: '2027-03-31' }, 'errors:futureDate'],
  ['a preset with invalid hidden dates', { period: 'week', to: '2020-01-01' }, undefined],
  ['no section', { sections: [] }, 'reports:errors.noSection'],
])('validates %s', (_, values, expected) => {
  const { error } = createReportSchema(TODAY).safeParse({
    ...DEFAULTS,
    period: 'custom',
    ...values,
  });
  expect(error?.issues[0].message).toBe(expected);
});

test('a second report of the same range gets its own file name', () => {
  const name = 'Mia-report-2027-03-01-2027-03-30';
  expect(createReportName(['Mia', 'report'], DEFAULTS, [{ name }])).toBe(`${name}-2`);
});
