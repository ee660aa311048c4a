import { act, screen } from 'expo-router/testing-library';

import { seedRecords } from '@/dev/backend/seeding';
import { createDiagnosisEdit } from '@/dev/seed/diagnoses';
import { createSampleCustomFoods } from '@/dev/seed/foods';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createFoodLogEdit, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createEmergencyPlanEdit, createSymptomEdit } from '@/dev/seed/wellbeing';

import { pressControl } from '../support/controls';
import { renderApp } from '../support/renderApp';

const ID = '5d4c2623-1910-43ee-87b4-8e97031bffeb';
const [CUSTOM_FOOD] = createSampleCustomFoods();

test.each([
  [
    `/food/portion?logId=${ID}`,
    createFoodLogEdit('09040', 55),
    { grams: 150, meal: 'snack', localTime: '09:00' },
  ],
  [
    `/symptom?id=${ID}`,
    createSymptomEdit(['headache']),
    { note: 'After school', localTime: '09:00' },
  ],
  [`/labs/edit?id=${ID}`, createLabResultEdit(200, 1), { value: 900, note: 'Fasting' }],
  [`/diagnoses/edit?id=${ID}`, createDiagnosisEdit('L20.9', 'Eczema'), { label: 'Atopic eczema' }],
  [`/food/custom?id=${ID}`, CUSTOM_FOOD, { name: 'New formula', formulaProtein: 30 }],
  ['/emergency-plan', createEmergencyPlanEdit(), { instructions: 'New', contacts: [] }],
  ['/settings/profile', { entity: 'profile', data: SAMPLE_PROFILE }, { disorder: 'TYR' }],
])('saving %s keeps what another phone changed while it was open', async (path, edit, changes) => {
  const app = await renderApp(path, { records: [{ ...edit, id: ID }] });
  await screen.findByRole('button', { name: /^Save/ });
  const otherEdit = { ...edit, id: ID, data: { ...edit.data, ...changes } };
  seedRecords(app.backend, app.user, app.profileId, [otherEdit]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const [{ updatedAt }] = app.listRecords(edit.entity);

  await pressControl('button', /^Save/);

  expect(app.listRecords(edit.entity)).toMatchObject([changes]);
  expect(app.listRecords(edit.entity)[0].updatedAt).toBeGreaterThan(updatedAt);
  expect(app.stores.data.getState().conflictNotices).toEqual([]);
});
