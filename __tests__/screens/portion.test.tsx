import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import {
  createCustomFoodEdit,
  createFood,
  CUSTOM_FOOD_ID,
} from '@/__tests__/support/nutritionFixtures';
import { renderApp } from '@/__tests__/support/renderApp';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { createSnapshot } from '@/domain/nutrition/portions';
import { applyTypedValues } from '@/domain/nutrition/typedValues';

import { pressControl } from '../support/controls';

/** 87 mg of phenylalanine per 100 g. */
const POTATO = '11363';
const DIET_COLA = '14416';

async function openPortion(foodId = POTATO, records = []) {
  const app = await renderApp(`/food/portion?foodId=${foodId}&meal=dinner`, { records });
  await screen.findByLabelText('Amount');
  return app;
}

function typeAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
}

async function selectUnit(name) {
  await pressControl('button', /^Unit, /);
  await pressControl('radio', name);
}

async function savePortion(app, buttonName = 'Add to Dinner') {
  await pressControl('button', buttonName);
  await screen.findByRole('button', { name: 'Undo' });
  return app.listRecords('food_log');
}

test('a decimal comma is kept', async () => {
  const app = await openPortion();

  typeAmount('1,5');

  expect(await savePortion(app)).toMatchObject([{ grams: 1.5, meal: 'dinner' }]);
});

test('an invalid amount gets a message and stays in the field', async () => {
  const app = await openPortion();

  typeAmount('12abc');
  await pressControl('button', 'Add to Dinner');

  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12abc');
  expect(app.listRecords('food_log')).toEqual([]);
});

test('a double tap logs one entry', async () => {
  const app = await openPortion();

  const button = screen.getByRole('button', { name: 'Add to Dinner' });
  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('button', { name: 'Undo' });
  expect(app.listRecords('food_log')).toHaveLength(1);
});

test('"All that fits" uses up the limit without passing it', async () => {
  await openPortion();

  await pressControl('button', 'All that fits · 344 g');

  expect(await screen.findByText('299 of 300 mg today')).toBeOnTheScreen();
});

test('going over warns and still logs', async () => {
  const app = await openPortion();

  typeAmount('350');

  expect(
    await screen.findByText(/^This goes over a limit: phenylalanine by 5 mg/),
  ).toBeOnTheScreen();
  expect(await savePortion(app)).toHaveLength(1);
});

