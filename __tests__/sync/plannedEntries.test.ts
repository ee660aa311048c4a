import { seedCaregiver } from '@/dev/backend/seeding';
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

/** The owner and then a member with `role` answer a plan of 100 g offline, and sync in that order. */
async function confirmOnTwoPhones(role, outcomes) {
  const plan = createPlannedEntryEdit('09040', 100, 'lunch', TODAY);
  const { backend, caregiver, profileId, app } = await createFamily([plan]);
  seedCaregiver(backend, profileId, caregiver, { role });
  const apps = [app, await startApp(backend, CAREGIVER_EMAIL)];

  for (const [index, outcome] of outcomes.entries()) {
    const { phone, session } = apps[index];
    phone.setOnline(false);
    jest.advanceTimersByTime(60_000);
    const [entry] = apps[index].listRecords(profileId, 'planned_entry');
    await session.saveEdits(profileId, [
      createOutcomeEdit(entry, outcome, new Date().toISOString()),
    ]);
  }
  for (const { phone, session } of [...apps, app]) {
    phone.setOnline(true);
    await session.syncNow();
  }
  return { apps, grams: apps.map((phoneApp) => phoneApp.listGrams(profileId)) };
}

test.each([
  ['all', 'all', [100]],
  ['all', 'half', [50]],
  ['all', 'none', [100]],
])('two offline phones that confirm %s and %s log %j grams', async (first, second, expected) => {
  const { grams } = await confirmOnTwoPhones('caregiver', [first, second]);
  expect(grams).toEqual([expected, expected]);
});

describe.each(['caregiver', 'sitter'])('a %s who repeats the owner’s answer', (role) => {
  test.each(['all', 'half', 'none'])('%s causes no refusal and no conflict', async (outcome) => {
    const { apps } = await confirmOnTwoPhones(role, [outcome, outcome]);
    expect(apps.flatMap(({ data }) => [...data.refusals, ...data.conflictNotices])).toEqual([]);
  });
});

test('a sitter’s different answer is kept as a refusal, and the owner’s entry stays', async () => {
  const { apps, grams } = await confirmOnTwoPhones('sitter', ['all', 'half']);
  expect(grams).toEqual([[100], [100]]);
  expect(apps[1].data.refusals.map(({ edit }) => edit.data.grams)).toEqual([50]);
});
