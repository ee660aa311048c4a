import { act } from 'expo-router/testing-library';

import { seedCaregiver, seedRecords, seedUser } from '@/dev/backend/seeding';
import { toWallClockDate } from '@/utils/dates';

import { createSignedInPhone, launchApp } from './renderApp';

export const MONDAY = '2027-03-01';
export const TUESDAY = '2027-03-02';

/** Opens `url` on Tuesday at `time`. Dad is on the care team. */
export async function openOnTuesday(url, time, records, profile = {}) {
  jest.useFakeTimers({ now: toWallClockDate(TUESDAY, time) });
  const setup = await createSignedInPhone({ records, profile });
  const dad = seedUser(setup.backend, 'dad@example.com', 'Dad');
  seedCaregiver(setup.backend, setup.profileId, dad);
  const saveAsDad = (edit) =>
    act(async () => seedRecords(setup.backend, dad, setup.profileId, [edit]));
  return { ...(await launchApp(setup, url)), saveAsDad };
}
