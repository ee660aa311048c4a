import { fireEvent, screen, within } from 'expo-router/testing-library';

import { createLabResultEdit } from '@/dev/seed/labs';
import { createTargetEdit, getDateDaysAgo, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { createDeviceHistoryEdits, createMoodHistoryEdits } from '@/dev/seed/trends';

import { findChart, stepChart } from '../support/charts';
import { createIntakeEdit } from '../support/intakeEdits';
import { renderApp } from '../support/renderApp';

const TWO_DAYS = [createIntakeEdit(2, { phe: 280 }), createIntakeEdit(1, { phe: 240 })];

function createStepsEdit(value, daysAgo, source) {
  return {
    entity: 'device_sample',
    data: { kind: 'steps', value, localDate: getDateDaysAgo(daysAgo), source },
  };
}

test('a metric with one point says what to log in place of a chart', async () => {
  await renderApp('/trends', { records: [createIntakeEdit(1, { phe: 280 })] });

  expect(await screen.findByText(/^Log food on two days/)).toBeOnTheScreen();
  expect(screen.queryByRole('slider')).toBeNull();
});

test('a day is shown against the limit of that day', async () => {
  await renderApp('/trends', {
    targets: [
      ...SAMPLE_TARGET_EDITS,
      createTargetEdit('phe', 250, { effectiveFrom: getDateDaysAgo(1) }),
    ],
    records: TWO_DAYS,
  });
  const chart = await findChart('Phenylalanine chart');

  stepChart(chart, 'increment');
  expect(chart).toHaveAccessibilityValue({ text: /280 of 300 mg, Near limit$/ });
  stepChart(chart, 'increment');
  expect(chart).toHaveAccessibilityValue({ text: /240 of 250 mg, Near limit$/ });
});

test('the average leaves out a formula-only day, unlogged days and today, and says so', async () => {
  await renderApp('/trends', {
    profile: { disorder: 'MSUD' },
    targets: [createTargetEdit('leu', 700)],
    records: [
      createIntakeEdit(3, { leu: 600 }),
      createIntakeEdit(2, { protein: 15 }, { isFormula: true, formulaProtein: 15 }),
      createIntakeEdit(0, { leu: 50 }),
    ],
  });

  expect(await findChart('Leucine chart')).toHaveAccessibilityValue({
    text: '600 mg daily average',
  });
  const card = within(screen.getByLabelText('Leucine'));
  expect(card.getByText('From 1 of 29 days')).toBeOnTheScreen();
  expect(card.getByText(/1 day with only formula is left out.*leave out today/)).toBeOnTheScreen();
  expect(card.getByText('1 incomplete day')).toBeOnTheScreen();
});

test('steps from two sources are not added together', async () => {
  await renderApp('/trends', {
    records: [
      createStepsEdit(9000, 1, 'health_store'),
      createStepsEdit(8800, 1, 'tracker'),
      createStepsEdit(7000, 2, 'tracker'),
    ],
  });
  const chart = await findChart('Steps chart');

  stepChart(chart, 'decrement');

  expect(chart).toHaveAccessibilityValue({ text: /9,000 steps$/ });
});

test('a device tab shows its chart on the day that is already selected', async () => {
  await renderApp('/trends', {
    records: [createStepsEdit(90_000, 2, 'tracker'), ...createDeviceHistoryEdits(3)],
  });
  stepChart(await findChart('Sleep chart'), 'increment');

  fireEvent.press(screen.getByRole('tab', { name: 'Steps, 90,000 steps' }));

  expect(await findChart('Steps chart')).toHaveAccessibilityValue({ text: /90,000 steps$/ });
});

test('a day selected on one chart is read on the others', async () => {
  await renderApp('/trends', { records: [...TWO_DAYS, ...createMoodHistoryEdits(3)] });

  stepChart(await findChart('Phenylalanine chart'), 'increment');

  expect(await findChart('Mood chart')).toHaveAccessibilityValue({ text: /Okay 3 of 5$/ });
});

test('a day with an unknown value is not called within the limit', async () => {
  await renderApp('/trends', { records: [...TWO_DAYS, createIntakeEdit(1, { phe: null })] });
  const chart = await findChart('Phenylalanine chart');

  stepChart(chart, 'decrement');

  expect(chart).toHaveAccessibilityValue({ text: /240\+ of 300 mg, Incomplete day$/ });
});

test('figures are in exchanges when the profile counts in them', async () => {
  const exchangeUnit = { entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } };
  await renderApp('/trends', { records: [...TWO_DAYS, exchangeUnit] });

  expect(await findChart('Phenylalanine chart')).toHaveAccessibilityValue({
    text: '5.2 exch. daily average',
  });
});

test('a longer period brings in older lab results', async () => {
  await renderApp('/trends', {
    records: [...TWO_DAYS, createLabResultEdit(420, 2), createLabResultEdit(240, 200)],
  });
  await screen.findByText(/A line needs two results/);

  fireEvent.press(screen.getByRole('tab', { name: '1 year' }));

  expect(await findChart('Phenylalanine level chart')).toBeOnTheScreen();
});

test('a card with one point follows the selected day', async () => {
  await renderApp('/trends', {
    records: [
      ...TWO_DAYS,
      createLabResultEdit(58, 1, { analyte: 'tyrosine' }),
      createLabResultEdit(265, 1),
    ],
  });

  stepChart(await findChart('Phenylalanine chart'), 'increment');

  expect(within(screen.getByLabelText('Tyrosine level')).getByText('No sample')).toBeOnTheScreen();
});

test('the legend accounts for today’s red bar', async () => {
  await renderApp('/trends', {
    records: [createIntakeEdit(1, { phe: 350 }), createIntakeEdit(0, { phe: 350 })],
  });

  expect(await screen.findByText('1 day over, and today')).toBeOnTheScreen();
});
