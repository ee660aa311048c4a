import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/__tests__/support/controls';
import { renderApp } from '@/__tests__/support/renderApp';
import {
  createLabelFood,
  createMixFood,
  createSampleFoodEdit,
  SAMPLE_FOODS,
} from '@/dev/seed/foods';
import { createFoodLogEdit, createSamplePortion } from '@/dev/seed/sampleRecords';

const { crackers, soup } = SAMPLE_FOODS;
const POTATO = '11363';
const DIET_COLA = '14416';

async function openLabelForm(protein = '1') {
  const app = await renderApp('/food/custom?name=Crackers&meal=dinner');
  await typeText('Serving size', '28');
  await typeText('Protein', protein);
  await typeText('Calories', '120');
  return app;
}

async function saveFood(app) {
  await pressControl('button', 'Save food');
  await screen.findByText(/saved to My foods$/);
  return app.listRecords('custom_food');
}

describe('from a label', () => {
  test('the estimate follows the protein as it is typed', async () => {
    await openLabelForm('1,5');

    expect(screen.getByText('Estimated: ≈75 mg')).toBeOnTheScreen();
  });

  test('a new food continues to Portion with its serving', async () => {
    const app = await openLabelForm();

    const [food] = await saveFood(app);

    expect(screen).toHavePathname('/food/portion');
    expect(screen.getSearchParams()).toMatchObject({ foodId: food.id, meal: 'dinner' });
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('28');
  });

  test('0 g of protein is saved only after the question is answered', async () => {
    const app = await openLabelForm('0');
    await pressControl('button', 'Save food');
    expect(await screen.findByText('Choose one.')).toBeOnTheScreen();

    await pressControl('radio', /^Possibly a trace/);

    expect(await saveFood(app)).toMatchObject([{ label: { zeroProtein: 'trace' } }]);
  });

  test('the sum error clears when the protein is corrected', async () => {
    await openLabelForm('0.1');
    await typeText('Phenylalanine', '150');
    await pressControl('button', 'Save food');
    expect(await screen.findByText(/add up to more than the protein/)).toBeOnTheScreen();

    await typeText('Protein', '3');

    await waitFor(() => expect(screen.queryByText(/add up to more/)).toBeNull());
  });

  test('a value far too low is saved only after confirmation', async () => {
    const app = await openLabelForm();
    await typeText('Phenylalanine', '0.05');
    await pressControl('button', 'Save food');
    expect(await screen.findByText(/^0.05 mg of phenylalanine/)).toBeOnTheScreen();
    expect(app.listRecords('custom_food')).toEqual([]);

    await pressControl('button', 'Save anyway');

    await waitFor(() => expect(app.listRecords('custom_food')).toHaveLength(1));
  });

  test('only the protein is required', async () => {
    const app = await openLabelForm();
    await typeText('Calories', '');

    expect(await saveFood(app)).toMatchObject([{ per100g: { kcal: null } }]);
  });

  test('a formula opened from search is logged in scoops', async () => {
    const app = await renderApp('/food/custom?name=Powder&isFormula=1');
    await pressControl('radio', 'Per 100 g');
    await typeText('Protein', '40');
    await typeText('One scoop', '5');
    await typeText('Phenylalanine', '0');
    await saveFood(app);

    await typeText('Amount', '3 scoops');

    expect(screen.getByText('3 scoops · 15 g')).toBeOnTheScreen();
  });

  test('aspartame without a phenylalanine value warns', async () => {
    await renderApp(`/food/custom?copyFrom=${DIET_COLA}`);

    expect(await screen.findByText(/^Aspartame adds phenylalanine/)).toBeOnTheScreen();
  });

  test('a copy whose protein is corrected can replace its amino acids with estimates', async () => {
    const app = await renderApp(`/food/custom?copyFrom=${POTATO}`);
    await typeText('Protein', '4');

    await pressControl('button', 'Estimate them instead');

    expect(await saveFood(app)).toMatchObject([
      { per100g: { phe: 200 }, provenance: { phe: 'estimated' } },
    ]);
  });

  test('a failed save keeps the form and can be retried', async () => {
    const app = await openLabelForm();
    app.phone.keyValueStore.isFull = true;
    await pressControl('button', 'Save food');
    expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();

    app.phone.keyValueStore.isFull = false;

    expect(await saveFood(app)).toMatchObject([{ name: 'Crackers' }]);
  });

  test('a deleted food comes back with Undo', async () => {
    const records = [createSampleFoodEdit(crackers)];
    const app = await renderApp(`/food/custom?id=${crackers.id}`, { records });
    await pressControl('button', 'Delete food');
    await waitFor(() => expect(app.listRecords('custom_food')).toEqual([]));

    await pressControl('button', 'Undo');

    await waitFor(() =>
      expect(app.listRecords('custom_food')).toMatchObject([{ id: crackers.id }]),
    );
  });
});

