/** The same tests run against the in-memory backend and the server, so that the two stay alike. */
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';
import WebSocket from 'ws';

import { SAMPLE_ENTITY_EDITS } from '@/__tests__/support/sampleEntities';
import { createApiClient, getData } from '@/api/client';
import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { createLogEdit } from '@/dev/backend/sampleData';
import {
  addCaregiver,
  connectToMemoryBackend,
  connectToStack,
  createTestEmail,
  requestChallenge,
  signInAccount,
} from '@/dev/backend/testServer';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { runSimulation } from '@/dev/simulation/simulation';
import { deriveRecordId } from '@/storage/entities';
import { LiveUpdates } from '@/sync/liveUpdates';

import { getTestUrls } from './support/testUrls';

function openNodeSocket(url, listener) {
  const socket = new WebSocket(url);
  socket.on('open', () => listener.onOpen());
  socket.on('message', (message) => listener.onMessage(String(message)));
  socket.on('close', () => listener.onClose());
  return socket;
}

const BACKENDS = {
  'the in-memory backend': () => {
    const backend = new MemoryBackend();
    return { ...connectToMemoryBackend(backend), openSocket: backend.openSocket };
  },
  'the server': () => ({ ...connectToStack(getTestUrls()), openSocket: openNodeSocket }),
};

function createWrite(profileId, { entity, data, id }, updatedAt = 1000) {
  const recordId = id ?? deriveRecordId(profileId, entity, data) ?? randomUUID();
  return { writeId: randomUUID(), entity, profileId, id: recordId, updatedAt, data };
}

const createLogWrite = (profileId, grams = 10, id?, updatedAt?) =>
  createWrite(profileId, createLogEdit('2027-03-01', grams, id), updatedAt);
const pushWrites = async ({ api }, writes, epoch = null) =>
  (await getData(api.POST('/sync', { body: { epoch, writes } }))).results;
const pullChanges = ({ api }, since?) =>
  getData(api.GET('/sync', { params: { query: { since } } }));
const expectError = (call, status, code) => expect(call).rejects.toMatchObject({ status, code });

