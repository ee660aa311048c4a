import { fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { createLabResultEdit } from '@/dev/seed/labs';
import { createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { findChart, stepChart } from '../support/charts';
import { pickDate, pickTime, pressControl, typeText } from '../support/controls';
import { createIntakeEdit } from '../support/intakeEdits';
import { renderApp } from '../support/renderApp';

const LABS_URL = '/health?section=labs';

describe('panel', () => {
  test('a limit that changed in the days before a sample is called an average', async () => {
    await renderApp(LABS_URL, {
      records: [
        createLabResultEdit(420, 1),
        createTargetEdit('phe', 250, { effectiveFrom: getDateDaysAgo(2) }),
        createIntakeEdit(2, { phe: 240 }),
        createIntakeEdit(3, { phe: 280 }),
      ],
    });
    expect(await screen.findByText(/^260 mg Phe a day · average limit 275 mg/)).toBeOnTheScreen();
  });

  test('selecting an earlier sample shows the intake before that sample', async () => {
    await renderApp(LABS_URL, {
      records: [
        createLabResultEdit(420, 1),
        createLabResultEdit(240, 20),
        createIntakeEdit(2, { phe: 340 }),
        createIntakeEdit(21, { phe: 210 }),
      ],
    });
    const chart = await findChart('Phenylalanine chart, 2 results');
    expect(screen.getByText(/^340 mg Phe a day · limit 300 mg · 1 of 3 days/)).toBeOnTheScreen();

    stepChart(chart, 'decrement');

    expect(chart).toHaveAccessibilityValue({ text: /240 µmol\/L, In range/ });
    expect(await screen.findByText(/^210 mg Phe a day/)).toBeOnTheScreen();
  });

  test('an upper limit alone is drawn, and a result above it is marked', async () => {
    const homocysteine = { analyte: 'homocysteine', rangeLow: null, rangeHigh: 100 };
    await renderApp(LABS_URL, {
      records: [
        createLabResultEdit(130, 1, homocysteine),
        createLabResultEdit(60, 9, homocysteine),
      ],
    });

    const chart = await findChart(/Total homocysteine chart/);

    expect(within(chart).getByTestId('chart-band')).toBeOnTheScreen();
    expect(within(chart).getByTestId('chart-above')).toBeOnTheScreen();
    expect(screen.getByText('Target up to 100')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('result', () => {
  async function openResult() {
    const app = await renderApp(LABS_URL, {
      records: [createLabResultEdit(420, 1), createIntakeEdit(3, { phe: 340 }, { name: 'Pasta' })],
    });
    await pressControl('button', /^3 days before this sample/);
    return app;
  }

  test('a day before the sample opens on Today', async () => {
    await openResult();

    await pressControl('button', /Pasta/);

    await waitFor(() => expect(screen).toHavePathname('/'));
    expect(screen.getByText(/^Pasta/)).toBeOnTheScreen();
  });

  test('an edit replaces the result', async () => {
    const app = await openResult();
    await pressControl('button', 'Edit result');
    fireEvent.changeText(await screen.findByLabelText('Result'), '240');

    await pressControl('button', 'Save result');

    await waitFor(() => expect(app.listRecords('lab_result')).toMatchObject([{ value: 240 }]));
  });

  test('a corrected date moves the results that were entered together, and Undo moves them back', async () => {
    const enteredAt = '2027-01-01T10:00:00.000Z';
    const app = await renderApp(LABS_URL, {
      records: [
        createLabResultEdit(420, 1, { enteredAt }),
        createLabResultEdit(60, 1, { enteredAt, analyte: 'tyrosine' }),
        createLabResultEdit(35, 1, { analyte: 'Ferritin', unit: 'ng/mL' }),
      ],
    });
    const listValuesOn = (daysAgo) =>
      app
        .listRecords('lab_result')
        .filter(({ collectedAt }) => collectedAt === getDateDaysAgo(daysAgo))
        .map(({ value }) => value)
        .sort();
    await pressControl('button', /^3 days before this sample/);
    await pressControl('button', 'Edit result');

    await pickDate(/^Collection date/, getDateDaysAgo(4));
    await pressControl('button', 'Save result');

    expect(await screen.findByText(/^2 results saved/)).toBeOnTheScreen();
    expect(listValuesOn(4)).toEqual([420, 60]);
    await pressControl('button', 'Undo');
    await waitFor(() => expect(listValuesOn(1)).toEqual([35, 420, 60]));
  });

  test('correcting the unit of 8 to mg/dL converts the range, so the level reads high', async () => {
    const app = await renderApp(LABS_URL, { records: [createLabResultEdit(8, 1)] });
    await pressControl('button', /^3 days before this sample/);
    await pressControl('button', 'Edit result');

    await pressControl('radio', 'mg/dL');
    await pressControl('button', 'Save result');

    const expected = { value: 8, unit: 'mg/dL', rangeLow: 1.98, rangeHigh: 5.95 };
    await waitFor(() => expect(app.listRecords('lab_result')).toMatchObject([expected]));
  });

  test('Undo restores a deleted result', async () => {
    await openResult();
    await pressControl('button', 'Delete result');
    await screen.findByText('No lab results yet');

    await pressControl('button', 'Undo');

    expect(await findChart('Phenylalanine chart, 1 result')).toBeOnTheScreen();
  });
});

test("a row's delete action removes only that result from the series", async () => {
  const app = await renderApp(LABS_URL, {
    records: [createLabResultEdit(420, 1), createLabResultEdit(240, 8)],
  });
  await pressControl('button', 'All 2 results');

  await pressControl('button', /^Delete 420 µmol\/L/);

  expect(await screen.findByText('1 result')).toBeOnTheScreen();
  expect(app.listRecords('lab_result')).toMatchObject([{ value: 240 }]);
});

describe('blood spots', () => {
  test('a sent sample gets its result later, with its own date and time', async () => {
    const app = await renderApp(LABS_URL);
    await pressControl('button', /^Record a sent sample/);
    await pickDate(/^Collection date/, getDateDaysAgo(4));
    await pickTime(/^Time/, '07:15');
    await pressControl('button', 'Save as sent');

    await pressControl('button', /^Enter the result of/);
    await typeText('Result', '265');
    await pressControl('button', 'Save result');

    await waitFor(() => expect(app.listRecords('pending_sample')).toEqual([]));
    expect(app.listRecords('lab_result')).toMatchObject([
      { value: 265, collectedAt: getDateDaysAgo(4), collectedTime: '07:15' },
    ]);
  });

  test('a weekly reminder is saved and shows its next date', async () => {
    const app = await renderApp(LABS_URL);
    await pressControl('button', /^Sample reminder/);
    await pressControl('radio', 'Weekly');

    await pressControl('button', 'Save reminder');

    expect(await screen.findByText(/^Every 7 days · due today/)).toBeOnTheScreen();
    expect(app.listRecords('sample_schedule')).toMatchObject([{ intervalDays: 7 }]);
  });
});
