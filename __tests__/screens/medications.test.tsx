import { act, fireEvent, screen } from 'expo-router/testing-library';

import { SAMPLE_DRUGS } from '@/dev/backend/drugRoutes';
import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { toWallClockDate } from '@/utils/dates';

import { pickTime, pressControl, typeText } from '../support/controls';
import { MONDAY, openOnTuesday, TUESDAY } from '../support/medicationScreens';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

const TAKE_BUTTON = 'Mark as taken: Sapropterin, 8:00 AM';
const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: MONDAY });

function openApp(url, time, records = sapropterin.edits) {
  return openOnTuesday(url, time, records);
}

describe('the checklist', () => {
  test('one tap records a dose, and Undo makes it overdue again', async () => {
    const app = await openApp('/health', '08:25');
    await pressControl('button', TAKE_BUTTON);
    expect(await screen.findByText('400 mg · given by you, 8:25 AM')).toBeOnTheScreen();

    await pressControl('button', 'Undo');
    expect(await screen.findByText('25 min overdue')).toBeOnTheScreen();
    expect(app.listRecords('med_dose')).toEqual([]);
  });

  test('Today counts the doses that are due until they are taken', async () => {
    await openApp('/', '08:25');
    await screen.findByText('1 due');
    await pressControl('button', /Meds/);
    await pressControl('button', TAKE_BUTTON);
    await pressControl('button', 'Back');
    await screen.findByText('Med taken');
    expect(screen.queryByText('1 due')).toBeNull();
  });

  test('a double tap records one dose', async () => {
    const app = await openApp('/medications/doses', '08:00');
    const button = await screen.findByRole('button', { name: TAKE_BUTTON });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('1 of 1 taken');
    expect(app.listRecords('med_dose')).toHaveLength(1);
  });

  test('a dose that cannot be stored stays due', async () => {
    const app = await openApp('/medications/doses', '08:00');
    app.phone.keyValueStore.isFull = true;
    await pressControl('button', TAKE_BUTTON);
    expect(await screen.findByText(/storage/)).toBeOnTheScreen();
    expect(screen.getByText('due now')).toBeOnTheScreen();
  });

  test('another caregiver’s dose replaces an open form, and a second needs confirmation', async () => {
    const app = await openApp('/medications/doses', '08:10');
    await pressControl('button', /^8:00 AM, Sapropterin/);
    await app.saveAsDad(sapropterin.createDoseEdit(TUESDAY, '08:00'));

    await pressControl('button', 'Record another dose');
    expect(await screen.findByText(/400 mg was given by Dad today at 8:02 AM/)).toBeOnTheScreen();
    await pressControl('button', 'Cancel');
    expect(app.listRecords('med_dose')).toHaveLength(1);

    await pressControl('button', 'Record another dose');
    await pressControl('button', 'Record a second dose');
    expect(await screen.findByText('Possible double dose')).toBeOnTheScreen();
  });

  test('the time, amount and unit of a dose can be corrected', async () => {
    const app = await openApp('/medications/doses', '12:00', [
      ...sapropterin.edits,
      sapropterin.createDoseEdit(TUESDAY, '08:00'),
    ]);
    await pressControl('button', /^8:00 AM, Sapropterin/);
    await pressControl('button', /Tue, Mar 2 · 8:02 AM/);
    await typeText('Amount', '2');
    await typeText('Unit', 'tablet');
    await pickTime(/^Time taken/, '07:45');
    await pressControl('button', 'Save correction');
    expect(await screen.findByText('2 tablets · given by you, 7:45 AM')).toBeOnTheScreen();
    expect(app.listRecords('med_dose')).toHaveLength(1);
  });

  test('a dose taken days late still answers its own day', async () => {
    const lateDose = {
      takenAt: toWallClockDate(TUESDAY, '07:00').toISOString(),
      localDate: TUESDAY,
    };
    const betaine = createSampleMedication('Betaine');
    await openApp('/medications/doses?date=2027-02-20', '12:00', [
      ...betaine.edits,
      betaine.createDoseEdit('2027-02-20', '08:00', lateDose),
    ]);
    expect(await screen.findByText('1 of 1 taken')).toBeOnTheScreen();
  });

  test('left open over midnight, it moves to the new day', async () => {
    await openApp('/medications/doses', '23:59', [
      ...sapropterin.edits,
      sapropterin.createDoseEdit(TUESDAY, '08:00'),
    ]);
    await screen.findByText('1 of 1 taken');
    await act(() => jest.advanceTimersByTimeAsync(70_000));
    expect(await screen.findByText('0 of 1 taken')).toBeOnTheScreen();
  });

  test('a skipped dose says who skipped it', async () => {
    await openApp('/medications/doses', '08:00');
    await pressControl('button', /^8:00 AM, Sapropterin/);
    await pressControl('button', 'Skip this dose');
    expect(await screen.findByText('400 mg · skipped by you')).toBeOnTheScreen();
  });

  test('a skipped dose that is taken after all leaves one record', async () => {
    const skip = sapropterin.createDoseEdit(TUESDAY, '08:00', { status: 'skipped' });
    const app = await openApp('/medications/doses', '09:00', [...sapropterin.edits, skip]);
    await pressControl('button', /^8:00 AM, Sapropterin/);
    await pressControl('button', 'Mark as taken');
    expect(app.listRecords('med_dose')).toMatchObject([{ status: 'taken' }]);
  });

  test('an earlier day is back-filled at its scheduled time', async () => {
    const app = await openApp('/health', '12:00');
    await pressControl('button', 'Review yesterday');
    await pressControl('button', 'Record: Sapropterin, 8:00 AM');
    await pressControl('button', 'Mark as taken');
    await screen.findByText('1 of 1 taken');
    expect(app.listRecords('med_dose')).toMatchObject([{ localDate: MONDAY, localTime: '08:00' }]);
  });

  test('marking last night’s dose after midnight leaves tonight’s to take', async () => {
    const { edits } = createSampleMedication('Betaine', { schedule: createDailySchedule('23:00') });
    const app = await openApp('/medications/doses', '00:20', edits);
    await pressControl('button', 'Mark as taken: Betaine, Last night 11:00 PM');
    expect(app.listRecords('med_dose')).toMatchObject([
      { localTime: '00:20', scheduledOccurrence: { date: MONDAY } },
    ]);
    expect(
      screen.getByRole('button', { name: 'Mark as taken: Betaine, 11:00 PM' }),
    ).toBeOnTheScreen();
  });

  test('a second as-needed dose soon after the first asks first', async () => {
    const { edits } = createSampleMedication('Cetirizine', { schedule: { kind: 'as_needed' } });
    const app = await openApp('/medications/doses', '12:00', edits);
    await pressControl('button', 'Mark as taken: Cetirizine, as needed');
    await pressControl('button', 'Mark as taken: Cetirizine, as needed');
    expect(await screen.findByText('Another dose is close to this one')).toBeOnTheScreen();
    expect(app.listRecords('med_dose')).toHaveLength(1);
  });
});

