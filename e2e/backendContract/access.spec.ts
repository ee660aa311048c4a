import { expect } from '@playwright/test';

import { getData, RECEIPT_HEADER } from '@/api/client';
import { addCaregiver, signInAccount } from '@/dev/backend/testServer';

import { describeEachBackend, test } from './fixtures';
import { createLogWrite, createWrite, expectError, pullChanges, pushWrites } from './requests';

async function addSitter(server, owner, profileId) {
  const sitter = await signInAccount(server);
  await addCaregiver(owner, sitter, profileId, 'sitter');
  return sitter;
}

const listRoles = async (account) => (await pullChanges(account)).profiles.map(({ role }) => role);

describeEachBackend(() => {
  test('tells a phone that was signed out remotely to erase itself', async ({ server, owner }) => {
    const lostPhone = await signInAccount(server, owner.user.email);
    const phones = await getData(owner.api.GET('/account/sessions'));
    const path = { sessionId: phones.find(({ isCurrent }) => !isCurrent).id };

    await owner.api.DELETE('/account/sessions/{sessionId}', { params: { path } });

    await expectError(pullChanges(lostPhone), 401, 'session_revoked');
  });

  test('exchanges roles when an offer is accepted', async ({ owner, caregiver, profileId }) => {
    const params = { path: { profileId } };
    const acceptOffer = (relationship) =>
      caregiver.api.POST('/profiles/{profileId}/transfer/accept', {
        params,
        body: { relationship },
      });
    await expectError(acceptOffer('dependent'), 409, 'transfer_not_offered');
    const body = { userId: caregiver.user.id };
    await owner.api.PUT('/profiles/{profileId}/transfer', { params, body });

    await expectError(acceptOffer('self'), 422, 'guardian_required');
    await acceptOffer('dependent');

    expect([await listRoles(owner), await listRoles(caregiver)]).toEqual([
      ['caregiver'],
      ['owner'],
    ]);
  });

  test('spares a later membership when a removal is replayed', async ({
    owner,
    caregiver,
    profileId,
  }) => {
    const { response } = await owner.api.DELETE('/profiles/{profileId}/members/{userId}', {
      params: { path: { profileId, userId: caregiver.user.id } },
    });
    await addCaregiver(owner, caregiver, profileId);

    const receipts = [response.headers.get(RECEIPT_HEADER)];
    await owner.api.POST('/receipts/replay', { body: { receipts } });

    expect(await listRoles(caregiver)).toEqual(['caregiver']);
  });

  test('lets a sitter log food, and refuses a diagnosis', async ({ server, owner, profileId }) => {
    const sitter = await addSitter(server, owner, profileId);
    const data = { code: 'L30.9', label: 'Dermatitis', diagnosedOn: null };

    const results = await pushWrites(sitter, [
      createLogWrite(profileId),
      createWrite(profileId, { entity: 'diagnosis', data }),
    ]);

    expect(results).toMatchObject([{ outcome: 'applied' }, { code: 'permission_denied' }]);
  });

  test('sends a sitter no diagnosis', async ({ server, owner, profileId }) => {
    const data = { code: 'L30.9', label: 'Dermatitis', diagnosedOn: null };
    await pushWrites(owner, [createWrite(profileId, { entity: 'diagnosis', data })]);

    const { changes } = await pullChanges(await addSitter(server, owner, profileId));

    expect(changes.map(({ entity }) => entity)).toEqual(['profile']);
  });
});