describe('from ingredients', () => {
  test('a mix needs an ingredient', async () => {
    await renderApp('/food/mix?name=Soup');

    await pressControl('button', 'Save food');

    expect(await screen.findByText('Add at least one ingredient.')).toBeOnTheScreen();
  });

  test('a finished weight far above the ingredients’ is questioned', async () => {
    await renderApp(`/food/mix?id=${soup.id}`, { records: [createSampleFoodEdit(soup)] });
    await typeText('Finished weight', '8800');

    await pressControl('button', 'Save food');

    expect(await screen.findByText(/^8,800 g is far more than the 1,074 g/)).toBeOnTheScreen();
  });

  test('a removed ingredient returns to its position with Undo', async () => {
    const app = await renderApp(`/food/mix?id=${soup.id}`, {
      records: [createSampleFoodEdit(soup)],
    });
    await pressControl('button', 'Remove Onion');
    expect(screen.queryByRole('button', { name: 'Remove Onion' })).toBeNull();

    await pressControl('button', 'Undo');

    expect(await saveFood(app)).toMatchObject([{ ingredients: soup.ingredients }]);
  });

  test('an ingredient takes a new amount and a value that was unknown', async () => {
    const ingredients = [createSamplePortion(DIET_COLA, 100)];
    const records = [createSampleFoodEdit(createMixFood(soup.id, { name: 'Float', ingredients }))];
    const app = await renderApp(`/food/mix?id=${soup.id}`, { records });
    await pressControl('button', /^Diet cola/);
    await typeText('Amount', '355');
    await pressControl('button', 'Enter a value');
    await typeText('Phenylalanine per 100 g', '30');
    await pressControl('button', 'Use this value');

    await pressControl('button', 'Update amount');

    expect(await saveFood(app)).toMatchObject([
      { per100g: { phe: 30 }, ingredients: [{ grams: 355 }] },
    ]);
  });

  test('an ingredient that was edited since is saved with its new values', async () => {
    const mix = createMixFood(soup.id, {
      name: 'Crumbs',
      ingredients: [createSamplePortion(crackers, 28)],
    });
    const corrected = createLabelFood(crackers.id, {
      name: crackers.name,
      basis: 'per100g',
      protein: '7',
      kcal: '400',
    });
    const records = [mix, corrected].map(createSampleFoodEdit);
    const app = await renderApp(`/food/mix?id=${mix.id}`, { records });

    expect((await saveFood(app)).find(({ id }) => id === mix.id).per100g.phe).toBe(350);
  });

  test('editing a recipe leaves its entry at 60 mg, and half of the entry is 30 mg', async () => {
    const base = createLabelFood(crackers.id, {
      name: 'Base',
      basis: 'per100g',
      protein: '1.2',
      kcal: '50',
    });
    const stew = createMixFood(soup.id, {
      name: 'Stew',
      ingredients: [createSamplePortion(base, 300)],
    });
    const records = [createSampleFoodEdit(stew), createFoodLogEdit(stew, 100)];
    const app = await renderApp(`/food/mix?id=${stew.id}`, { records });
    await typeText('Finished weight', '200');
    expect(await saveFood(app)).toMatchObject([{ per100g: { phe: 90 } }]);

    const [log] = app.listRecords('food_log');
    act(() => router.push(`/food/portion?logId=${log.id}`));
    expect(await screen.findByText(/^≈60 of 300 mg/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Amount'), '50');

    expect(await screen.findByText(/^≈30 of 300 mg/)).toBeOnTheScreen();
  });
});
