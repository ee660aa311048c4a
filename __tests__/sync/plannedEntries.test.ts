import { createPlannedEntryEdit } from '@/dev/seed/sampleRecords';
import { createOutcomeEdit } from '@/domain/planning/plans';

import {
  CAREGIVER_EMAIL,
  createFamily,
  installFakeClock,
  startApp,
  TODAY,
} from '../support/syncHarness';

installFakeClock();

test.each([
  ['all', 'all', [100]],
  ['all', 'half', [50]],
  ['all', 'none', [100]],
])('two offline phones that confirm %s and %s log %j grams', async (first, second, expected) => {
  const plan = createPlannedEntryEdit('09040', 100, 'lunch', TODAY);
  const { backend, profileId, app } = await createFamily([plan]);
  const apps = [app, await startApp(backend, CAREGIVER_EMAIL)];

  for (const [index, outcome] of [first, second].entries()) {
    const { phone, session } = apps[index];
    phone.setOnline(false);
    jest.advanceTimersByTime(60_000);
    const [entry] = apps[index].listRecords(profileId, 'planned_entry');
    await session.saveEdits(profileId, [createOutcomeEdit(entry, outcome, new Date().toISOString())]);
  }
  for (const { phone, session } of [...apps, app]) {
    phone.setOnline(true);
    await session.syncNow();
  }

  expect(apps.map((phoneApp) => phoneApp.listGrams(profileId))).toEqual([expected, expected]);
});
