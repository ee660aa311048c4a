import fc from 'fast-check';

import { ANALYTE_CODES } from '@/constants/analytes';
import {
  convertLabValue,
  getConversionFactor,
  getUnitFamily,
  getUnitSymbol,
} from '@/domain/labs/units';

test.each([
  ['umol/l', 'µmol/L'],
  ['\u00b5mol/L', 'µmol/L'],
  ['\u03bcmol/L', 'µmol/L'],
  ['\u039cMOL/L', 'µmol/L'],
  ['uM', 'µmol/L'],
  ['mcmol/L', 'µmol/L'],
  ['micromoles per litre', 'µmol/L'],
  ['nmol/mL', 'µmol/L'],
  [' umol / L ', 'µmol/L'],
  ['mM', 'mmol/L'],
  ['mm', 'mm'],
  ['MMOL/L', 'mmol/L'],
  ['mg/dl', 'mg/dL'],
  ['mg%', 'mg/dL'],
  ['mcg/dL', 'µg/dL'],
  [' IU/L ', 'IU/L'],
])('"%s" is read as %s', (spelling, expectedSymbol) => {
  expect(getUnitSymbol(spelling)).toBe(expectedSymbol);
});

test.each([
  ['phenylalanine', 'mg/dL', 60.54],
  ['tyrosine', 'mg/dL', 55.19],
  ['leucine', 'mg/dL', 76.23],
  ['isoleucine', 'mg/dL', 76.23],
  ['valine', 'mg/dL', 85.36],
  ['methionine', 'mg/dL', 67.02],
  ['homocysteine', 'mg/dL', 73.97],
  ['homocysteine', 'mg/L', 7.397],
  ['glutamine', 'mg/dL', 68.42],
  ['lysine', 'mg/dL', 68.4],
  ['arginine', 'mg/dL', 57.4],
  ['citrulline', 'mg/dL', 57.08],
  ['glycine', 'mg/dL', 133.2],
  ['ammonia', 'µg/dL', 0.587],
  [null, 'mmol/L', 1000],
])('%s in %s converts to µmol/L by the published factor %d', (code, unit, expectedFactor) => {
  expect(getConversionFactor(code, unit, 'µmol/L') / expectedFactor).toBeCloseTo(1, 3);
});

test.each([
  [6, 'mg/dL', 'µmol/L', 363],
  [360, 'µmol/L', 'mg/dL', 5.95],
  [1234.56, 'umol/l', 'µmol/L', 1234.56],
])('%d %s of phenylalanine in %s is %d', (value, fromUnit, toUnit, expectedValue) => {
  const factor = getConversionFactor('phenylalanine', fromUnit, toUnit);

  expect(convertLabValue(value, factor)).toBe(expectedValue);
});

test.each([
  [null, 'mg/dL', 'µmol/L'],
  ['methylmalonic_acid', 'mg/dL', 'µmol/L'],
  ['methylmalonic_acid', 'mmol/mol creatinine', 'µmol/L'],
  ['phenylalanine', '%', 'µmol/L'],
])('%s does not convert from %s to %s', (code, fromUnit, toUnit) => {
  expect(getConversionFactor(code, fromUnit, toUnit)).toBeNull();
});

test('two units share a family exactly when they convert', () => {
  const unit = fc.constantFrom('uM', 'mmol/L', 'mg/dl', 'ng/mL', 'IU/L', 'iu/l', '%', 'molar');
  fc.assert(
    fc.property(fc.constantFrom(null, ...ANALYTE_CODES), unit, unit, (code, left, right) => {
      expect(getUnitFamily(code, left) === getUnitFamily(code, right)).toBe(
        getConversionFactor(code, left, right) !== null,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
