import { createLogEdit } from '@/dev/backend/sampleData';
import { createEmergencyPlanEdit } from '@/dev/seed/wellbeing';
import { addDays } from '@/utils/dates';

import {
  advanceTime,
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  reconnect,
  TestApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

/** Signs a caregiver in whose connection fails after the first page. */
async function cutDownload(edits) {
  const family = await createFamily([...edits, createEmergencyPlanEdit()]);
  const app = await new TestApp(family.backend).launch();
  app.interceptRequest = (request, send) =>
    request.url.includes('since=') ? Promise.reject(new TypeError('lost')) : send();
  await app.signIn(CAREGIVER_EMAIL);
  return { ...family, app };
}

const createLogs = (logsPerDay) =>
  Array.from({ length: 1700 }, (_, index) =>
    createLogEdit(addDays(TODAY, -Math.floor(index / logsPerDay)), 1),
  ).reverse();

test('the first page opens the profile, with its emergency plan and recent days', async () => {
  const { app, profileId } = await cutDownload(createLogs(10));

  expect(app.data).toMatchObject({ isDownloading: false, activeProfile: { id: profileId } });
  expect(app.data.downloads).toEqual({ [profileId]: addDays(TODAY, -48) });
  expect(app.listRecords(profileId, 'emergency_plan')).toHaveLength(1);
});

test('a profile stays closed while part of its last week is missing', async () => {
  const { app } = await cutDownload(createLogs(100));

  expect(app.data).toMatchObject({ isDownloading: true, profiles: [] });
});

test('a report cannot read the days that have yet to arrive', async () => {
  const { app, profileId } = await cutDownload(createLogs(10));

  const reading = app.session.readRecords(profileId, 'food_log', {
    from: addDays(TODAY, -90),
    to: TODAY,
  });

  await expect(reading).rejects.toMatchObject({ code: 'download_incomplete' });
});

test('a cut download continues after a restart', async () => {
  const { app, profileId } = await cutDownload(createLogs(10));
  app.interceptRequest = (_request, send) => send();

  await app.launch();
  await reconnect(app);

  expect(await app.session.readRecords(profileId, 'food_log')).toHaveLength(1700);
  expect(app.data.downloads).toEqual({});
});

test('a sync that has not answered for two seconds counts as stalled', async () => {
  const { app } = await createFamily();
  const releaseResponses = app.holdResponses();
  void app.session.syncNow();

  await advanceTime(2000);
  expect(app.data.isStalled).toBe(true);

  await releaseResponses();
  expect(app.data).toMatchObject({ isStalled: false, isUpToDate: true });
});
