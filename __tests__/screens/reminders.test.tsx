import { act, screen, waitFor } from 'expo-router/testing-library';

import { seedProfile, seedRecords } from '@/dev/backend/seeding';
import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { pressControl, typeText } from '../support/controls';
import { createSignedInPhone, launchApp } from '../support/renderApp';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

const TODAY = '2027-03-02';
const MORNING_TRIGGER = { kind: 'daily', time: '08:00' };
const MIA_TITLES = ['Mia’s 8:00 AM dose', 'Mia’s 8:00 PM dose'];
const sapropterin = createSampleMedication('Sapropterin', {
  schedule: createDailySchedule('08:00', '20:00'),
});

function createPhoneWithMedication() {
  jest.useFakeTimers({ now: toWallClockDate(TODAY, '08:10') });
  return createSignedInPhone({ records: sapropterin.edits });
}

async function expectTitles({ services }, titles) {
  await waitFor(() =>
    expect(services.reminders.pendingReminders.map(({ title }) => title).sort()).toEqual(titles),
  );
}

/** Mia's profile stays the active one. */
async function launchWithSibling(url) {
  const app = await launchApp(await createPhoneWithMedication(), url);
  const { edits } = createSampleMedication('Betaine');
  const siblingId = await act(async () =>
    seedProfile(app.backend, app.user, { ...SAMPLE_PROFILE, displayName: 'Leo' }, edits),
  );
  await expectTitles(app, ['Leo’s 8:00 AM dose', ...MIA_TITLES]);
  return { ...app, siblingId };
}

test('after a restart the unanswered dose is overdue and the evening reminder is pending', async () => {
  const app = await launchApp(await createPhoneWithMedication(), '/health');
  expect(await screen.findByText('10 min overdue')).toBeOnTheScreen();
  await expectTitles(app, MIA_TITLES);
});

test('a time that another phone moves leaves exactly one reminder, at the new time', async () => {
  const app = await launchApp(await createPhoneWithMedication());
  await expectTitles(app, MIA_TITLES);
  const change = sapropterin.createChangeEdit({
    effectiveFrom: TODAY,
    effectiveTime: '08:10',
    schedule: createDailySchedule('08:00', '21:00'),
  });
  await act(async () => seedRecords(app.backend, app.user, app.profileId, [change]));
  await expectTitles(app, ['Mia’s 8:00 AM dose', 'Mia’s 9:00 PM dose']);
});

test('a tap that launches the app opens its dose', async () => {
  const setup = await createPhoneWithMedication();
  setup.services.reminders.tapReminder({ profileId: setup.profileId, trigger: MORNING_TRIGGER });
  await launchApp(setup);
  expect(await screen.findByText('For Mia · scheduled today at 8:00 AM')).toBeOnTheScreen();
});

test('a tap syncs first, and so shows a dose that another phone has just recorded', async () => {
  const setup = await createPhoneWithMedication();
  await (await launchApp(setup)).stores.stop();
  screen.unmount();
  seedRecords(setup.backend, setup.user, setup.profileId, [
    sapropterin.createDoseEdit(TODAY, '08:00'),
  ]);
  setup.services.reminders.tapReminder({ profileId: setup.profileId, trigger: MORNING_TRIGGER });
  await launchApp(setup);
  expect(await screen.findByRole('button', { name: 'Record another dose' })).toBeOnTheScreen();
});

test('a tap without a connection says that it could not check', async () => {
  const app = await launchApp(await createPhoneWithMedication());
  await act(async () => {
    app.phone.setOnline(false);
    app.services.reminders.tapReminder({ profileId: app.profileId, trigger: MORNING_TRIGGER });
  });
  expect(await screen.findByText(/couldn’t check whether someone else/)).toBeOnTheScreen();
});

test('Settings does not list reminders as on before notifications are allowed', async () => {
  const setup = await createPhoneWithMedication();
  setup.services.reminders.permission = 'requestable';
  await launchApp(setup, '/settings');
  expect(await screen.findByText('Off until notifications are allowed')).toBeOnTheScreen();
});

test('Android is asked for exact alarms until they are allowed', async () => {
  const setup = await createPhoneWithMedication();
  setup.services.reminders.needsExactAlarmPermission = true;
  await launchApp(setup, '/health');
  await pressControl('button', 'Allow exact reminders');
  expect(screen.queryByText(/hold a reminder back/)).toBeNull();
});

test('a tap opens the dose in its own profile', async () => {
  const app = await launchWithSibling('/');
  await act(async () =>
    app.services.reminders.tapReminder({ profileId: app.siblingId, trigger: MORNING_TRIGGER }),
  );
  await pressControl('button', 'Mark as taken');
  expect(app.listRecords('med_dose', app.siblingId)).toMatchObject([{ medicationName: 'Betaine' }]);
});

test('a tap does not switch the profile under an edited form', async () => {
  const app = await launchWithSibling('/health');
  await pressControl('button', 'Add a medication');
  await typeText('Amount per dose', '5');
  await act(async () =>
    app.services.reminders.tapReminder({ profileId: app.siblingId, trigger: MORNING_TRIGGER }),
  );
  await screen.findByText('Discard your changes?');
  expect(app.stores.data.getState().activeProfile.id).toBe(app.profileId);

  await pressControl('button', 'Discard');
  expect(await screen.findByText('For Leo · scheduled today at 8:00 AM')).toBeOnTheScreen();
});

test('losing a profile cancels and dismisses its reminders', async () => {
  const app = await launchWithSibling('/');
  await act(() => app.stores.session.getSession().deleteProfile(app.siblingId));
  await expectTitles(app, MIA_TITLES);
  expect(app.services.reminders.retainedProfileIds).toEqual([app.profileId]);
});

test('the preferences switch each kind of reminder, and signing out cancels all', async () => {
  const app = await launchApp(await createPhoneWithMedication());
  await act(() =>
    app.stores.preferences.updatePreferences({
      medicationRemindersEnabled: false,
      loggingReminderEnabled: true,
    }),
  );
  await expectTitles(app, ['Anything to add today?']);

  await act(() => app.stores.session.actions.signOut());
  await expectTitles(app, []);
});

test('a denied permission links to settings, and a grant there schedules on return', async () => {
  const setup = await createPhoneWithMedication();
  const { reminders } = setup.services;
  reminders.permission = 'blocked';
  const app = await launchApp(setup, '/health');
  await pressControl('button', 'Open settings');
  expect(reminders.settingsOpenCount).toBe(1);

  reminders.permission = 'granted';
  await act(async () => app.phone.enterForeground());
  await expectTitles(app, MIA_TITLES);
  expect(screen.queryByText('Open settings')).toBeNull();
});
