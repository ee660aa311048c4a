import { createSourceFood } from '@/__tests__/support/sourceFoods';
import { fitEstimator } from '@/scripts/foodLibrary/estimator';
import { measureHoldOutError } from '@/scripts/foodLibrary/holdOut';

function createReportedFoods(usdaName, ratios, group = '0900') {
  return ratios.map((phe) => createSourceFood({ usdaName, group, aminoAcids: { phe } }));
}

const estimateRatio = fitEstimator(
  [
    ...createReportedFoods('Apples, raw', [20, 21, 22, 23, 24]),
    ...createReportedFoods('Pears, raw', [40]),
    ...createReportedFoods('Wheat, durum', [50, 50, 50], '2000'),
    ...createReportedFoods('Apples, with aspartame', [900]),
  ],
  'phe',
);

test('the estimate is the upper quartile of foods with the same leading word', () => {
  expect(estimateRatio({ usdaName: 'Apple juice', group: '0900' })).toBe(23);
});

test('one similar food is too few, so its group is used', () => {
  expect(estimateRatio({ usdaName: 'Pears, dried', group: '0900' })).toBe(23.75);
});

test('a group without reported values falls back to the library', () => {
  expect(estimateRatio({ usdaName: 'Salsa', group: '0600' })).toBe(50);
});

test('a held-out food is never predicted from a copy of its own analysis', () => {
  const foods = createReportedFoods('Apples', [20, 20, 20, 40, 40, 40]);

  const { allFoods } = measureHoldOutError(foods, 'phe', (training) =>
    fitEstimator(training, 'phe'),
  );

  expect(allFoods).toEqual({ foodCount: 6, medianErrorPercent: 75, underestimatedPercent: 50 });
});
