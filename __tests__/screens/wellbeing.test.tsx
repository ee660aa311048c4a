import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { seedCaregiver, seedProfile, seedRecords, seedUser } from '@/dev/backend/seeding';
import { getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createEmergencyPlanEdit, createMoodEdit, createSymptomEdit } from '@/dev/seed/wellbeing';

import { pickDate, pressControl, typeText } from '../support/controls';
import { createSignedInPhone, launchApp, renderApp } from '../support/renderApp';

const MSUD_FAMILY = { profile: { disorder: 'MSUD' }, records: [createEmergencyPlanEdit()] };
const URGENT_MESSAGE = /^Please call your clinic or emergency services/;

async function moveSlider(label, value) {
  await screen.findByRole('radio', { checked: true });
  const [slider] = screen.getAllByLabelText(label);
  await act(async () => fireEvent(slider, 'valueChange', value));
}

describe('mood', () => {
  test('a mood logged offline shows on Today', async () => {
    const app = await renderApp();
    await act(async () => app.phone.setOnline(false));
    await pressControl('button', 'Mood');
    await moveSlider('Mood', 5);
    await typeText('Note', 'Birthday party');
    await pressControl('button', 'Save mood');

    const card = within(await screen.findByLabelText('Mood and symptoms'));
    expect(card.getByText('Mood: Great')).toBeOnTheScreen();
    expect(card.getByText('Birthday party')).toBeOnTheScreen();
  });

  test('a mood logged from a past day is filed under that day', async () => {
    const app = await renderApp();
    await pressControl('button', 'Previous day');
    await pressControl('button', 'Mood');
    await pressControl('button', 'Save mood');

    expect(app.listRecords('mood_entry')).toMatchObject([{ localDate: getDateDaysAgo(1) }]);
  });

  test('editing changes the entry and keeps its time', async () => {
    const edit = createMoodEdit(2);
    const app = await renderApp('/', { records: [edit] });
    await pressControl('button', /^Mood: Low/);
    await pressControl('radio', 'Good');
    await pressControl('button', 'Save mood');

    expect(app.listRecords('mood_entry')).toMatchObject([{ ...edit.data, score: 4 }]);
  });

  test('Undo restores a deleted mood', async () => {
    const app = await renderApp('/', { records: [createMoodEdit(2)] });
    await pressControl('button', /^Mood: Low/);
    await pressControl('button', 'Delete mood');
    expect(app.listRecords('mood_entry')).toEqual([]);

    await pressControl('button', 'Undo');
    expect(await screen.findByText('Mood: Low')).toBeOnTheScreen();
  });

  test('a failed save keeps the form', async () => {
    const app = await renderApp('/mood');
    await typeText('Note', 'Long day');
    app.phone.keyValueStore.isFull = true;
    await pressControl('button', 'Save mood');

    expect(await screen.findByText(/This phone couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Long day');
  });

  test('a link to a deleted entry says so', async () => {
    await renderApp('/mood?id=00000000-0000-4000-8000-000000000000');
    expect(await screen.findByText('This entry has been deleted')).toBeOnTheScreen();
  });
});

describe('symptoms', () => {
  test('chips, typed text and severity are saved without a prompt', async () => {
    const app = await renderApp();
    await pressControl('button', 'Symptom');
    await pressControl('checkbox', 'Tremor');
    await pressControl('checkbox', 'Vomiting');
    await typeText('Something else', 'Earache');
    await moveSlider('Severity', 2);
    await pressControl('button', 'Save symptom');

    expect(await screen.findByText('Tremor, Vomiting, Earache')).toBeOnTheScreen();
    expect(app.listRecords('symptom_entry')).toMatchObject([{ severity: 2 }]);
    expect(screen.queryByText(/can be urgent/i)).toBeNull();
  });

  test('the error for an empty entry clears when a chip is chosen', async () => {
    await renderApp('/symptom');
    await pressControl('button', 'Save symptom');
    expect(await screen.findByText('Choose a symptom, or type one.')).toBeOnTheScreen();

    await pressControl('checkbox', 'Tremor');
    expect(screen.queryByText('Choose a symptom, or type one.')).toBeNull();
  });

  test('leaving with a chosen symptom asks first', async () => {
    await renderApp();
    await pressControl('button', 'Symptom');
    await pressControl('checkbox', 'Tremor');
    await pressControl('button', 'Back');

    expect(await screen.findByText(/^Discard.*\?/)).toBeOnTheScreen();
  });

  test('an urgent symptom at the lowest severity is saved and prompts a call', async () => {
    const app = await renderApp('/symptom', MSUD_FAMILY);
    await pressControl('checkbox', 'Vomiting');
    await pressControl('radio', 'Very mild');
    await pressControl('button', 'Save symptom');

    expect(await screen.findByText(URGENT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Call Metabolic clinic/ })).toBeOnTheScreen();
    expect(app.listRecords('symptom_entry')).toMatchObject([{ severity: 1 }]);
  });

  test('the emergency card opens before saving, and the form is kept', async () => {
    await renderApp('/symptom', MSUD_FAMILY);
    await pressControl('checkbox', 'Vomiting');
    await pressControl('button', /See who to call/);
    await pressControl('button', 'Open emergency card');
    expect(await screen.findByText('Current medications')).toBeOnTheScreen();

    await pressControl('button', 'Back');
    expect(await screen.findByRole('checkbox', { name: 'Vomiting' })).toBeChecked();
  });

  test('a typed urgent symptom prompts a call', async () => {
    await renderApp('/symptom');
    await typeText('Something else', 'Short seizure');
    await pressControl('button', 'Save symptom');

    expect(await screen.findByText(URGENT_MESSAGE)).toBeOnTheScreen();
  });

  test.each([
    ['symptom', 'Save symptom'],
    ['mood', 'Save mood'],
  ])('a seizure in the note of a %s prompts a call', async (kind, saveLabel) => {
    await renderApp(`/${kind}`);
    if (kind === 'symptom') await pressControl('checkbox', 'Tremor');
    await typeText('Note', 'Had a seizure after lunch');
    await pressControl('button', saveLabel);

    expect(await screen.findByText('Seizure (in the note)')).toBeOnTheScreen();
  });

  test('a date before birth is asked about', async () => {
    const app = await renderApp('/symptom', { profile: { birthDate: '2020-05-04' } });
    await pressControl('checkbox', 'Tremor');
    await pickDate(/^Date/, '2019-01-01');
    await pressControl('button', 'Save symptom');

    expect(await screen.findByText(/2019.* before /)).toBeOnTheScreen();
    expect(app.listRecords('symptom_entry')).toEqual([]);
  });

  test('a later fever does not replace a seizure in the banner', async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 2, 12) });
    const records = [
      createSymptomEdit(['seizure'], { localTime: '08:00' }),
      createSymptomEdit(['fever'], { localTime: '09:00' }),
    ];
    await renderApp('/', { ...MSUD_FAMILY, records });

    expect(await screen.findByText(/^Fever at 0?9:00.* · Seizure at 0?8:00/)).toBeOnTheScreen();
  });

  test('another child’s urgent symptom shows, and opens that child’s card', async () => {
    const setup = await createSignedInPhone();
    const sibling = { ...SAMPLE_PROFILE, displayName: 'Zeno', disorder: 'MSUD' };
    const siblingId = seedProfile(setup.backend, setup.user, sibling, [
      createSymptomEdit(['vomiting']),
    ]);
    const app = await launchApp(setup);
    expect(await screen.findByText(/^Zeno: Vomiting at/)).toBeOnTheScreen();

    await pressControl('button', 'Open Zeno’s emergency card');
    expect(await screen.findByText('Maple syrup urine disease (MSUD)')).toBeOnTheScreen();
    expect(app.stores.data.getState().activeProfile.id).toBe(siblingId);
  });

  test('an edit that adds an urgent symptom prompts a call', async () => {
    await renderApp('/', { ...MSUD_FAMILY, records: [createSymptomEdit(['headache'])] });
    await pressControl('button', /^Headache/);
    await pressControl('checkbox', 'Unusually sleepy');
    await pressControl('button', 'Save symptom');

    expect(await screen.findByText(URGENT_MESSAGE)).toBeOnTheScreen();
  });

  test('an urgent symptom stays on Today after midnight, for 24 hours', async () => {
    jest.useFakeTimers({ now: new Date(2027, 2, 2, 0, 10) });
    const records = [
      createSymptomEdit(['vomiting'], { localDate: '2027-03-01', localTime: '23:50' }),
    ];
    await renderApp('/', { ...MSUD_FAMILY, records });
    expect(await screen.findByText(/^Vomiting yesterday at/)).toBeOnTheScreen();

    jest.setSystemTime(new Date(2027, 2, 2, 23, 51));
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(screen.queryByText(/^Vomiting yesterday at/)).toBeNull();
  });

  test('Today shows another caregiver’s urgent symptom, with their name', async () => {
    const setup = await createSignedInPhone(MSUD_FAMILY);
    const caregiver = seedUser(setup.backend, 'dad@example.com', 'Dad');
    seedCaregiver(setup.backend, setup.profileId, caregiver);
    seedRecords(setup.backend, caregiver, setup.profileId, [
      createSymptomEdit(['headache', 'vomiting']),
    ]);
    await launchApp(setup);

    expect(await screen.findByText(/^Vomiting at 0?7:45/)).toBeOnTheScreen();
    expect(screen.getByText(/^Mild · 0?7:45.* · by Dad$/)).toBeOnTheScreen();
  });
});
