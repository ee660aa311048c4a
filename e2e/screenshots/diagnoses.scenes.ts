import { createDiagnosisEdit, createSampleDiagnoses } from '@/dev/seed/diagnoses';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const path = '/health?section=diagnoses';
const LONG_LABEL =
  'Localization-related (focal) (partial) idiopathic epilepsy and epileptic syndromes with seizures of localized onset, not intractable, without status epilepticus';
const records = [
  ...createSampleDiagnoses(),
  createDiagnosisEdit('G40.009', LONG_LABEL, 1200),
  createDiagnosisEdit('H52.13', 'Myopia, bilateral'),
];

test('adding a diagnosis', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ profile: { ...SAMPLE_PROFILE, disorder: 'OA' } });
  const page = await openPhone(owner, { path });
  await expect(page.getByText('No other diagnoses')).toBeVisible();
  await captureScreen(page, 'diagnoses-empty');

  await page.getByRole('button', { name: 'Add diagnosis' }).click();
  await expect(page.getByText('Specific types')).toBeVisible();
  await captureScreen(page, 'diagnoses-suggestions');

  await page.getByRole('searchbox').fill('adhd');
  await expect(page.getByText('Matches')).toBeVisible();
  await captureScreen(page, 'diagnoses-matches');

  await page.getByRole('searchbox').fill('zzzz');
  await expect(page.getByText('No matching diagnosis')).toBeVisible();
  await captureScreen(page, 'diagnoses-no-match');

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('Hay fever');
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'diagnoses-search-offline');

  await page.getByRole('button', { name: 'Type it in yourself' }).click();
  await page.getByLabel('ICD-10 code').fill('30.1');
  await page.getByRole('button', { name: 'Save diagnosis' }).click();
  await expect(page.getByText(/A code starts with/)).toBeVisible();
  await captureScreen(page, 'diagnoses-form-invalid');
});

test('saved diagnoses and their articles', async ({ createFamily, openPhone }) => {
  const page = await openPhone((await createFamily({ records })).owner, { path });
  const backButton = page.getByRole('button', { name: 'Back' });
  await expect(page.getByText('Other diagnoses')).toBeVisible();
  await captureScreen(page, 'diagnoses-filled');

  await page.getByRole('button', { name: /^Edit Localization/ }).click();
  await captureScreen(page, 'diagnoses-form-edit');
  await backButton.click();

  await page.getByRole('button', { name: /About this condition/ }).click();
  await expect(page.getByText('Not reviewed by a clinician', { exact: true })).toBeVisible();
  await captureScreen(page, 'diagnoses-article', { height: 1500 });
  await backButton.click();

  await page.getByRole('button', { name: 'Info about Asthma' }).click();
  await expect(page.getByText(/wider group/)).toBeVisible();
  await captureScreen(page, 'diagnoses-article-category');
  await backButton.click();

  await page.getByRole('button', { name: /Info about Myopia/ }).click();
  await expect(page.getByText('No article for this code yet')).toBeVisible();
  await captureScreen(page, 'diagnoses-article-missing');
  await backButton.click();

  await page.route('**/diagnoses/*/article', () => {});
  await page.getByRole('button', { name: 'Info about Eczema' }).click();
  await captureScreen(page, 'diagnoses-article-loading');
  await backButton.click();

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Info about Asthma' }).click();
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await captureScreen(page, 'diagnoses-article-offline');
});
