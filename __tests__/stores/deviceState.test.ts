import { z } from 'zod';

import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { advanceTime, createFamily, installFakeClock, TODAY } from '../support/syncHarness';

installFakeClock();

describe('preferences', () => {
  test('keep two changes made at once, across a restart', async () => {
    const { app } = await createFamily();
    const { updatePreferences } = app.stores.preferences;

    await Promise.all([
      updatePreferences({ appearance: 'dark' }),
      updatePreferences({ loggingReminderTime: '07:30' }),
    ]);
    await app.launch();

    expect(app.stores.preferences.getState()).toMatchObject({
      appearance: 'dark',
      loggingReminderTime: '07:30',
    });
  });

  test('replace only an invalid stored value with its default', async () => {
    const { app } = await createFamily();
    app.phone.keyValueStore.entries.set(
      'v2/preferences',
      '{"appearance":"sepia","distanceUnit":"mi"}',
    );

    await app.launch();

    expect(app.stores.preferences.getState()).toMatchObject({
      appearance: 'system',
      distanceUnit: 'mi',
    });
  });
});

describe('local state', () => {
  const COUNT = { name: 'count', scope: 'profile', schema: z.number(), defaultValue: 0 };

  test('is kept for each profile, across a restart', async () => {
    const { app, profileId } = await createFamily();
    const otherProfileId = await app.session.createProfile(SAMPLE_PROFILE);
    await app.session.database.updateLocalState(COUNT, profileId, (count) => count + 1);

    await app.launch();

    const { localState } = app.session.database;
    expect([
      localState.getValue(COUNT, profileId),
      localState.getValue(COUNT, otherProfileId),
    ]).toEqual([1, 0]);
  });

  test('reads as the default when the stored value does not match the schema', async () => {
    const { app, profileId } = await createFamily();
    await app.session.database.updateLocalState(COUNT, profileId, () => 'three');

    await app.launch();

    expect(app.session.database.localState.getValue(COUNT, profileId)).toBe(0);
  });
});

describe('today', () => {
  test('rolls over at midnight and releases the selected date', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
    const { app } = await createFamily();
    app.stores.calendar.selectDate('2027-03-01');

    await advanceTime(30_000);

    expect(app.stores.calendar.getState()).toEqual({ today: '2027-03-11', pinnedDate: null });
  });

  test('catches up on foreground, since timers do not run while the app is suspended', async () => {
    const { app } = await createFamily();
    jest.setSystemTime(new Date('2027-03-12T08:00:00'));

    app.phone.enterForeground();

    expect(app.stores.calendar.getState().today).toBe('2027-03-12');
  });
});
