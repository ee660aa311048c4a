import { createIntakeEdit } from '@/__tests__/support/intakeEdits';
import { createCrowdedEdits, renderReport } from '@/__tests__/support/reportFixtures';
import { DISORDERS } from '@/constants/disorders';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createSampleMedication } from '@/dev/seed/medications';
import { createClinicHistoryEdits } from '@/dev/seed/reports';
import {
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';

import { expect, test } from './support/fixtures';
import { printPages, readSharedDocument } from './support/pdf';

/** Letter inside the margins, at the scale at which iOS prints. */
const SMALLEST_PAGE = { width: 675, height: 900 };

test('acceptance 10: a 30-day report with diet and labs is shared as a PDF with those two sections', async ({
  createFamily,
  openPhone,
  page,
}) => {
  const { owner } = await createFamily({
    records: [
      createIntakeEdit(3, { phe: 310 }, { name: 'Rice pudding' }),
      createLabResultEdit(420, 2, { note: '<b>fasting</b>' }),
      ...createSampleMedication('Sapropterin').edits,
    ],
  });
  const phone = await openPhone(owner);
  await phone.getByRole('tab', { name: 'More' }).click();
  await phone.getByRole('menuitem', { name: 'Reports' }).click();
  await phone.getByRole('radio', { name: '30 days' }).click();
  for (const name of ['Medications', 'Mood and symptoms', 'Activity']) {
    await phone.getByRole('switch', { name }).click();
  }
  const html = await readSharedDocument(phone.getByRole('button', { name: 'Share PDF report' }));
  const [summary, ...otherPages] = await printPages(page, html);
  const details = otherPages.join('');

  expect(summary).toMatch(/Mia.*Phenylketonuria.*30 days.*310 mg.*420 µmol\/L/s);
  expect(details).toMatch(/Diet Mia.*310 \/ 300.*Labs Mia.*420 µmol\/L 120–360 Above range/s);
  expect(details).toContain('<b>fasting</b>');
  expect(details).toContain('Rice pudding 100 g (310 mg)');
  expect(summary + details).not.toMatch(/Medications|Sapropterin|Mood|Activity/);
  await expect(phone.getByRole('button', { name: /^Share again.*Diet, Labs/ })).toBeVisible();
});

test('a lowered limit leaves an earlier day at its own limit in the PDF', async ({ page }) => {
  const { html } = renderReport([
    createTargetEdit('phe', 300),
    createTargetEdit('phe', 250, { effectiveFrom: getDateDaysAgo(1) }),
    createIntakeEdit(2, { phe: 280 }),
    createIntakeEdit(1, { phe: 280 }),
  ]);
  const [, diet] = await printPages(page, html);

  expect(diet).toMatch(/\d{4} 280 \/ 300.*\n+.*\d{4} ▲ 280 \/ 250/);
});

test('a formula-only day and an unlogged day stay out of the average in the PDF', async ({
  page,
}) => {
  const { html } = renderReport(
    [
      createTargetEdit('leu', 700),
      createIntakeEdit(3, { leu: 600 }),
      createIntakeEdit(2, { protein: 20 }, { isFormula: true, formulaProtein: 20 }),
    ],
    {
      profile: { ...SAMPLE_PROFILE, disorder: 'MSUD' },
      span: { from: getDateDaysAgo(3), to: getDateDaysAgo(1) },
    },
  );
  const [summary, diet] = await printPages(page, html);

  expect(summary).toContain('2 of 3 days logged');
  expect(summary).toContain('Leucine limit 700 mg 600 mg');
  expect(diet).toMatch(/600 \/ 700.*\n+.* 0 \/ 700.*Formula only\n+.*Not logged/);
});

test('the fullest summary fits one page for every disorder', async ({ page }) => {
  await page.setViewportSize(SMALLEST_PAGE);
  for (const disorder of DISORDERS) {
    const profile = { ...SAMPLE_PROFILE, disorder, displayName: 'Maximiliana '.repeat(16) };
    const { html } = renderReport(createCrowdedEdits(disorder), { profile, isStale: true });
    for (const format of ['A4', 'Letter']) {
      const [summary] = await printPages(page, html, format);
      expect(summary, `${disorder} on ${format}`).toContain('Entered by the patient');
    }
    const box = await page.locator('.summary').boundingBox();
    expect(box?.height, disorder).toBeLessThan(SMALLEST_PAGE.height);
  }
});

test('a 366-day report has every day, and a header on every page without relying on thead', async ({
  page,
}) => {
  const history = createClinicHistoryEdits(366).filter(({ entity }) => entity === 'food_log');
  const edits = [...SAMPLE_TARGET_EDITS, ...history];
  const { html } = renderReport(edits, { dayCount: 366, sections: ['diet'] });
  const withoutRepetition = '<style>thead { display: table-row-group; }</style></head>';
  const [, ...pages] = await printPages(page, html.replace('</head>', withoutRepetition));

  expect(pages.join('').match(/^ ?\w{3}, \w{3} \d+, \d{4}/gm)).toHaveLength(366);
  for (const text of pages)
    expect(text).toMatch(/^\s*(Diet Mia\s+)?Daily intake.*Date Phenylalanine/s);
});

test('every page of a report names the patient', async ({ page }) => {
  const edits = [...SAMPLE_TARGET_EDITS, ...createClinicHistoryEdits(90)];
  const pages = await printPages(page, renderReport(edits, { dayCount: 90 }).html);

  expect(pages.length).toBeGreaterThan(5);
  expect(pages.filter((text) => !text.includes('Mia'))).toEqual([]);
});
