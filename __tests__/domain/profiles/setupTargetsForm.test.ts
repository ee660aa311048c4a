import { DISORDERS } from '@/constants/disorders';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import {
  createSetupTargetsSchema,
  createSetupTargetsValues,
} from '@/domain/profiles/setupTargetsForm';

const TODAY = '2026-06-15';
const ADULT_BIRTH_DATE = '2008-06-15';

function parseTargets(disorder, amounts, overrides = {}) {
  const patient = { disorder, birthDate: ADULT_BIRTH_DATE };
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
  ['TYR', ['phe']],
  ['HCU', ['met']],
  ['MSUD', ['leu']],
  ['OA', ['protein', 'includesFormula']],
  ['UCD', ['protein', 'includesFormula']],
])('a blank form for %s requires %j', (disorder, expected) => {
  expect(listInvalidFields(parseTargets(disorder, {}))).toEqual(expected);
});

test.each([
  ['PKU', ['phe']],
  ['TYR', ['phe']],
  ['HCU', ['met']],
  ['MSUD', ['leu', 'ile', 'val']],
  ['OA', ['phe', 'tyr', 'leu', 'met', 'ile', 'lys', 'val', 'thr', 'trp']],
  ['UCD', []],
])('%s saves only the amino acids %j', (disorder, aminoAcids) => {
  const amounts = Object.fromEntries(TARGET_NUTRIENTS.map((nutrient) => [nutrient, '10']));
  const { data } = parseTargets(disorder, amounts, { includesFormula: false });
  expect(data.map((target) => target.nutrient)).toEqual([
    ...aminoAcids,
    'protein',
    'kcal',
    'formula_protein',
  ]);
});

test('a limit of 0 is saved, and blank amounts are not', () => {
  expect(parseTargets('PKU', { phe: '0' }).data).toEqual([
    { nutrient: 'phe', dailyLimit: 0, kind: 'limit', includesFormula: false, effectiveFrom: TODAY },
  ]);
});

test('only the protein target includes formula', () => {
  const { data } = parseTargets(
    'UCD',
    { protein: '12,5', formula_protein: '5' },
    { includesFormula: true },
  );
  expect(data).toMatchObject([
    { nutrient: 'protein', dailyLimit: 12.5, kind: 'limit', includesFormula: true },
    { nutrient: 'formula_protein', dailyLimit: 5, kind: 'goal', includesFormula: false },
  ]);
});

test.each(['1,5,2', '12abc', '-3', '7000'])('the protein amount "%s" is refused', (protein) => {
  expect(listInvalidFields(parseTargets('PKU', { phe: '300', protein }))).toEqual(['protein']);
});