describe('a medication', () => {
  async function enterDoseAndSave() {
    await typeText('Amount per dose', '1,5');
    await pressControl('radio', 'g');
    await pressControl('button', 'Save medication');
  }

  test('added at noon from the lookup keeps its label and is not overdue', async () => {
    const app = await openApp('/health', '12:00', []);
    await pressControl('button', 'Add a medication');
    await typeText('Name', 'kuv');
    await pressControl('button', /Kuvan/);
    await enterDoseAndSave();

    expect(await screen.findByText('1.5 g · every day at 8:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Nothing is scheduled today')).toBeOnTheScreen();
    expect(app.listRecords('medication')).toMatchObject([
      { labelSetId: SAMPLE_DRUGS[0].labelSetId },
    ]);
  });

  test('typed offline still saves', async () => {
    const app = await openApp('/medications/edit', '12:00', []);
    act(() => app.phone.setOnline(false));
    await typeText('Name', 'Betaine');
    expect(await screen.findByText('Offline — try later')).toBeOnTheScreen();
    await enterDoseAndSave();
    expect(app.listRecords('medication')).toMatchObject([{ name: 'Betaine', labelSetId: null }]);
  });

  test('changed after today’s dose keeps that dose and offers no second', async () => {
    await openApp('/health', '10:00', [
      ...sapropterin.edits,
      sapropterin.createDoseEdit(TUESDAY, '08:00'),
    ]);
    await pressControl('button', /^Sapropterin\. /);
    await pressControl('button', 'Edit');
    await typeText('Amount per dose', '600');
    await pickTime(/^Time, /, '20:00');
    await pressControl('button', 'Save medication');
    await pressControl('button', 'Back');

    expect(await screen.findByText('600 mg · every day at 8:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('400 mg · given by you, 8:02 AM')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 taken')).toBeOnTheScreen();
  });

  test('can be stopped and resumed', async () => {
    const app = await openApp(`/medications/${sapropterin.id}`, '07:00');
    await pressControl('button', 'Stop this medication');
    await pressControl('button', 'Stop');
    expect(await screen.findByText('Stopped today')).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await pressControl('button', 'Resume this medication');
    await pressControl('button', 'Resume');
    expect(await screen.findByText('Resumed · Mar 2, 2027')).toBeOnTheScreen();
    expect(app.listRecords('prescription')).toHaveLength(3);
  });

  test('is deleted after a confirmation, and its doses stay', async () => {
    const app = await openApp(`/medications/${sapropterin.id}`, '12:00', [
      ...sapropterin.edits,
      sapropterin.createDoseEdit(MONDAY, '08:00'),
    ]);
    await pressControl('button', 'Delete this medication');
    await pressControl('button', 'Delete');
    expect(app.listRecords('medication')).toEqual([]);
    expect(app.listRecords('med_dose')).toHaveLength(1);
  });

  test('that was deleted leaves its doses reachable from the empty list', async () => {
    await openApp('/health', '12:00', [sapropterin.createDoseEdit('2026-06-01', '08:00')]);
    await pressControl('button', 'Earlier days');
    expect(
      await screen.findByRole('button', { name: '8:02 AM, Sapropterin, 400 mg · given by you' }),
    ).toBeOnTheScreen();
  });

  test('lists doses older than three months on request', async () => {
    await openApp(`/medications/${sapropterin.id}`, '12:00', [
      ...sapropterin.edits,
      sapropterin.createDoseEdit('2026-06-01', '08:00'),
    ]);
    await pressControl('button', 'All doses');
    await screen.findByText('No doses in the last three months');
    await pressControl('button', 'Show earlier doses');
    expect(await screen.findByText('Jun 1, 2026 · 8:02 AM')).toBeOnTheScreen();
  });
});
