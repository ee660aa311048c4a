import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import {
  createCustomFoodEdit,
  createFood,
  createFormula,
  CUSTOM_FOOD_ID,
} from '@/__tests__/support/nutritionFixtures';
import { renderApp } from '@/__tests__/support/renderApp';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { pressControl } from '../support/controls';

const BANANA = '09040';
const DIET_COLA = '14416';

function createEntryEdit(food, meal = 'lunch', daysAgo = 0) {
  return createFoodLogEdit({ ...food, id: CUSTOM_FOOD_ID }, 100, meal, getDateDaysAgo(daysAgo));
}

function findRing(label) {
  return screen.findByRole('button', { name: label });
}

test('a day without entries shows empty rings and invites the first food', async () => {
  await renderApp();

  expect(await findRing('Phenylalanine: 0 of 300 mg, 300 mg left')).toBeOnTheScreen();
  expect(screen.getByText('Log your first food')).toBeOnTheScreen();
});

test('a child who only counts sees no offer, day sheet or schedule, even on the day of setup', async () => {
  const setupFields = { isInitial: true, effectiveFrom: getDateDaysAgo(0) };
  await renderApp('/', {
    targets: [createTargetEdit('phe', 300, setupFields)],
    records: [createFoodLogEdit(BANANA, 100, 'lunch')],
  });

  await findRing(/^Phenylalanine: 49 of/);
  expect(screen.queryAllByText(/formula plan|import|day sheet|up next|planned/i)).toEqual([]);
});

test('passing a limit raises the banner, and passing a goal does not', async () => {
  await renderApp('/', { records: [createEntryEdit(createFood({ phe: 310, kcal: 1600 }))] });

  expect(
    await screen.findByText('Phenylalanine is 10 mg over today’s limit. You can keep logging.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Reached')).toBeOnTheScreen();
});

test('formula fills its own goal and leaves the protein limit alone', async () => {
  await renderApp('/', {
    profile: { disorder: 'UCD' },
    targets: [createTargetEdit('protein', 7), createTargetEdit('formula_protein', 30)],
    records: [createEntryEdit(createFormula({ protein: 20 }))],
  });

  expect(await findRing('Protein: 0 of 7 g, 7 g left')).toBeOnTheScreen();
  expect(await findRing('Formula protein: 20 of 30 g, 10 g to go')).toBeOnTheScreen();
});

test('a past day keeps the limit that it had', async () => {
  await renderApp('/', {
    targets: [
      createTargetEdit('phe', 300),
      createTargetEdit('phe', 250, { effectiveFrom: getDateDaysAgo(0) }),
    ],
    records: [createEntryEdit(createFood({ phe: 280 }), 'lunch', 1)],
  });

  await pressControl('button', 'Previous day');

  expect(
    await findRing('Phenylalanine: 280 of 300 mg, 20 mg left, close to the limit'),
  ).toBeOnTheScreen();
});

test('an unknown value flags the total until a value is entered', async () => {
  await renderApp('/', {
    records: [createEntryEdit(createFood({ phe: 184 })), createFoodLogEdit(DIET_COLA, 355)],
  });
  expect(await findRing('Phenylalanine: 184+ of 300 mg, Enter a value')).toBeOnTheScreen();

  await pressControl('button', /^Diet cola/);
  await pressControl('button', 'Enter a value');
  fireEvent.changeText(await screen.findByLabelText('Phenylalanine per 100 g'), '30');
  await pressControl('button', 'Use this value');
  await screen.findByText('9 mg left after this');
  await pressControl('button', 'Save changes');

  expect(await findRing(/^Phenylalanine: 291 of 300 mg/)).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await renderApp('/', { records: [createFoodLogEdit(BANANA, 100)] });

  await pressControl('button', 'Delete Banana');
  await findRing(/^Phenylalanine: 0 of/);
  await pressControl('button', 'Undo');

  expect(await findRing(/^Phenylalanine: 49 of/)).toBeOnTheScreen();
});

test('a copied meal uses the food as it is now, and Undo removes the copy', async () => {
  const app = await renderApp('/', {
    records: [
      createCustomFoodEdit(createFood({ phe: 90, protein: 2 })),
      createEntryEdit(createFood({ phe: 60 }), 'dinner', 1),
    ],
  });

  await pressControl('button', 'Copy yesterday’s Dinner');
  await findRing(/^Phenylalanine: 90 of/);
  await pressControl('button', 'Undo');

  await findRing(/^Phenylalanine: 0 of/);
  expect(app.listRecords('food_log').map((log) => log.snapshot.per100g.phe)).toEqual([60]);
});

test('a meal with entries is copied from its options', async () => {
  await renderApp('/', {
    records: [
      createFoodLogEdit(BANANA, 100, 'dinner'),
      createEntryEdit(createFood({ phe: 60 }), 'dinner', 1),
    ],
  });

  await pressControl('button', 'Save or copy Dinner');
  await pressControl('button', 'Copy yesterday’s Dinner');

  expect(await findRing(/^Phenylalanine: 109 of/)).toBeOnTheScreen();
});

test('a meal is saved under a name', async () => {
  const app = await renderApp('/', { records: [createFoodLogEdit(BANANA, 101, 'lunch')] });

  await pressControl('button', 'Save or copy Lunch');
  await pressControl('button', 'Save as a meal');
  fireEvent.changeText(await screen.findByLabelText('Meal name'), 'School lunch');
  await pressControl('button', 'Save meal');

  await waitFor(() =>
    expect(app.listRecords('saved_meal')).toMatchObject([
      { name: 'School lunch', portions: [{ foodId: BANANA, grams: 101 }] },
    ]),
  );
});

test('a ring lists its foods, largest first', async () => {
  await renderApp('/', {
    records: [
      createEntryEdit(createFood({ phe: 25 })),
      createEntryEdit(createFood({ phe: 75 }), 'dinner'),
    ],
  });

  await pressControl('button', /^Phenylalanine:/);

  const shares = within(await screen.findByLabelText('Phenylalanine')).getAllByText(/%$/);
  expect(shares.map((share) => share.props.children)).toEqual(['75%', '25%']);
});
