import Papa from 'papaparse';

import { createLabResultEdit } from '@/dev/seed/labs';
import {
  createFoodLogEdit,
  createSamplePortion,
  createTargetEdit,
  SAMPLE_PROFILE,
} from '@/dev/seed/sampleRecords';
import { createExportContext } from '@/domain/dataExport/columns';
import { createCompleteCsv, createTableCsv } from '@/domain/dataExport/csvExport';
import { createJsonExport } from '@/domain/dataExport/jsonExport';
import { createFoodLog } from '@/domain/nutrition/portions';
import { i18n } from '@/locales/i18n';
import { ENTITY_NAMES } from '@/storage/entities';
import { toWallClockInstant } from '@/utils/dates';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

import { SAMPLE_ENTITY_EDITS } from '../../support/sampleEntities';

const MEMBERS = [{ userId: 'mom', displayName: 'Mom', email: 'mom@example.com', role: 'owner' }];
const ALL_EDITS = [{ entity: 'profile', data: SAMPLE_PROFILE }, ...SAMPLE_ENTITY_EDITS];

const BOTTLE = {
  id: 'bottle',
  name: 'Bottle',
  description: '',
  per100g: {
    kcal: 70,
    protein: 3,
    ile: 0,
    leu: null,
    lys: 90,
    met: 25,
    phe: 50,
    val: 60,
    thr: 40,
    trp: 15,
    tyr: 45,
  },
  provenance: {
    protein: 'reported',
    ile: 'reported',
    leu: 'unknown',
    lys: 'reported',
    thr: 'reported',
    trp: 'reported',
    tyr: 'reported',
    met: 'reported',
    phe: 'estimated',
    val: 'reported',
  },
  formulaProtein: 2,
  isFormula: false,
  containsAspartame: false,
  density: null,
  isWeightNominal: false,
};

function createData(edits, enteredBy = 'mom') {
  const listRecords = (name) =>
    edits
      .filter(({ entity }) => entity === name)
      .map(({ data, id = 'id' }) => ({ ...data, id, profileId: 'mia', updatedAt: 1, enteredBy }));
  return {
    members: MEMBERS,
    records: Object.fromEntries(ENTITY_NAMES.map((name) => [name, listRecords(name)])),
  };
}

function createContext(data, settings = US_FORMAT_SETTINGS) {
  return createExportContext(data, createFormatter(settings), i18n);
}

function exportTable(context, entity) {
  return [...createTableCsv(context, entity)].join('');
}

function exportAll(context) {
  return [...createCompleteCsv(context)].join('');
}

function exportRows(entity, edits, enteredBy) {
  const csv = exportTable(createContext(createData(edits, enteredBy)), entity);
  return Papa.parse(csv, { header: true, delimiter: ',' }).data;
}

describe('CSV', () => {
  const [bottleRow] = exportRows('food_log', [createFoodLogEdit(BOTTLE, 150)]);

  test.each(ENTITY_NAMES)('the complete file holds the table of %s under its title', (entity) => {
    const context = createContext(createData(ALL_EDITS));
    const table = exportTable(context, entity).slice(1);
    expect(table.split('\r\n').length).toBeGreaterThan(1);
    expect(exportAll(context)).toContain(
      `${i18n.t(`settings:export.tables.${entity}`)}\r\n${table}`,
    );
  });

  test('no cell is a translation key or a stringified object', () => {
    expect(exportAll(createContext(createData(ALL_EDITS)))).not.toMatch(
      /csv\.|export\.|undefined|\[object|NaN/,
    );
  });

  test('a food entry has the contributions of its portion, with units in the headers', () => {
    expect(bottleRow).toMatchObject({
      'Weight (g)': '150',
      'Calories (kcal)': '105',
      'Phenylalanine (mg)': '75',
    });
  });

  test('formula protein is not counted as protein from food', () => {
    expect(bottleRow).toMatchObject({ 'Protein from food (g)': '1.5', 'Formula protein (g)': '3' });
  });

  test('an unknown value differs from a reported 0', () => {
    expect(bottleRow).toMatchObject({ 'Leucine (mg)': 'unknown', 'Isoleucine (mg)': '0' });
  });

  test('a custom food keeps its unknown value', () => {
    const data = { ...BOTTLE, brand: null, servings: [], ingredients: [], finishedGrams: null };
    expect(exportRows('custom_food', [{ entity: 'custom_food', data }])).toMatchObject([
      { 'Leucine (mg per 100 g)': 'unknown', 'Phenylalanine (mg per 100 g)': '50' },
    ]);
  });

  test('estimated values are named', () => {
    expect(bottleRow['Estimated values']).toBe('Phe');
  });

  test('an ended target differs from a limit of 0', () => {
    const rows = exportRows('target', [createTargetEdit('met', 0), createTargetEdit('phe', null)]);
    expect(rows.map((row) => row['Daily amount'])).toEqual(['0', 'ended']);
  });

  test.each(['=1+1', '+1', '-1', '@A1', '=1+1\nsecond line'])('the note %j stays text', (note) => {
    expect(exportRows('lab_result', [createLabResultEdit(420, 1, { note })])[0].Note).toBe(
      `'${note}`,
    );
  });

  test('a saved meal has one row for each portion', () => {
    const portions = [createFoodLogEdit(BOTTLE, 50).data, createFoodLogEdit(BOTTLE, 80).data];
    const edit = { entity: 'saved_meal', data: { name: 'Bedtime', portions } };
    expect(exportRows('saved_meal', [edit])).toMatchObject([
      { Meal: 'Bedtime', 'Weight (g)': '50' },
      { Meal: 'Bedtime', 'Weight (g)': '80' },
    ]);
  });

  test('a favorite library food is named', () => {
    const edit = { entity: 'favorite_food', data: { foodId: '09040' } };
    expect(exportRows('favorite_food', [edit])[0].Food).toMatch(/^Banana/);
  });

  test.each([
    ['mom', 'Mom'],
    ['former-member', ''],
    [null, ''],
  ])('the author %s is written as %j', (enteredBy, expectedName) => {
    const [row] = exportRows('lab_result', [createLabResultEdit(420, 1)], enteredBy);
    expect(row['Entered by']).toBe(expectedName);
  });

  test('a decimal comma goes with a semicolon delimiter', () => {
    const settings = { ...US_FORMAT_SETTINGS, decimalSeparator: ',', groupingSeparator: '.' };
    const context = createContext(createData([createLabResultEdit(6.5, 1)]), settings);
    expect(exportTable(context, 'lab_result')).toContain(';6,5;');
  });
});

test('JSON holds every record unchanged', () => {
  const data = createData([...ALL_EDITS, createFoodLogEdit(BOTTLE, 150)]);
  expect(JSON.parse(createJsonExport(data, '2027-03-01T08:00:00.000Z'))).toMatchObject(data);
});

test('a 07:30 breakfast logged at 21:00 is exported as 07:30, with its volume', () => {
  const slot = { meal: 'breakfast', localDate: '2027-03-01', localTime: '07:30' };
  const loggedAt = toWallClockInstant(slot.localDate, '21:00');
  const data = createFoodLog(createSamplePortion('01107', 46.87), slot, loggedAt);

  expect(exportRows('food_log', [{ entity: 'food_log', data }])).toMatchObject([
    { 'Time eaten': '07:30', 'Volume (mL)': '45' },
  ]);
});
