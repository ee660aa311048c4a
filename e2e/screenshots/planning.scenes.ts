import { createFormula } from '@/__tests__/support/nutritionFixtures';
import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';

import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { emulateFontScale } from '../support/largeText';
import { captureScreen } from './captureScreen';

const [BANANA, STRAWBERRY, POTATO, CUCUMBER] = ['09040', '09316', '11363', '11205'];
const BOTTLE = {
  ...createFormula({ protein: 1.1, kcal: 68, phe: 21 }),
  id: 'recipe:bottle',
  name: 'Bottle mix',
  density: 1,
};

test('a planned day', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    targets: [...SAMPLE_TARGET_EDITS, createTargetEdit('formula_protein', 30)],
    records: [
      createFoodLogEdit(POTATO, 280, 'dinner', getDateDaysAgo(3)),
      createFoodLogEdit(POTATO, 330, 'dinner', getDateDaysAgo(2)),
      createFoodLogEdit(BANANA, 400, 'snack', getDateDaysAgo(1)),
      createFoodLogEdit(BANANA, 200, 'breakfast'),
      createFoodLogEdit(STRAWBERRY, 105, 'breakfast'),
      createPlannedEntryEdit(POTATO, 70, 'lunch'),
      createPlannedEntryEdit(CUCUMBER, 52, 'lunch'),
      createPlannedEntryEdit(POTATO, 90, 'lunch', getDateDaysAgo(-1)),
    ],
  });
  const page = await openPhone(owner);
  await expect(page.getByText(/after what’s planned/)).toBeVisible();
  await captureScreen(page, 'today-planned', { height: 1000 });

  await getButton(page, 'Next day').click();
  await captureScreen(page, 'today-tomorrow');

  await getButton(page, 'Copy a day').click();
  await captureScreen(page, 'today-copy-day');
  await getButton(page, 'Close').click();

  await getButton(page, /^Potato/).click();
  await captureScreen(page, 'today-edit-plan');

  const largePage = await openPhone(owner, { prepare: (phone) => emulateFontScale(phone, 2) });
  await expect(largePage.getByText(/after what’s planned/)).toBeVisible();
  await captureScreen(largePage, 'large-text-planned', { height: 2000 });
});

test('an infant’s timeline', async ({ createFamily, openPhone }) => {
  const feeds = ['00:15', '03:40'].map((localTime) => {
    const edit = createFoodLogEdit(BOTTLE, 110, 'snack');
    const eatenAt = new Date(`${edit.data.localDate}T${localTime}`).toISOString();
    return { ...edit, data: { ...edit.data, localTime, eatenAt } };
  });
  const { owner } = await createFamily({
    profile: { displayName: 'Theo', birthDate: getDateDaysAgo(42) },
    targets: [
      createTargetEdit('phe', 190, { dailyMinimum: 150 }),
      createTargetEdit('fluid', 660),
      createTargetEdit('formula_protein', 7.5),
      createTargetEdit('kcal', 470),
    ],
    records: [...feeds, createPlannedEntryEdit(BANANA, 20, 'lunch', getDateDaysAgo(1))],
  });
  const page = await openPhone(owner);
  await expect(page.getByRole('heading', { name: 'Feeds' })).toBeVisible();
  await captureScreen(page, 'today-timeline');
});
