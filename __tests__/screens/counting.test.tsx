import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { seedProfile } from '@/dev/backend/seeding';
import {
  createFoodLogEdit,
  createTargetEdit,
  getDateDaysAgo,
  SAMPLE_PROFILE,
} from '@/dev/seed/sampleRecords';
import { createTargetSchedule, getStandingTargets } from '@/domain/nutrition/targetSchedule';
import { toInstant, toLocalTime } from '@/utils/dates';

import { pressControl, typeText } from '../support/controls';
import { createIntakeEdit } from '../support/intakeEdits';
import { renderApp } from '../support/renderApp';

const [BANANA, DIET_COLA] = ['09040', '14416'];
const RULE_EDIT = {
  entity: 'diet_settings',
  data: {
    dayLayout: null,
    freeFoodRule: {
      maxProtein: 0.5,
      maxProduce: { aminoAcid: 'phe', milligrams: 75 },
      exceptions: [],
    },
  },
};

function findRing(name) {
  return screen.findByRole('button', { name });
}

async function logFood(foodId) {
  await act(async () => router.push(`/food/portion?foodId=${foodId}&meal=lunch`));
  await pressControl('button', 'Add to Lunch');
}

test('phenylalanine plus tyrosine is one limit', async () => {
  await renderApp('/', {
    profile: { disorder: 'TYR' },
    targets: [createTargetEdit('phe_tyr', 700)],
    records: [createIntakeEdit(0, { phe: 120, tyr: 80 })],
  });
  expect(await findRing('Phenylalanine + tyrosine: 200 of 700 mg, 500 mg left')).toBeOnTheScreen();
});

test('an unknown tyrosine leaves the combined total open', async () => {
  await renderApp('/', {
    profile: { disorder: 'TYR' },
    targets: [createTargetEdit('phe_tyr', 700)],
    records: [createIntakeEdit(0, { phe: 120, tyr: null })],
  });
  expect(await findRing(/: 120\+ of 700 mg, Enter a value$/)).toBeOnTheScreen();
});

test('under a minimum, today says what is missing and a finished day is below range', async () => {
  await renderApp('/', {
    targets: [createTargetEdit('phe', 300, { dailyMinimum: 200 })],
    records: [createIntakeEdit(0, { phe: 120 }), createIntakeEdit(1, { phe: 150 })],
  });
  expect(await screen.findByText('80 mg to reach your range')).toBeOnTheScreen();
  await pressControl('button', 'Previous day');
  expect(await screen.findByText('Below range')).toBeOnTheScreen();
});

test('only liquids fill the fluid goal', async () => {
  await renderApp('/', {
    targets: [createTargetEdit('phe', 300), createTargetEdit('fluid', 600)],
    records: [createIntakeEdit(0, {}, { density: 1.04 }), createIntakeEdit(0, { phe: 10 })],
  });
  expect(await findRing('Fluid: 96 of 600 mL, 504 mL to go')).toBeOnTheScreen();
});

test('Today says that the main limit is missing', async () => {
  await renderApp('/', { targets: [createTargetEdit('protein', 7)] });
  expect(await screen.findByText('No phenylalanine limit set')).toBeOnTheScreen();
});

