import {
  listCsvRows,
  listDayRows,
  listHtmlRows,
  renderReport,
} from '@/__tests__/support/reportFixtures';
import { createSampleMedication } from '@/dev/seed/medications';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

describe('medications', () => {
  const medication = createSampleMedication('Sapropterin', { dose: 200 });
  const createDose = (daysAgo, overrides) =>
    medication.createDoseEdit(getDateDaysAgo(daysAgo), '08:00', overrides);
  const span = { from: getDateDaysAgo(8), to: getDateDaysAgo(5) };

  test('doses taken are counted against those due', () => {
    const doses = [createDose(8), createDose(7), createDose(6, { status: 'skipped' })];
    const { html } = renderReport([...medication.edits, ...doses], { span });
    expect(listHtmlRows(html)).toContainEqual([
      'Sapropterin',
      '200 mg · every day at 8:00 AM',
      '2 of 4 (50%)',
      '1',
      '1',
      '0',
    ]);
  });

  test('a prescription change is listed and leaves earlier doses as they were', () => {
    const change = medication.createChangeEdit({ effectiveFrom: getDateDaysAgo(6), dose: 300 });
    const { html, csv } = renderReport([...medication.edits, change, createDose(8)], { span });
    expect(listDayRows(html, 6)).toEqual([
      ['Sapropterin', 'Changed', '300 mg · every day at 8:00 AM'],
    ]);
    expect(listCsvRows(csv, getDateDaysAgo(8))).toEqual([expect.arrayContaining(['200', 'Taken'])]);
  });

  test.each([
    ['double', [...medication.edits, createDose(7), createDose(7)]],
    ['otherAmount', [...medication.edits, createDose(7, { amount: 100 })]],
    ['extra', [...medication.edits, createDose(7, { scheduledOccurrence: null })]],
    ['deleted', [createDose(7)]],
  ])('a dose gets the remark %s', (expected, edits) => {
    expect(renderReport(edits, { span }).report.medications.doses[0].remark).toBe(expected);
  });
});
