import { screen, waitFor } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';

import { pressControl, typeText } from '@/__tests__/support/controls';
import { createSignedInPhone, launchApp, renderApp } from '@/__tests__/support/renderApp';
import { seedCaregiver, seedRecords, seedUser } from '@/dev/backend/seeding';
import { createDiagnosisEdit } from '@/dev/seed/diagnoses';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const PANEL_ROUTE = '/health?section=diagnoses';
const records = [createDiagnosisEdit('J45.909', 'Asthma')];

async function saveDiagnosis(app) {
  await pressControl('button', 'Save diagnosis');
  await screen.findByText('Diagnosis saved');
  return app.listRecords('diagnosis');
}

async function launchOffline(route) {
  const setup = await createSignedInPhone();
  setup.phone.setOnline(false);
  return launchApp(setup, route);
}

describe('adding a diagnosis', () => {
  test('a search result fills the code and the label', async () => {
    const app = await renderApp('/diagnoses/edit');
    await typeText('Search by name or code', 'eczema');
    await pressControl('button', /Dermatitis, unspecified/);
    expect(await saveDiagnosis(app)).toMatchObject([
      { code: 'L30.9', label: 'Dermatitis, unspecified', diagnosedOn: null },
    ]);
  });

  test('the same diagnosis a second time is asked about first', async () => {
    const app = await renderApp('/diagnoses/edit', {
      records: [createDiagnosisEdit('L30.9', 'Eczema')],
    });
    await typeText('Search by name or code', 'eczema');
    await pressControl('button', /Dermatitis, unspecified/);

    await pressControl('button', 'Save diagnosis');

    expect(await screen.findByText(/^Eczema \(L30.9\) is already saved/)).toBeOnTheScreen();
    expect(app.listRecords('diagnosis')).toHaveLength(1);
  });

  test('offline, a typed code and label save', async () => {
    const app = await launchOffline('/diagnoses/edit');
    await typeText('Search by name or code', 'Hay fever');
    await screen.findByText('Offline — try later');
    await pressControl('button', 'Type it in yourself');
    await typeText('ICD-10 code', 'j301');
    expect(await saveDiagnosis(app)).toMatchObject([{ code: 'J30.1', label: 'Hay fever' }]);
  });

  test('an invalid code is refused beside its field and stays typed', async () => {
    await renderApp('/diagnoses/edit');
    await pressControl('button', 'Type it in yourself');
    await typeText('ICD-10 code', 'hay');
    await pressControl('button', 'Save diagnosis');
    await screen.findByText(/A code starts with a letter and a number/);
    expect(screen.getByLabelText('ICD-10 code')).toHaveDisplayValue('hay');
  });

  test('a urea cycle profile is offered its specific types', async () => {
    await renderApp('/diagnoses/edit', { profile: { ...SAMPLE_PROFILE, disorder: 'UCD' } });
    await pressControl('button', /OTC deficiency/);
    expect(screen.getByLabelText('ICD-10 code')).toHaveDisplayValue('E72.4');
  });

  test('leaving after a choice asks first', async () => {
    await renderApp(PANEL_ROUTE);
    await pressControl('button', 'Add diagnosis');
    await pressControl('button', /Asthma/);
    await pressControl('button', 'Back');
    expect(await screen.findByText(/^Discard .*\?$/)).toBeOnTheScreen();
  });
});

describe('a saved diagnosis', () => {
  test('names the caregiver who added it', async () => {
    const setup = await createSignedInPhone();
    const dad = seedUser(setup.backend, 'dad@example.com', 'Dad');
    seedCaregiver(setup.backend, setup.profileId, dad);
    seedRecords(setup.backend, dad, setup.profileId, records);
    await launchApp(setup, PANEL_ROUTE);
    expect(await screen.findByText(/^J45.909.* · added by Dad$/)).toBeOnTheScreen();
  });

  test('an edit changes the same record', async () => {
    const app = await renderApp(PANEL_ROUTE, { records });
    await pressControl('button', /^Edit Asthma/);
    await typeText('Name', 'Mild asthma');
    expect(await saveDiagnosis(app)).toMatchObject([{ code: 'J45.909', label: 'Mild asthma' }]);
  });

  test('a deletion can be undone', async () => {
    const app = await renderApp(PANEL_ROUTE, { records });
    await pressControl('button', /^Edit Asthma/);
    await pressControl('button', 'Delete diagnosis');
    await screen.findByText('No other diagnoses');
    await pressControl('button', 'Undo');
    await waitFor(() => expect(app.listRecords('diagnosis')).toMatchObject([{ label: 'Asthma' }]));
  });
});

describe('health information', () => {
  test('the primary disorder’s article links to MedlinePlus', async () => {
    await renderApp(PANEL_ROUTE);
    await pressControl('button', /About this condition/);
    await pressControl('button', 'Read more on MedlinePlus');
    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://medlineplus.gov/genetics/condition/phenylketonuria/',
    );
  });

  test('a category’s article says that it covers a wider group', async () => {
    await renderApp('/diagnoses/article?code=J45.909');
    expect(await screen.findByText(/wider group of conditions that J45.909/)).toBeOnTheScreen();
  });

  test('a code without an article says so', async () => {
    await renderApp('/diagnoses/article?code=Z99.9');
    expect(await screen.findByText('No article for this code yet')).toBeOnTheScreen();
  });

  test('a retry after reconnecting loads the article', async () => {
    const app = await launchOffline('/diagnoses/article?code=E70.0');
    await screen.findByText('Offline — try later');
    app.phone.setOnline(true);
    await pressControl('button', 'Try again');
    expect(await screen.findByText(/cannot break down phenylalanine/)).toBeOnTheScreen();
  });
});
