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

test('the average counts a formula-only zero, and neither unlogged days nor today', async () => {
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
    text: '300 mg daily average',
  });
  const card = within(screen.getByLabelText('Leucine'));
  expect(card.getByText('2 of 6 days logged')).toBeOnTheScreen();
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
    records: [createLabResultEdit(420, 2), createLabResultEdit(240, 20)],
  });
  await screen.findByText(/^A line needs two results/);

  fireEvent.press(screen.getByRole('tab', { name: '30 days' }));

  expect(await findChart('Phenylalanine level chart')).toBeOnTheScreen();
});
