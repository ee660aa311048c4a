import Papa from 'papaparse';

import { createIntakeEdit } from '@/__tests__/support/intakeEdits';
import {
  listCsvRows,
  listDayRows,
  listHtmlRows,
  renderReport,
} from '@/__tests__/support/reportFixtures';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createSampleMedication } from '@/dev/seed/medications';
import { createClinicHistoryEdits, toProfileRecords, toReportRecords } from '@/dev/seed/reports';
import {
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';
import { createDeviceHistoryEdits } from '@/dev/seed/trends';
import { createMoodEdit, createSymptomEdit } from '@/dev/seed/wellbeing';
import { createTableCsv } from '@/domain/dataExport/csvExport';
import { getDayStatus } from '@/domain/nutrition/dayStatus';
import { getDayTargets } from '@/domain/nutrition/targetSchedule';
import { REPORT_SECTIONS } from '@/domain/reports/reportTypes';
import { getTrends } from '@/domain/trends/trends';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const { formatDate } = createFormatter(US_FORMAT_SETTINGS);
const HISTORY = [...SAMPLE_TARGET_EDITS, ...createClinicHistoryEdits(40)];
const TOTAL_HEADERS = [
  'Phenylalanine (mg)',
  'Natural protein (g)',
  'Calories (kcal)',
  'Formula protein (g)',
];
const FORMULA = { name: 'Formula', isFormula: true, formulaProtein: 20 };

function getDailyRow(csv, daysAgo) {
  const [headers] = listCsvRows(csv, 'Date');
  const [cells] = listCsvRows(csv, getDateDaysAgo(daysAgo));
  return Object.fromEntries(headers.map((header, index) => [header, cells[index]]));
}

function renderDiet(edits, options = {}) {
  return renderReport([...SAMPLE_TARGET_EDITS, ...edits], { sections: ['diet'], ...options });
}

test('Today, Trends, the PDF and the CSV give the same totals for the same days', () => {
  const { report, html, csv } = renderReport(HISTORY, { sections: ['diet'] });
  const records = toReportRecords(toProfileRecords(HISTORY));
  const trends = getTrends(records, { ...report, disorder: 'PKU' });
  const parseTotal = (cell) => Number(cell.split('/')[0].replace(/[^\d.]/g, ''));
  const loggedDaysAgo = [...Array(30).keys()].filter((daysAgo) => daysAgo % 17 !== 9);

  for (const daysAgo of loggedDaysAgo) {
    const date = getDateDaysAgo(daysAgo);
    const logs = records.food_log.filter((log) => log.localDate === date);
    const { statuses } = getDayStatus(logs, getDayTargets(records.targetSchedule, date), 'PKU');
    const expected = statuses.map(({ consumed }) => consumed.value);

    expect(expected).toHaveLength(4);
    expect({
      trends: trends.intake.map(({ points }) => points[29 - daysAgo].amount.value),
      pdf: listDayRows(html, daysAgo)[0].slice(0, 4).map(parseTotal),
      csv: TOTAL_HEADERS.map((header) => Number(getDailyRow(csv, daysAgo)[header])),
    }).toEqual({ trends: expected, pdf: expected, csv: expected });
  }
});

test.each(['food_log', 'lab_result', 'med_dose', 'symptom_entry', 'device_sample'])(
  'the CSV prints the export’s own %s table, without its authors',
  (entity) => {
    const { csv, context } = renderReport(HISTORY, { dayCount: 366 });
    const table = [...createTableCsv({ ...context, hasAuthorColumn: false }, entity)].join('');
    expect(csv).toContain(table.slice(1));
    expect(csv).not.toContain('Entered by');
  },
);

describe('sections', () => {
  test('an empty section prints "No entries"', () => {
    const { html, csv } = renderReport([]);
    expect(html.split('<main')[1].match(/No entries/g)).toHaveLength(REPORT_SECTIONS.length);
    expect(listCsvRows(csv, 'No entries')).toHaveLength(REPORT_SECTIONS.length);
  });

  const MARKERS = {
    diet: 'Natural protein',
    labs: 'µmol/L',
    medications: 'Sapropterin',
    wellbeing: 'Headache',
    activity: 'Sleep',
  };
  test.each(Object.keys(MARKERS))('a %s report discloses no other section', (section) => {
    const { html, csv } = renderReport(HISTORY, { sections: [section] });
    for (const document of [html, csv]) {
      const found = Object.keys(MARKERS).filter((key) => document.includes(MARKERS[key]));
      expect(found).toEqual([section]);
      if (section !== 'diet') expect(document).not.toContain('Banana');
    }
  });

  test('entries outside the range are left out', () => {
    const { report } = renderReport(HISTORY, {
      span: { from: getDateDaysAgo(80), to: getDateDaysAgo(50) },
    });
    expect(report).toMatchObject({
      diet: null,
      labs: null,
      medications: null,
      wellbeing: null,
      activity: null,
    });
  });

  test('a report made without sync says so', () => {
    const { html, csv } = renderReport([], { isStale: true });
    expect([html, csv]).toEqual(Array(2).fill(expect.stringContaining('may be missing')));
  });
});

describe('diet', () => {
  test('formula protein is listed apart from natural protein', () => {
    const { html } = renderDiet([
      createIntakeEdit(1, { protein: 3 }),
      createIntakeEdit(1, { protein: 20 }, FORMULA),
    ]);
    expect(listDayRows(html, 1)).toEqual([['0 / 300', '3 / 7', '0 / 1,500', '20', '']]);
  });

  test('a day whose protein is counted by another measure than the column says so', () => {
    const change = { includesFormula: true, effectiveFrom: getDateDaysAgo(1) };
    const { html } = renderDiet([
      createTargetEdit('protein', 30, change),
      ...[1, 2].flatMap((daysAgo) => [
        createIntakeEdit(daysAgo, { protein: 3 }),
        createIntakeEdit(daysAgo, { protein: 20 }, FORMULA),
      ]),
    ]);
    expect(html).toContain('Protein with formula (g)');
    expect(listDayRows(html, 1)[0]).toContain('23 / 30');
    expect(listDayRows(html, 2)[0]).toEqual(
      expect.arrayContaining(['3 / 7', 'Protein excludes formula']),
    );
  });

  test('an unknown value is never printed as 0', () => {
    const { html, csv } = renderDiet([createIntakeEdit(1, { phe: null })]);
    expect(listDayRows(html, 1)[0]).toEqual(expect.arrayContaining(['0+ / 300', 'Unknown value']));
    expect(getDailyRow(csv, 1)['Phenylalanine (mg)']).toBe('unknown');
  });

  test('uncounted food is totalled apart', () => {
    const uncounted = createIntakeEdit(1, { phe: 40 });
    uncounted.data.snapshot.isCounted = false;
    const { html } = renderDiet([createIntakeEdit(1, { phe: 100 }), uncounted]);
    expect(listDayRows(html, 1)).toEqual([['100 / 300', '0 / 7', '0 / 1,500', '40', '']]);
  });

  test('today stays out of the average', () => {
    const { html } = renderDiet([
      createIntakeEdit(1, { phe: 200 }),
      createIntakeEdit(0, { phe: 20 }),
    ]);
    expect(listHtmlRows(html)).toContainEqual([
      'Phenylalanine',
      'limit 300 mg',
      '200 mg',
      '300 mg',
      '0',
      '0',
      '0%',
    ]);
  });
});

describe('labs', () => {
  test('the foods of the three days before a sample are listed, even before the range', () => {
    const foods = [10, 9, 7, 6].map((daysAgo) =>
      createIntakeEdit(daysAgo, { phe: 50 }, { name: `Food ${daysAgo}` }),
    );
    const { html } = renderDiet([...foods, createLabResultEdit(420, 6)], {
      dayCount: 7,
      sections: ['diet', 'labs'],
    });
    expect(html.match(/Food \d+ 100 g \(50 mg\)/g)).toEqual([
      'Food 9 100 g (50 mg)',
      'Food 7 100 g (50 mg)',
    ]);
  });

  test('a result prints its unit, its one-sided range and its status', () => {
    const edit = createLabResultEdit(130, 2, {
      analyte: 'homocysteine',
      rangeLow: null,
      rangeHigh: 100,
    });
    expect(listDayRows(renderReport([edit]).html, 2)).toEqual([
      ['▲ 130 µmol/L', 'up to 100', 'Above range', ''],
    ]);
  });

  test('a converted result keeps the value that the lab reported', () => {
    const edit = createLabResultEdit(6, 2, { unit: 'mg/dL', rangeLow: 2, rangeHigh: 6 });
    const { html } = renderReport([edit, createLabResultEdit(300, 1)]);
    expect(listDayRows(html, 2)[0]).toEqual(
      expect.arrayContaining(['363 µmol/L', 'Reported as 6 mg/dL.']),
    );
  });
});

test('the summary names symptoms that are urgent for the disorder', () => {
  const { html } = renderReport([createSymptomEdit(['headache', 'vomiting'])], {
    profile: { ...SAMPLE_PROFILE, disorder: 'MSUD' },
  });
  expect(html.split('<main')[0]).toContain('Urgent: Vomiting ×1');
});

test('the summary names a typed urgent symptom beside a chosen one', () => {
  const edits = [createSymptomEdit(['fever']), createSymptomEdit([], { otherSymptom: 'sezure' })];
  const { html } = renderReport(edits, { profile: { ...SAMPLE_PROFILE, disorder: 'MSUD' } });
  expect(html.split('<main')[0]).toContain('Urgent: Fever ×1, sezure ×1');
});

describe('typed text', () => {
  function renderWithText(text) {
    const medication = createSampleMedication(text, { unit: text });
    const edits = [
      createIntakeEdit(2, { phe: 1 }, { name: text }),
      createLabResultEdit(1, 1, { analyte: text, unit: text, note: text }),
      ...medication.edits,
      medication.createDoseEdit(getDateDaysAgo(1), '08:00', { status: 'skipped' }),
      createMoodEdit(3, { note: text }),
      createSymptomEdit([], { otherSymptom: text, note: text }),
    ];
    return renderReport(edits, { profile: { ...SAMPLE_PROFILE, displayName: text } });
  }

  test('markup stays text in the PDF', () => {
    const { html } = renderWithText('<b>bold</b>');
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;bold&lt;/b&gt;');
  });

  test('no CSV cell starts a formula', () => {
    const cells = Papa.parse(renderWithText('=1+1').csv, { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
    expect(cells).toContain("'=1+1");
  });
});

test('the first tile says that its figure is an average intake, not a blood level', () => {
  const { html } = renderDiet([createIntakeEdit(1, { phe: 280 })]);

  expect(html).toMatch(/Average intake<\/p>\s*<p[^>]*>280 .*\s*<p[^>]*>Phenylalanine · limit 300/);
});

test('a recipe before a blood sample is printed in servings, not by its raw weight', () => {
  const { data } = createIntakeEdit(2, { phe: 60 }, { name: 'Soup' });
  const serving = { label: '1 serving', grams: 50, quantity: 2 };
  const { html } = renderReport([
    ...SAMPLE_TARGET_EDITS,
    { entity: 'food_log', data: { ...data, foodId: 'recipe:soup', serving } },
    createLabResultEdit(420, 1),
  ]);

  expect(html).toContain('Soup 2 × 1 serving (60 mg)');
});

test.each([10, 11])('the first week of activity in a %d-day report starts with it', (dayCount) => {
  const { html } = renderReport(createDeviceHistoryEdits(30), { dayCount, sections: ['activity'] });
  const [, [firstDate]] = listHtmlRows(html);

  expect(firstDate).toBe(formatDate(getDateDaysAgo(dayCount - 1), 'weekdayMedium'));
});

describe('days under the calorie goal', () => {
  const edits = [
    createIntakeEdit(4, { kcal: 1500 }),
    createIntakeEdit(2, { kcal: 1499 }),
    createIntakeEdit(0, { kcal: 200 }),
  ];
  const renderHtml = (disorder) =>
    renderDiet(edits, { profile: { ...SAMPLE_PROFILE, disorder } }).html;

  test.each(['MSUD', 'OA', 'UCD'])('for %s, finished logged days are counted', (disorder) => {
    expect(renderHtml(disorder)).toMatch(/Low-calorie days<\/p>\s*<p[^>]*>1 <[^>]*>of 2 logged/);
  });

  test('for PKU, the summary has no count', () => {
    expect(renderHtml('PKU')).not.toContain('Low-calorie days');
  });
});
