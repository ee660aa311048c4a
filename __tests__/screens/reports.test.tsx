import { screen, waitFor } from 'expo-router/testing-library';

import { createIntakeEdit } from '@/__tests__/support/intakeEdits';
import { createSignedInPhone, launchApp, renderApp } from '@/__tests__/support/renderApp';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createSampleMedication } from '@/dev/seed/medications';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';

import { pickDate, pressControl } from '../support/controls';

const SECTION_NAMES = ['Diet', 'Labs', 'Medications', 'Mood and symptoms', 'Activity'];
const records = [createIntakeEdit(20, { phe: 280 })];

async function chooseFirstDay(daysAgo) {
  await pickDate(/^First day/, getDateDaysAgo(daysAgo));
}

test('shares a PDF of the chosen sections', async () => {
  const { sharedDocuments } = await renderApp('/reports', { records });
  await pressControl('switch', 'Medications');
  await pressControl('button', 'Share PDF report');

  const [{ type, name, content }] = sharedDocuments;
  expect([type, name]).toEqual(['pdf', `Mia-report-${getDateDaysAgo(29)}-${getDateDaysAgo(0)}`]);
  expect(content).toContain('280 / 300');
  expect(content).not.toContain('Medications');
});

test('shares the same data as CSV', async () => {
  const { sharedDocuments } = await renderApp('/reports', { records });
  await pressControl('radio', 'CSV');
  await pressControl('button', 'Share CSV report');

  expect(sharedDocuments).toEqual([
    expect.objectContaining({
      type: 'csv',
      content: expect.stringContaining(`${getDateDaysAgo(20)},280,300`),
    }),
  ]);
});

test('includes the meals before the period that precede a sample in it', async () => {
  const { sharedDocuments } = await renderApp('/reports', {
    records: [createIntakeEdit(9, { phe: 50 }, { name: 'Soup' }), createLabResultEdit(420, 6)],
  });
  await pressControl('radio', '7 days');
  await pressControl('button', 'Share PDF report');

  expect(sharedDocuments[0].content).toContain('Soup 100 g (50 mg)');
});

test('includes a dose of the period that was taken after its last day', async () => {
  const { edits, createDoseEdit } = createSampleMedication('Sapropterin');
  const lateDose = createDoseEdit(getDateDaysAgo(4), '08:00', { localDate: getDateDaysAgo(3) });
  const { sharedDocuments } = await renderApp('/reports', { records: [...edits, lateDose] });
  await pressControl('radio', 'Choose dates');
  await chooseFirstDay(5);
  await pickDate(/^Last day/, getDateDaysAgo(4));
  await pressControl('button', 'Share PDF report');

  expect(sharedDocuments[0].content).toContain('1 of 2 (50%)');
});

test('shares an earlier report again', async () => {
  const { sharedDocuments } = await renderApp('/reports', { records });
  await pressControl('button', 'Share PDF report');
  await pressControl('button', /^Share again/);

  expect(sharedDocuments).toEqual([sharedDocuments[0], sharedDocuments[0]]);
});

test('deletes a report and its file after confirmation', async () => {
  const { sharedDocuments, services } = await renderApp('/reports');
  await pressControl('button', 'Share PDF report');
  await pressControl('button', /^Delete: /);
  await pressControl('button', 'Delete');

  expect(await screen.findByText(/Reports you create stay on this phone/)).toBeOnTheScreen();
  await expect(services.documents.shareDocument(sharedDocuments[0], '')).rejects.toThrow();
});

test('refuses a range of more than 366 days until it is shortened', async () => {
  const { sharedDocuments } = await renderApp('/reports');
  await pressControl('radio', 'Choose dates');
  await chooseFirstDay(366);
  await pressControl('button', 'Share PDF report');
  expect(screen.getByText(/at most 366 days/)).toBeOnTheScreen();
  expect(sharedDocuments).toEqual([]);

  await chooseFirstDay(365);
  expect(screen.queryByText(/at most 366 days/)).toBeNull();
});

test('asks for at least one section', async () => {
  const { sharedDocuments } = await renderApp('/reports');
  for (const name of SECTION_NAMES) await pressControl('switch', name);
  await pressControl('button', 'Share PDF report');

  expect(screen.getByText('Choose at least one section.')).toBeOnTheScreen();
  expect(sharedDocuments).toEqual([]);
});

test('a report made right after launch holds entries that were not loaded yet', async () => {
  const { sharedDocuments } = await renderApp('/reports', {
    records: [createIntakeEdit(200, { phe: 123 })],
  });
  await pressControl('radio', '1 year');
  await pressControl('radio', 'Daily CSV');
  await pressControl('button', 'Share CSV report');

  await waitFor(() => expect(sharedDocuments).toHaveLength(1));
  expect(sharedDocuments[0].content).toContain(`\r\n${getDateDaysAgo(200)},123,300`);
});

test('the diet record lists foods without a lab result', async () => {
  const { sharedDocuments } = await renderApp('/reports', {
    records: [createIntakeEdit(2, { phe: 280 }, { name: 'Rice pudding' })],
  });
  await pressControl('switch', 'List every food');
  await pressControl('button', 'Share PDF report');

  expect(sharedDocuments[0].content).toContain('Rice pudding');
});

test('works offline and warns that other phones’ entries may be missing', async () => {
  const setup = await createSignedInPhone({ records });
  setup.phone.setOnline(false);
  await launchApp(setup, '/reports');
  expect(await screen.findByText(/other phones may be missing/)).toBeOnTheScreen();
  await pressControl('button', 'Share PDF report');

  expect(setup.sharedDocuments[0].content).toContain('other phones may be missing');
});

test('shows a failure to print and lists no report', async () => {
  const { services } = await renderApp('/reports');
  jest.spyOn(services.documents, 'savePdf').mockRejectedValue(new Error('The disk is full.'));
  await pressControl('button', 'Share PDF report');

  expect(await screen.findByText(/couldn’t be created/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Share again/ })).toBeNull();
});

test('keeps the report when the share sheet fails', async () => {
  const { services } = await renderApp('/reports');
  jest.spyOn(services.documents, 'shareDocument').mockRejectedValue(new Error('No share sheet.'));
  await pressControl('button', 'Share PDF report');

  expect(await screen.findByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Share again/ })).toBeOnTheScreen();
});
