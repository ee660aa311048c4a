import {
  createDailySchedule,
  createMedicationHistoryEdits,
  createSampleMedication,
} from '@/dev/seed/medications';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { REMINDER_PERMISSION_KEY } from '@/dev/standIns/reminders';
import { toWallClockDate } from '@/utils/dates';

import { expect, test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const today = getDateDaysAgo(0);

function setClock(time) {
  return (page) => page.clock.setFixedTime(toWallClockDate(today, time));
}

function getButton(page, name) {
  return page.getByRole('button', { name });
}

test('medications: list, checklist and details', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily({ records: createMedicationHistoryEdits(today) });
  const page = await openPhone(owner, { path: '/health', prepare: setClock('13:25') });
  await expect(page.getByText('25 min overdue', { exact: true })).toBeVisible();
  await captureScreen(page, 'medications-permission');
  await getButton(page, 'Turn on reminders').click();
  await getButton(page, /^Mark as taken: Sapropterin/).click();
  await captureScreen(page, 'medications-list', { height: 1400 });

  await getButton(page, /^1:00 PM, Vitamin D/).click();
  await captureScreen(page, 'medications-dose-form');
  await getButton(page, 'Skip this dose').click();
  await getButton(page, /^8:00 AM, Sapropterin/).click();
  await getButton(page, 'Record another dose').click();
  await captureScreen(page, 'medications-second-dose');
  await getButton(page, 'Record a second dose').click();
  await getButton(page, /^8:00 AM, Sapropterin/).click();
  await captureScreen(page, 'medications-double-dose');
  await getButton(page, 'Close').click();

  await getButton(page, /^Sapropterin\. /).click();
  await captureScreen(page, 'medications-details', { height: 1300 });
  await getButton(page, 'Stop this medication').click();
  await captureScreen(page, 'medications-stop');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'All doses').click();
  await captureScreen(page, 'medications-history');
});

test('medications: empty list and form', async ({ createFamily, openPhone }) => {
  const { owner } = await createFamily();
  const page = await openPhone(owner, { path: '/health', prepare: setClock('12:00') });
  await expect(page.getByText('No medications yet')).toBeVisible();
  await captureScreen(page, 'medications-empty');

  await getButton(page, 'Add a medication').click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await getButton(page, 'Save medication').click();
  await captureScreen(page, 'medications-form-errors');
  await page.getByRole('textbox', { name: 'Name' }).fill('sapropetrin');
  await expect(getButton(page, /Sapropterin/).first()).toBeVisible();
  await captureScreen(page, 'medications-form-lookup');

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Name' }).fill('Hydroxocobalamin');
  await expect(page.getByText('Offline — try later')).toBeVisible();
  await page.getByRole('textbox', { name: 'Amount per dose' }).fill('1');
  await page.getByRole('radio', { name: 'mg', exact: true }).click();
  await page.getByRole('radio', { name: 'Every X days' }).click();
  await getButton(page, 'Add a time').click();
  await captureScreen(page, 'medications-form-offline', { height: 1300 });
});

test('medications: after midnight, with long text', async ({ createFamily, openPhone }) => {
  const yesterday = getDateDaysAgo(1);
  const medication = createSampleMedication(
    'Glycerol phenylbutyrate 1100 MG/ML Oral Solution [Ravicti]',
    {
      effectiveFrom: getDateDaysAgo(4),
      dose: 2.25,
      unit: 'mL',
      schedule: createDailySchedule('07:00', '12:00', '17:30', '23:00'),
    },
    { labelSetId: '00000000-0000-4000-8000-000000000001' },
  );
  const { owner } = await createFamily({
    records: [
      ...medication.edits,
      medication.createChangeEdit({ effectiveFrom: getDateDaysAgo(-3), dose: 2.5 }),
      medication.createDoseEdit(yesterday, '07:00'),
      medication.createDoseEdit(yesterday, '07:00'),
      medication.createDoseEdit(yesterday, '12:00', { status: 'skipped' }),
    ],
  });
  const page = await openPhone(owner, { path: '/medications/doses', prepare: setClock('00:20') });
  await expect(page.getByText('1 h 20 min overdue', { exact: true })).toBeVisible();
  await captureScreen(page, 'medications-last-night');
  await getButton(page, 'Previous day').click();
  await captureScreen(page, 'medications-earlier-day');
  await getButton(page, 'Manage medications').click();
  await expect(getButton(page, 'Review yesterday')).toBeVisible();
  await captureScreen(page, 'medications-unrecorded-yesterday', { height: 1200 });
  await getButton(page, /^Glycerol.*2.5 mL from/).click();
  await captureScreen(page, 'medications-planned-change');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'medications-form-edit', { height: 1300 });
});

test('medications: due on Today, blocked reminders and deletion', async ({
  createFamily,
  openPhone,
}) => {
  const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: getDateDaysAgo(1) });
  const { owner } = await createFamily({
    records: [...sapropterin.edits, sapropterin.createDoseEdit(getDateDaysAgo(1), '08:00')],
  });
  const page = await openPhone(owner, {
    async prepare(page) {
      await setClock('08:25')(page);
      await page.addInitScript(
        (key) => localStorage.setItem(key, 'blocked'),
        REMINDER_PERMISSION_KEY,
      );
    },
  });
  await expect(page.getByText('1 due')).toBeVisible();
  await captureScreen(page, 'medications-due-today');

  await page.getByRole('tab', { name: 'Health' }).click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'medications-permission-blocked');

  await getButton(page, /^Sapropterin\. /).click();
  await getButton(page, 'Delete this medication').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No medications yet')).toBeVisible();
  await captureScreen(page, 'medications-last-deleted');

  await page.goto(`/medications/${sapropterin.id}`);
  await expect(page.getByText('This medication was deleted')).toBeVisible();
  await captureScreen(page, 'medications-missing');
});

test('medications: a conflict, a changed amount and an early dose', async ({
  createFamily,
  openPhone,
}) => {
  const sapropterin = createSampleMedication('Sapropterin', { effectiveFrom: today });
  const tyrosine = createSampleMedication('Tyrosine', {
    effectiveFrom: today,
    schedule: createDailySchedule('22:00'),
  });
  const changes = Object.entries({ '09:00': 200, '09:30': 300 }).map(([effectiveTime, dose]) =>
    sapropterin.createChangeEdit({ effectiveTime, dose, changedTerms: ['amount'], basisIds: [] }),
  );
  const { owner } = await createFamily({
    records: [...sapropterin.edits, ...changes, ...tyrosine.edits],
  });
  const page = await openPhone(owner, { path: '/health', prepare: setClock('10:00') });
  await expect(page.getByText('Sapropterin was changed on two phones')).toBeVisible();
  await captureScreen(page, 'medications-conflict');
  await getButton(page, /^Mark as taken: Sapropterin/).click();
  await captureScreen(page, 'medications-changed-amount');
  await getButton(page, 'Close').click();
  await getButton(page, /^Mark as taken: Tyrosine/).click();
  await captureScreen(page, 'medications-early-dose');
});
