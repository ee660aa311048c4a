import { act, screen } from 'expo-router/testing-library';

import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  getDateDaysAgo,
} from '@/dev/seed/sampleRecords';

import { pickDate, pressControl, typeText } from '../support/controls';
import { createCustomFoodEdit, createFood, CUSTOM_FOOD_ID } from '../support/nutritionFixtures';
import { renderApp } from '../support/renderApp';

const BANANA = '09040';
const PASTA = createFood({ phe: 80, protein: 2 }, { name: 'Pasta' });

function renderPlannedPasta(daysAgo = 0, currentFood = PASTA) {
  const food = { ...PASTA, id: CUSTOM_FOOD_ID };
  const records = [
    createCustomFoodEdit(currentFood),
    createPlannedEntryEdit(food, 100, 'lunch', getDateDaysAgo(daysAgo)),
  ];
  return renderApp('/', { records });
}

function findRing(milligrams) {
  return screen.findByRole('button', { name: new RegExp(`^Phenylalanine: ${milligrams} of 300`) });
}

test('80 mg planned for tomorrow’s lunch stays planned until it is confirmed', async () => {
  const records = [
    createCustomFoodEdit(PASTA),
    createFoodLogEdit({ ...PASTA, id: CUSTOM_FOOD_ID }, 100, 'lunch', getDateDaysAgo(3)),
  ];
  const app = await renderApp('/', { records });
  await pressControl('button', 'Next day');
  await pressControl('button', 'Plan food for Lunch');
  await pressControl('button', 'Add Pasta, 100 g');
  await screen.findByText('Pasta planned for Lunch');
  await pressControl('button', 'Back');

  expect(await screen.findByText('220 mg after what’s planned')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ate all: Pasta' })).toBeNull();

  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await findRing(0);
  expect(app.listRecords('food_log')).toHaveLength(1);

  await pressControl('button', 'Ate all: Pasta');
  expect(await findRing(80)).toBeOnTheScreen();
});

test.each([
  ['Ate all: Pasta', 80],
  ['Half eaten: Pasta', 40],
  ['None eaten: Pasta', 0],
])('"%s" counts %i mg and ends the plan', async (buttonName, expected) => {
  await renderPlannedPasta();
  await pressControl('button', buttonName);
  expect(await findRing(expected)).toBeOnTheScreen();
  expect(screen.queryByText(/after what’s planned/)).toBeNull();
});

test('Undo returns a confirmed entry to the plan, and it can be confirmed again', async () => {
  await renderPlannedPasta();
  await pressControl('button', 'Ate all: Pasta');
  await pressControl('button', 'Undo');
  await findRing(0);
  await pressControl('button', 'Half eaten: Pasta');
  expect(await findRing(40)).toBeOnTheScreen();
});

test('a food that was corrected after planning is logged as it is now', async () => {
  await renderPlannedPasta(0, createFood({ phe: 90, protein: 2 }, { name: 'Pasta' }));
  await pressControl('button', 'Ate all: Pasta');
  expect(await findRing(90)).toBeOnTheScreen();
});

test('a plan that was never confirmed is asked about, and counts on its own day', async () => {
  const app = await renderPlannedPasta(2);
  await pressControl('button', 'Review that day');
  await pressControl('button', 'Ate all: Pasta');
  expect(app.listRecords('food_log')).toMatchObject([
    { localDate: getDateDaysAgo(2), localTime: null },
  ]);
});

test('a confirmed entry that is moved to another day is not offered again', async () => {
  const app = await renderPlannedPasta();
  await pressControl('button', 'Ate all: Pasta');
  await pressControl('button', /^Pasta/);
  await pressControl('button', /^When|^Time/);
  await pickDate(/^Date/, getDateDaysAgo(1));
  await pressControl('button', 'Done');
  await pressControl('button', 'Save changes');
  await pressControl('button', 'Go to today');

  await findRing(0);
  expect(screen.queryByRole('button', { name: 'Ate all: Pasta' })).toBeNull();
  expect(app.listRecords('food_log')).toMatchObject([{ localDate: getDateDaysAgo(1) }]);
});

test('a planned amount can be changed', async () => {
  await renderPlannedPasta();
  await pressControl('button', /^Pasta/);
  await typeText('Amount', '400');
  await pressControl('button', 'Save changes');
  expect(await screen.findByText('20 mg over with what’s planned')).toBeOnTheScreen();
});

test('a removed plan leaves the ring', async () => {
  await renderPlannedPasta();
  await pressControl('button', /^Pasta/);
  await pressControl('button', 'Remove from the plan');
  expect(screen.queryByText(/after what’s planned/)).toBeNull();
});

test('food is planned for later today from a meal’s options', async () => {
  const app = await renderApp('/', { records: [createFoodLogEdit(BANANA, 100, 'breakfast')] });
  await pressControl('button', 'Options for Lunch');
  await pressControl('button', 'Plan food for later');
  await pressControl('button', /^Add Banana/);
  expect(app.listRecords('planned_entry')).toMatchObject([{ meal: 'lunch' }]);
  expect(app.listRecords('food_log')).toHaveLength(1);
});

test('food that is planned for later today has to fit beside the other plans', async () => {
  await renderPlannedPasta();
  await pressControl('button', 'Options for Dinner');
  await pressControl('button', 'Plan food for later');
  expect(await screen.findByText(/220\smg.*left/)).toBeOnTheScreen();
});

test('a copied day keeps its meals', async () => {
  const app = await renderApp('/', {
    records: [createFoodLogEdit(BANANA, 100, 'breakfast'), createFoodLogEdit(BANANA, 50, 'dinner')],
  });
  await pressControl('button', 'Next day');
  await pressControl('button', 'Copy a day');
  await pressControl('button', /^Today/);
  const plans = app.listRecords('planned_entry');
  expect(plans.map(({ meal, portion }) => [meal, portion.grams]).sort()).toEqual([
    ['breakfast', 100],
    ['dinner', 50],
  ]);
});

test('the fourteenth day is the last that opens', async () => {
  await renderApp();
  await pickDate(/Choose a date$/, getDateDaysAgo(-14));
  expect(await screen.findByRole('button', { name: 'Next day' })).toBeDisabled();
});
