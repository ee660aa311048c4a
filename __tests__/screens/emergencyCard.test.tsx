import { openURL } from 'expo-linking';
import { screen } from 'expo-router/testing-library';

import { createDiagnosisEdit } from '@/dev/seed/diagnoses';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createSampleMedication } from '@/dev/seed/medications';
import { getDateDaysAgo } from '@/dev/seed/sampleRecords';
import { createEmergencyPlanEdit } from '@/dev/seed/wellbeing';

import { pressControl, typeText } from '../support/controls';
import { createSignedInPhone, launchApp, renderApp } from '../support/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

function openCard(...records) {
  return renderApp('/emergency-card', { records });
}

test('the card opens after an offline start', async () => {
  const setup = await createSignedInPhone({
    profile: { birthDate: getDateDaysAgo(10) },
    records: [createEmergencyPlanEdit(), createDiagnosisEdit('J45.909', 'Asthma')],
  });
  setup.phone.setOnline(false);
  await launchApp(setup, '/emergency-card');

  for (const text of ['Mia', /^10 days old/, 'Phenylketonuria (PKU)', 'Asthma', /^Call the on/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the card asks for the subtype, and then names the disease', async () => {
  await renderApp('/emergency-card', { profile: { disorder: 'OA' } });
  await pressControl('button', 'Choose the type');
  await pressControl('radio', /^Glutaric/);
  await pressControl('button', 'Save');

  expect(await screen.findByText('Glutaric aciduria type I (GA1)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose the type' })).toBeNull();
});

test('the profile editor saves a typed subtype', async () => {
  const app = await renderApp('/settings/profile', { profile: { disorder: 'OA' } });
  await pressControl('radio', 'Another type');
  await typeText('Name of the disease', ' 3-MCC deficiency ');
  await pressControl('button', 'Save');

  expect(app.stores.data.getState().activeProfile.subtype).toBe('3-MCC deficiency');
});

test('a subtype of another disorder is not named', async () => {
  await renderApp('/emergency-card', { profile: { disorder: 'UCD', subtype: 'ga1' } });

  expect(await screen.findByText('Urea cycle disorder (UCD)')).toBeOnTheScreen();
  expect(screen.queryByText(/Glutaric|ga1/)).toBeNull();
});

test('the card has the weight, allergies, usual diet and latest level', async () => {
  await openCard(
    createEmergencyPlanEdit({ allergies: 'Penicillin' }),
    {
      entity: 'growth_measurement',
      data: { kind: 'weight', value: 19.4, measuredOn: '2026-01-05' },
    },
    createLabResultEdit(200, 400),
    createLabResultEdit(420, 300),
  );

  for (const text of [/^19.4\skg · /, 'Penicillin', 'up to 300 mg a day', /^420\sµmol\/L · /]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a clinic’s whole letter is saved', async () => {
  const app = await renderApp('/emergency-plan');
  await typeText('Clinic’s instructions', 'Call first. '.repeat(1000));
  await pressControl('button', 'Save');

  expect(app.listRecords('emergency_plan')[0].instructions).toHaveLength(11_999);
});

test('only the prescriptions in force are listed', async () => {
  const changed = createSampleMedication('Sapropterin');
  const stopped = createSampleMedication('Amoxicillin');
  await openCard(
    ...changed.edits,
    changed.createChangeEdit({ effectiveFrom: getDateDaysAgo(2), dose: 500 }),
    changed.createChangeEdit({ effectiveFrom: getDateDaysAgo(-2), dose: 600 }),
    ...stopped.edits,
    stopped.createChangeEdit({ effectiveFrom: getDateDaysAgo(2), isActive: false }),
    ...createSampleMedication('Iron', { effectiveFrom: getDateDaysAgo(-2) }).edits,
  );

  expect(await screen.findByText(/\d mg · every/)).toHaveTextContent(/^500 mg · every day/);
  expect(screen.queryByText(/Amoxicillin|Iron/)).toBeNull();
});

test('tapping a contact dials its number and extension', async () => {
  openURL.mockResolvedValueOnce(true);
  await openCard(createEmergencyPlanEdit());
  await pressControl('button', /^Call On-call doctor/);

  expect(openURL).toHaveBeenLastCalledWith('tel:+12025550177,12');
});

test('a device that cannot call shows the number to dial', async () => {
  openURL.mockRejectedValueOnce(new Error('No application handles tel: URLs.'));
  await openCard(createEmergencyPlanEdit());
  await pressControl('button', /^Call Metabolic clinic/);

  expect(await screen.findByText(/Dial \(202\) 555-0142 from a phone/)).toBeOnTheScreen();
});

test('an invalid number is explained and the form keeps it', async () => {
  const app = await openCard();
  await pressControl('button', 'Add a phone number');
  await typeText('Phone number of contact 1', 'ask reception');
  await pressControl('button', 'Save');

  expect(await screen.findByText(/^Enter one phone number/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number of contact 1')).toHaveDisplayValue('ask reception');
  expect(app.listRecords('emergency_plan')).toEqual([]);
});

test('removing and adding contacts updates the one plan', async () => {
  const app = await openCard(createEmergencyPlanEdit());
  await pressControl('button', 'Edit numbers and instructions');
  await pressControl('button', 'Remove contact 1');
  await pressControl('button', 'Add another number');
  await typeText('Phone number of contact 2', '911');
  await pressControl('button', 'Save');

  expect(app.listRecords('emergency_plan')).toMatchObject([
    { contacts: [{ phone: '+1 202 555 0177 ext. 12' }, { phone: '911' }] },
  ]);
});

test('the shared PDF prints markup in the instructions as typed', async () => {
  const app = await openCard(createEmergencyPlanEdit({ instructions: 'Glucose <3 & <b>call</b>' }));
  await pressControl('button', 'Share as PDF');

  expect(app.sharedDocuments).toMatchObject([{ name: 'Mia-Emergency-card', type: 'pdf' }]);
  expect(app.sharedDocuments[0].content).toContain('Glucose &lt;3 &amp; &lt;b&gt;call&lt;/b&gt;');
});

test('a failure to make the PDF is shown', async () => {
  const app = await openCard();
  jest.spyOn(app.services.documents, 'savePdf').mockRejectedValue(new Error('Printing failed.'));
  await pressControl('button', 'Share as PDF');

  expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
});
