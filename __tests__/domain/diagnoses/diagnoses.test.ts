import { parseDiagnosisCode } from '@/domain/diagnoses/diagnosisCode';
import { convertQueryToChoice, createDiagnosisSchema } from '@/domain/diagnoses/diagnosisForm';
import { sortDiagnoses } from '@/domain/diagnoses/diagnosisOrder';

describe('parseDiagnosisCode', () => {
  test.each([
    ['E70.0', 'E70.0'],
    [' e700 ', 'E70.0'],
    ['E70,0', 'E70.0'],
    ['E 71.110', 'E71.110'],
    ['f79', 'F79'],
    ['f32.a', 'F32.A'],
    ['S72.90XA', 'S72.90XA'],
    ['QA0.0101', 'QA0.0101'],
  ])('reads %j as %s', (text, expectedCode) => {
    expect(parseDiagnosisCode(text)).toBe(expectedCode);
  });

  test.each(['', 'PKU', 'E7', '270.1', 'asthma', 'E70.00000', 'E70/0'])('refuses %j', (text) => {
    expect(parseDiagnosisCode(text)).toBeNull();
  });
});

describe('the diagnosis form', () => {
  const schema = createDiagnosisSchema('2027-03-01');
  const values = { code: 'l309', label: ' Eczema ', diagnosedOn: '2027-03-01' };

  test('normalizes the code and trims the label', () => {
    expect(schema.parse(values)).toEqual({ ...values, code: 'L30.9', label: 'Eczema' });
  });

  test.each([
    [{ label: ' ' }, 'errors:required'],
    [{ label: 'x'.repeat(501) }, 'errors:tooLong'],
    [{ code: '' }, 'errors:required'],
    [{ code: 'eczema' }, 'diagnoses:errors.invalidCode'],
    [{ diagnosedOn: '2027-03-02' }, 'errors:futureDate'],
  ])('refuses %j', (change, expectedMessage) => {
    const { error } = schema.safeParse({ ...values, ...change });
    expect(error.issues.map(({ message }) => message)).toEqual([expectedMessage]);
  });

  test.each([
    ['e700', { code: 'E70.0', label: '' }],
    ['Hay fever ', { code: '', label: 'Hay fever' }],
  ])('carries the search text %j into its field', (query, expectedChoice) => {
    expect(convertQueryToChoice(query)).toEqual(expectedChoice);
  });
});

test('diagnoses are listed newest first, with undated ones last by label', () => {
  const diagnoses = [
    { label: 'Migraine', diagnosedOn: null },
    { label: 'Eczema', diagnosedOn: '2020-01-01' },
    { label: 'Anxiety', diagnosedOn: null },
    { label: 'Asthma', diagnosedOn: '2026-05-01' },
  ];
  expect(sortDiagnoses(diagnoses).map(({ label }) => label)).toEqual([
    'Asthma',
    'Eczema',
    'Anxiety',
    'Migraine',
  ]);
});
