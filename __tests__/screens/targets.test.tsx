import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { seedProfile } from '@/dev/backend/seeding';
import { createTargetEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createTargetSchedule, getDayTargets } from '@/domain/nutrition/targetSchedule';

import { pickDate, pressControl, typeText } from '../support/controls';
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

test('an ended target still applies to past days', async () => {
  const app = await renderApp('/targets');
  await pressControl('button', PHE_CARD);
  await pressControl('button', 'End this target');
  expect(getDailyLimit(app, 'phe')).toBe(300);
  await pressControl('button', 'End the limit');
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

describe.each([
  ['this release', true],
  ['release 1.0', null],
])('a limit from a setup today in %s', (_, isInitial) => {
  const targets = [createTargetEdit('phe', 300, { effectiveFrom: getDateDaysAgo(0), isInitial })];

  test('goes on covering yesterday after two changes from today', async () => {
    const app = await renderApp('/targets', { targets });
    await savePheLimit('250');
    await savePheLimit('240');
    expect([getDailyLimit(app, 'phe', 1), getDailyLimit(app, 'phe')]).toEqual([300, 240]);
  });

  test('goes on covering the days before an earlier calorie target', async () => {
    const app = await renderApp('/targets', { targets });
    await pressControl('button', 'Add target');
    await pressControl('button', 'Calories');
    await typeText('Daily amount', '1500');
    await pickDate(/^From/, getDateDaysAgo(5));
    await pressControl('button', 'Save');
    expect([3, 9].map((daysAgo) => getDailyLimit(app, 'phe', daysAgo))).toEqual([300, 300]);
    expect([3, 9].map((daysAgo) => getDailyLimit(app, 'kcal', daysAgo))).toEqual([1500, undefined]);
  });

  test('is corrected for all its days from History', async () => {
    const app = await renderApp('/targets', { targets });
    await pressControl('button', /and earlier: Phenylalanine/);
    await typeText('Daily amount', '350');
    await pressControl('button', 'Save');
    expect([getDailyLimit(app, 'phe', 1), getDailyLimit(app, 'phe')]).toEqual([350, 350]);
  });
});

test('a double tap on the deleteButton deletes nothing, and the answer deletes one change', async () => {
  const app = await renderApp('/targets');
  const deleteButton = await screen.findByRole('button', { name: /^Delete Phenylalanine change/ });
  fireEvent.press(deleteButton);
  fireEvent.press(deleteButton);
  expect(app.listRecords('target')).toHaveLength(3);
  await pressControl('button', 'Delete the change');
  expect(app.listRecords('target')).toHaveLength(2);
});

test('a sheet left open over midnight saves the new date', async () => {
  const app = await renderApp('/targets');
  await pressControl('button', PHE_CARD);
  await typeText('Daily amount', '350');
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await pressControl('button', 'Save');
  expect([getDailyLimit(app, 'phe', 1), getDailyLimit(app, 'phe')]).toEqual([300, 350]);
});

test('a target that starts later has a card', async () => {
  await renderApp('/targets', {
    records: [createTargetEdit('fluid', 900, { effectiveFrom: getDateDaysAgo(-3) })],
  });
  expect(await screen.findByText(/^Starts /)).toBeOnTheScreen();
});

test.each([
  ['30000', /30,000 mg is unusually high/],
  ['0.3', /Did you mean 0.3 g/],
  ['3000', /about 10 times the last one/],
])('a limit of %s mg is questioned, and can still be saved', async (text, question) => {
  const app = await renderApp('/targets');
  await savePheLimit(text);
  expect(screen.getByText(question)).toBeOnTheScreen();
  expect(getDailyLimit(app, 'phe')).toBe(300);
  await pressControl('button', 'Save anyway');
  expect(getDailyLimit(app, 'phe')).toBe(Number(text));
});

test('choosing exchanges converts the saved limit, and a typed count is saved in mg', async () => {
  const app = await renderApp('/targets', {
    records: [{ entity: 'exchange_unit', data: { nutrient: 'phe', milligrams: 50 } }],
  });
  await pressControl('button', PHE_CARD);
  await pressControl('radio', 'Exchanges');
  expect(screen.getByLabelText('Daily amount')).toHaveDisplayValue('6');
  await typeText('Daily amount', '7');
  await pressControl('button', 'Save');
  expect(getDailyLimit(app, 'phe')).toBe(350);
});

test('a minimum above the limit is refused beside its field', async () => {
  await renderApp('/targets');
  await pressControl('button', PHE_CARD);
  await typeText('At least', '400');
  await pressControl('button', 'Save');
  expect(screen.getByText('The minimum can’t be above the daily amount.')).toBeOnTheScreen();
});
