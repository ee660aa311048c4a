import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { SAMPLE_ENTITY_EDITS } from '@/__tests__/support/sampleEntities';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { LiveUpdates } from '@/sync/liveUpdates';
import { addDays } from '@/utils/dates';

import { describeEachBackend, test } from './fixtures';
import { createLogWrite, createWrite, expectError, pullChanges, pushWrites } from './requests';

describeEachBackend(() => {
  test('returns a record of every entity as it was written', async ({ owner, profileId }) => {
    const { cursor } = await pullChanges(owner);
    const writes = SAMPLE_ENTITY_EDITS.map((edit) => createWrite(profileId, edit));

    await pushWrites(owner, writes);

    const { changes } = await pullChanges(owner, cursor);
    expect(changes).toEqual(writes.map((write) => ({ ...write, enteredBy: owner.user.id })));
  });

  test('acknowledges a repeated write without a new change', async ({ owner, profileId }) => {
    const write = createLogWrite(profileId);
    await pushWrites(owner, [write]);
    const { cursor } = await pullChanges(owner);

    expect(await pushWrites(owner, [write])).toEqual([
      { outcome: 'applied', writeId: write.writeId },
    ]);
    expect((await pullChanges(owner, cursor)).changes).toEqual([]);
  });

  test('answers a stale write with the current record', async ({ owner, profileId }) => {
    const write = createLogWrite(profileId);
    await pushWrites(owner, [{ ...write, writeId: randomUUID(), updatedAt: 2000, data: null }]);

    expect(await pushWrites(owner, [write])).toMatchObject([
      { outcome: 'stale', record: { updatedAt: 2000, data: null } },
    ]);
  });

  test('keeps a record’s author when another member deletes and restores it', async ({
    owner,
    caregiver,
    profileId,
  }) => {
    const write = createLogWrite(profileId);
    await pushWrites(owner, [write]);

    const deletion = { ...write, writeId: randomUUID(), baseWriteId: write.writeId, data: null };
    await pushWrites(caregiver, [
      deletion,
      { ...createLogWrite(profileId, 10, write.id, 3000), baseWriteId: deletion.writeId },
    ]);

    expect((await pullChanges(owner)).changes[0]).toMatchObject({
      updatedAt: 3000,
      enteredBy: owner.user.id,
    });
  });

  test('refuses each bad write with its code and applies the rest', async ({
    owner,
    profileId,
  }) => {
    const childAsSelf = {
      ...SAMPLE_PROFILE,
      birthDate: `${new Date().getFullYear() - 8}-01-01`,
      relationship: 'self',
    };

    const results = await pushWrites(owner, [
      createLogWrite(profileId, 5001),
      createWrite(randomUUID(), { entity: 'profile', data: childAsSelf }),
      createLogWrite(randomUUID()),
      createLogWrite(profileId),
    ]);

    expect(results.map(({ outcome, code }) => code ?? outcome)).toEqual([
      'invalid_input',
      'guardian_required',
      'not_a_member',
      'applied',
    ]);
  });

  test('sends undated records and the latest days first', async ({ owner, profileId }) => {
    const writes = Array.from({ length: 500 }, (_, index) => ({
      ...createLogWrite(profileId),
      filedOn: addDays('2027-03-01', -index),
    }));
    await pushWrites(owner, writes);

    const page = await pullChanges(owner);

    expect(page.changes.slice(0, 2).map(({ id }) => id)).toEqual([profileId, writes[0].id]);
    expect(page.downloads).toEqual([{ profileId, completeFrom: addDays('2027-03-01', -497) }]);
    expect((await pullChanges(owner, page.cursor)).changes).toMatchObject([{ id: writes[499].id }]);
  });

  test('applies nothing of a push from another epoch', async ({ owner, profileId }) => {
    await expectError(
      pushWrites(owner, [createLogWrite(profileId)], randomUUID()),
      409,
      'epoch_changed',
    );

    expect((await pullChanges(owner)).changes).toHaveLength(1);
  });

  test('sends a live update on connecting and on a new write', async ({
    server,
    owner,
    profileId,
  }) => {
    let messageCount = 0;
    const liveUpdates = new LiveUpdates(server, owner.token, () => (messageCount += 1));
    liveUpdates.connect();
    await expect.poll(() => messageCount).toBeGreaterThan(0);
    const earlierCount = messageCount;

    await pushWrites(owner, [createLogWrite(profileId)]);

    await expect.poll(() => messageCount).toBeGreaterThan(earlierCount);
    liveUpdates.disconnect();
  });
});
