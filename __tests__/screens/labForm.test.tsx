import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';

import { createLabResultEdit } from '@/dev/seed/labs';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { findChart } from '../support/charts';
import { pickDate, pickTime, pressControl, typeText } from '../support/controls';
import { renderApp } from '../support/renderApp';

async function openForm(family) {
  const app = await renderApp('/health?section=labs', family);
  await pressControl('button', 'Add result');
  await screen.findByLabelText('Result');
  return app;
}

function getFieldValues(...labels) {
  return labels.map((label) => screen.getByLabelText(label).props.value);
}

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

  test('keeps a typed bound that only makes sense in the new unit', async () => {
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

  test('converts the whole range when the unit changes after a bound was typed', async () => {
    await openForm({ records: [createLabResultEdit(240, 7)] });
    await typeText('Highest', '600');

    await pressControl('radio', 'mg/dL');

    expect(getFieldValues('Lowest', 'Highest')).toEqual(['1.98', '9.91']);
  });

  test('drops a typed range when the test changes', async () => {
    await openForm();
    await typeText('Highest', '360');

    await pressControl('radio', 'Tyrosine');

    expect(getFieldValues('Highest')).toEqual(['']);
  });

  test('saves several analytes of one sample, and shows their ratio', async () => {
    const app = await openForm();
    await typeText('Result', '420');
    await pressControl('button', 'Add Tyrosine');
    await typeText('Tyrosine', '60');
    await pickDate(/^Collection date/, getDateDaysAgo(3));
    await pickTime(/^Time/, '07:15');

    await pressControl('button', 'Save result');

    const sample = { collectedAt: getDateDaysAgo(3), collectedTime: '07:15' };
    expect(
      within(await screen.findByLabelText('Phe to Tyr ratio')).getByText(/^7 /),
    ).toBeOnTheScreen();
    expect(app.listRecords('lab_result')).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ analyte: 'phenylalanine', value: 420, ...sample }),
        expect.objectContaining({ analyte: 'tyrosine', value: 60, ...sample }),
      ]),
    );
  });

  test('asks about 420 mg/dL, and saves it only when confirmed', async () => {
    const app = await openForm();
    await pressControl('radio', 'mg/dL');
    await typeText('Result', '420');

    await pressControl('button', 'Save result');
    await screen.findByText(/Did you mean 420 µmol\/L\?/);
    await pressControl('button', 'Go back and check');
    expect(app.listRecords('lab_result')).toEqual([]);
    await pressControl('button', 'Save result');
    await pressControl('button', 'Save anyway');

    await waitFor(() => expect(app.listRecords('lab_result')).toMatchObject([{ value: 420 }]));
  });
});
