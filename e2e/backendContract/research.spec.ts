import { expect } from '@playwright/test';

import { getData } from '@/api/client';

import { describeEachBackend, test } from './fixtures';
import { createLogWrite, expectError, pushWrites } from './requests';

function activateResearch({ api }, profileId, isConfirmed = true) {
  const body = { status: 'active', categories: ['diet'], isConfirmed } as const;
  return api.PUT('/research/consent', { params: { query: { profileId } }, body });
}

describeEachBackend(() => {
  test('refuses research consent from a caregiver', async ({ caregiver, profileId }) => {
    await expectError(activateResearch(caregiver, profileId), 403, 'owner_required');
  });

  test('refuses research consent that is not confirmed', async ({ owner, profileId }) => {
    await expectError(activateResearch(owner, profileId, false), 409, 'consent_required');
  });

  test('deleting contributed data withdraws research consent', async ({ owner, profileId }) => {
    const options = { params: { query: { profileId } } };
    await pushWrites(owner, [createLogWrite(profileId)]);
    await activateResearch(owner, profileId);
    const result = await getData(owner.api.POST('/research/contribute', options));

    const consent = await getData(owner.api.DELETE('/research/data', options));

    expect(result).toEqual({ addedCount: 1, hasMore: false });
    expect(consent).toMatchObject({ status: 'withdrawn', contributedCount: 0 });
  });
});
