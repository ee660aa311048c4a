import { getContribution, getCountedTotal } from '@/domain/nutrition/contribution';

import {
  CRONOMETER_FILE,
  readImportData,
  readImportFile,
  readProblems,
} from '../../support/importFiles';

const HEADER = 'Date,Food,Amount (g),Protein (g),Phe (mg)';

function getAmount({ snapshot, grams }, nutrient = 'phe') {
  return getContribution(snapshot, grams, nutrient);
}

describe('a Cronometer export', () => {
  const [banana, crackers, soup] = readImportData(CRONOMETER_FILE);

  test('leaves no question open', () => {
    expect(readImportFile(CRONOMETER_FILE).openQuestions).toEqual([]);
  });

  test('gives a row’s totals, meal and time', () => {
    expect(banana).toMatchObject({
      localDate: '2025-03-04',
      localTime: '07:30',
      meal: 'breakfast',
      grams: 118,
    });
    expect(['phe', 'protein', 'kcal'].map((key) => getAmount(banana, key).value)).toEqual([
      60, 1.3, 105,
    ]);
  });

  test('estimates a blank amino acid from protein', () => {
    expect(getAmount(crackers)).toMatchObject({ value: 60, isEstimated: true });
  });

  test('estimates an amino acid that was rounded to 0.00', () => {
    expect(getAmount(soup)).toMatchObject({ value: 100, isEstimated: true });
  });

  test('invents no weight for a household measure', () => {
    expect(crackers).toMatchObject({
      serving: { label: '1 cracker', quantity: 2 },
      snapshot: { isWeightNominal: true },
    });
  });

  test('leaves 0.00 unknown where there is no protein to estimate from', () => {
    const [cola] = readImportData(
      `${CRONOMETER_FILE.split('\n')[0]}\n2025-03-04,,Lunch,Diet cola,355 ml,1,0,0.00,0.00`,
    );
    expect(getAmount(cola).hasUnknown).toBe(true);
  });

  test('without nutrient columns gives unknown values', () => {
    const [log] = readImportData(
      'Day,Time,Group,Food Name,Amount\n2025-03-04,,Lunch,Apple,80.00 g',
    );
    expect(['phe', 'protein', 'kcal'].map((key) => getAmount(log, key).hasUnknown)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('a PKU Tools diary', () => {
  const english =
    '\uFEFF"Date","Food","Weight","Phe","Kcal","Note","Incomplete"\n"2025-03-04","Apfel","80.5","9","42","","No"';
  const german =
    '\uFEFF"Datum";"Lebensmittel";"Gewicht";"Phe";"Kcal";"Notiz";"Unvollständig"\n"2025-03-04";"Apfel";"80,5";"9";"42";"";"Nein"';

  test('has the phenylalanine of the row’s weight', () => {
    const [log] = readImportData(english);
    expect([log.grams, getAmount(log)]).toMatchObject([80.5, { value: 9, isEstimated: false }]);
  });

  test('reads the same in German', () => {
    expect(readImportFile(german)).toEqual(readImportFile(english));
  });

  test('makes the total of an incomplete day a lower bound', () => {
    const logs = readImportData(english.replace('"No"', '"Yes"'));
    expect(getCountedTotal(logs, 'phe')).toMatchObject({ value: 9, hasUnknown: true });
  });
});

test('a daily total is one entry with the day’s values', () => {
  const [log] = readImportData(
    'Date,Total Phe (in mg),Total kcal,Incomplete\n2025-03-04,284,1450,No',
  );
  expect([log.snapshot.name, getAmount(log).value, getAmount(log, 'kcal').value]).toEqual([
    'Daily total',
    284,
    1450,
  ]);
});

test('a value per 100 g is scaled to the amount', () => {
  const [log] = readImportData('Date,Food,Grams,Phe mg/100g\n2025-03-04,Potato,50,80');
  expect(getAmount(log).value).toBe(40);
});

test('a formula’s protein is formula protein, and its amino acids are not estimated', () => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,Phenex-2,50,15,`);
  expect([
    getAmount(log, 'natural_protein').value,
    getAmount(log, 'formula_protein').value,
    getAmount(log).hasUnknown,
  ]).toEqual([0, 15, true]);
});

test('exchanges are converted at the chosen size', () => {
  const [log] = readImportData('Date,Food,Phe exchanges\n2025-03-04,Chips,1 1/2', {
    answers: ['50 mg exch.'],
  });
  expect(getAmount(log).value).toBe(75);
});

test('a row without a date takes the day above when asked to', () => {
  const logs = readImportData(`${HEADER}\n2025-03-04,Apple,80,0.2,9\n,Pear,80,0.3,9`, {
    repeatsDates: true,
  });
  expect(logs.map(({ localDate }) => localDate)).toEqual(['2025-03-04', '2025-03-04']);
});

test('a name that looks like a formula or markup stays text', () => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,"=1+1 <b>{{name}}</b>",80,0.2,9`);
  expect(log.snapshot.name).toBe('=1+1 <b>{{name}}</b>');
});

test.each([
  ['2025-02-30,Apple,80,0.2,9', 'invalidDate'],
  ['2031-03-04,Apple,80,0.2,9', 'futureDate'],
  ['2015-03-04,Apple,80,0.2,9', 'beforeBirth'],
  [',Apple,80,0.2,9', 'blank'],
  ['2025-03-04,,80,0.2,9', 'blank'],
  ['2025-03-04,Apple,80,0.2,-9', 'invalidNumber'],
  ['2025-03-04,Apple,80,0.2,9 cm', 'wrongUnit'],
  ['2025-03-04,Apple,8000,0.2,9', 'impossibleAmount'],
  ['2025-03-04,Apple,80,200,9', 'heavierThanFood'],
  ['2025-03-04,Apple,80,0.2,9000', 'exceedsProtein'],
  ['2025-03-04,Apple,80,0,2,9', 'tooManyCells'],
  ['2025-03-04,"Apple,80,0.2,9', 'unclosedQuote'],
  ['2025-03-04,Total,80,0.2,9', 'subtotal'],
])('the row %s is left out as %s, under its spreadsheet number', (row, code) => {
  const text = `Mia’s diary\n\n${HEADER}\n2025-03-03,Pear,80,0.3,9\n${row}`;
  expect(readProblems(text)).toEqual([[5, code]]);
  expect(readImportData(text)).toHaveLength(1);
});

test('an amount in words keeps the row’s values', () => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,Carrot sticks,a handful,0.4,30`);
  expect([log.serving.label, getAmount(log).value]).toEqual(['a handful', 30]);
});

test.each(['Total for the day', 'Breakfast total', 'TOTAL PHE (mg):', 'Remaining', 'Daily limit'])(
  'the row "%s" is not imported as a food',
  (name) => {
    expect(readProblems(`${HEADER}\n2025-03-04,${name},,4,200`)).toEqual([[2, 'subtotal']]);
  },
);

test.each(['Total Greek yogurt', 'Dim sum', 'Left over pasta', 'Tea'])('"%s" is a food', (name) => {
  expect(readImportData(`${HEADER}\n2025-03-04,${name},80,4,200`)).toHaveLength(1);
});

test.each([
  ['0.75 1/2 cup', '1/2 cup', 0.75],
  ['1.00 100 g', '100 g', 1],
  ['2.00 12 fl oz can', '12 fl oz can', 2],
  ['2.00 x 1 slice', '1 slice', 2],
])('the amount "%s" counts a measure', (cell, label, quantity) => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,Cereal,${cell},2,100`);
  expect([log.serving, getAmount(log).value]).toMatchObject([{ label, quantity }, 100]);
});

test.each(['~25', 'about 25', '≈ 25 mg'])('"%s" is an estimate', (cell) => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,Banana,50,,${cell}`);
  expect(getAmount(log)).toMatchObject({ value: 25, isEstimated: true });
});

test('a daily total of nothing is a gap, and one with calories is a true zero', () => {
  const text = 'Date,Phe (mg),Kcal\n2025-03-04,0,0\n2025-03-05,0,900';
  expect(readProblems(text)).toEqual([[2, 'zeroTotal']]);
  expect(readImportData(text).map((log) => getAmount(log).value)).toEqual([0]);
});

test.each([
  'Fecha;Alimento;Peso;Phe;Kcal;Nota;Incompleto\n2025-03-04;Pan;80,5;9;42;;No',
  'Date;Aliment;Poids;Phe;Kcal;Note;Incomplet\n2025-03-04;Pain;80,5;9;42;;Non',
  'Datum;Gesamt Phe (in mg);Gesamt kcal;Unvollständig\n2025-03-04;9;42;Nein',
  'Fecha;Total de Phe (en mg);Kcal totales;Incompleto\n2025-03-04;9;42;No',
  'Date;Phe total (en mg);Total kcal;Incomplet\n2025-03-04;9;42;Non',
])('PKU Tools’ file %j needs no answer', (text) => {
  const [log] = readImportData(text);
  expect(readImportFile(text).openQuestions).toEqual([]);
  expect([getAmount(log).value, getAmount(log, 'kcal').value]).toEqual([9, 42]);
});

test('a row’s total is preferred to its value per serving', () => {
  const [log] = readImportData(
    'Date,Food,Phe per serving (mg),Total phe (mg)\n2025-03-04,Cookie,12,24',
  );
  expect(getAmount(log).value).toBe(24);
});

test('fluid ounces stay fluid ounces', () => {
  const [log] = readImportData(`${HEADER}\n2025-03-04,Juice,8.00 fl oz,1,30`);
  expect([log.serving, getAmount(log, 'fluid').value]).toMatchObject([
    { label: 'fl oz', quantity: 8 },
    237,
  ]);
});
