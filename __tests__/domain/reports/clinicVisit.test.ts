import Papa from 'papaparse';

import { createIntakeEdit } from '@/__tests__/support/intakeEdits';
import { listHtmlRows, renderReport } from '@/__tests__/support/reportFixtures';
import { createMsudToddler, createPkuInfant } from '@/dev/seed/clinicVisits';
import { createMeasurementEdit } from '@/dev/seed/growth';
import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  getDateDaysAgo,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';
import { createSickDayEventEdit, HALF_PROTEIN_STAGE } from '@/dev/seed/sickDays';

function renderVisit({ data, edits }, options = {}) {
  return renderReport(edits, { profile: data, ...options });
}

function parseDailyCsv(csv) {
  return Papa.parse(csv, { header: true, delimiter: ',' }).data;
}

const findRow = (html, firstCell) => listHtmlRows(html).find(([cell]) => cell === firstCell);

test('the formula has its adherence and its recipe', () => {
  const span = { from: getDateDaysAgo(7), to: getDateDaysAgo(1) };
  const { html } = renderVisit(createPkuInfant(), { span });

  expect(findRow(html, 'Day’s formula').slice(2)).toEqual(['27 of 28 (96%)', '0', '1']);
  expect(findRow(html, 'Infant PKU formula')).toEqual([
    'Infant PKU formula',
    '54 g',
    '0',
    '7.3',
    '254',
  ]);
  expect(findRow(html, 'Makes')[1]).toBe('360 mL');
});

describe('a formula whose label is corrected from 13.5 to 27 g of protein', () => {
  const infant = createPkuInfant();
  const doubleProtein = (food) => ({
    ...food,
    per100g: { ...food.per100g, protein: 2 * food.per100g.protein },
    formulaProtein: 2 * food.formulaProtein,
  });
  const edits = infant.edits.map((edit) => {
    const { entity, data } = edit;
    if (entity === 'custom_food' && data.ingredients.length === 0) {
      return { ...edit, data: doubleProtein(data) };
    }
    return entity === 'food_log' && data.feedOccurrence && data.localDate >= getDateDaysAgo(3)
      ? { ...edit, data: { ...data, snapshot: doubleProtein(data.snapshot) } }
      : edit;
  });
  const renderHtml = (dayCount) => renderVisit({ ...infant, edits }, { dayCount }).html;

  test('the recipe has the corrected values', () => {
    expect(findRow(renderHtml(7), 'Makes')).toEqual(['Makes', '360 mL', '0', '14.6', '254']);
  });

  test('each strength is listed as it was logged', () => {
    const rows = listHtmlRows(renderHtml(7)).filter((row) => row[2] === '100 mL');

    expect(rows.map((row) => row.slice(3))).toEqual([
      ['0', '2', '71'],
      ['0', '4.1', '71'],
    ]);
  });

  test('only a period with earlier feeds says that the recipe differs', () => {
    expect(renderHtml(7)).toContain('logged with other values');
    expect(renderHtml(3)).not.toContain('logged with other values');
  });
});

test('the days before a sample list their breastfeeds, also before the period', () => {
  const { html } = renderVisit(createPkuInfant(), { dayCount: 5 });

  expect(html.match(/1 breastfeed, \d+ min/g)).toEqual([
    '1 breastfeed, 11 min',
    '1 breastfeed, 10 min',
    '1 breastfeed, 15 min',
  ]);
});

test('a target is printed with its minimum', () => {
  const { html } = renderVisit(createPkuInfant());

  expect(html).toContain('Phenylalanine limit 170 mg, at least 135 mg');
  expect(html).toContain('114 / 120–150');
});

test('a sick episode lists its stages in order', () => {
  const { html } = renderVisit(createMsudToddler(), { sections: ['sickDays'] });
  const stages = listHtmlRows(html)
    .map((row) => row[2])
    .filter((cell) => /protein/.test(cell));

  expect(stages).toEqual(['Half protein', 'No protein', 'Half protein']);
  expect(html.split('<main')[0]).toMatch(/1 episode: .*\(3 days\).*Urgent: .*Vomiting/s);
});

test('sick days are averaged apart, and per kg covers only the well days', () => {
  const { html } = renderReport([
    ...SAMPLE_TARGET_EDITS,
    createMeasurementEdit('weight', 20, 10),
    createIntakeEdit(4, { phe: 280 }),
    createIntakeEdit(2, { phe: 100 }),
    createSickDayEventEdit(HALF_PROTEIN_STAGE, 2, '06:00'),
    createSickDayEventEdit('end', 2, '22:00'),
  ]);

  expect(findRow(html, 'Phenylalanine').slice(2, 6)).toEqual(['280 mg', '14', '300 mg', '100 mg']);
});

test.each([
  ['diet', /13\.\d kg|Half protein|38\.4|Valine.*100 mg/],
  ['growth', /Banana|mg\/kg|Half protein|Sick/],
  ['labs', /Sick|Banana|\d kg/],
])('a %s report discloses no other section', (section, pattern) => {
  const { html, csv, dailyCsv } = renderVisit(createMsudToddler(), { sections: [section] });

  for (const document of [html, csv, dailyCsv]) expect(document).not.toMatch(pattern);
});

describe('the diet record', () => {
  const edits = [
    ...SAMPLE_TARGET_EDITS,
    createFoodLogEdit('09040', 100, 'breakfast', getDateDaysAgo(1)),
  ];

  test('has one food a row, with its time, amount, amino acid, protein and energy', () => {
    const { html } = renderReport(edits, { hasDietRecord: true });
    expect(findRow(html, '7:30 AM')).toEqual([
      '7:30 AM',
      'Breakfast',
      expect.stringMatching(/^Banana/),
      '100 g',
      '49',
      '1.1',
      '89',
    ]);
  });

  test('is optional', () => {
    expect(renderReport(edits).html).not.toContain('Banana');
  });
});

test('a planned entry reaches no format', () => {
  const planned = createPlannedEntryEdit('09040', 100, 'lunch', getDateDaysAgo(1));
  const edits = [...SAMPLE_TARGET_EDITS, createIntakeEdit(1, { phe: 200 })];
  const [withPlan, withoutPlan] = [[...edits, planned], edits].map((list) => {
    const { html, csv, dailyCsv } = renderReport(list, { hasDietRecord: true });
    return [html, csv, dailyCsv];
  });

  expect(withPlan).toEqual(withoutPlan);
});

describe('the daily CSV', () => {
  const rows = parseDailyCsv(renderVisit(createPkuInfant()).dailyCsv);

  test('has one header and one row a day', () => {
    expect(rows.map((row) => row.Date)).toEqual(
      [...Array(30).keys()].reverse().map(getDateDaysAgo),
    );
  });

  test('puts a day’s level, breastfeeds and weight beside its intake', () => {
    expect(rows.find((row) => row.Date === getDateDaysAgo(4))).toMatchObject({
      'Phenylalanine level (µmol/L)': '265',
      'Phe to Tyr ratio': '5.1',
      'Phenylalanine limit (mg)': '170',
      Breastfeeds: '1',
      'Date of that weight': getDateDaysAgo(16),
    });
  });

  test('leaves an unlogged day’s totals empty', () => {
    expect(rows.at(-1)).toMatchObject({ 'Phenylalanine (mg)': '', Note: 'Not logged' });
  });
});
