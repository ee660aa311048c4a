import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  createCustomFoodEdit,
  createFood,
  CUSTOM_FOOD_ID,
} from '@/__tests__/support/nutritionFixtures';
import { renderApp } from '@/__tests__/support/renderApp';
import { createFoodLogEdit, createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toPortion } from '@/domain/nutrition/portions';

import { pressControl } from '../support/controls';

const [BANANA, CUCUMBER] = ['09040', '11205'];
const BREAD = createFood({ protein: 1, phe: 30 }, { name: 'Rice loaf' });
const yesterday = getDateDaysAgo(1);
const SNACK_EDIT = {
  entity: 'saved_meal',
  data: {
    name: 'Park snack',
    portions: [BANANA, CUCUMBER].map((foodId) => toPortion(createFoodLogEdit(foodId, 50).data)),
  },
};

async function openSearch(options = {}, parameters = 'meal=dinner') {
  const app = await renderApp(`/food/search?${parameters}`, options);
  await screen.findByLabelText('Search foods');
  return app;
}

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText(/^Search/), query);
}

function listDinnerLogs(app) {
  return app.listRecords('food_log').filter(({ meal }) => meal === 'dinner');
}

test('a result shows a usual serving, and no allowance that nobody would eat', async () => {
  await openSearch();

  typeQuery('banana');

  const [row] = await screen.findAllByRole('button', { name: /^Banana\s+raw/ });
  expect(row).toHaveTextContent(/1 medium · 58\smg/);
  expect(row).not.toHaveTextContent(/up\sto/);
});

test('a result shows how much still fits when that is little', async () => {
  await openSearch({ records: [createFoodLogEdit(BANANA, 500)] });

  typeQuery('banana');

  expect(await screen.findByText(/up\sto\s112\sg/)).toBeOnTheScreen();
});

test('the header names the nutrient that is left', async () => {
  await openSearch({ records: [createFoodLogEdit(BANANA, 100)] });

  expect(screen.getByText('251 mg Phe left')).toBeOnTheScreen();
});

test('a correction says what it searched for', async () => {
  await openSearch();

  typeQuery('brocolli');

  expect(await screen.findByText('Showing results for “broccoli”')).toBeOnTheScreen();
});

test('a missing brand is said to be missing, above its closest foods', async () => {
  await openSearch();

  typeQuery('Wotsits');

  expect(await screen.findByText('We don’t have “Wotsits” yet')).toBeOnTheScreen();
  expect(screen.getByText('Closest foods')).toBeOnTheScreen();
});

test('ordinary breads stay folded under a low-protein bread', async () => {
  await openSearch();
  typeQuery('low protein bread');
  await screen.findByText('We don’t have “low protein bread” yet');
  expect(screen.queryByRole('button', { name: /^White bread/ })).toBeNull();

  await pressControl('button', 'Show ordinary foods');

  expect(screen.getAllByRole('button', { name: /^White bread/ })).not.toEqual([]);
});

test('a formula’s name opens the label form as a formula', async () => {
  await openSearch();

  typeQuery('Phenex-2');
  await pressControl('button', 'Add from the label');

  expect(screen).toHaveSearchParams(expect.objectContaining({ name: 'Phenex-2', isFormula: '1' }));
});

test('results follow the profile’s amino acid and its exchanges', async () => {
  await openSearch({
    profile: { disorder: 'MSUD' },
    targets: [createTargetEdit('leu', 450)],
    records: [{ entity: 'exchange_unit', data: { nutrient: 'leu', milligrams: 50 } }],
  });

  typeQuery('raw banana');

  expect(await screen.findByText('Leu per 100 g')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Banana\s+raw/ })[0]).toHaveTextContent(
    /1\sexchange\s=\s73\sg.*1\.36\s*exch\./,
  );
});

test('a diet cola warns about aspartame and shows no number', async () => {
  await openSearch();

  typeQuery('diet coke');

  const [row] = await screen.findAllByRole('button', { name: /^Diet cola/ });
  expect(row).toHaveTextContent(/Contains aspartame.*Unknown/);
});

