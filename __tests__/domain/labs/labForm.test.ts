import { createLabFormSchema, splitComparator } from '@/domain/labs/labForm';

const VALUES = {
  analyte: 'Phe',
  comparator: 'exact',
  value: '420',
  unit: 'umol/l',
  collectedAt: '2027-03-01',
  rangeLow: '120',
  rangeHigh: '360',
  note: '',
};

function parseForm(overrides) {
  const schema = createLabFormSchema({ today: '2027-03-01', decimalSeparator: '.' });
  return schema.safeParse({ ...VALUES, ...overrides });
}

test.each([
  [{}, { analyte: 'phenylalanine', unit: 'µmol/L', value: 420, comparator: null }],
  [
    { analyte: ' Ferritin ', unit: ' IU/L ' },
    { analyte: 'Ferritin', unit: 'IU/L' },
  ],
  [
    { value: '6,25', unit: 'mg/dl' },
    { value: 6.25, unit: 'mg/dL' },
  ],
  [
    { value: '0', comparator: '<', rangeLow: ' ' },
    { value: 0, comparator: '<', rangeLow: null, rangeHigh: 360 },
  ],
])('%j is saved as %j', (overrides, expectedData) => {
  expect(parseForm(overrides).data).toMatchObject(expectedData);
});

test.each([
  [{ collectedAt: '2027-03-02' }, { collectedAt: 'labs:errors.futureDate' }],
  [{ rangeLow: '400' }, { rangeHigh: 'labs:errors.invertedRange' }],
  [{ analyte: ' ' }, { analyte: 'labs:errors.analyteRequired' }],
  [{ unit: '' }, { unit: 'labs:errors.unitRequired' }],
  [{ value: '-4' }, { value: 'nutrition:number.negative' }],
  [{ rangeLow: 'low' }, { rangeLow: 'nutrition:number.invalid' }],
  [{ note: 'x'.repeat(2001) }, { note: 'errors:tooLong' }],
  [
    { value: '', rangeLow: '400' },
    { value: 'nutrition:number.required', rangeHigh: 'labs:errors.invertedRange' },
  ],
])('invalid input %# is refused beside its field', (overrides, expectedErrors) => {
  const { issues } = parseForm(overrides).error;

  expect(Object.fromEntries(issues.map(({ path, message }) => [path[0], message]))).toEqual(
    expectedErrors,
  );
});

test.each([
  ['<5', { comparator: '<', rest: '5' }],
  [' > 1000', { comparator: '>', rest: '1000' }],
  ['5', { comparator: null, rest: '5' }],
])('"%s" splits into %j', (text, expectedParts) => {
  expect(splitComparator(text)).toEqual(expectedParts);
});
