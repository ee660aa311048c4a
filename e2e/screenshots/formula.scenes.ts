import { SAMPLE_FOODS } from '@/dev/seed/foods';
import {
  BOTTLE_MIX_EDITS,
  createBottle,
  createSampleFormulaPlan,
  createSupplyEdit,
  EIGHT_TIMES,
} from '@/dev/seed/formula';
import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/largeText';
import { captureScreen } from './captureScreen';

const today = getDateDaysAgo(0);

function setClock(time) {
  return (page) => page.clock.setFixedTime(toWallClockDate(today, time));
}

test('formula: Up next, supplies and the plan', async ({ createFamily, openPhone }) => {
  const times = ['07:30', '12:15', '17:30'];
  const plan = createSampleFormulaPlan(createBottle(180), times, getDateDaysAgo(5));
  const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: today });
  const tyrosine = createSampleMedication('Tyrosine', {
    effectiveFrom: today,
    dose: 500,
    schedule: createDailySchedule('19:00'),
  });
  const cans = { packageCount: 1.3, packageName: 'can', packageAmount: 400, unit: 'g' };
  const { owner } = await createFamily({
    records: [
      ...BOTTLE_MIX_EDITS,
      plan.edit,
      ...[5, 4, 3, 2, 1].flatMap((daysAgo) =>
        times.map((time) => plan.createFeedEdit(getDateDaysAgo(daysAgo), time)),
      ),
      plan.createFeedEdit(today, '07:30'),
      plan.createFeedEdit(today, '12:15', 0.5),
      ...sapropterin.edits,
      sapropterin.createDoseEdit(today, '08:00'),
      ...tyrosine.edits,
      tyrosine.createChangeEdit({ effectiveFrom: getDateDaysAgo(-7), dose: 750 }),
      createSupplyEdit(SAMPLE_FOODS.formulaPowder.id, cans),
      createSupplyEdit(sapropterin.id, { countedTime: '09:00' }),
      createFoodLogEdit('09040', 100, 'breakfast'),
    ],
  });
  const page = await openPhone(owner, { prepare: setClock('17:10') });
  await expect(page.getByText('3 of 5 done')).toBeVisible();
  await captureScreen(page, 'formula-up-next');
  await getButton(page, /^5:30 PM, Bottle mix/).click();
  await captureScreen(page, 'formula-feed-sheet');
  await getButton(page, 'Close').click();
  await getButton(page, 'All of today’s feeds and doses').click();
  await captureScreen(page, 'formula-checklist');

  await getButton(page, 'Manage medications').click();
  await getButton(page, 'Turn on reminders').click();
  await captureScreen(page, 'formula-health', { height: 1100 });
  await getButton(page, /^Sapropterin, 24 days left/).click();
  await captureScreen(page, 'formula-supply-sheet');
  await getButton(page, 'Close').click();
  await getButton(page, /^Bottle mix\. /).click();
  await captureScreen(page, 'formula-plan', { height: 1400 });
});

test('formula: an infant’s feeds, one recorded twice', async ({ createFamily, openPhone }) => {
  const plan = createSampleFormulaPlan(createBottle(75), EIGHT_TIMES);
  const { owner } = await createFamily({
    profile: { displayName: 'Theo', birthDate: getDateDaysAgo(42) },
    targets: [createTargetEdit('phe', 190), createTargetEdit('fluid', 600)],
    records: [
      ...BOTTLE_MIX_EDITS,
      plan.edit,
      plan.createFeedEdit(today, '03:00', 0.8),
      plan.createFeedEdit(today, '06:00'),
      plan.createFeedEdit(today, '06:00'),
    ],
  });
  const page = await openPhone(owner, { prepare: setClock('08:15') });
  await expect(page.getByText('2 of 8', { exact: true })).toBeVisible();
  await captureScreen(page, 'formula-timeline', { height: 1200 });
  await getButton(page, /Recorded 2 times/).click();
  await captureScreen(page, 'formula-recorded-twice');
});

test('formula: a feed already logged as a food', async ({ createFamily, openPhone }) => {
  const plan = createSampleFormulaPlan(createBottle(110), ['08:00']);
  const { data } = plan.createFeedEdit(today, '07:50');
  const { owner } = await createFamily({
    records: [
      ...BOTTLE_MIX_EDITS,
      plan.edit,
      { entity: 'food_log', data: { ...data, feedOccurrence: null } },
    ],
  });
  const page = await openPhone(owner, { prepare: setClock('08:15') });
  await getButton(page, /^Mark as taken/).click();
  await expect(page.getByText('Is this feed already logged?')).toBeVisible();
  await captureScreen(page, 'formula-same-feed');
});

test('formula: the plan form', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ records: BOTTLE_MIX_EDITS });
  const page = await openPhone(owner, { path: '/formula/edit', prepare: setClock('12:00') });
  await getButton(page, 'Save plan').click();
  await captureScreen(page, 'formula-form-empty');
  await getButton(page, /^Bottle mix/).click();
  await getField(page, 'Amount').fill('75');
  await captureScreen(page, 'formula-form-amount');
  await getButton(page, 'Use this for each feed').click();
  await getButton(page, 'Every 3 hours').click();
  await captureScreen(page, 'formula-form', { height: 1500 });

  await page.goto('/formula/deleted');
  await expect(page.getByText('This formula plan was deleted')).toBeVisible();
  await captureScreen(page, 'formula-missing');
});

test('formula: large text', async ({ createFamily, openPhone }) => {
  const plan = createSampleFormulaPlan(createBottle(180), ['08:00', '17:30']);
  const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: today });
  const { owner } = await createFamily({
    records: [
      ...BOTTLE_MIX_EDITS,
      plan.edit,
      ...sapropterin.edits,
      createSupplyEdit(sapropterin.id),
    ],
  });
  const page = await openPhone(owner, {
    prepare: (page) => Promise.all([setClock('08:25')(page), emulateFontScale(page, 2)]),
  });
  await expect(page.getByText('0 of 3 done')).toBeVisible();
  await captureScreen(page, 'formula-large-text-today', { height: 1800 });
  await getButton(page, /^8:00 AM, Bottle mix/).click();
  await captureScreen(page, 'formula-large-text-feed');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Health' }).click();
  await captureScreen(page, 'formula-large-text-health', { height: 1800 });
});