test('a result opens Portion for the same meal and day', async () => {
  await openSearch({}, `meal=lunch&date=${yesterday}`);

  typeQuery('banana');
  await pressControl('button', /^Banana\s+raw/);

  expect(screen).toHavePathname('/food/portion');
  expect(screen).toHaveSearchParams({ foodId: BANANA, meal: 'lunch', date: yesterday });
});

test('a food that is not found can be created under the typed name', async () => {
  await openSearch();

  typeQuery('Loprofin');
  await pressControl('button', 'Add from the label');

  expect(screen).toHavePathname('/food/custom');
  expect(await screen.findByDisplayValue('Loprofin')).toBeOnTheScreen();
});

test('filters that hide every match can be cleared', async () => {
  await openSearch();
  await pressControl('button', 'Browse low-protein foods');
  typeQuery('gruyere');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByRole('button', { name: /^Gruyere cheese/ })).toBeOnTheScreen();
});

test('one tap logs a recent food’s last amount, and Undo removes it', async () => {
  const records = [
    createFoodLogEdit(BANANA, 60, 'breakfast', yesterday),
    createFoodLogEdit(BANANA, 80, 'snack', yesterday),
  ];
  const app = await openSearch({ records });

  await pressControl('button', 'Add Banana, 80 g');
  await waitFor(() => expect(listDinnerLogs(app)).toMatchObject([{ foodId: BANANA, grams: 80 }]));
  await pressControl('button', 'Undo');

  await waitFor(() => expect(listDinnerLogs(app)).toEqual([]));
});

test('a recent diet cola warns about aspartame beside its one-tap button', async () => {
  await renderApp('/food/search?meal=lunch', { records: [createFoodLogEdit('14416', 330)] });

  expect(await screen.findByText('Contains aspartame')).toBeOnTheScreen();
});

test('recent foods keep their order after one is logged', async () => {
  const records = [
    createFoodLogEdit(BANANA, 60, 'breakfast', yesterday),
    createFoodLogEdit(CUCUMBER, 80, 'snack', yesterday),
  ];
  await openSearch({ records });

  await pressControl('button', 'Add Banana, 60 g');
  await screen.findByRole('button', { name: 'Undo' });

  const [firstButton] = screen.getAllByRole('button', { name: /^Add .* g$/ });
  expect(firstButton).toHaveAccessibleName('Add Cucumber, 80 g');
});

test('a recent custom food is logged with its present values', async () => {
  const earlierBread = { ...createFood({ protein: 1, phe: 10 }), id: CUSTOM_FOOD_ID };
  const records = [
    createCustomFoodEdit(BREAD),
    createFoodLogEdit(earlierBread, 40, 'lunch', yesterday),
  ];
  const app = await openSearch({ records });

  await pressControl('button', 'Add Rice loaf, 40 g');

  await waitFor(() => expect(listDinnerLogs(app)[0]?.snapshot.per100g.phe).toBe(30));
});

test('a favorite that was never logged asks for an amount', async () => {
  await openSearch({ records: [{ entity: 'favorite_food', data: { foodId: BANANA } }] });

  await pressControl('button', /Choose an amount/);

  expect(screen).toHavePathname('/food/portion');
});

test('My foods searches only the profile’s own foods', async () => {
  await openSearch({ records: [createCustomFoodEdit(BREAD)] });
  typeQuery('rice');

  await pressControl('tab', 'My foods');

  expect(await screen.findByRole('button', { name: 'Edit Rice loaf' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^White rice/ })).toBeNull();
});

test('one tap logs every food of a saved meal', async () => {
  const app = await openSearch({ records: [SNACK_EDIT] });
  await pressControl('tab', 'Meals');

  await pressControl('button', 'Add Park snack');

  await waitFor(() =>
    expect(listDinnerLogs(app).map(({ foodId }) => foodId)).toEqual([BANANA, CUCUMBER]),
  );
});

test('a deleted meal returns with Undo', async () => {
  await openSearch({ records: [SNACK_EDIT] });
  await pressControl('tab', 'Meals');
  await pressControl('button', /^Park snack/);
  await pressControl('button', 'Delete this meal');
  await screen.findByText('No saved meals yet');

  await pressControl('button', 'Undo');

  expect(await screen.findByRole('button', { name: 'Add Park snack' })).toBeOnTheScreen();
});
