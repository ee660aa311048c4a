import { BOTTLE_MIX_EDITS } from '@/dev/seed/formula';
import { createTargetEdit, getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const today = getDateDaysAgo(0);

test('a six-week-old’s day on eight bottles, shared by two caregivers', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily({
    profile: { displayName: 'Theo', birthDate: getDateDaysAgo(42) },
    targets: [createTargetEdit('phe', 190), createTargetEdit('fluid', 600)],
    records: BOTTLE_MIX_EDITS,
  });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const prepare = (page) => page.clock.setFixedTime(toWallClockDate(today, '01:50'));
  const mom = await openPhone(owner, { path: '/health', prepare });
  const dad = await openPhone(caregiver, { prepare });

  async function setTime(time) {
    for (const page of [mom, dad]) {
      await page.clock.setFixedTime(toWallClockDate(today, time));
      await page.goto('/');
    }
  }
  const getCircle = (page, time) => getButton(page, `Mark as taken: Bottle mix, ${time}`);

  await getButton(mom, /^Add a formula plan/).click();
  await getButton(mom, /^Bottle mix/).click();
  await getField(mom, 'Amount').fill('75');
  await getButton(mom, 'Use this for each feed').click();
  await getButton(mom, 'Every 3 hours').click();
  await getButton(mom, 'Save plan').click();

  await getCircle(dad, '2:00 AM').click();
  await expect(dad.getByText('1 of 8', { exact: true })).toBeVisible();

  await setTime('05:20');
  await expect(mom.getByText('20 min overdue')).toBeVisible();
  await getButton(mom, /^5:00 AM, Bottle mix/).click();
  await getField(mom, /^Amount taken/).fill('45 ml');
  await getButton(mom, 'Log this feed').click();
  await expect(dad.getByText('2 of 8', { exact: true })).toBeVisible();

  await setTime('08:00');
  for (const page of [mom, dad]) await expect(getCircle(page, '8:00 AM')).toBeVisible();
  for (const page of [mom, dad]) await page.context().setOffline(true);
  for (const page of [mom, dad]) await getCircle(page, '8:00 AM').click();
  for (const page of [mom, dad]) await page.context().setOffline(false);
  await expect(getButton(dad, /Recorded 2 times/)).toBeVisible();
  await getButton(mom, /Recorded 2 times/).click();
  await mom
    .getByRole('dialog')
    .getByRole('button', { name: /given by Dad/ })
    .click();
  await getButton(mom, /^Delete/).click();
  await expect(getButton(dad, /Recorded 2 times/)).toBeHidden();

  const laterFeeds = {
    '11:00': '11:00 AM',
    '14:00': '2:00 PM',
    '17:00': '5:00 PM',
    '20:00': '8:00 PM',
    '23:00': '11:00 PM',
  };
  for (const [index, [time, label]] of Object.entries(laterFeeds).entries()) {
    await setTime(time);
    const [giver, other] = index % 2 === 0 ? [mom, dad] : [dad, mom];
    await getCircle(giver, label).click();
    await expect(other.getByText(`${index + 4} of 8`, { exact: true })).toBeVisible();
  }

  for (const page of [mom, dad]) await expect(getButton(page, /^Fluid.*570/)).toBeVisible();
});
