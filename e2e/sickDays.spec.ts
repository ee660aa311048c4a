import type { Page } from '@playwright/test';

import { createDemoProfile } from '@/dev/seed/demoProfiles';
import { createSampleMedication } from '@/dev/seed/medications';
import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  createTargetEdit,
  getDateDaysAgo,
} from '@/dev/seed/sampleRecords';
import {
  createCheckInEdit,
  createSickDayEventEdit,
  createSickDayPlanEdits,
  createStageFeedEdit,
  NO_PROTEIN_STAGE,
} from '@/dev/seed/sickDays';
import { createEmergencyPlanEdit } from '@/dev/seed/wellbeing';
import { MILLISECONDS_PER_MINUTE, toWallClockDate } from '@/utils/dates';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';
import { printPages, readSharedDocument } from './support/pdf';

const BANANA_ID = '09040';
const { data: profile, edits: history } = createDemoProfile('MSUD', 3);
const targets = [createTargetEdit('leu', 450), createTargetEdit('kcal', 1200)];

async function setTime(page: Page, daysAgo: number, time: string) {
  await page.clock.setSystemTime(toWallClockDate(getDateDaysAgo(daysAgo), time));
  // The app reads the date once a minute.
  await page.clock.fastForward(MILLISECONDS_PER_MINUTE);
}

function getBanner(page: Page, stage = '') {
  return getButton(page, new RegExp(`^Sick day · ${stage}`));
}

async function chooseStage(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(getButton(page, 'Call Metabolic clinic, (202) 555-0142')).toBeVisible();
  await getButton(page, 'Done').click();
}

test('a three-day illness on two phones, one offline for a day', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const breakfast = createFoodLogEdit(BANANA_ID, 100, 'breakfast', getDateDaysAgo(2));
  const { owner, profileId } = await createFamily({
    profile,
    targets,
    records: [...createSickDayPlanEdits(), breakfast],
  });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const prepare = (page: Page) => setTime(page, 2, '10:00');
  const [first, second] = [
    await openPhone(owner, { prepare }),
    await openPhone(caregiver, { prepare }),
  ];
  const advanceBoth = (daysAgo: number, time: string) =>
    Promise.all([first, second].map((page) => setTime(page, daysAgo, time)));

  await test.step('day one: both phones switch, and breakfast does not count', async () => {
    await expect(second.getByText('of 450 mg')).toBeVisible();
    await getButton(first, 'Sick day').click();
    await chooseStage(first, 'Start Half protein');
    await expect(getBanner(second, 'Half protein')).toBeVisible();
    await expect(getButton(second, /^Leucine.*250 mg left/)).toBeVisible();
  });

  await test.step('day two: the offline phone changes the stage, feeds and checks in', async () => {
    await second.context().setOffline(true);
    await advanceBoth(1, '07:50');
    await getButton(first, 'Yes, it does').click();
    await getButton(second, 'Change or end').click();
    await chooseStage(second, 'Change to No protein');
    await getButton(second, 'Mark as taken: Sick-day mix, 8:00 AM').click();
    await getButton(second, 'Check-in').click();
    await getField(second, 'Temperature').fill('38.6');
    await second.getByRole('radio', { name: '°C' }).click();
    await getButton(second, 'Save check-in').click();
    await getButton(second, 'Close').click();
    await expect(getBanner(second, 'No protein')).toBeVisible();
    await expect(getBanner(first, 'Half protein')).toBeVisible();
  });

  await test.step('day three: the phones agree, and one ends the illness', async () => {
    await advanceBoth(0, '07:00');
    await second.context().setOffline(false);
    await expect(first.getByText('Does “No protein” still apply today?')).toBeVisible();
    const hospitalPage = await readSharedDocument(getButton(first, 'For the hospital'));
    expect(hospitalPage).toMatch(/38\.6\s°C[^]*Sick-day mix 150\smL/);
    await getBanner(first).click();
    await getButton(first, 'End sick day').click();
  });

  for (const page of [first, second]) {
    await expect(getBanner(page)).toBeHidden();
    await expect(page.getByText('of 450 mg')).toBeVisible();
  }
  const newPhone = await openPhone(owner, { path: '/targets' });
  await expect(newPhone.getByText('450 mg').first()).toBeVisible();
  await expect(newPhone.getByText(/^(250|0) mg|1,400/)).toHaveCount(0);
});

test('two days of an illness print on one page for the hospital', async ({
  createFamily,
  openPhone,
}) => {
  const feedTimes = NO_PROTEIN_STAGE.feeds[0].times;
  const records = [2, 1].flatMap((daysAgo) =>
    feedTimes.flatMap((localTime) => [
      createStageFeedEdit(daysAgo, localTime),
      createCheckInEdit({
        localDate: getDateDaysAgo(daysAgo),
        localTime,
        temperature: { value: localTime < '12:00' ? 37.6 : 38.4, unit: '°C' },
        urineKetones: 'small',
      }),
    ]),
  );
  const start = createSickDayEventEdit(NO_PROTEIN_STAGE, 2, '01:30');
  const { owner } = await createFamily({
    profile,
    targets: [],
    records: [...history, start, ...records],
  });
  const page = await openPhone(owner, { prepare: (phone) => setTime(phone, 0, '00:30') });
  const html = await readSharedDocument(getButton(page, 'For the hospital'));

  for (const format of ['Letter', 'A4']) {
    const pages = await printPages(page, html, format);
    expect(pages).toHaveLength(1);
    for (const text of [
      'Maple syrup urine disease',
      'Penicillin',
      '(202) 555-0142',
      '180 µmol/L',
      'critically ill',
    ]) {
      expect(pages[0]).toContain(text);
    }
    expect(pages[0].match(/Urine ketones small/g)).toHaveLength(16);
  }
});

test('the day sheet prints the planned food, the doses and who to call', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({
    records: [
      createEmergencyPlanEdit({ allergies: 'Peanuts' }),
      createPlannedEntryEdit(BANANA_ID, 80, 'lunch'),
      ...createSampleMedication('Sapropterin').edits,
    ],
  });
  const page = await openPhone(owner, { prepare: (phone) => setTime(phone, 0, '07:00') });
  const pages = await printPages(
    page,
    await readSharedDocument(getButton(page, 'Print a day sheet')),
  );

  expect(pages).toHaveLength(1);
  expect(pages[0]).toMatch(/How much was left\s+Lunch Banana.* 80 g/);
  expect(pages[0]).toMatch(/8:00 AM Sapropterin 400 mg/);
  expect(pages[0]).toContain('(202) 555-0142');
});
