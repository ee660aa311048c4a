import { ANALYTE_CODES } from '@/constants/analytes';
import { findAnalyteCode, getAnalyteKey } from '@/domain/labs/analyteNames';
import labsText from '@/locales/en/labs.json';

test.each([
  ['Phe', 'phenylalanine'],
  [' PHENYLALANINE ', 'phenylalanine'],
  ['Phenylalanine (plasma)', 'phenylalanine'],
  ['blood phe level', 'phenylalanine'],
  ['Phe (dried blood spot)', 'phenylalanine'],
  ['DBS phe levels', 'phenylalanine'],
  ['tHcy', 'homocysteine'],
  ['Homocysteine, total', 'homocysteine'],
  ['NH3', 'ammonia'],
])('"%s" is %s', (name, expectedCode) => {
  expect(findAnalyteCode(name)).toBe(expectedCode);
});

test.each([
  'Homocystine',
  'Free homocysteine',
  'Urine succinylacetone',
  'Phe/Tyr ratio',
  'Ketones',
  'constructor',
  '',
])('"%s" is not taken for a known analyte', (name) => {
  expect(findAnalyteCode(name)).toBeNull();
});

test('the displayed name of each analyte resolves to its code', () => {
  expect(ANALYTE_CODES.map((code) => findAnalyteCode(labsText.analytes[code]))).toEqual(
    ANALYTE_CODES,
  );
});

test('typed names that differ in case and spacing share a key', () => {
  expect(getAnalyteKey('Vitamin  D')).toBe(getAnalyteKey('vitamin-d'));
});
