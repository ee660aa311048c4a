import type { Page } from '@playwright/test';

import { createSampleFoodEdit, SAMPLE_FOODS } from '@/dev/seed/foods';
import { createFoodLogEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const { crackers, formulaPowder } = SAMPLE_FOODS;

async function addIngredient(page: Page, query: string, result: RegExp, grams: string) {
  await getButton(page, 'Add an ingredient').click();
  await page.getByRole('searchbox', { name: 'Search ingredients' }).fill(query);
  await getButton(page, result).first().click();
  await getField(page, 'Amount').fill(grams);
  await getButton(page, 'Add ingredient').click();
}

test('acceptance 8: editing a custom food’s protein leaves a past day unchanged', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({
    records: [
      createSampleFoodEdit(crackers),
      createFoodLogEdit(crackers, 56, 'lunch', getDateDaysAgo(1)),
    ],
  });
  const page = await openPhone(owner, { path: '/food/search?meal=lunch' });
  await page.getByRole('tab', { name: 'My foods' }).click();
  await getButton(page, 'Edit Rice crackers').click();

  await getField(page, 'Protein').fill('3');
  await getButton(page, 'Save food').click();
  await getButton(page, /^Rice crackers.*10\.7 g protein/).click();
  await getField(page, 'Amount').fill('56');
  await getButton(page, 'Add to Lunch').click();

  await expect(getButton(page, /^Protein:/)).toHaveAccessibleName(/: 6 /);
  await getButton(page, 'Previous day').click();
  await expect(getButton(page, /^Protein:/)).toHaveAccessibleName(/: 2 /);
  await expect(getButton(page, /^Phenylalanine:/)).toHaveText(/100of 300 mg/);
});

test('a food typed from its label reopens as typed on a second phone', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/food/custom?meal=snack' });
  await getField(page, 'Name').fill('Diet cola');
  await getField(page, 'Serving size').fill('355');
  await getField(page, 'Protein').fill('0');
  await getField(page, 'Calories').fill('0');
  await page.getByRole('radio', { name: /^Possibly a trace/ }).click();
  await getField(page, 'Phenylalanine').fill('107');
  await page.getByRole('switch', { name: /^Contains aspartame/ }).click();
  await getButton(page, 'Save food').click();
  await expect(page.getByText('107 of 300 mg today')).toBeVisible();

  const secondPage = await openPhone(owner, { path: '/food/search?meal=snack' });
  await secondPage.getByRole('tab', { name: 'My foods' }).click();
  await getButton(secondPage, 'Edit Diet cola').click();

  await expect(getField(secondPage, 'Serving size')).toHaveValue('355');
  await expect(getField(secondPage, 'Phenylalanine')).toHaveValue('107');
  await expect(secondPage.getByRole('radio', { name: /^Possibly a trace/ })).toBeChecked();
});

test('a bottle of formula and milk reaches a second phone through the server', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [createSampleFoodEdit(formulaPowder)] });
  const page = await openPhone(owner, { path: '/food/mix?name=Bottle&meal=breakfast' });
  await addIngredient(page, 'pku formula', /^PKU formula powder/, '50');
  await addIngredient(page, 'whole milk', /163/, '100 g');
  await getField(page, 'Finished weight').fill('400');
  await getField(page, 'Servings it makes').fill('4');
  await getButton(page, 'Save food').click();
  await expect(page.getByText('41 of 300 mg today')).toBeVisible();

  const secondPage = await openPhone(owner, { path: '/food/search?meal=breakfast' });
  await secondPage.getByRole('tab', { name: 'My foods' }).click();
  await getButton(secondPage, 'Edit Bottle').click();

  await expect(getButton(secondPage, 'Remove PKU formula powder')).toBeVisible();
  await expect(getField(secondPage, 'Servings it makes')).toHaveValue('4');
});

test('deleting a food from its Portion screen returns to search', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ records: [createSampleFoodEdit(crackers)] });
  const page = await openPhone(owner, { path: '/food/search?meal=lunch' });
  await page.getByRole('tab', { name: 'My foods' }).click();
  await getButton(page, /^Rice crackers/).click();
  await getButton(page, 'Food options').click();
  await getButton(page, /^Edit this food/).click();

  await getButton(page, 'Delete food').click();

  await expect(page.getByText('No foods of your own yet')).toBeVisible();
});
