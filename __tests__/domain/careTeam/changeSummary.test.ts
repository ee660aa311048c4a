import { summarizeChange } from '@/domain/careTeam/changeSummary';

const date = '2026-03-02';

test.each([
  [
    'food_log',
    { snapshot: { name: 'Banana' }, grams: 50, localDate: date },
    { name: 'Banana', amount: { value: 50, unit: 'g' }, date },
  ],
  [
    'med_dose',
    { medicationName: 'Tyrosine', amount: 500, unit: 'mg', localDate: date },
    { name: 'Tyrosine', amount: { value: 500, unit: 'mg' }, date },
  ],
  [
    'lab_result',
    { value: 6, unit: 'mg/dL', collectedAt: date },
    { amount: { value: 6, unit: 'mg/dL' }, date },
  ],
  ['mood_entry', { score: 4, localDate: date }, { date }],
  ['custom_food', { name: 'Pancakes' }, { name: 'Pancakes' }],
  ['diagnosis', { label: 'Asthma' }, { name: 'Asthma' }],
  ['favorite_food', { foodId: '09040' }, {}],
])('a %s change is summarized', (entity, data, expectedSummary) => {
  expect(summarizeChange({ entity, data })).toEqual(expectedSummary);
});

test('a deletion has an empty summary', () => {
  expect(summarizeChange({ entity: 'food_log', data: null })).toEqual({});
});
