import { act, screen, waitFor } from 'expo-router/testing-library';

import { pressControl, typeText } from '@/__tests__/support/controls';
import { createSignedInPhone, launchApp, renderApp } from '@/__tests__/support/renderApp';
import { BAKED_APPLES, POTATO_SOUP } from '@/dev/backend/recipeRoutes';
import { defineRoute } from '@/dev/backend/routing';
import { createFoodLogEdit, createTargetEdit } from '@/dev/seed/sampleRecords';
import { getLibraryFood } from '@/domain/foodLibrary/foodLibrary';
import { createFoodLog } from '@/domain/nutrition/portions';
import { createRecipePortion } from '@/domain/recipes/recipePortion';
import { writeRecipeCache } from '@/storage/recipeCache';
import { MILLISECONDS_PER_HOUR } from '@/utils/dates';

// 200 g of apple at 6 mg and 50 g of banana at 49 mg per 100 g.
const APPLES_SERVING_PHE = '37 mg';

function createRecipeLogEdit(recipe) {
  const { localDate, loggedAt } = createFoodLogEdit('09040', 1).data;
  const options = {
    servingLabel: '1 serving',
    description: 'recipe',
    getIngredient: getLibraryFood,
    isCounted: () => true,
  };
  const portion = createRecipePortion(recipe, options);
  const data = createFoodLog(portion, { meal: 'snack', localDate }, loggedAt);
  return { entity: 'food_log', data };
}

async function launchWithRecipes(recipes, route) {
  const setup = await createSignedInPhone();
  setup.backend.overrideRoute(defineRoute('get', '/recipes', () => recipes));
  return launchApp(setup, route);
}

function writeCache({ services }, ageHours) {
  const getTime = () => Date.now() - ageHours * MILLISECONDS_PER_HOUR;
  return writeRecipeCache({ ...services, getTime }, [POTATO_SOUP]);
}

const findCard = (title) => screen.findByRole('button', { name: new RegExp(title) });

describe('the list', () => {
  test('a card shows the amino acid and the protein of one serving', async () => {
    await renderApp('/discover');
    const card = await findCard('Baked apples');
    expect(card).toHaveTextContent(new RegExp(`${APPLES_SERVING_PHE}Phe1.1 g protein`));
  });

  test('a profile that counts exchanges sees exchanges', async () => {
    const records = [{ entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } }];
    await renderApp('/discover', { records });
    expect(await findCard('Baked apples')).toHaveTextContent(/0\.74 exch\./);
  });

  test.each([
    ['searching for an ingredient', () => typeText('Search recipes or ingredients', 'banana')],
    ['choosing a meal', () => pressControl('checkbox', 'Snack')],
    ['choosing "Fits today"', () => pressControl('checkbox', /Fits today/)],
  ])('%s narrows it', async (_, applyFilter) => {
    await renderApp('/discover', { targets: [createTargetEdit('phe', 100)] });
    await screen.findByText('2 recipes');
    await applyFilter();
    await screen.findByText('1 recipe');
    expect(screen.getByText('Baked apples')).toBeOnTheScreen();
  });

  test('offline, the cached recipes are listed', async () => {
    const setup = await createSignedInPhone();
    await writeCache(setup, 7);
    setup.phone.setOnline(false);
    await launchApp(setup, '/discover');
    await screen.findByText('Offline — try later');
    expect(screen.getByText('Potato soup')).toBeOnTheScreen();
  });

  test('a retry after a failed refresh replaces the cached recipes', async () => {
    const setup = await createSignedInPhone();
    await writeCache(setup, 7);
    setup.phone.setOnline(false);
    await launchApp(setup, '/discover');
    await screen.findByText('Offline — try later');
    setup.phone.setOnline(true);
    await pressControl('button', 'Try again');

    expect(await screen.findByText('2 recipes')).toBeOnTheScreen();
    expect(screen.queryByText('Offline — try later')).toBeNull();
  });

  test.each([
    [5, '1 recipe'],
    [7, '2 recipes'],
    [-7, '2 recipes'],
  ])('a launch with a cache aged %d hours lists %s', async (ageHours, expectedText) => {
    const setup = await createSignedInPhone();
    await writeCache(setup, ageHours);
    await launchApp(setup, '/discover');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('offline without a cache, a retry loads it', async () => {
    const setup = await createSignedInPhone();
    setup.phone.setOnline(false);
    await launchApp(setup, '/discover');
    await screen.findByText('Offline — try later');
    await act(async () => setup.phone.setOnline(true));
    await pressControl('button', 'Try again');
    expect(await screen.findByText('Potato soup')).toBeOnTheScreen();
  });

  test('a motif from a newer server does not break it', async () => {
    await launchWithRecipes([{ ...POTATO_SOUP, motif: 'casserole' }], '/discover');
    expect(await screen.findByText('Potato soup')).toBeOnTheScreen();
  });
});

test('a step can be checked off while cooking', async () => {
  await renderApp(`/recipes/${BAKED_APPLES.id}`);
  await pressControl('checkbox', /Fill the apples/);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Fill the apples/);
});

