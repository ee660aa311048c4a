import { act, screen } from 'expo-router/testing-library';

import { seedRecords } from '@/dev/backend/seeding';
import {
  createSickDayEventEdit,
  createSickDayPlanEdits,
  HALF_PROTEIN_STAGE,
} from '@/dev/seed/sickDays';

import { pressControl, typeText } from '../support/controls';
import { createIllnessFactory, openSickDayApp } from '../support/sickDayScreens';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useCalendars: () => [{ uses24hourClock: false }],
}));

describe('a stage', () => {
  test('starts blank, and saves only what was typed', async () => {
    const app = await openSickDayApp('/sick-day/stage');
    await typeText('Name of the stage', 'No protein');
    await typeText('Leucine limit', '0');
    await typeText('Fluid goal', '1.2 l');
    await pressControl('button', 'Save stage');

    expect(app.listRecords('sick_day_stage')).toMatchObject([
      {
        targets: [
          { nutrient: 'leu', dailyLimit: 0, kind: 'limit' },
          { nutrient: 'fluid', dailyLimit: 1200, kind: 'goal' },
        ],
      },
    ]);
  });

  test('with a limit above the usual one is asked about', async () => {
    await openSickDayApp('/sick-day/stage');
    await typeText('Name of the stage', 'Half protein');
    await typeText('Leucine limit', '2250');
    await pressControl('button', 'Save stage');

    expect(await screen.findByText(/2,250 mg is above the usual 450 mg/)).toBeOnTheScreen();
  });

  test('without protein asks about a blank amino acid', async () => {
    await openSickDayApp('/sick-day/stage');
    await typeText('Name of the stage', 'No protein');
    await typeText('Protein limit', '0');
    await pressControl('button', 'Save stage');

    expect(await screen.findByText(/^Leucine is blank, so the usual 450 mg/)).toBeOnTheScreen();
  });

  test('takes a mix with its amount, and needs its times', async () => {
    const app = await openSickDayApp('/sick-day/stage', createSickDayPlanEdits);
    await typeText('Name of the stage', 'Sips');
    await pressControl('button', 'Add a feed or mix');
    await pressControl('button', /^Sick-day mix/);
    await typeText('Amount', '60');
    await pressControl('button', 'Use this for each feed');
    await pressControl('button', 'Save stage');
    expect(app.listRecords('sick_day_stage')).toHaveLength(2);

    await pressControl('button', 'Every 4 hours');
    await pressControl('button', 'Save stage');
    const { feeds } = app.listRecords('sick_day_stage').find(({ name }) => name === 'Sips');
    expect(feeds).toMatchObject([
      { portion: { grams: 60 }, times: ['00:00', '04:00', '08:00', '12:00', '16:00', '20:00'] },
    ]);
  });

  test('that is corrected while it runs changes today’s target', async () => {
    await openSickDayApp('/', createIllnessFactory(HALF_PROTEIN_STAGE, 1, '09:00'));
    await pressControl('button', /^Sick day · Half protein/);
    await pressControl('button', 'Edit Half protein');
    await typeText('Leucine limit', '225');
    await pressControl('button', 'Save stage');
    await pressControl('button', 'Back');

    expect(await screen.findByText('of 225 mg')).toBeOnTheScreen();
  });

  test('that another phone started from an older plan offers the edited one', async () => {
    const app = await openSickDayApp('/sick-day', createSickDayPlanEdits);
    const olderStage = { ...HALF_PROTEIN_STAGE, instructions: 'An older letter.' };
    await act(async () =>
      seedRecords(app.backend, app.user, app.profileId, [
        createSickDayEventEdit(olderStage, 0, '09:00'),
      ]),
    );
    await pressControl('button', 'Use the edited plan');

    expect(await screen.findByText(HALF_PROTEIN_STAGE.instructions)).toBeOnTheScreen();
    expect(screen.queryByText(/has been edited/)).toBeNull();
  });
});
