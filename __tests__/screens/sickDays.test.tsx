import { act, screen, waitFor, within } from 'expo-router/testing-library';

import {
  createFoodLogEdit,
  createPlannedEntryEdit,
  getDateDaysAgo,
} from '@/dev/seed/sampleRecords';
import {
  createCheckInEdit,
  createSickDayEventEdit,
  createSickDayPlanEdits,
  createStageFeedEdit,
  HALF_PROTEIN_STAGE,
  NO_PROTEIN_STAGE,
} from '@/dev/seed/sickDays';
import { toWallClockInstant } from '@/utils/dates';

import { pickTime, pressControl, typeText } from '../support/controls';
import { createIllnessFactory, openSickDayApp } from '../support/sickDayScreens';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

function createTimedBananaEdit(localTime) {
  const { entity, data } = createFoodLogEdit('09040', 100, 'breakfast');
  return {
    entity,
    data: { ...data, localTime, eatenAt: toWallClockInstant(data.localDate, localTime) },
  };
}

describe('an illness', () => {
  test('starts offline in two taps, offers the call, and leaves the prescription', async () => {
    const app = await openSickDayApp('/', createSickDayPlanEdits);
    const targets = app.listRecords('target');
    await act(async () => app.phone.setOnline(false));
    await pressControl('button', 'Sick day');
    await pressControl('button', 'Start Half protein');
    expect(await screen.findByRole('button', { name: /^Call Metabolic clinic/ })).toBeOnTheScreen();

    await pressControl('button', 'Done');
    expect(await screen.findByText('of 250 mg')).toBeOnTheScreen();
    expect(app.listRecords('target')).toEqual(targets);
  });

  test('is offered by the urgent prompt', async () => {
    await openSickDayApp('/symptom', createSickDayPlanEdits);
    await pressControl('checkbox', 'Vomiting');
    await pressControl('button', 'Save symptom');
    await pressControl('button', 'Start a sick day');

    expect(await screen.findByRole('button', { name: 'Start No protein' })).toBeOnTheScreen();
  });

  test('ends in two taps, and Undo resumes it', async () => {
    await openSickDayApp('/', createIllnessFactory(HALF_PROTEIN_STAGE, 1, '09:00'));
    await pressControl('button', /^Sick day · Half protein/);
    await pressControl('button', 'End sick day');
    expect(await screen.findByText('of 450 mg')).toBeOnTheScreen();

    await pressControl('button', 'Undo');
    expect(await screen.findByText('of 250 mg')).toBeOnTheScreen();
  });

  test('still runs after a month, and asks once a day whether it applies', async () => {
    await openSickDayApp('/', createIllnessFactory(HALF_PROTEIN_STAGE, 30, '09:00'));
    await pressControl('button', 'Yes, it does');
    expect(screen.queryByText(/still apply today/)).toBeNull();

    jest.setSystemTime(new Date(2027, 2, 3, 7));
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(await screen.findByText('Does “Half protein” still apply today?')).toBeOnTheScreen();
  });

  test('puts the stage’s feed on the timeline, to be logged in one tap', async () => {
    const app = await openSickDayApp('/', createIllnessFactory(NO_PROTEIN_STAGE, 0, '09:00'));
    expect(await screen.findByText('Next feed at 11:00 AM, in 10 min')).toBeOnTheScreen();
    await pressControl('button', 'Mark as taken: Sick-day mix, 11:00 AM');

    expect(app.listRecords('food_log')).toMatchObject([
      { grams: 150, feedOccurrence: { time: '11:00' } },
    ]);
  });

  test('has reminders for its feeds until it ends', async () => {
    const { services } = await openSickDayApp(
      '/sick-day',
      createIllnessFactory(NO_PROTEIN_STAGE, 0, '09:00'),
    );
    const listTitles = () => services.reminders.pendingReminders.map(({ title }) => title);
    await waitFor(() => expect(listTitles()).toContainEqual(expect.stringContaining('2:00 PM')));

    await pressControl('button', 'End sick day');
    await waitFor(() => expect(listTitles()).toEqual([]));
  });

  test('still shows a stage’s exceeded limit after it has ended', async () => {
    await openSickDayApp('/', () => [
      ...createIllnessFactory(NO_PROTEIN_STAGE, 1, '07:00')(),
      createTimedBananaEdit('08:00'),
      createSickDayEventEdit('end', 0, '09:00'),
    ]);

    expect(await screen.findByText('During “No protein”')).toBeOnTheScreen();
    expect(screen.getByText('68 of 0 mg · 68 mg over')).toBeOnTheScreen();
  });

  test.each([
    [4, []],
    [5, [expect.stringMatching(/^Leucine for the whole day is 26\smg above the usual limit/)]],
  ])('with %d bananas before its start, compares the whole day', async (count, expected) => {
    await openSickDayApp('/', () => [
      ...createIllnessFactory(HALF_PROTEIN_STAGE, 0, '09:00')(),
      ...Array.from({ length: count }, () => createTimedBananaEdit('08:00')),
      createTimedBananaEdit('10:00'),
      createTimedBananaEdit('10:30'),
    ]);
    await screen.findByText('Before the sick day');

    const notices = screen.queryAllByText(/above the usual limit/);
    expect(notices.map(({ props }) => props.children)).toEqual(expected);
  });

  test('compares a correction of breakfast with the usual limit', async () => {
    await openSickDayApp('/', () => [
      ...createIllnessFactory(NO_PROTEIN_STAGE, 0, '09:00')(),
      createTimedBananaEdit('08:00'),
    ]);
    expect(await screen.findByText('68 of 450 mg')).toBeOnTheScreen();
    await pressControl('button', /^8:00 AM.*Banana|^Banana/);

    expect(await screen.findByText(/382 mg/)).toBeOnTheScreen();
  });

  test('keeps a start before its end', async () => {
    await openSickDayApp('/sick-day', () => [
      ...createIllnessFactory(HALF_PROTEIN_STAGE, 0, '07:00')(),
      createSickDayEventEdit('end', 0, '09:00'),
    ]);
    await pressControl('button', /^Half protein started/);
    await pickTime(/^Time/, '09:30');
    await pressControl('button', 'Save');

    expect(await screen.findByText(/^This is after the next change/)).toBeOnTheScreen();
  });

  test('is not on Today for PKU', async () => {
    await openSickDayApp('/', undefined, 'PKU');
    await screen.findByRole('button', { name: 'Log food' });
    expect(screen.queryByRole('button', { name: /Sick day|Emergency card/ })).toBeNull();
  });
});

