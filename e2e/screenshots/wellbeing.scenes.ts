import { createSampleDiagnoses } from '@/dev/seed/diagnoses';
import { createMedicationHistoryEdits } from '@/dev/seed/medications';
import { createEmergencyPlanEdit, createMoodEdit, createSymptomEdit } from '@/dev/seed/wellbeing';

import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';

test('mood', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    records: [
      createMoodEdit(4, { note: 'Slept well and ate all her breakfast.' }),
      createSymptomEdit(['headache', 'poor_attention'], {
        localTime: '13:20',
        otherSymptom: 'Ringing in the left ear after swimming',
        note: 'Started after lunch at school and got better after a long rest in a dark room, then came back in the evening.',
      }),
      createMoodEdit(2, { localTime: '14:00' }),
    ],
  });
  const page = await openPhone(owner);
  await expect(page.getByText('Mood: Good')).toBeVisible();
  await captureScreen(page, 'wellbeing-today', { height: 1400 });

  await getButton(page, 'Mood').click();
  await page.getByRole('radio', { name: 'Great' }).click();
  await captureScreen(page, 'mood-new');
  await getButton(page, 'Save mood').click();

  await page.getByText('Mood: Low').click();
  await page.getByRole('radio', { name: 'Very low' }).click();
  await captureScreen(page, 'mood-edit');
});

test('urgent symptom and emergency card', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({
    profile: { disorder: 'MSUD' },
    records: [
      createEmergencyPlanEdit(),
      ...createSampleDiagnoses(),
      ...createMedicationHistoryEdits().filter((edit) => edit.entity !== 'med_dose'),
    ],
  });
  const page = await openPhone(owner);
  await getButton(page, 'Symptom').click();
  await page.getByRole('checkbox', { name: 'Vomiting' }).click();
  await captureScreen(page, 'symptom-urgent');

  await getButton(page, 'Save symptom').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'symptom-prompt');

  await page.getByRole('dialog').getByRole('button', { name: 'Open emergency card' }).click();
  await expect(page.getByText('Current medications')).toBeVisible();
  await captureScreen(page, 'emergency-card', { height: 1300 });

  await getButton(page, 'Back').click();
  await captureScreen(page, 'wellbeing-today-urgent', { height: 1200 });
});

test('errors and an empty emergency card', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ profile: { displayName: LONG_NAME, disorder: 'OA' } });
  const page = await openPhone(owner, { path: '/symptom' });
  await getButton(page, 'More symptoms').click();
  await getButton(page, 'Save symptom').click();
  await captureScreen(page, 'symptom-error');

  await page.getByRole('checkbox', { name: 'Seizure' }).click();
  await page.getByRole('button', { name: /See who to call/ }).click();
  await captureScreen(page, 'symptom-prompt-empty');

  await getButton(page, 'Open emergency card').click();
  await expect(page.getByText('Current medications')).toBeVisible();
  await captureScreen(page, 'emergency-card-empty', { height: 1000 });

  await getButton(page, 'Add a phone number').click();
  await page.getByLabel('Phone number of contact 1').fill('ask reception');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'emergency-plan-error');

  const missingEntryPage = await openPhone(owner, { path: '/mood?id=deleted' });
  await expect(missingEntryPage.getByText('This entry has been deleted')).toBeVisible();
  await captureScreen(missingEntryPage, 'mood-missing');
});
