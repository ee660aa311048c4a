import { screen, waitFor } from 'expo-router/testing-library';

import { pickDate, pickTime, pressControl, typeText } from '@/__tests__/support/controls';
import { renderApp } from '@/__tests__/support/renderApp';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

const INFANT = { birthDate: getDateDaysAgo(42) };
const BREAST_MILK = '01107';

describe('Quick add', () => {
  async function addTotal() {
    const app = await renderApp('/');
    await pressControl('button', 'Log food');
    await pressControl('button', 'Quick add');
    await typeText('Phenylalanine', '85');
    await typeText('Name', 'School pie');
    await pressControl('button', /^Add to /);
    await screen.findByText(/^School pie added/);
    return app;
  }

  test('takes three taps from Today', async () => {
    const app = await addTotal();

    expect(app.listRecords('food_log')).toMatchObject([
      { snapshot: { name: 'School pie', per100g: { phe: 85, protein: 1.7, kcal: null } } },
    ]);
  });

  test('reopens with its number, which another measure replaces', async () => {
    const app = await addTotal();
    await pressControl('button', /^School pie/);
    expect(await screen.findByLabelText('Phenylalanine')).toHaveDisplayValue('85');

    await typeText('Protein', '2');
    await pressControl('button', 'Save changes');

    await waitFor(() =>
      expect(app.listRecords('food_log')).toMatchObject([
        { snapshot: { per100g: { phe: 100 }, provenance: { phe: 'estimated' } } },
      ]),
    );
  });

  test('logs a search that found nothing under its words', async () => {
    const app = await renderApp('/food/search?meal=lunch');
    await typeText(/^Search/, 'Zzyzx');

    await typeText('Protein', '0.4');
    await pressControl('button', 'Add to Lunch');

    await waitFor(() =>
      expect(app.listRecords('food_log')).toMatchObject([{ snapshot: { name: 'Zzyzx' } }]),
    );
  });
});

test('a 45 mL bottle is logged at the time when it was drunk', async () => {
  const app = await renderApp(`/food/portion?foodId=${BREAST_MILK}&meal=snack`, {
    profile: INFANT,
  });
  await typeText('Amount', '45 ml');
  await pressControl('button', /^When it was eaten/);
  await pickDate(/^Date, /, getDateDaysAgo(1));
  await pickTime(/^Time, /, '07:30');
  await pressControl('button', 'Done');

  await pressControl('button', 'Add to Snack');

  expect(await screen.findByText(/45 mL/)).toBeOnTheScreen();
  expect(app.listRecords('food_log')).toMatchObject([
    { grams: 46.87, localDate: getDateDaysAgo(1), localTime: '07:30' },
  ]);
});

describe('a breastfeed', () => {
  test('is logged in minutes, shown on Today and corrected', async () => {
    const app = await renderApp('/food/search', { profile: INFANT });
    await pressControl('button', 'Breastfeed');
    await pressControl('button', '15 min');
    await pressControl('radio', 'Left');
    await pressControl('button', 'Save breastfeed');
    await screen.findByText(/Breastfeeds not counted/);

    await pressControl('button', 'Left');
    await typeText('Duration', '20');
    await pressControl('button', 'Save breastfeed');

    await waitFor(() =>
      expect(app.listRecords('breastfeed')).toMatchObject([{ minutes: 20, side: 'left' }]),
    );
    expect(app.listRecords('food_log')).toEqual([]);
  });

  test('of 0 minutes gets a message', async () => {
    await renderApp('/food/breastfeed', { profile: INFANT });
    await typeText('Duration', '0');

    await pressControl('button', 'Save breastfeed');

    expect(await screen.findByText('Enter 1 to 240 minutes.')).toBeOnTheScreen();
  });

  test('is not offered for a school child', async () => {
    await renderApp('/food/search');

    await screen.findByRole('button', { name: 'Quick add' });
    expect(screen.queryByRole('button', { name: 'Breastfeed' })).toBeNull();
  });
});
