import { screen, waitFor, within } from 'expo-router/testing-library';

import { createMeasurementEdit } from '@/dev/seed/growth';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { findChart } from '../support/charts';
import { pickDate, pressControl, typeText } from '../support/controls';
import { createIntakeEdit } from '../support/intakeEdits';
import { renderApp } from '../support/renderApp';

function openGrowth(...records) {
  return renderApp('/health?section=growth', {
    profile: { birthDate: getDateDaysAgo(61) },
    records,
  });
}

async function openSavedWeight() {
  const app = await openGrowth(createMeasurementEdit('weight', 5.4321, 2));
  await pressControl('button', /^Weight/);
  await pressControl('button', /^5.43 kg/);
  return app;
}

test('a weight gets its percentile once the sex is chosen', async () => {
  await openGrowth();
  await pressControl('button', 'Add measurement');
  await typeText('Weight', '5.4');
  await pressControl('button', 'Save measurement');

  await pressControl('radio', 'Male');

  expect(await findChart('Weight chart')).toHaveAccessibilityValue({
    text: /^5.4 kg, .* 40th percentile$/,
  });
  expect(screen.getByText('WHO standard for boys')).toBeOnTheScreen();
});

test('pounds typed as kilograms are asked about, and the number stays when the unit is corrected', async () => {
  const app = await openGrowth();
  await pressControl('button', 'Add measurement');
  await typeText('Weight', '12');
  await pressControl('button', 'Save measurement');
  await screen.findByText(/Did you mean 12 lb/);

  await pressControl('button', 'Go back and check');
  await pressControl('radio', 'lb and in');
  await pressControl('button', 'Save measurement');

  await waitFor(() =>
    expect(app.listRecords('growth_measurement')).toMatchObject([{ value: 5.4431 }]),
  );
});

test('a saved weight is converted for other units, and saves unchanged', async () => {
  const app = await openSavedWeight();

  await pressControl('radio', 'lb and in');
  expect(await screen.findByDisplayValue('15.6')).toBeOnTheScreen();
  await pressControl('button', 'Save measurement');

  await screen.findByText(/^Saved for/);
  expect(app.listRecords('growth_measurement')).toMatchObject([{ value: 5.4321 }]);
});

test('moving a measurement leaves none on its old date, and Undo moves it back', async () => {
  const app = await openSavedWeight();
  const listDates = () => app.listRecords('growth_measurement').map((item) => item.measuredOn);

  await pickDate(/^Measured on/, getDateDaysAgo(4));
  await pressControl('button', 'Save measurement');
  await waitFor(() => expect(listDates()).toEqual([getDateDaysAgo(4)]));
  await pressControl('button', 'Undo');

  await waitFor(() => expect(listDates()).toEqual([getDateDaysAgo(2)]));
});

test('intake per kg names the weight that it uses', async () => {
  await openGrowth(createMeasurementEdit('weight', 5, 3), createIntakeEdit(1, { phe: 160 }));

  const card = within(await screen.findByLabelText('Per kg, last 7 days'));

  expect(card.getByText('32')).toBeOnTheScreen();
  expect(card.getByText(/^Per kg uses the weight of .*, 5 kg\.$/)).toBeOnTheScreen();
});
