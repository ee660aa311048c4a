import path from 'node:path';

import type { Page } from '@playwright/test';

import { createDemoProfile } from '@/dev/seed/demoProfiles';
import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  createTargetEdit,
  getDateDaysAgo,
} from '@/dev/seed/sampleRecords';
import {
  createIllnessEdits,
  createSickDayEventEdit,
  createSickDayPlanEdits,
  HALF_PROTEIN_STAGE,
  NO_PROTEIN_STAGE,
} from '@/dev/seed/sickDays';
import type { RecordEdit } from '@/types/records';
import { toWallClockDate, toWallClockInstant } from '@/utils/dates';

import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/largeText';
import { readSharedDocument } from '../support/pdf';
import { captureScreen } from './captureScreen';

const { data: profile, edits: history } = createDemoProfile('MSUD', 3);
const targets = [createTargetEdit('leu', 450), createTargetEdit('kcal', 1200)];
const TALL = { height: 1400 };

const setAfternoon = (page: Page) =>
  page.clock.setSystemTime(toWallClockDate(getDateDaysAgo(0), '13:35'));

test('a running illness', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile,
    targets,
    records: [...createSickDayPlanEdits(), ...createIllnessEdits(0)],
  });
  const page = await openPhone(owner, { prepare: setAfternoon });
  await expect(page.getByText('Sick day · No protein')).toBeVisible();
  await captureScreen(page, 'sick-today', TALL);

  await getButton(page, 'Check-in').click();
  await captureScreen(page, 'sick-check-in', { height: 1100 });
  await getField(page, 'Temperature').fill('384');
  await page.getByRole('radio', { name: 'Drowsy' }).click();
  await getButton(page, 'Save check-in').click();
  await captureScreen(page, 'sick-check-in-error');
  await getField(page, 'Temperature').fill('101.3');
  await page.getByRole('radio', { name: '°F' }).click();
  await getButton(page, 'Save check-in').click();
  await captureScreen(page, 'sick-check-in-prompt');

  await getButton(page, 'Open the sick-day plan').click();
  await captureScreen(page, 'sick-running', TALL);
  await getButton(page, /^No protein started/).click();
  await captureScreen(page, 'sick-history-time');
  await getButton(page, 'Close').click();
  await getButton(page, 'Edit No protein').click();
  await captureScreen(page, 'sick-stage-edit', { height: 1900 });
  await getButton(page, 'Back').click();
  await getButton(page, 'End sick day').click();
  await captureScreen(page, 'sick-ended', { height: 1100 });
});

test('a day that two stages split', async ({ createFamily, openPhone }) => {
  const localDate = getDateDaysAgo(0);
  const logs = ['07:00', '09:00', '12:30'].map((localTime) => {
    const { data } = createFoodLogEdit('09040', 100, 'snack');
    const eatenAt = toWallClockInstant(localDate, localTime);
    return { entity: 'food_log', data: { ...data, localTime, eatenAt } } as RecordEdit;
  });
  const records = [
    ...createSickDayPlanEdits(),
    ...logs,
    createSickDayEventEdit(NO_PROTEIN_STAGE, 0, '08:00'),
    createSickDayEventEdit(HALF_PROTEIN_STAGE, 0, '12:00'),
  ];
  const { owner } = await createFamily({ profile, targets, records });
  const page = await openPhone(owner, { prepare: setAfternoon });
  await expect(page.getByText('Earlier in the day')).toBeVisible();
  await captureScreen(page, 'sick-split-day', TALL);
});

test('starting a stage', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ profile, targets: [], records: history });
  const page = await openPhone(owner, { prepare: setAfternoon });
  await expect(getButton(page, 'Sick day')).toBeVisible();
  await captureScreen(page, 'sick-well-today');
  await getButton(page, 'Emergency card').click();
  await captureScreen(page, 'sick-card', { height: 1700 });
  await getButton(page, /^Sick-day plan/).click();
  await captureScreen(page, 'sick-plan', TALL);
  await getButton(page, 'Start Half protein').click();
  await captureScreen(page, 'sick-started');
});

test('no plan and no subtype', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { disorder: 'OA' },
    targets: [createTargetEdit('protein', 13)],
  });
  const page = await openPhone(owner, { path: '/emergency-card' });
  await getButton(page, 'Choose the type').click();
  await page.getByRole('radio', { name: /^Glutaric/ }).click();
  await captureScreen(page, 'sick-subtype');
  await getButton(page, 'Save').click();
  await getButton(page, /^Sick-day plan/).click();
  await captureScreen(page, 'sick-plan-empty');
  await getButton(page, 'Add a stage').click();
  await getField(page, 'Protein limit').fill('6');
  await getButton(page, 'Save stage').click();
  await captureScreen(page, 'sick-stage-errors', { height: 1200 });
});

test('the daily question, with a long name and text at 200%', async ({
  createFamily,
  openPhone,
}) => {
  const stage = { ...NO_PROTEIN_STAGE, name: 'Stage 2: emergency regimen without natural protein' };
  const records = [...createSickDayPlanEdits(), createSickDayEventEdit(stage, 1, '21:15')];
  const { owner } = await createFamily({ profile, targets, records });
  const page = await openPhone(owner, { prepare: (phone) => emulateFontScale(phone, 2) });
  await expect(getButton(page, 'Yes, it does')).toBeVisible();
  await captureScreen(page, 'sick-large-today', { height: 1900 });
  await getButton(page, 'Check-in').click();
  await captureScreen(page, 'sick-large-check-in', { height: 1900 });
  await getButton(page, 'Back').click();
  await getButton(page, 'Change or end').click();
  await captureScreen(page, 'sick-large-running', { height: 1900 });
});

test('the printed pages', async ({ createFamily, openPhone }) => {
  const weight = { kind: 'weight', value: 17.4, measuredOn: getDateDaysAgo(20) } as const;
  const { owner } = await createFamily({
    profile,
    targets: [],
    records: [
      ...history,
      ...createIllnessEdits(0),
      { entity: 'growth_measurement', data: weight },
      createPlannedEntryEdit('09003', 80, 'snack'),
    ],
  });
  const page = await openPhone(owner, { prepare: setAfternoon });
  const documents = {
    hospital: await readSharedDocument(getButton(page, 'For the hospital')),
    'day-sheet': await readSharedDocument(getButton(page, 'Print a day sheet')),
    card: await getButton(page, 'Emergency card')
      .click()
      .then(() => readSharedDocument(getButton(page, 'Share as PDF'))),
  };
  for (const [name, html] of Object.entries(documents)) {
    await page.setContent(html);
    await expect(page.getByRole('heading', { name: 'Leo' })).toBeVisible();
    await page.pdf({ path: path.join(process.env.SCREENSHOT_DIRECTORY!, `sick-${name}.pdf`) });
  }
});