for (const [backendName, connect] of Object.entries(BACKENDS)) {
  test.describe(backendName, () => {
    let server, owner, profileId, params;

    test.beforeEach(async () => {
      server = connect();
      owner = await signInAccount(server);
      profileId = randomUUID();
      params = { path: { profileId } };
      await pushWrites(owner, [
        createWrite(profileId, { entity: 'profile', data: SAMPLE_PROFILE }),
      ]);
    });

    async function joinCaregiver() {
      const caregiver = await signInAccount(server);
      await addCaregiver(owner, caregiver, profileId);
      return caregiver;
    }

    const createInvite = (email = createTestEmail()) =>
      getData(owner.api.POST('/profiles/{profileId}/invites', { params, body: { email } }));

    test('finds an account whatever the case of its address', async () => {
      const account = await signInAccount(server, ` ${owner.user.email.toUpperCase()} `);

      expect([owner.isNew, account.isNew]).toEqual([true, false]);
      expect(account.user).toEqual(owner.user);
    });

    test('accepts only the right sign-in code, once', async () => {
      const body = await requestChallenge(server, createTestEmail());
      const signIn = (code) =>
        createApiClient(server).POST('/auth/signin', { body: { ...body, code } });

      await expectError(
        signIn(body.code === '00000000' ? '11111111' : '00000000'),
        400,
        'code_incorrect',
      );
      await signIn(body.code);
      await expectError(signIn(body.code), 400, 'code_expired');
    });

    test('answers 401 after sign-out', async () => {
      await owner.api.POST('/auth/signout');

      await expectError(pullChanges(owner), 401, 'unauthenticated');
    });

    test('lists the profile with its members’ display names', async () => {
      await owner.api.PATCH('/account', { body: { displayName: 'Alex' } });

      const members = [
        { userId: owner.user.id, email: owner.user.email, displayName: 'Alex', role: 'owner' },
      ];
      expect((await pullChanges(owner)).profiles).toEqual([
        { id: profileId, role: 'owner', data: SAMPLE_PROFILE, members },
      ]);
    });

    test('returns a record of every entity as it was written', async () => {
      const { cursor } = await pullChanges(owner);
      const writes = SAMPLE_ENTITY_EDITS.map((edit) => createWrite(profileId, edit));

      await pushWrites(owner, writes);

      const { changes } = await pullChanges(owner, cursor);
      expect(changes).toEqual(writes.map((write) => ({ ...write, enteredBy: owner.user.id })));
    });

    test('acknowledges a repeated write without a new change', async () => {
      const write = createLogWrite(profileId);
      await pushWrites(owner, [write]);
      const { cursor } = await pullChanges(owner);

      expect(await pushWrites(owner, [write])).toEqual([
        { outcome: 'applied', writeId: write.writeId },
      ]);
      expect((await pullChanges(owner, cursor)).changes).toEqual([]);
    });

    test('answers an older write with the tombstone that superseded it', async () => {
      const write = createLogWrite(profileId);
      await pushWrites(owner, [{ ...write, writeId: randomUUID(), updatedAt: 2000, data: null }]);

      expect(await pushWrites(owner, [write])).toMatchObject([
        { outcome: 'superseded', record: { updatedAt: 2000, data: null } },
      ]);
    });

    test('keeps a record’s author when another member deletes and restores it', async () => {
      const caregiver = await joinCaregiver();
      const write = createLogWrite(profileId);
      await pushWrites(owner, [write]);

      await pushWrites(caregiver, [
        { ...write, writeId: randomUUID(), updatedAt: 2000, data: null },
      ]);
      await pushWrites(caregiver, [createLogWrite(profileId, 10, write.id, 3000)]);

      expect((await pullChanges(owner)).changes.at(-1)).toMatchObject({
        updatedAt: 3000,
        enteredBy: owner.user.id,
      });
    });

    test('refuses each bad write with its code and applies the rest', async () => {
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

    test('applies nothing of a push from another epoch', async () => {
      await expectError(
        pushWrites(owner, [createLogWrite(profileId)], randomUUID()),
        409,
        'epoch_changed',
      );

      expect((await pullChanges(owner)).changes).toHaveLength(1);
    });

    test('shows a removed caregiver nothing, and everything after rejoining', async () => {
      const caregiver = await joinCaregiver();
      const { cursor } = await pullChanges(caregiver);

      await owner.api.DELETE('/profiles/{profileId}/members/{userId}', {
        params: { path: { profileId, userId: caregiver.user.id } },
      });
      const afterRemoval = await pullChanges(caregiver, cursor);
      await addCaregiver(owner, caregiver, profileId);

      expect(afterRemoval).toMatchObject({ profiles: [], changes: [] });
      expect((await pullChanges(caregiver, afterRemoval.cursor)).changes).toHaveLength(1);
    });

    test('refuses a caregiver the owner’s actions', async () => {
      const { api } = await joinCaregiver();

      await expectError(api.DELETE('/profiles/{profileId}', { params }), 403, 'owner_required');
      await expectError(
        api.GET('/profiles/{profileId}/invites', { params }),
        403,
        'owner_required',
      );
    });

    test('accepts an invite code once, in any letter case', async () => {
      const body = { code: (await createInvite()).code.toLowerCase() };
      const acceptInvite = async () =>
        getData((await signInAccount(server)).api.POST('/invites/accept', { body }));

      expect(await acceptInvite()).toEqual({ profileId, displayName: SAMPLE_PROFILE.displayName });
      await expectError(acceptInvite(), 409, 'invite_used');
    });

    test('refuses a revoked invite', async () => {
      const { id: inviteId, code } = await createInvite();
      await owner.api.DELETE('/profiles/{profileId}/invites/{inviteId}', {
        params: { path: { profileId, inviteId } },
      });

      await expectError(
        (await signInAccount(server)).api.POST('/invites/accept', { body: { code } }),
        409,
        'invite_revoked',
      );
    });

    test('refuses to invite a member, or an address twice', async () => {
      const { email } = await createInvite();

      await expectError(createInvite(email), 409, 'already_invited');
      await expectError(createInvite(owner.user.email), 409, 'already_member');
    });

    test('never accepts the ID of a deleted account’s profile again', async () => {
      const caregiver = await joinCaregiver();

      await owner.api.DELETE('/account');

      const results = await pushWrites(caregiver, [
        createWrite(profileId, { entity: 'profile', data: SAMPLE_PROFILE }, 2000),
      ]);
      expect(results).toMatchObject([{ outcome: 'refused', code: 'not_a_member', record: null }]);
    });

    function activateResearch({ api }, isConfirmed = true) {
      const body = { status: 'active', categories: ['diet'], isConfirmed } as const;
      return api.PUT('/research/consent', { params: { query: { profileId } }, body });
    }

    test('refuses research consent from a caregiver', async () => {
      await expectError(activateResearch(await joinCaregiver()), 403, 'owner_required');
    });

    test('refuses research consent that is not confirmed', async () => {
      await expectError(activateResearch(owner, false), 409, 'consent_required');
    });

    test('deleting contributed data withdraws research consent', async () => {
      const options = { params: { query: { profileId } } };
      await pushWrites(owner, [createLogWrite(profileId)]);
      await activateResearch(owner);
      const result = await getData(owner.api.POST('/research/contribute', options));

      const consent = await getData(owner.api.DELETE('/research/data', options));

      expect(result).toEqual({ addedCount: 1, hasMore: false });
      expect(consent).toMatchObject({ status: 'withdrawn', contributedCount: 0 });
    });

    test('sends a live update on connecting and on a new write', async () => {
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
}

for (const seed of [1, 2]) {
  test(`three simulated phones converge against the server, seed ${seed}`, async () => {
    const counts = await runSimulation(seed, {
      server: connectToStack(getTestUrls()),
      getTime: Date.now,
    });

    expect(counts.saveCount).toBeGreaterThan(0);
  });
}
