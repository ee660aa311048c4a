import { randomUUID } from 'node:crypto';

import { SAMPLE_FOODS, createSampleFoodEdit } from '@/dev/seed/foods';
import { createDailySchedule, createFirstRevision } from '@/dev/seed/medications';
import {
  createFoodLogEdit,
  createSamplePortion,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_TARGET_EDITS,
} from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { startCountingTaps } from './support/taps';

const [BANANA, CUCUMBER] = ['09040', '11205'];
const [EVE, SCHOOL_DAY] = [1, 0].map(getDateDaysAgo);

function createSchoolChildEdits() {
  const plan = {
    ...createFirstRevision(SCHOOL_DAY),
    schedule: createDailySchedule('07:30', '12:30', '17:30'),
    planId: randomUUID(),
    portion: createSamplePortion(SAMPLE_FOODS.formulaPowder, 25),
  };
  return [
    createSampleFoodEdit(SAMPLE_FOODS.formulaPowder),
    { entity: 'formula_plan', data: plan },
    createFoodLogEdit(BANANA, 100, 'lunch', EVE),
    createFoodLogEdit(CUCUMBER, 100, 'lunch', EVE),
  ];
}

function setClock(page, date, time) {
  return page.clock.setSystemTime(toWallClockDate(date, time));
}

function getRing(page, text) {
  return getButton(page, new RegExp(`^${text}`));
}

test('a school day: three formula drinks and a planned lunch, shared with the school', async ({
  createFamily,
  createAccount,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily({
    targets: [...SAMPLE_TARGET_EDITS, createTargetEdit('formula_protein', 30)],
    records: createSchoolChildEdits(),
  });
  const teacher = await createAccount('Ms Lee');
  await owner.addCaregiver(profileId, teacher, { role: 'sitter' });
  const home = await openPhone(owner, { prepare: (page) => setClock(page, EVE, '20:00') });

  await test.step('the lunch is planned the night before', async () => {
    await getButton(home, 'Next day').click();
    await getButton(home, 'Copy Lunch from the day before').click();
    await expect(home.getByText('232 mg after what’s planned')).toBeVisible();
    await expect(getRing(home, 'Phenylalanine: 0 of 300 mg')).toBeVisible();
  });

  await test.step('the morning drink is given at home', async () => {
    await setClock(home, SCHOOL_DAY, '07:30');
    await home.reload();
    await getButton(home, /^Mark as taken: .*7:30/).click();
    await expect(getRing(home, 'Formula protein: 10 of 30 g')).toBeVisible();
    await expect(getButton(home, /Synced/)).toBeVisible();
  });

  const school = await openPhone(teacher, {
    prepare: (page) => setClock(page, SCHOOL_DAY, '12:30'),
  });

  await test.step('the school confirms a food in one tap, offline, and cannot edit the plan', async () => {
    await expect(getButton(school, 'Ate all: Banana')).toBeVisible();
    await expect(getButton(school, /^Banana/)).toBeHidden();
    await school.context().setOffline(true);
    const getTapCount = await startCountingTaps(school);
    await getButton(school, 'Ate all: Banana').click();
    await expect(getRing(school, 'Phenylalanine: 49 of 300 mg')).toBeVisible();
    expect(await getTapCount()).toBe(1);

    await getButton(school, 'None eaten: Cucumber').click();
    await getButton(school, /^Mark as taken: .*12:30/).click();
    await expect(getRing(school, 'Formula protein: 20 of 30 g')).toBeVisible();
  });

  await test.step('a second confirmation at home does not count twice', async () => {
    await setClock(home, SCHOOL_DAY, '17:30');
    await home.reload();
    await getButton(home, 'Ate all: Banana').click();
    await getButton(home, /^Mark as taken: .*5:30/).click();
    await school.context().setOffline(false);

    for (const page of [home, school]) {
      await expect(getRing(page, 'Formula protein: 30 of 30 g, Reached')).toBeVisible();
      await expect(getRing(page, 'Phenylalanine: 49 of 300 mg')).toBeVisible();
      await expect(page.getByText(/after what’s planned/)).toBeHidden();
    }
  });
});
