import { expect } from '@playwright/test';

import { createApiClient } from '@/api/client';
import { createTestEmail, requestChallenge, signInAccount } from '@/dev/backend/testServer';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { describeEachBackend, test } from './fixtures';
import { createWrite, expectError, pullChanges, pushWrites } from './requests';

describeEachBackend(() => {
  test('finds an account whatever the case of its address', async ({ server, owner }) => {
    const account = await signInAccount(server, ` ${owner.user.email.toUpperCase()} `);

    expect([owner.isNew, account.isNew]).toEqual([true, false]);
    expect(account.user).toEqual(owner.user);
  });

  test('accepts only the right sign-in code, once', async ({ server }) => {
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

  test('answers 401 after sign-out', async ({ owner }) => {
    await owner.api.POST('/auth/signout');

    await expectError(pullChanges(owner), 401, 'unauthenticated');
  });

  test('never accepts the ID of a deleted account’s profile again', async ({
    owner,
    caregiver,
    profileId,
  }) => {
    await owner.api.DELETE('/account');

    const results = await pushWrites(caregiver, [
      createWrite(profileId, { entity: 'profile', data: SAMPLE_PROFILE }, 2000),
    ]);
    expect(results).toMatchObject([{ outcome: 'refused', code: 'not_a_member', record: null }]);
  });
});