describe('logging', () => {
  test('one and a half servings are saved to the chosen meal', async () => {
    const app = await renderApp(`/recipes/${BAKED_APPLES.id}`);
    await pressControl('button', /Log a serving/);
    await typeText('Amount', '1 1/2');
    await pressControl('radio', 'Dinner');
    await pressControl('button', 'Add to Dinner');
    await screen.findByText('Baked apples added to Dinner');
    expect(app.listRecords('food_log')).toMatchObject([
      {
        foodId: `recipe:${BAKED_APPLES.id}`,
        meal: 'dinner',
        grams: 375,
        serving: { quantity: 1.5 },
      },
    ]);
  });

  test.each(['/recipes/', '/recipes/log?id='])(
    'at %s, a recipe with a food that the library lacks has no totals and cannot be logged',
    async (route) => {
      const ingredients = [...BAKED_APPLES.ingredients, { foodId: 'new', grams: 50, text: 'Mix' }];
      await launchWithRecipes([{ ...BAKED_APPLES, ingredients }], route + BAKED_APPLES.id);
      await screen.findByText('No values for this recipe');
      expect(screen.queryByText('Per serving')).toBeNull();
      expect(screen.queryByRole('button', { name: /Log a serving|Add to/ })).toBeNull();
    },
  );

  test('a missing value is typed for one serving, since the cooked weight is unknown', async () => {
    const edit = createRecipeLogEdit(BAKED_APPLES);
    const { per100g, provenance } = edit.data.snapshot;
    edit.data.snapshot = {
      ...edit.data.snapshot,
      per100g: { ...per100g, phe: null },
      provenance: { ...provenance, phe: 'unknown' },
    };
    const app = await renderApp('/', { records: [edit] });
    await pressControl('button', /^Baked apples/);
    await pressControl('button', 'Enter a value');
    await typeText('Phenylalanine per serving', '40');
    await pressControl('button', 'Use this value');
    await screen.findByText('Phenylalanine: 40 mg per serving, as you entered it.');
    await pressControl('button', 'Save changes');

    // One serving weighs 250 g raw.
    await waitFor(() => expect(app.listRecords('food_log')[0].snapshot.per100g.phe).toBe(16));
  });

  test('an entry is edited from Today in servings, never by weight', async () => {
    const app = await renderApp('/', { records: [createRecipeLogEdit(BAKED_APPLES)] });
    await screen.findByText('1 serving · recipe');
    await pressControl('button', /^Baked apples/);
    await typeText('Amount', '2');
    expect(screen.queryByRole('button', { name: /^Unit, / })).toBeNull();
    await pressControl('button', 'Save changes');
    await waitFor(() => expect(app.listRecords('food_log')).toMatchObject([{ grams: 500 }]));
  });

  test('a logged recipe is logged again from the recent foods, without a connection', async () => {
    const setup = await createSignedInPhone({ records: [createRecipeLogEdit(BAKED_APPLES)] });
    setup.phone.setOnline(false);
    const app = await launchApp(setup, '/food/search?meal=lunch');
    await pressControl('button', /^Baked apples/);
    await pressControl('button', 'Add to Lunch');
    await screen.findByText('Baked apples added to Lunch');
    const [firstLog, secondLog] = app.listRecords('food_log');
    expect(secondLog.snapshot).toEqual(firstLog.snapshot);
  });
});
