import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { seedProfile } from '@/dev/backend/seeding';
import { createTargetEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createTargetSchedule, getDayTargets } from '@/domain/nutrition/targetSchedule';

import { pressControl, typeText } from '../support/controls';
import { renderApp } from '../support/renderApp';

const PHE_CARD = 'Phenylalanine';

function getDailyLimit(app, nutrient, daysAgo = 0) {
  const targets = getDayTargets(
    createTargetSchedule(app.listRecords('target')),
    getDateDaysAgo(daysAgo),
  );
  return targets.find((target) => target.nutrient === nutrient)?.dailyLimit;
}

async function savePheLimit(text) {
  await pressControl('button', PHE_CARD);
  await typeText('Daily amount', text);
  await pressControl('button', 'Save');
}

test('a new limit applies from today, and past days keep theirs', async () => {
  const app = await renderApp('/targets');
  await savePheLimit('350');
  expect([getDailyLimit(app, 'phe', 1), getDailyLimit(app, 'phe')]).toEqual([300, 350]);
});

test('Undo restores the limit that a change on the same day replaced', async () => {
  const app = await renderApp('/targets', {
    records: [createTargetEdit('phe', 320, { effectiveFrom: getDateDaysAgo(0) })],
  });
  await savePheLimit('350');
  await pressControl('button', 'Undo');
  expect(getDailyLimit(app, 'phe')).toBe(320);
});

test('opening a sheet removes the previous Undo', async () => {
  await renderApp('/targets');
  await savePheLimit('350');
  await screen.findByRole('button', { name: 'Undo' });
  await pressControl('button', PHE_CARD);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('an invalid amount stays in its field beside the message', async () => {
  await renderApp('/targets');
  await savePheLimit('3,0,0');
  expect(screen.getByText('Enter a number, like 12 or 1.5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily amount')).toHaveDisplayValue('3,0,0');
});

test('a failed save is shown and the sheet stays open', async () => {
  const { phone } = await renderApp('/targets');
  phone.keyValueStore.isFull = true;
  await savePheLimit('350');
  expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Daily amount')).toHaveDisplayValue('350');
});

test('an ended target still judges past days', async () => {
  const app = await renderApp('/targets');
  await pressControl('button', PHE_CARD);
  await pressControl('button', 'End this target');
  expect([getDailyLimit(app, 'phe', 1), getDailyLimit(app, 'phe')]).toEqual([300, undefined]);
});

test('formula protein is added as a goal', async () => {
  const app = await renderApp('/targets');
  await pressControl('button', 'Add target');
  await pressControl('button', 'Formula protein');
  await typeText('Daily amount', '30');
  await pressControl('button', 'Save');
  expect(app.listRecords('target')).toContainEqual(
    expect.objectContaining({ nutrient: 'formula_protein', dailyLimit: 30, kind: 'goal' }),
  );
});

test('an exchange size is shown after it is saved', async () => {
  await renderApp('/targets');
  await pressControl('button', /^Phenylalanine exchange/);
  await typeText('One exchange', '15');
  await pressControl('button', 'Save');
  expect(await screen.findByText('1 exchange = 15 mg')).toBeOnTheScreen();
});

test('a limit is explained in the profile’s exchanges while it is typed', async () => {
  await renderApp('/targets', {
    records: [{ entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } }],
  });
  await pressControl('button', PHE_CARD);
  await typeText('Daily amount', '6');
  expect(screen.getByText(/This is 0.12 × your 50 mg exchange/)).toBeOnTheScreen();
});

test('closing an edited sheet asks first', async () => {
  await renderApp('/targets');
  await pressControl('button', PHE_CARD);
  await typeText('Daily amount', '350');
  await pressControl('button', 'Close');
  await pressControl('button', 'Keep editing');
  expect(screen.getByLabelText('Daily amount')).toHaveDisplayValue('350');
});

test('an open form closes when its profile is deleted and another becomes active', async () => {
  const { backend, user, stores, profileId } = await renderApp('/');
  await act(async () => seedProfile(backend, user, { ...SAMPLE_PROFILE, displayName: 'Zoe' }));
  await act(() => stores.session.getSession().syncNow());
  act(() => router.push('/targets'));
  await pressControl('button', PHE_CARD);

  await act(() => stores.session.getSession().deleteProfile(profileId));

  expect(await screen.findByRole('button', { name: /^Zoe\. / })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Daily amount')).toBeNull();
});
