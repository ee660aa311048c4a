import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { createLabResultEdit } from '@/dev/seed/labs';
import { createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { findChart, stepChart } from '../support/charts';
import { pressControl, typeText } from '../support/controls';
import { createIntakeEdit } from '../support/intakeEdits';
import { renderApp } from '../support/renderApp';

const LABS_URL = '/health?section=labs';

async function openForm(family) {
  const app = await renderApp(LABS_URL, family);
  await pressControl('button', 'Add result');
  await screen.findByLabelText('Result');
  return app;
}

function getFieldValues(...labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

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
    expect(screen.getByText(/^210 mg Phe a day/)).toBeOnTheScreen();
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

describe('form', () => {
  test('saves "<5" for an analyte of the user\'s own while offline', async () => {
    const app = await openForm();
    await act(async () => app.phone.setOnline(false));
    await typeText('Test', 'CRP');
    await typeText('Result', '<5');
    await typeText('Unit', 'mg/l');

    await pressControl('button', 'Save result');

    await findChart('CRP chart, 1 result');
    expect(app.listRecords('lab_result')).toMatchObject([
      { analyte: 'CRP', comparator: '<', value: 5, unit: 'mg/L', rangeHigh: null },
    ]);
  });

  test('converts the remembered range when the unit changes', async () => {
    await openForm({ records: [createLabResultEdit(240, 7)] });
    expect(getFieldValues('Unit', 'Lowest', 'Highest')).toEqual(['µmol/L', '120', '360']);

    fireEvent.press(screen.getByRole('radio', { name: 'mg/dL' }));

    expect(getFieldValues('Unit', 'Lowest', 'Highest')).toEqual(['mg/dL', '1.98', '5.95']);
  });

  test("does not carry one analyte's remembered range to another", async () => {
    await openForm({ records: [createLabResultEdit(240, 7)] });

    fireEvent.press(screen.getByRole('radio', { name: 'Tyrosine' }));

    expect(getFieldValues('Test', 'Lowest', 'Highest')).toEqual(['Tyrosine', '', '']);
  });

  test('keeps a typed range when the unit changes', async () => {
    await openForm();
    await typeText('Highest', '6');

    fireEvent.press(screen.getByRole('radio', { name: 'mg/dL' }));

    expect(getFieldValues('Highest')).toEqual(['6']);
  });

  test('fills in a guideline range only on request', async () => {
    await openForm();
    expect(getFieldValues('Lowest', 'Highest')).toEqual(['', '']);

    await pressControl('button', 'Use 120–360 µmol/L, US guideline');

    expect(getFieldValues('Lowest', 'Highest')).toEqual(['120', '360']);
  });

  test('refuses an inverted range until either bound is corrected', async () => {
    const app = await openForm();
    await typeText('Result', '420');
    await typeText('Lowest', '400');
    await typeText('Highest', '360');

    await pressControl('button', 'Save result');

    const error = await screen.findByText('The highest value can’t be below the lowest.');
    expect(app.listRecords('lab_result')).toEqual([]);
    await typeText('Lowest', '120');
    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  test('asks before discarding what was typed', async () => {
    await openForm();
    await typeText('Result', '420');

    await pressControl('button', 'Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
  });

  test('keeps what was typed when the phone cannot store it', async () => {
    const app = await openForm();
    app.phone.keyValueStore.isFull = true;
    await typeText('Result', '420');

    await pressControl('button', 'Save result');

    expect(await screen.findByText(/storage/i)).toBeOnTheScreen();
    expect(getFieldValues('Result')).toEqual(['420']);
  });

  test('"Save and add another" moves on to the next analyte with the same date', async () => {
    const app = await openForm();
    await typeText('Result', '420');
    await pressControl('button', /^Collection date/);
    await typeText('YYYY-MM-DD', getDateDaysAgo(3));
    await pressControl('button', 'OK');

    await pressControl('button', 'Save and add another');
    await screen.findByDisplayValue('Tyrosine');
    await typeText('Result', '58');
    await pressControl('button', 'Save result');

    await waitFor(() => expect(app.listRecords('lab_result')).toHaveLength(2));
    expect(app.listRecords('lab_result')).toContainEqual(
      expect.objectContaining({ analyte: 'tyrosine', value: 58, collectedAt: getDateDaysAgo(3) }),
    );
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
