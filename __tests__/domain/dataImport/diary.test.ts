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
