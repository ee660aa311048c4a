import fc from 'fast-check';

import { sumAmounts, ZERO_AMOUNT } from '@/domain/nutrition/amounts';
import { alignToExchanges } from '@/domain/nutrition/exchanges';
import { createNutrientFormatter } from '@/domain/nutrition/nutrientFormatter';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

function createValueFormatter(nutrient, milligrams) {
  const { formatValue } = createNutrientFormatter(
    createFormatter(US_FORMAT_SETTINGS),
    i18n.getFixedT('en', 'nutrition'),
    [{ nutrient, milligrams }],
  );
  return (amount) => formatValue(nutrient, amount);
}

test('302 mg does not read as the 6 exchanges of a 300 mg limit', () => {
  expect([302, 300].map(createValueFormatter('phe', 50))).toEqual(['6.04', '6']);
});

test('an exchange of protein is in grams', () => {
  expect(createValueFormatter('protein', 1000)(2.5)).toBe('2.5');
});

test('the shown rows add up to the shown total, for any size', () => {
  const values = fc.array(fc.nat(400), { maxLength: 12 });
  fc.assert(
    fc.property(values, fc.integer({ min: 5, max: 100 }), (milligramValues, size) => {
      const formatValue = createValueFormatter('phe', size);
      const toScaledInteger = (amount) => Math.round(Number(formatValue(amount)) * 100);
      const amounts = milligramValues.map((value) => ({ ...ZERO_AMOUNT, value }));
      const rows = alignToExchanges(amounts, size).map(toScaledInteger);
      expect(rows.reduce((sum, row) => sum + row, 0)).toBe(toScaledInteger(sumAmounts(amounts)));
    }),
    { seed: 1 },
  );
});
