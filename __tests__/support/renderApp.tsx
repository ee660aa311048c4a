import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { AppProviders } from '@/components/startup/AppProviders';
import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { MemoryPhone } from '@/dev/backend/memoryPhone';
import { seedProfile, seedUser, signInPhone } from '@/dev/backend/seeding';
import { SAMPLE_PROFILE, SAMPLE_TARGET_EDITS } from '@/dev/seed/sampleRecords';
import { createMemoryHealthStore } from '@/dev/standIns/healthStore';
import { MemoryLocation } from '@/dev/standIns/location';
import { createMemoryDocuments } from '@/dev/standIns/memoryDocuments';
import { createMemoryReminderScheduler } from '@/dev/standIns/reminders';
import { TypedDatePicker } from '@/dev/standIns/TypedDatePicker';
import { createStores } from '@/stores/createStores';

export const OWNER_EMAIL = 'mom@example.com';

/** A signed-out phone with stand-ins for every platform service. */
export function createPhone(backend = new MemoryBackend()) {
  const phone = new MemoryPhone(backend);
  const sharedDocuments = [];
  const services = {
    ...phone.services,
    DatePicker: TypedDatePicker,
    documents: createMemoryDocuments((document) => sharedDocuments.push(document)),
    healthStore: createMemoryHealthStore(),
    location: new MemoryLocation(),
    reminders: createMemoryReminderScheduler(),
    setNativeColorScheme: jest.fn(),
  };
  return { backend, phone, services, sharedDocuments };
}

/** The phone of an owner with one profile, by default the sample PKU profile and its targets. */
export async function createSignedInPhone({
  profile = {},
  targets = SAMPLE_TARGET_EDITS,
  records = [],
} = {}) {
  const setup = createPhone();
  const user = seedUser(setup.backend, OWNER_EMAIL, 'Mom');
  const profileId = seedProfile(setup.backend, user, { ...SAMPLE_PROFILE, ...profile }, [
    ...targets,
    ...records,
  ]);
  await signInPhone(setup.backend, setup.services, OWNER_EMAIL);
  return { ...setup, user, profileId };
}

/** Launches the real routes on a phone from `createPhone` or `createSignedInPhone`. */
export async function launchApp(setup, initialUrl = '/') {
  const stores = createStores(setup.services);
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={setup.services} stores={stores}>
        {children}
      </AppProviders>
    ),
  });
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  await act(() => jest.advanceTimersByTimeAsync(0));

  const listRecords = (entity, profileId = setup.profileId) =>
    stores.data.getState().index.getEntityIndex(profileId, entity)?.listRecords() ?? [];
  return { ...setup, stores, listRecords };
}

/** Seeds a family, signs its owner in and opens `initialUrl`. */
export async function renderApp(initialUrl = '/', family = {}) {
  return launchApp(await createSignedInPhone(family), initialUrl);
}
