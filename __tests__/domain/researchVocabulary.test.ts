import { ANALYTE_CODES } from '@/constants/analytes';
import { SYMPTOMS } from '@/constants/symptoms';
import { getUnitSymbol } from '@/domain/labs/units';
import { COUNT_UNITS, MEASURE_UNITS } from '@/domain/medications/medicationFormatter';
import vocabulary from '@/server/aminote/research/vocabulary.json';

// The server shares a code with research only if its vocabulary lists it.
describe('research vocabulary', () => {
  it('lists exactly the known analytes', () => {
    expect(new Set(vocabulary.analytes)).toEqual(new Set(ANALYTE_CODES));
  });

  it('lists exactly the known symptoms', () => {
    expect(new Set(vocabulary.symptoms)).toEqual(new Set(SYMPTOMS));
  });

  it('spells lab units as the app stores them', () => {
    expect(vocabulary.labUnits.map((unit) => getUnitSymbol(unit.toLowerCase()))).toEqual(
      vocabulary.labUnits,
    );
  });

  it('lists exactly the offered dose units', () => {
    expect(new Set(vocabulary.doseUnits)).toEqual(new Set([...MEASURE_UNITS, ...COUNT_UNITS]));
  });
});
