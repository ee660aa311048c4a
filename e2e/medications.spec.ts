import { createDailySchedule, createSampleMedication } from '@/dev/seed/medications';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { toWallClockDate } from '@/utils/dates';

import { expect, test } from './support/fixtures';

function setClock(time) {
  return (page) => page.clock.setFixedTime(time);
}

test('a medication from the lookup is scheduled, taken and synced', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  const prepare = setClock(toWallClockDate(getDateDaysAgo(0), '07:50'));
  const page = await openPhone(owner, { path: '/health', prepare });

  await page.getByRole('button', { name: 'Add a medication' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('kuvn');
  await page
    .getByRole('button', { name: /^Kuvan/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Amount per dose' }).fill('400');
  await page.getByRole('radio', { name: 'mg', exact: true }).click();
  await page.getByRole('button', { name: 'Save medication' }).click();
  await page.getByRole('button', { name: 'Mark as taken: Kuvan, 8:00 AM' }).click();

  const secondPhone = await openPhone(owner, { path: '/medications/doses', prepare });
  await expect(secondPhone.getByText('400 mg · given by you, 7:50 AM')).toBeVisible();
});

test('two doses recorded offline both survive and are flagged on both phones', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const { owner, profileId } = await createFamily({
    records: createSampleMedication('Sapropterin').edits,
  });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const options = {
    path: '/medications/doses',
    prepare: setClock(toWallClockDate(getDateDaysAgo(0), '08:02')),
  };
  const pages = [await openPhone(owner, options), await openPhone(caregiver, options)];

  for (const page of pages) {
    await expect(page.getByText('0 of 1 taken')).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Mark as taken: Sapropterin, 8:00 AM' }).click();
    await expect(page.getByText('400 mg · given by you, 8:02 AM')).toBeVisible();
  }
  for (const page of pages) await page.context().setOffline(false);

  for (const page of pages) {
    await page.getByRole('button', { name: /Recorded 2 times, Possible double dose/ }).click();
  }
  await expect(pages[0].getByText('400 mg · given by Dad')).toBeVisible();
  await expect(pages[1].getByText('400 mg · given by Mom')).toBeVisible();
});

test('dose times stay on the wall clock across a daylight-saving change', async ({
  createFamily,
  openPhone,
}) => {
  const { edits } = createSampleMedication('Betaine', {
    schedule: createDailySchedule('08:00', '23:00'),
  });
  const { owner } = await createFamily({ records: edits });
  // Berlin skipped from 02:00 to 03:00 that night, so 03:10 is 3 h 10 min after 23:00.
  const page = await openPhone(owner, {
    path: '/medications/doses',
    timezoneId: 'Europe/Berlin',
    prepare: setClock(new Date('2025-03-30T03:10:00+02:00')),
  });
  await expect(page.getByText('3 h 10 min overdue', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Previous day' }).click();
  await page.getByRole('button', { name: 'Record: Betaine, 8:00 AM' }).click();
  await page.getByRole('button', { name: 'Mark as taken', exact: true }).click();
  await expect(page.getByText('400 mg · given by you, 8:00 AM')).toBeVisible();

  await page.clock.setFixedTime(new Date('2025-03-30T08:00:00+02:00'));
  await page.getByRole('button', { name: 'Go to today' }).click();
  await expect(
    page.getByRole('button', { name: '8:00 AM, Betaine, 400 mg, due now' }),
  ).toBeVisible();
});

test('a caregiver nine hours ahead sees a dose, and a stop applies at home at once', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const betaine = createSampleMedication('Betaine', {
    schedule: createDailySchedule('08:00', '12:00'),
  });
  const { owner, profileId } = await createFamily({ records: betaine.edits });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const options = { path: '/health', prepare: setClock(new Date('2025-06-02T08:05:00-07:00')) };
  const home = await openPhone(owner, { ...options, timezoneId: 'America/Los_Angeles' });
  const abroad = await openPhone(caregiver, { ...options, timezoneId: 'Europe/Berlin' });

  await home.getByRole('button', { name: 'Mark as taken: Betaine, 8:00 AM' }).click();
  await expect(abroad.getByText('400 mg · given by Mom, 8:05 AM')).toBeVisible();

  await abroad.getByRole('button', { name: /^Betaine\. / }).click();
  await abroad.getByRole('button', { name: 'Stop this medication' }).click();
  await abroad.getByRole('button', { name: 'Stop', exact: true }).click();
  await expect(home.getByText('Stopped today')).toBeVisible();
  await expect(home.getByText('1 of 1 taken')).toBeVisible();
});

test('a time changed on an offline phone keeps the dose that the other phone lowered', async ({
  createAccount,
  createFamily,
  openPhone,
}) => {
  const sapropterin = createSampleMedication('Sapropterin');
  const { owner, profileId } = await createFamily({ records: sapropterin.edits });
  const caregiver = await createAccount('Dad');
  await owner.addCaregiver(profileId, caregiver);
  const options = { path: `/medications/${sapropterin.id}` };
  const [mom, dad] = [await openPhone(owner, options), await openPhone(caregiver, options)];
  for (const page of [mom, dad])
    await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await dad.context().setOffline(true);

  await mom.getByRole('textbox', { name: 'Amount per dose' }).fill('200');
  await mom.getByRole('button', { name: 'Save medication' }).click();
  await dad.getByRole('button', { name: 'Add a time' }).click();
  await dad.getByRole('button', { name: 'Save medication' }).click();
  await expect(dad.getByText('Sapropterin saved')).toBeVisible();
  await dad.context().setOffline(false);

  for (const page of [mom, dad]) {
    await expect(page.getByText(/^200 mg · every day at 8:00\sAM and 8:00\sPM$/)).toBeVisible();
  }
});
