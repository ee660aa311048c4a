import { expect } from '@playwright/test';

import { getData } from '@/api/client';
import { addCaregiver, createTestEmail, signInAccount } from '@/dev/backend/testServer';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { API_PERMISSIONS } from '@/types/apiPermissions';

import { describeEachBackend, test } from './fixtures';
import { expectError, pullChanges } from './requests';

function createInvite({ api }, profileId, email = createTestEmail()) {
  const params = { path: { profileId } };
  return getData(api.POST('/profiles/{profileId}/invites', { params, body: { email } }));
}

describeEachBackend(() => {
  test('lists the profile with its members’ display names', async ({ owner, profileId }) => {
    await owner.api.PATCH('/account', { body: { displayName: 'Alex' } });

    const members = [
      {
        userId: owner.user.id,
        email: owner.user.email,
        displayName: 'Alex',
        role: 'owner',
        accessEndsAt: null,
        isConfirmed: true,
        isOfferedOwnership: false,
      },
    ];
    expect((await pullChanges(owner)).profiles).toEqual([
      {
        id: profileId,
        role: 'owner',
        permissions: API_PERMISSIONS.owner,
        data: SAMPLE_PROFILE,
        members,
        formerMembers: [],
      },
    ]);
  });

  test('shows a removed caregiver nothing, and everything after rejoining', async ({
    owner,
    caregiver,
    profileId,
  }) => {
    const { cursor } = await pullChanges(caregiver);

    await owner.api.DELETE('/profiles/{profileId}/members/{userId}', {
      params: { path: { profileId, userId: caregiver.user.id } },
    });
    const afterRemoval = await pullChanges(caregiver, cursor);
    await addCaregiver(owner, caregiver, profileId);

    expect(afterRemoval).toMatchObject({ profiles: [], changes: [] });
    expect((await pullChanges(caregiver, afterRemoval.cursor)).changes).toHaveLength(1);
  });

  test('refuses a caregiver the owner’s actions', async ({ caregiver, profileId }) => {
    const { api } = caregiver;
    const params = { path: { profileId } };

    await expectError(api.DELETE('/profiles/{profileId}', { params }), 403, 'owner_required');
    await expectError(api.GET('/profiles/{profileId}/invites', { params }), 403, 'owner_required');
  });

  test('accepts an invite code once, in any letter case', async ({ server, owner, profileId }) => {
    const body = { code: (await createInvite(owner, profileId)).code.toLowerCase() };
    const acceptInvite = async () =>
      getData((await signInAccount(server)).api.POST('/invites/accept', { body }));

    expect(await acceptInvite()).toEqual({ profileId, displayName: SAMPLE_PROFILE.displayName });
    await expectError(acceptInvite(), 409, 'invite_used');
  });

  test('refuses a revoked invite', async ({ server, owner, profileId }) => {
    const { id: inviteId, code } = await createInvite(owner, profileId);
    await owner.api.DELETE('/profiles/{profileId}/invites/{inviteId}', {
      params: { path: { profileId, inviteId } },
    });

    await expectError(
      (await signInAccount(server)).api.POST('/invites/accept', { body: { code } }),
      409,
      'invite_revoked',
    );
  });

  test('refuses to invite a member, or an address twice', async ({ owner, profileId }) => {
    const { email } = await createInvite(owner, profileId);

    await expectError(createInvite(owner, profileId, email), 409, 'already_invited');
    await expectError(createInvite(owner, profileId, owner.user.email), 409, 'already_member');
  });
});
