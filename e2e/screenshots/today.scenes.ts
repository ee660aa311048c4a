import { createFormula } from '@/__tests__/support/nutritionFixtures';
import { createFoodLogEdit, createTargetEdit, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const [BANANA, STRAWBERRY, POTATO, CUCUMBER, AVOCADO] = [
  '09040',
  '09316',
  '11363',
  '11205',
  '09037',
];
const [APPLESAUCE, ESTIMATED_FOOD, DIET_COLA] = ['09019', '03118', '14416'];
const FORMULA = {
  ...createFormula({ protein: 11.5, kcal: 310 }),
  id: 'recipe:formula',
  name: 'Daily formula',
};

const targets = [...SAMPLE_TARGET_EDITS, createTargetEdit('formula_protein', 30)];
const records = [
  createFoodLogEdit(BANANA, 101, 'breakfast'),
  createFoodLogEdit(STRAWBERRY, 105, 'breakfast'),
  createFoodLogEdit(FORMULA, 174, 'lunch'),
  createFoodLogEdit(AVOCADO, 108, 'lunch'),
  createFoodLogEdit(CUCUMBER, 52, 'lunch'),
];

test('today without entries', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily()).owner);
  await expect(page.getByText('Log your first food')).toBeVisible();
  await captureScreen(page, 'today-empty');
});

test('today with entries', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ targets, records });
  const page = await openPhone(owner);
  await expect(page.getByText('116 mg left')).toBeVisible();
  await captureScreen(page, 'today-filled');

  await page.getByRole('button', { name: /^Phenylalanine:/ }).click();
  await captureScreen(page, 'today-contributors');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Save or copy Breakfast' }).click();
  await captureScreen(page, 'today-meal-options');

  await page.getByRole('button', { name: 'Save as a meal' }).click();
  await captureScreen(page, 'today-save-meal');
});

test('today over a limit, with marked entries', async ({
  createFamily,
  createAccount,
  openPhone,
}) => {
  const uncountedEdit = createFoodLogEdit(APPLESAUCE, 122, 'snack');
  uncountedEdit.data.snapshot.isCounted = false;
  const { owner, profileId } = await createFamily({
    targets,
    records: [
      ...records,
      uncountedEdit,
      createFoodLogEdit(ESTIMATED_FOOD, 113, 'snack'),
      createFoodLogEdit(DIET_COLA, 355, 'snack'),
    ],
  });
  const caregiver = await createAccount('Grandpa Joe');
  await owner.addCaregiver(profileId, caregiver);
  await caregiver.saveRecords(profileId, [createFoodLogEdit(POTATO, 145, 'dinner')]);
  const page = await openPhone(owner);
  await expect(page.getByText(/over today’s limit/)).toBeVisible();
  await captureScreen(page, 'today-over', { height: 1900 });
});

test('today with many targets, counted in exchanges', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { displayName: 'Maximiliana Konstantina', disorder: 'MSUD' },
    targets: [
      createTargetEdit('leu', 450),
      createTargetEdit('ile', 200),
      createTargetEdit('val', 400, { kind: 'goal' }),
      createTargetEdit('protein', 9),
      createTargetEdit('kcal', 1800),
      createTargetEdit('formula_protein', 20),
    ],
    records: [...records, { entity: 'exchange_unit', data: { nutrient: 'leu', milligrams: 50 } }],
  });
  const page = await openPhone(owner);
  await expect(page.getByText('of 9 exch.')).toBeVisible();
  await captureScreen(page, 'today-many-targets');
});

test('today without an amino acid limit', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { disorder: 'UCD' },
    targets: [
      createTargetEdit('protein', 26, { includesFormula: true }),
      createTargetEdit('kcal', 1500),
    ],
    records,
  });
  const page = await openPhone(owner);
  await expect(page.getByText('of 26 g')).toBeVisible();
  await captureScreen(page, 'today-protein');
});

test('an entry with an unknown value', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    targets,
    records: [...records, createFoodLogEdit(DIET_COLA, 355, 'snack')],
  });
  const page = await openPhone(owner);
  await expect(page.getByText('184+')).toBeVisible();
  await captureScreen(page, 'today-unknown');
});