describe('a check-in', () => {
  test('shows on the timeline', async () => {
    await openSickDayApp('/', createIllnessFactory(HALF_PROTEIN_STAGE, 0, '09:00'));
    await pressControl('button', 'Check-in');
    await pressControl('radio', '°C');
    await typeText('Temperature', '37,2');
    await pressControl('radio', 'Small');
    await pressControl('button', 'Save check-in');

    const timeline = within(await screen.findByLabelText('Timeline'));
    expect(timeline.getByText('37.2 °C')).toBeOnTheScreen();
    expect(timeline.getByText(/^Urine ketones small/)).toBeOnTheScreen();
  });

  test('with a fever prompts a call', async () => {
    await openSickDayApp('/sick-day/check-in');
    await typeText('Temperature', '101');
    await pressControl('radio', '°F');
    await pressControl('button', 'Save check-in');

    expect(await screen.findByText(/^Please call your clinic/)).toBeOnTheScreen();
  });

  test('converts a saved temperature when its unit changes', async () => {
    await openSickDayApp('/', () => [
      createCheckInEdit({ temperature: { value: 37, unit: '°C' } }),
    ]);
    await pressControl('button', /^37\s°C/);
    await pressControl('radio', '°F');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('98.6');
  });
});

describe('the page for the hospital', () => {
  async function shareHospitalPage(createRecords) {
    const app = await openSickDayApp('/sick-day', () => [
      ...createIllnessFactory(NO_PROTEIN_STAGE, 3, '09:00')(),
      ...createRecords(),
    ]);
    await pressControl('button', 'For the hospital');
    return app.sharedDocuments[0].content.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
  }

  test('totals each of the last two 24 hours, and nothing older', async () => {
    const text = await shareHospitalPage(() => [
      createFoodLogEdit('09040', 100, 'breakfast', getDateDaysAgo(2)),
      createStageFeedEdit(1, '08:00'),
      createStageFeedEdit(1, '11:00'),
      createStageFeedEdit(0, '08:00'),
    ]);

    expect(text).toContain('Fluid 300 mL 150 mL');
    expect(text).not.toContain('Banana');
  });

  test('says that nothing was logged, in place of 0', async () => {
    expect(await shareHospitalPage(() => [])).toContain('Calories Not logged Not logged');
  });

  test('drops the oldest feeds from a full page, and no check-in', async () => {
    const times = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);
    const text = await shareHospitalPage(() => [
      createCheckInEdit({ localDate: getDateDaysAgo(2), localTime: '11:00', vomitCount: 3 }),
      ...times.flatMap((time) => [createStageFeedEdit(2, time), createStageFeedEdit(1, time)]),
      ...times.slice(0, 11).map((time) => createStageFeedEdit(0, time)),
    ]);

    expect(text).toMatch(/Vomited 3 times \d+ earlier lines of food or doses are left out/);
    expect(text).toContain('Fluid 3,600 mL 3,600 mL');
  });
});

test('the day sheet lists the stage’s remaining feeds, and no food planned before it', async () => {
  const app = await openSickDayApp('/', () => [
    ...createIllnessFactory(NO_PROTEIN_STAGE, 0, '07:00')(),
    createStageFeedEdit(0, '08:00'),
    createPlannedEntryEdit('09040', 80),
  ]);
  await pressControl('button', 'Print a day sheet');
  const [{ content }] = app.sharedDocuments;

  expect(content.match(/\d+:00 [AP]M/g)).toEqual([
    '11:00 AM',
    '2:00 PM',
    '5:00 PM',
    '8:00 PM',
    '11:00 PM',
  ]);
  expect(content).not.toContain('Banana');
});