describe('choosing a unit', () => {
  test.each([
    ['4', 'Ounces', 113.4],
    ['2', '1 potato · 156 g', 312],
  ])('keeps the %s just typed for %s', async (text, unit, grams) => {
    const app = await openPortion();
    typeAmount(text);

    await selectUnit(unit);

    expect(await savePortion(app)).toMatchObject([{ grams }]);
  });

  test('converts an amount that was not typed, and converts it back', async () => {
    await openPortion();

    await selectUnit('Ounces');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3.52');

    await selectUnit('Grams');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('gives "All that fits" in that unit', async () => {
    await openPortion();

    await selectUnit('Ounces');

    expect(screen.getByRole('button', { name: 'All that fits · 12.1 oz' })).toBeOnTheScreen();
  });
});

test('a food is logged in exchanges', async () => {
  const exchange = { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } };
  const app = await openPortion(POTATO, [exchange]);

  await selectUnit('1 exchange = 57 g');
  await pressControl('button', '1½');

  expect(await savePortion(app)).toMatchObject([{ grams: 86.21 }]);
});

test('other amino acids show only under "All nutrients"', async () => {
  await openPortion();
  expect(screen.queryByText('Leucine')).toBeNull();

  await pressControl('button', /All nutrients/);

  expect(screen.getByText('Leucine')).toBeOnTheScreen();
});

test('leftovers are subtracted from a serving', async () => {
  const app = await openPortion();

  await selectUnit('1 potato · 156 g');
  await pressControl('checkbox', 'Leftovers');
  fireEvent.changeText(screen.getByLabelText('Left over'), '56');

  expect(await savePortion(app)).toMatchObject([{ grams: 100, serving: null }]);
});

test('an own serving is saved and selected', async () => {
  const app = await openPortion();

  await pressControl('button', /^Unit, /);
  await pressControl('button', 'Save your own serving');
  fireEvent.changeText(await screen.findByLabelText('Serving name'), 'Blue bowl');
  fireEvent.changeText(screen.getByLabelText('Weight'), '45');
  await pressControl('button', 'Save serving');

  expect(await screen.findByRole('button', { name: 'Unit, Blue bowl' })).toBeOnTheScreen();
  expect(app.listRecords('custom_serving')).toMatchObject([{ foodId: POTATO, grams: 45 }]);
});

test('the star marks a favorite', async () => {
  const app = await openPortion();

  await pressControl('button', 'Add to favorites');

  await waitFor(() => expect(app.listRecords('favorite_food')).toMatchObject([{ foodId: POTATO }]));
});

test('aspartame warns, and an unknown value offers no "All that fits"', async () => {
  await openPortion(DIET_COLA);

  expect(screen.getByText('Contains aspartame')).toBeOnTheScreen();
  expect(screen.queryByText(/All that fits/)).toBeNull();
});

describe('a value typed for an unknown amino acid', () => {
  const logId = '5e2a7c91-4d3b-4a68-b0f5-8c1d9e6a3b72';
  const cola = getLibraryFood(DIET_COLA);
  const typedCola = { ...cola, ...applyTypedValues(createSnapshot(cola, true), { phe: 300 }) };

  test('is offered for the next entry of that food', async () => {
    await openPortion(DIET_COLA, [createFoodLogEdit(typedCola, 10)]);

    expect(screen.getByText(/300 mg per 100 g, as you entered it/)).toBeOnTheScreen();
  });

  test('can be corrected in the saved entry', async () => {
    const records = [{ ...createFoodLogEdit(typedCola, 100), id: logId }];
    const app = await renderApp(`/food/portion?logId=${logId}`, { records });

    await pressControl('button', 'Change');
    fireEvent.changeText(await screen.findByLabelText('Phenylalanine per 100 g'), '30');
    await pressControl('button', 'Use this value');
    await screen.findByText('30 of 300 mg today');

    expect(await savePortion(app, 'Save changes')).toMatchObject([
      { snapshot: { per100g: { phe: 30 } } },
    ]);
  });
});

test('an edit rescales the snapshot and can move the entry', async () => {
  const logId = '0d6f3c1a-8b2e-4f57-9c34-a1e5b7d92f60';
  const loggedFood = { ...createFood({ phe: 60, protein: 2 }), id: CUSTOM_FOOD_ID };
  const app = await renderApp(`/food/portion?logId=${logId}`, {
    records: [
      createCustomFoodEdit(createFood({ phe: 90, protein: 2 })),
      { ...createFoodLogEdit(loggedFood, 100), id: logId },
    ],
  });

  fireEvent.changeText(await screen.findByLabelText('Amount'), '50');
  await screen.findByText('30 of 300 mg today');
  await pressControl('radio', 'Snack');
  await pressControl('button', /^When it was eaten/);
  await pressControl('button', /^Date, /);
  fireEvent.changeText(await screen.findByLabelText('YYYY-MM-DD'), getDateDaysAgo(1));
  await pressControl('button', 'OK');
  await pressControl('button', 'Done');

  expect(await savePortion(app, 'Save changes')).toMatchObject([
    { id: logId, grams: 50, meal: 'snack', localDate: getDateDaysAgo(1) },
  ]);
});

test('a link to a deleted food says so', async () => {
  await renderApp(`/food/portion?foodId=${CUSTOM_FOOD_ID}`);

  expect(await screen.findByText('This food is no longer available')).toBeOnTheScreen();
});
