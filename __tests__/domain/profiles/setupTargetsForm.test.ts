import { DISORDERS } from '@/constants/disorders';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import {
  createSetupTargetsSchema,
  createSetupTargetsValues,
} from '@/domain/profiles/setupTargetsForm';

const TODAY = '2026-06-15';
const ADULT_BIRTH_DATE = '2008-06-15';

function parseTargets(disorder, amounts, { subtype = null, ...overrides } = {}) {
  const patient = { disorder, subtype, birthDate: ADULT_BIRTH_DATE };
  const values = createSetupTargetsValues(patient, TODAY);
  return createSetupTargetsSchema(patient, TODAY, '.').safeParse({
    ...values,
    ...overrides,
    amounts: { ...values.amounts, ...amounts },
  });
}

function listInvalidFields(result) {
  return result.error.issues.map((issue) => issue.path.at(-1));
}

test.each(DISORDERS)('no amount or formula answer is prefilled for %s', (disorder) => {
  const values = createSetupTargetsValues({ disorder, birthDate: ADULT_BIRTH_DATE }, TODAY);
  expect(Object.values(values.amounts).join('')).toBe('');
  expect(values.includesFormula).toBeNull();
});

test.each([
  ['PKU', '2008-06-15', 'limit'],
  ['PKU', '2008-06-16', 'goal'],
  ['HCU', '1980-01-01', 'limit'],
  ['TYR', '1980-01-01', 'limit'],
  ['MSUD', '1980-01-01', 'goal'],
  ['OA', '1980-01-01', 'goal'],
  ['UCD', '1980-01-01', 'goal'],
])('calories for %s, born %s, start as a %s', (disorder, birthDate, expected) => {
  expect(createSetupTargetsValues({ disorder, birthDate }, TODAY).calorieKind).toBe(expected);
});

test.each([
  ['PKU', ['phe']],
  ['TYR', ['phe_tyr']],
  ['HCU', ['met']],
  ['MSUD', ['leu']],
  ['OA', ['protein', 'includesFormula']],
  ['UCD', ['protein', 'includesFormula']],
])('a blank form for %s requires %j', (disorder, expected) => {
  expect(listInvalidFields(parseTargets(disorder, {}))).toEqual(expected);
});

test.each([
  ['PKU', null, ['phe', 'protein']],
  ['TYR', null, ['phe_tyr', 'phe', 'tyr', 'protein']],
  ['HCU', null, ['met', 'protein']],
  ['MSUD', null, ['leu', 'protein', 'ile', 'val']],
  ['OA', 'ga1', ['protein', 'lys', 'trp']],
  ['OA', 'mma', ['protein', 'met', 'ile', 'val', 'thr']],
  ['OA', null, ['protein', 'leu', 'met', 'ile', 'lys', 'val', 'thr', 'trp']],
  ['UCD', null, ['protein']],
])('%s of subtype %s saves only the limits %j', (disorder, subtype, limits) => {
  const amounts = Object.fromEntries(TARGET_NUTRIENTS.map((nutrient) => [nutrient, '10']));
  const { data } = parseTargets(disorder, amounts, { subtype, includesFormula: false });
  expect(data.targets.map(({ nutrient }) => nutrient)).toEqual([
    ...limits,
    'kcal',
    'formula_protein',
  ]);
});

test.each([
  ['PKU', 'protein'],
  ['TYR', 'tyr'],
  ['TYR', 'phe_tyr'],
  ['OA', 'lys'],
])('%s needs no limit but %s', (disorder, nutrient) => {
  expect(parseTargets(disorder, { [nutrient]: '6' }).data.targets).toMatchObject([{ nutrient }]);
});

test.each([
  ['phe', '50', '6', 300, 50],
  ['protein', '1', '5½', 5.5, 1000],
])(
  'exchanges of %s, size %s, count %s are a limit of %d',
  (nutrient, size, count, dailyLimit, milligrams) => {
    const exchanges = {
      usesExchanges: true,
      exchangeNutrient: nutrient,
      exchangeSize: size,
      exchangeCount: count,
    };
    expect(parseTargets('PKU', { [nutrient]: 'hidden' }, exchanges).data).toMatchObject({
      targets: [{ nutrient, dailyLimit }],
      exchangeUnit: { nutrient, milligrams },
    });
  },
);

test('exchanges need a size and a count', () => {
  const result = parseTargets('PKU', {}, { usesExchanges: true });
  expect(listInvalidFields(result)).toEqual(['exchangeSize', 'exchangeCount']);
});

test('a limit of 0 is saved as an initial target, and blank amounts are not', () => {
  expect(parseTargets('PKU', { phe: '0' }).data.targets).toMatchObject([
    { nutrient: 'phe', dailyLimit: 0, kind: 'limit', effectiveFrom: TODAY, isInitial: true },
  ]);
});

test('only the protein target includes formula', () => {
  const {
    data: { targets },
  } = parseTargets('UCD', { protein: '12,5', formula_protein: '5' }, { includesFormula: true });
  expect(targets).toMatchObject([
    { nutrient: 'protein', dailyLimit: 12.5, kind: 'limit', includesFormula: true },
    { nutrient: 'formula_protein', dailyLimit: 5, kind: 'goal', includesFormula: false },
  ]);
});

test.each(['1,5,2', '12abc', '-3', '7000'])('the protein amount "%s" is refused', (protein) => {
  expect(listInvalidFields(parseTargets('PKU', { phe: '300', protein }))).toEqual(['protein']);
});
