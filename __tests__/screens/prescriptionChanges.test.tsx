import { screen } from 'expo-router/testing-library';

import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';

import { pickDate, pickTime, pressControl, typeText } from '../support/controls';
import { MONDAY, openOnTuesday, TUESDAY } from '../support/medicationScreens';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: MONDAY });

function createDadsChange(changedTerms, terms) {
  return sapropterin.createChangeEdit({
    effectiveFrom: TUESDAY,
    effectiveTime: '06:30',
    changedTerms,
    ...terms,
  });
}

async function openDetails(time = '07:00') {
  return openOnTuesday(`/medications/${sapropterin.id}`, time, sapropterin.edits);
}

async function openForm(time) {
  const app = await openDetails(time);
  await pressControl('button', 'Edit');
  return app;
}

describe('with the form open', () => {
  async function changeTimeAfter(edit) {
    await (await openForm()).saveAsDad(edit);
    await pickTime(/^Time, /, '09:00');
    await pressControl('button', 'Save medication');
  }

  test('another phone’s lower dose survives a change of time', async () => {
    await changeTimeAfter(createDadsChange(['amount'], { dose: 200 }));
    expect(await screen.findByText('200 mg · every day at 9:00 AM')).toBeOnTheScreen();
  });

  test('another phone’s stop survives a change of time', async () => {
    await changeTimeAfter(createDadsChange(['isActive'], { isActive: false }));
    expect(await screen.findByText('Stopped today')).toBeOnTheScreen();
    expect(screen.getByText('Sapropterin stays stopped')).toBeOnTheScreen();
  });

  test('two changes of the dose show both values, and the other can be put back', async () => {
    await (await openForm()).saveAsDad(createDadsChange(['amount'], { dose: 200 }));
    await typeText('Amount per dose', '300');
    await pressControl('button', 'Save medication');
    await screen.findByText(/Now: 300 mg, set by you\.\s+Replaced: 200 mg, set by Dad/);

    await pressControl('button', 'Use 200 mg');
    expect(await screen.findByText('200 mg · every day at 8:00 AM')).toBeOnTheScreen();
    expect(screen.queryByText(/changed on two phones/)).toBeNull();
  });
});

test('a taper keeps each of its steps', async () => {
  await openDetails();
  for (const [button, dose, date] of [
    ['Plan a change', '300', '2027-03-09'],
    ['Plan another change', '200', '2027-03-16'],
  ]) {
    await pressControl('button', button);
    await typeText('Amount per dose', dose);
    await pickDate(/^Changes start on/, date);
    await pressControl('button', 'Save change');
  }
  expect(await screen.findByText('Changes Tue, Mar 9')).toBeOnTheScreen();
  expect(screen.getByText('300 mg · every day at 8:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('200 mg · every day at 8:00 AM')).toBeOnTheScreen();
});

test('a last day shows how many doses the course has', async () => {
  await openForm();
  await pickDate(/^Last day/, '2027-03-07');
  expect(await screen.findByText(/7 doses in all/)).toBeOnTheScreen();
  await pressControl('button', 'Save medication');
  expect(await screen.findByText('Until Sun, Mar 7')).toBeOnTheScreen();
});

test('a date without a change is not reported as saved', async () => {
  await openForm();
  await pickDate(/^Changes start on/, '2027-03-09');
  await pressControl('button', 'Save medication');
  expect(await screen.findByText(/^Nothing changes on this day/)).toBeOnTheScreen();
});

test.each([
  ['g', '0.4'],
  ['tablet', ''],
])('choosing %s turns the saved 400 mg into “%s”', async (unit, expectedAmount) => {
  await openForm();
  await pressControl('radio', unit);
  expect(screen.getByLabelText('Amount per dose')).toHaveDisplayValue(expectedAmount);
});

test('half a tablet that was just typed stays when the unit is chosen', async () => {
  await openForm();
  await typeText('Amount per dose', '1/2');
  await pressControl('radio', 'tablet');
  await pressControl('button', 'Save medication');
  expect(await screen.findByText('0.5 tablet · every day at 8:00 AM')).toBeOnTheScreen();
});

test('a second name for a listed drug gets a warning', async () => {
  await openOnTuesday('/medications/edit', '07:00', sapropterin.edits);
  await typeText('Name', 'Kuvan');
  expect(await screen.findByText(/^This is the same drug as Sapropterin/)).toBeOnTheScreen();
});

test.each([
  [/^On time/, { amount: 400, localTime: '08:00' }],
  [/^Now/, { amount: 300, localTime: '21:05' }],
])('an overdue dose whose amount has changed since, taken %s', async (choice, expected) => {
  const change = createDadsChange(['amount'], { dose: 300, effectiveTime: '21:00' });
  const app = await openOnTuesday('/medications/doses', '21:05', [...sapropterin.edits, change]);
  await pressControl('button', 'Mark as taken: Sapropterin, 8:00 AM');
  await pressControl('button', choice);
  await pressControl('button', 'Mark as taken');
  expect(app.listRecords('med_dose')).toMatchObject([expected]);
});

test('a dose marked 12 hours early is asked about', async () => {
  const { edits } = createSampleMedication('Tyrosine', { schedule: createDailySchedule('20:00') });
  const app = await openOnTuesday('/medications/doses', '08:00', edits);
  await pressControl('button', 'Mark as taken: Tyrosine, 8:00 PM');
  expect(await screen.findByText(/Tyrosine isn’t due for another 12 hours/)).toBeOnTheScreen();
  expect(app.listRecords('med_dose')).toEqual([]);
});