describe('with a protein limit from setup', () => {
  const NOTICE = 'No phenylalanine limit set';
  const [proteinEdit, pheEdit] = [
    createTargetEdit('protein', 7, { isInitial: true }),
    createTargetEdit('phe', 300, { isInitial: true }),
  ];

  test('a prescription in protein alone misses no limit', async () => {
    await renderApp('/', { targets: [proteinEdit] });
    await screen.findByText('of 7 g');
    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('Today says that the main limit was ended', async () => {
    const endEdit = createTargetEdit('phe', null, {
      isInitial: false,
      effectiveFrom: getDateDaysAgo(1),
    });
    await renderApp('/', { targets: [proteinEdit, pheEdit, endEdit] });
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });

  test('Today says that the main limit was deleted', async () => {
    const { listRecords, profileId, stores } = await renderApp('/', {
      targets: [proteinEdit, pheEdit],
    });
    const { id } = listRecords('target').find(({ nutrient }) => nutrient === 'phe');
    await act(() =>
      stores.session.getSession().saveEdits(profileId, [{ entity: 'target', id, data: null }]),
    );
    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
  });
});

test('Today warns when no limit is left', async () => {
  await renderApp('/', { targets: [createTargetEdit('kcal', 1500)] });
  expect(await screen.findByText(/^No protein or amino acid limit is set/)).toBeOnTheScreen();
});

test('a newly opened profile shows today', async () => {
  const { backend, user, stores } = await renderApp();
  const otherId = seedProfile(backend, user, { ...SAMPLE_PROFILE, displayName: 'Zoe' });
  await act(() => stores.session.getSession().syncNow());
  await pressControl('button', 'Previous day');
  await screen.findByRole('heading', { name: 'Yesterday' });
  await act(() => stores.session.getSession().setActiveProfile(otherId));
  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

describe('the timeline', () => {
  test('is an infant’s default, with the time since the last feed', async () => {
    const edit = createIntakeEdit(0, { phe: 20, kcal: 70 });
    const eatenTime = Date.now() - 130 * 60_000;
    Object.assign(edit.data, { eatenAt: toInstant(eatenTime), localTime: toLocalTime(eatenTime) });
    await renderApp('/', { profile: { birthDate: getDateDaysAgo(42) }, records: [edit] });
    expect(await screen.findByText(/^Last feed 2 h 1[01] min ago$/)).toBeOnTheScreen();
    expect(screen.queryByText('Breakfast')).toBeNull();
  });

  test('can be chosen at any age', async () => {
    await renderApp('/targets', { records: [createFoodLogEdit(BANANA, 100)] });
    await pressControl('radio', 'Timeline');
    await act(async () => router.dismissTo('/'));
    expect(await screen.findByRole('heading', { name: 'Timeline' })).toBeOnTheScreen();
  });
});

describe('the free-food rule', () => {
  test('leaves a fruit uncounted from then on, and earlier entries as they were', async () => {
    await renderApp('/targets', { records: [createFoodLogEdit(BANANA, 100, 'breakfast')] });
    await pressControl('button', /^Your clinic’s rule/);
    await typeText(/^Fruit and vegetables/, '75');
    await pressControl('button', 'Save');
    await logFood(BANANA);
    expect(await screen.findByText('Not counted')).toBeOnTheScreen();
    expect(await findRing(/^Phenylalanine: 49 of/)).toBeOnTheScreen();
  });

  test.each([
    ['a food with its own mark', BANANA, [{ entity: 'counted_food', data: { foodId: BANANA } }]],
    ['aspartame', DIET_COLA, []],
  ])('does not exempt %s', async (_, foodId, records) => {
    const app = await renderApp('/', { records: [RULE_EDIT, ...records] });
    await logFood(foodId);
    expect(app.listRecords('food_log')).toMatchObject([{ snapshot: { isCounted: true } }]);
  });
});

test.each([
  ['protein', 8, 300],
  ['phe', 320, 320],
])(
  'beside a backdated limit of release 1.0, an edit of %s leaves earlier days their limit',
  async (nutrient, dailyLimit, expectedLimit) => {
    const { listRecords, profileId, stores } = await renderApp('/', {
      targets: [createTargetEdit('phe', 300, { effectiveFrom: getDateDaysAgo(1) })],
    });
    async function saveLater(edit) {
      await act(() => jest.advanceTimersByTimeAsync(60_000));
      await act(() => stores.session.getSession().saveEdits(profileId, [edit]));
    }
    await saveLater(createTargetEdit('protein', 7, { effectiveFrom: getDateDaysAgo(3) }));
    const base = listRecords('target').find((target) => target.nutrient === nutrient);

    await saveLater({ entity: 'target', data: { ...base, dailyLimit }, base });

    const schedule = createTargetSchedule(listRecords('target'));
    expect(getStandingTargets(schedule, getDateDaysAgo(5))).toMatchObject([
      { nutrient: 'phe', dailyLimit: expectedLimit },
    ]);
  },
);
