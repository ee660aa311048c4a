import { MemoryBackend } from '@/dev/backend/memoryBackend';
import { MemoryPhone } from '@/dev/backend/memoryPhone';
import { seedCaregiver, seedProfile, seedUser } from '@/dev/backend/seeding';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { createStores } from '@/stores/createStores';

export const TODAY = '2027-03-10';
export const OWNER_EMAIL = 'alex@example.com';
export const CAREGIVER_EMAIL = 'sam@example.com';
export const OTHER_USER_EMAIL = 'kim@example.com';

const launchedStores = [];

/** Call at the top of a test file: fixes the clock, and keeps retries from running by themselves. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) }));
  afterEach(async () => {
    for (const stores of launchedStores.splice(0)) await stores.stop();
    await advanceTime();
    jest.useRealTimers();
  });
}

/** Lets pending promises, and timers due within `milliseconds`, run. */
export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** The real stores on an in-memory phone. */
export class TestApp {
  phone;
  stores;
  requests = [];
  /** Replace it to delay or alter the responses. */
  interceptRequest = (request, send) => send();

  constructor(
    readonly backend,
    getTime = () => Date.now(),
  ) {
    const fetch = (request) => {
      this.requests.push(request.clone());
      return this.interceptRequest(request, () => backend.fetch(request));
    };
    this.phone = new MemoryPhone(
      { apiUrl: backend.apiUrl, openSocket: backend.openSocket, fetch },
      getTime,
    );
  }

  get session() {
    return this.stores.session.getSession();
  }

  get data() {
    return this.stores.data.getState();
  }

  get storedText() {
    return JSON.stringify([...this.phone.keyValueStore.entries]);
  }

  /** Restarts the app as far as its first paint. */
  async load() {
    await this.stores?.stop();
    this.stores = createStores(this.phone.services);
    launchedStores.push(this.stores);
    await this.stores.load();
  }

  async launch() {
    await this.load();
    this.stores.startSync();
    return this;
  }

  async signIn(email) {
    const { requestCode, signIn } = this.stores.session.actions;
    await signIn(await requestCode(email), this.backend.getSignInCode(email));
    await this.session.syncNow();
    await advanceTime();
    return this;
  }

  /** Holds the responses back until the returned function is called. */
  holdResponses() {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    this.interceptRequest = async (_request, send) => {
      const response = await send();
      await released;
      return response;
    };
    return async () => {
      this.interceptRequest = (_request, send) => send();
      release();
      await advanceTime();
    };
  }

  listRecords(profileId, entity = 'food_log') {
    return this.data.index.getEntityIndex(profileId, entity)?.listRecords() ?? [];
  }

  listGrams(profileId) {
    return this.listRecords(profileId)
      .map(({ grams }) => grams)
      .sort((left, right) => left - right);
  }
}

export async function startApp(backend, email, getTime?) {
  const app = await new TestApp(backend, getTime).launch();
  return app.signIn(email);
}

/** A profile with an owner and a caregiver, and the owner's phone. */
export async function createFamily(edits = []) {
  const backend = new MemoryBackend();
  const owner = seedUser(backend, OWNER_EMAIL);
  const caregiver = seedUser(backend, CAREGIVER_EMAIL);
  const profileId = seedProfile(backend, owner, SAMPLE_PROFILE, edits);
  seedCaregiver(backend, profileId, caregiver);
  return { backend, owner, caregiver, profileId, app: await startApp(backend, OWNER_EMAIL) };
}

/** The same, with the caregiver's phone as `otherApp`. */
export async function createTwoPhones(edits = []) {
  const family = await createFamily(edits);
  return { ...family, otherApp: await startApp(family.backend, CAREGIVER_EMAIL) };
}

export async function reconnect(app) {
  app.phone.setOnline(true);
  await advanceTime();
}
