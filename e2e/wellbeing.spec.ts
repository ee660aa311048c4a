import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { readSharedDocument } from './support/pdf';

async function pickValue(page, fieldName, format, value) {
  await getButton(page, fieldName).click();
  await page.getByLabel(format).fill(value);
  await getButton(page, 'OK').click();
}

test('a symptom back-dated across a daylight-saving change keeps its time', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily();
  // Berlin's clocks went forward on 2025-03-30.
  const page = await openPhone(owner, {
    timezoneId: 'Europe/Berlin',
    prepare: (phone) => phone.clock.setFixedTime(new Date('2025-03-31T10:00:00+02:00')),
  });
  await getButton(page, 'Symptom').click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await pickValue(page, /^Time/, 'HH:mm', '21:15');
  await getButton(page, 'Save symptom').click();
  await expect(page.getByText('This time is still to come.')).toBeVisible();
  await pickValue(page, /^Date/, 'YYYY-MM-DD', '2025-03-29');
  await getButton(page, 'Save symptom').click();
  await expect(page.getByText('Symptom saved for Sat, Mar 29')).toBeVisible();

  await getButton(page, 'Previous day').click();
  await getButton(page, 'Previous day').click();
  await page.getByText('Moderate · 9:15 PM · by you').click();
  await expect(getButton(page, 'Time, 9:15 PM')).toBeVisible();
  await page.getByRole('slider', { name: 'Severity' }).click({ position: { x: 2, y: 22 } });
  await getButton(page, 'Save symptom').click();
  await expect(page.getByText('Very mild · 9:15 PM · by you')).toBeVisible();

  const distantPage = await openPhone(owner, {
    timezoneId: 'Asia/Tokyo',
    prepare: (phone) => phone.clock.setFixedTime(new Date('2025-03-30T12:00:00+09:00')),
  });
  await getButton(distantPage, 'Previous day').click();
  await expect(distantPage.getByText(/^Very mild · 9:15 PM/)).toBeVisible();
});

test('an urgent symptom logged offline leads to the card that another phone filled in', async ({
  createFamily,
  openPhone,
}) => {
  const { owner } = await createFamily({ profile: { disorder: 'UCD' } });
  const firstPage = await openPhone(owner, { path: '/emergency-card' });
  await getButton(firstPage, 'Add a phone number').click();
  await firstPage.getByLabel('Name of contact 1').fill('Metabolic clinic');
  await firstPage.getByLabel('Phone number of contact 1').fill('(202) 555-0142');
  await firstPage.getByLabel('Clinic’s instructions').fill('Bring the <b>letter</b>.');
  await getButton(firstPage, 'Save').click();

  const page = await openPhone(owner, { path: '/symptom' });
  await page.getByRole('checkbox', { name: 'Vomiting' }).click();
  await getButton(page, /See who to call/).click();
  await expect(getButton(page, 'Call Metabolic clinic, (202) 555-0142')).toBeVisible();
  await getButton(page, 'Close').click();

  await page.context().setOffline(true);
  await getButton(page, 'Save symptom').click();
  await expect(page.getByText('Your entry is saved.')).toBeVisible();
  await getButton(page, 'Open emergency card').click();

  await page.setContent(await readSharedDocument(getButton(page, 'Share as PDF')));
  await expect(page.getByText('Urea cycle disorder (UCD)')).toBeVisible();
  await expect(page.getByText('Bring the <b>letter</b>.')).toBeVisible();
});
