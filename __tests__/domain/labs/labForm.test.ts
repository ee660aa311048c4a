import { createLabFormSchema, splitComparator } from '@/domain/labs/labForm';

const VALUES = {
  analyte: 'Phe',
  comparator: 'exact',
  value: '420',
  unit: 'umol/l',
  rangeLow: '120',
  rangeHigh: '360',
};

function parseRows(rows, sample = {}) {
  const getTime = () => new Date(2027, 2, 1, 9, 30).getTime();
  return createLabFormSchema({ getTime, decimalSeparator: '.' }).safeParse({
    collectedAt: '2027-03-01',
    collectedTime: null,
    note: '',
    ...sample,
    results: rows.map((row) => ({ ...VALUES, ...row })),
  });
}

function parseForm({ collectedAt = '2027-03-01', collectedTime = null, note = '', ...row }) {
  return parseRows([row], { collectedAt, collectedTime, note });
}

test('every filled row takes the date and time of the sample, and a blank row is dropped', () => {
  const rows = [{ value: ' ' }, { analyte: 'Tyr', value: '58' }, { analyte: '', value: '' }];
  expect(parseRows(rows, { collectedTime: '07:15' }).data).toMatchObject([
    { analyte: 'tyrosine', value: 58, collectedAt: '2027-03-01', collectedTime: '07:15' },
  ]);
});

test('one analyte twice is refused on its second row', () => {
  expect(parseRows([{}, { analyte: 'Phenylalanine' }]).error.issues).toMatchObject([
    { path: ['results', 1, 'value'], message: 'labs:errors.repeatedAnalyte' },
  ]);
});

test.each([
  [{}, { analyte: 'phenylalanine', unit: 'µmol/L', value: 420, comparator: null }],
  [{ value: '420 µmol/L' }, { value: 420 }],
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
  expect(parseForm(overrides).data).toMatchObject([expectedData]);
});

test.each([
  [{ collectedAt: '2027-03-02' }, { collectedAt: 'labs:errors.futureDate' }],
  [{ collectedTime: '09:31' }, { collectedTime: 'labs:errors.futureTime' }],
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

  expect(Object.fromEntries(issues.map(({ path, message }) => [path.at(-1), message]))).toEqual(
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
