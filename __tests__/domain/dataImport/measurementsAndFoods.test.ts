import {
  PKU_TOOLS_LEVELS_FILE,
  readImportData,
  readImportFile,
  readProblems,
} from '../../support/importFiles';

describe('blood levels', () => {
  test('PKU Tools’ file leaves the unit of each analyte open', () => {
    expect(readImportFile(PKU_TOOLS_LEVELS_FILE).openQuestions).toMatchObject([
      { topic: 'units', column: 1, example: '6.2' },
      { topic: 'units', column: 2, example: '1.1' },
    ]);
  });

  test('each filled cell is a result in the chosen unit', () => {
    expect(readImportData(PKU_TOOLS_LEVELS_FILE, { answers: ['mg/dL'] })).toMatchObject([
      { analyte: 'phenylalanine', value: 6.2, unit: 'mg/dL', note: 'After a cold' },
      { analyte: 'tyrosine', value: 1.1, unit: 'mg/dL' },
      { analyte: 'phenylalanine', value: 4, collectedAt: '2025-03-18' },
    ]);
  });

  test.each([
    ['120-360', 'invalidNumber'],
    ['310 high', 'wrongUnit'],
  ])('the level %s is left out', (cell, code) => {
    expect(readProblems(`Date,Phe (µmol/L)\n2025-03-04,${cell}`)).toEqual([[2, code]]);
  });

  test('a row can name its test, unit and range', () => {
    const text = 'Date,Test,Result,Unit,Low,High\n2025-03-04,Ammonia,<10,umol/l,,50';
    expect(readImportData(text)).toMatchObject([
      {
        analyte: 'ammonia',
        value: 10,
        comparator: '<',
        unit: 'µmol/L',
        rangeLow: null,
        rangeHigh: 50,
      },
    ]);
  });

  test('a column of intake beside a level is not a level', () => {
    const text = 'Date,Phe eaten (mg),Blood Phe (µmol/L)\n2025-03-04,250,310';
    expect(readImportData(text)).toMatchObject([{ value: 310 }]);
  });
});

describe('weights', () => {
  test.each([
    ['Weight (kg)', '5.4', 5.4],
    ['Weight', '5400 g', 5.4],
    ['Weight', '11 lb 8 oz', 5.216],
  ])('"%s" of %s is %d kg', (header, cell, expectedKilograms) => {
    const [{ value }] = readImportData(`Date,${header}\n2025-03-04,${cell}`);
    expect(value).toBeCloseTo(expectedKilograms, 3);
  });

  test.each(['3 ft 7 in', '"3\' 7\"\""'])('the height %s is 109.22 cm', (cell) => {
    const [{ value }] = readImportData(`Date,Height\n2025-03-04,${cell}`);
    expect(value).toBeCloseTo(109.22);
  });

  test('an impossible weight is left out', () => {
    expect(readProblems('Date,Weight (kg)\n2025-03-04,5400')).toEqual([[2, 'impossibleValue']]);
  });
});

describe('foods', () => {
  const header = 'Food,Serving (g),Protein (g),Phe (mg),Formula,Aspartame';
  const readFood = (row) => readImportData(`${header}\n${row}`, { answers: ['perServing'] })[0];

  test('PKU Tools’ own foods keep their phenylalanine per 100 g', () => {
    const text = 'Lebensmittel;mg Phe pro 100g;Kcal pro 100g;Notiz\nBrot;17,5;220;';
    expect(readImportData(text)).toMatchObject([
      {
        per100g: { phe: 17.5, kcal: 220, leu: null },
        provenance: { phe: 'reported', protein: 'estimated' },
      },
    ]);
  });

  test('values per serving are scaled, and a blank amino acid is estimated', () => {
    const { per100g, provenance, servings } = readFood('Crackers,28,1,,,');
    expect([Math.round(per100g.phe), provenance.phe, servings[0].grams]).toEqual([
      179,
      'estimated',
      28,
    ]);
  });

  test('a header that says "per serving" names its nutrient', () => {
    const text = 'Food,Serving size,Phe per serving (mg)\nPasta,50 g,12';
    expect(readImportData(text, { answers: ['perServing'] })[0].per100g.phe).toBe(24);
  });

  test('0 g of protein is a trace', () => {
    expect(readFood('Candy,25,0,,,').per100g).toMatchObject({ protein: 1, phe: 50 });
  });

  test('a formula keeps its 0 mg', () => {
    expect(readFood('Clinic drink,100,20,0,yes,')).toMatchObject({
      formulaProtein: 20,
      per100g: { phe: 0 },
    });
  });

  test('a food with aspartame gets no estimate', () => {
    expect(readFood('Light yogurt,100,3,,no,yes').provenance.phe).toBe('unknown');
  });

  test('a food without protein or an amino acid is left out', () => {
    expect(readProblems(`${header}\nMystery,100,,,,`, { answers: ['perServing'] })).toEqual([
      [2, 'noProtein'],
    ]);
  });
});
