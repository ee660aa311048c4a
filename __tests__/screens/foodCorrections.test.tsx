import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/__tests__/support/controls';
import { renderApp } from '@/__tests__/support/renderApp';
import { createMixFood, createSampleFoodEdit, SAMPLE_FOODS } from '@/dev/seed/foods';
import { createFoodLogEdit, createSamplePortion, createTargetEdit } from '@/dev/seed/sampleRecords';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { applyTypedValues } from '@/domain/nutrition/typedValues';

const LOG_ID = '5e2a7c91-4d3b-4a68-b0f5-8c1d9e6a3b72';
const POTATO = '11363';
const GINGER_ALE = '14136';
const COLA = getLibraryFood('14416');
const { crackers } = SAMPLE_FOODS;

async function markUncounted() {
  await pressControl('button', 'Food options');
  await pressControl('switch', 'My clinic doesn’t count this');
  await pressControl('button', 'Close');
}

describe('"My clinic doesn’t count this"', () => {
  test('is not saved before the entry is', async () => {
    const app = await renderApp(`/food/portion?foodId=${POTATO}`);

    await markUncounted();

    await screen.findByText('0 of 300 mg today');
    expect(app.listRecords('uncounted_food')).toEqual([]);
  });

  test('is saved with the entry and undone with it', async () => {
    const app = await renderApp(`/food/portion?foodId=${POTATO}&meal=lunch`);
    await markUncounted();
    await pressControl('button', 'Add to Lunch');
    await waitFor(() => expect(app.listRecords('uncounted_food')).toHaveLength(1));
    expect(app.listRecords('food_log')).toMatchObject([{ snapshot: { isCounted: false } }]);

    await pressControl('button', 'Undo');

    await waitFor(() => expect(app.listRecords('uncounted_food')).toEqual([]));
  });
});

test('a corrected typed value is what a saved meal logs', async () => {
  const typedCola = applyTypedValues(COLA, { phe: 3 });
  const savedMeal = { name: 'Treat', portions: [createSamplePortion(typedCola, 100)] };
  const app = await renderApp(`/food/portion?logId=${LOG_ID}`, {
    records: [
      { ...createFoodLogEdit(typedCola, 100), id: LOG_ID },
      { entity: 'saved_meal', data: savedMeal },
    ],
  });
  await pressControl('button', 'Change');
  await typeText('Phenylalanine per 100 g', '30');
  await pressControl('button', 'Use this value');
  await pressControl('button', 'Save changes');
  await screen.findByText(/updated$/);

  act(() => router.push('/food/search?meal=snack'));
  await pressControl('tab', 'Meals');
  await pressControl('button', /^Add Treat/);

  await waitFor(() =>
    expect(app.listRecords('food_log').map((log) => log.snapshot.per100g.phe)).toEqual([30, 30]),
  );
});

test('a food corrected from one of its entries offers to update that entry', async () => {
  const app = await renderApp(`/food/portion?logId=${LOG_ID}`, {
    records: [createSampleFoodEdit(crackers), { ...createFoodLogEdit(crackers, 28), id: LOG_ID }],
  });
  await pressControl('button', 'Food options');
  await pressControl('button', /^Edit this food/);
  await typeText('Protein', '2');
  await pressControl('button', 'Save food');
  await screen.findByText('≈50 of 300 mg today');

  await pressControl('button', 'Update this entry');
  await screen.findByText('≈100 of 300 mg today');
  await pressControl('button', 'Save changes');

  await waitFor(() =>
    expect(app.listRecords('food_log')[0].snapshot.per100g.protein).toBeCloseTo(7.14),
  );
});

test('a copy that is marked as containing aspartame loses its prefilled 0 mg', async () => {
  const app = await renderApp(`/food/custom?copyFrom=${GINGER_ALE}`);
  expect(await screen.findByLabelText('Phenylalanine')).toHaveDisplayValue('0');

  await pressControl('switch', /^Contains aspartame/);
  await pressControl('button', 'Save food');

  await waitFor(() =>
    expect(app.listRecords('custom_food')).toMatchObject([{ per100g: { phe: null } }]),
  );
});

describe('choosing Per 100 g', () => {
  test('converts a saved label, and converts it back', async () => {
    await renderApp(`/food/custom?id=${crackers.id}`, {
      records: [createSampleFoodEdit(crackers)],
    });

    await pressControl('radio', 'Per 100 g');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('3.57');

    await pressControl('radio', 'Per serving');
    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('1');
  });

  test('keeps the numbers being typed for a new food', async () => {
    await renderApp('/food/custom');
    await typeText('Serving size', '28');
    await typeText('Protein', '1');

    await pressControl('radio', 'Per 100 g');

    expect(screen.getByLabelText('Protein')).toHaveDisplayValue('1');
  });
});

test('one tap in Recent names a second limit that it passes', async () => {
  const targets = [createTargetEdit('phe', 300), createTargetEdit('protein', 3)];
  await renderApp('/food/search?meal=lunch', {
    targets,
    records: [createFoodLogEdit(POTATO, 100)],
  });

  await pressControl('button', /^Add .*100 g/);

  expect(await screen.findByText(/Now over the limit: protein by 1 g\.$/)).toBeOnTheScreen();
});

test('under a protein limit, search and Portion both give a mix’s natural protein', async () => {
  const ingredients = [
    createSamplePortion(SAMPLE_FOODS.formulaPowder, 25),
    createSamplePortion('01077', 75),
  ];
  const bottle = createMixFood(SAMPLE_FOODS.soup.id, { name: 'Bottle', ingredients });
  await renderApp('/food/search', {
    profile: { disorder: 'UCD' },
    targets: [createTargetEdit('protein', 12)],
    records: [createSampleFoodEdit(bottle)],
  });
  await pressControl('tab', 'My foods');

  expect(await screen.findByRole('button', { name: /^Bottle/ })).toHaveTextContent(
    /2\.4 g.*12\.4 g/,
  );

  await pressControl('button', /^Bottle/);

  expect(await screen.findByText('2.4 of 12 g today')).toBeOnTheScreen();
  expect(screen.getByText('Natural protein')).toBeOnTheScreen();
  expect(screen.getByText(/^10 g formula protein/)).toBeOnTheScreen();
});
