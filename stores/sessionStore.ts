import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, getData } from '@/api/client';
import { AccessEndedError } from '@/storage/errors';
import type { ScopedStore } from '@/storage/scopedStore';
import { SerialQueue } from '@/storage/serialQueue';
import { type Challenge, type Credentials, SessionStorage } from '@/storage/sessionStorage';
import { API_LIMITS } from '@/types/apiLimits';
import type { DataServices } from '@/types/services';
import type { User } from '@/types/sync';
import { MILLISECONDS_PER_MINUTE } from '@/utils/dates';

import type { DataState, DataStore } from './dataStore';
import { type RunTransition, sendDeferredRequests } from './deferredRequests';
import type { Emitter } from './emitter';
import { UserSession } from './userSession';

export interface SessionState {
  /** After expiry it stays open, without sync, so that the emergency card can be read. */
  session: UserSession | null;
  user: User | null;
  /** Whether this sign-in created the account. */
  isNewUser: boolean;
  /** The user whose session expired. Their data waits on the phone for their next sign-in. */
  expiredUser: User | null;
  /** Whether this phone has just erased itself because its session was revoked. */
  isRevoked: boolean;
  /** It is stored, since the system may close the app while the user reads the email. */
  challenge: Challenge | null;
}

/** Each action rejects with `ApiError` or `StorageError`. */
export interface SessionActions {
  /** Emails a sign-in code and resolves to its challenge ID. */
  requestCode(email: string): Promise<string>;
  cancelChallenge(): Promise<void>;
  signIn(challengeId: string, code: string): Promise<void>;
  /** Uploads unsent entries, keeps any that remain, and wipes all other data. It works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  updateDisplayName(displayName: string | null): Promise<void>;
}

export interface SessionStore extends StoreApi<SessionState> {
  actions: SessionActions;
  /** Opens the stored session, if there is one, without starting its sync. */
  resumeSession(): Promise<void>;
  /** Keeps the credentials and the data, so `resumeSession` continues the session. */
  closeSession(): Promise<void>;
  /** Throws `AccessEndedError` when signed out. */
  getSession(): UserSession;
  /** Never rejects. */
  sendDeferredRequests(): Promise<void>;
}

export interface SessionEvents {
  /** A user's data was wiped: by sign-out, revocation, or another's sign-in after expiry. */
  signedOut: Emitter<void>;
  /** Carries the ID of a profile that was deleted, or to which the user lost access. */
  profilePurged: Emitter<string>;
}

const SIGNED_OUT: SessionState = {
  session: null,
  user: null,
  isNewUser: false,
  expiredUser: null,
  isRevoked: false,
  challenge: null,
};

/** For a step that the next request or launch repeats if it fails. */
function ignoreFailure(): void {}

function findDisplayName({ profiles }: DataState, userId: string): string | null | undefined {
  return profiles.flatMap(({ members }) => members).find((member) => member.userId === userId)
    ?.displayName;
}

export function createSessionStore(
  services: DataServices,
  getStorage: () => Promise<ScopedStore>,
  dataStore: DataStore,
  events: SessionEvents,
): SessionStore {
  const store = createStore<SessionState>(() => SIGNED_OUT);
  const anonymousApi = createApiClient(services);
  const transitions = new SerialQueue();

  /** Transitions run one at a time, so a wipe cannot overlap the next sign-in. */
  const runTransition: RunTransition = (transition) =>
    transitions.runTask(async () =>
      transition(new SessionStorage(await getStorage(), services.tokenStore)),
    );

  async function sendDeferred(): Promise<void> {
    const { session, expiredUser } = store.getState();
    if (expiredUser) await session?.eraseEndedProfiles().catch(ignoreFailure);
    await sendDeferredRequests(services, runTransition);
    // The answer is a 401 either way. If the account has been deleted, its code wipes this phone.
    if (expiredUser) await session?.api.GET('/account').catch(ignoreFailure);
  }

  /** Skips `transition` if `session` has been closed by the time that its turn comes. */
  function runSessionTransition(
    session: UserSession | null,
    transition: (sessionStorage: SessionStorage, user: User) => Promise<void>,
  ): Promise<void> {
    return runTransition(async (sessionStorage) => {
      const state = store.getState();
      const user = state.user ?? state.expiredUser;
      if (user && state.session === session) await transition(sessionStorage, user);
    });
  }

  function getSession(): UserSession {
    const { session, user } = store.getState();
    if (!session || !user) throw new AccessEndedError('No user is signed in.');
    return session;
  }

  async function openSession(credentials: Credentials): Promise<UserSession> {
    const session: UserSession = new UserSession({
      services,
      storage: await getStorage(),
      credentials,
      dataStore,
      onUnauthorized: (isRevoked) =>
        void (isRevoked ? wipeUser(session, 'revoked') : expireSession(session)).catch(
          ignoreFailure,
        ),
      onReceipt: (receipt) =>
        runTransition((sessionStorage) => sessionStorage.addReceipt(receipt)).catch(ignoreFailure),
      onProfilePurged: (profileId) => events.profilePurged.emit(profileId),
    });
    await session.open();
    return session;
  }

  async function closeSession(isRevoked = false): Promise<void> {
    const closing = store.getState().session?.close();
    store.setState({ ...SIGNED_OUT, isRevoked });
    dataStore.setState(dataStore.getInitialState());
    await closing;
  }

  async function expireSession(session: UserSession): Promise<void> {
    if (store.getState().expiredUser) return;
    await runSessionTransition(session, async (sessionStorage, user) => {
      session.stopSync();
      store.setState({ user: null, expiredUser: user });
      await sessionStorage.markExpired();
    });
    // A restore ends every session, so this may be the first sign of one.
    await sendDeferred();
  }

  function wipeUser(
    session: UserSession | null,
    reason: 'signed_out' | 'deleted' | 'revoked',
  ): Promise<void> {
    return runSessionTransition(session, async (sessionStorage, user) => {
      await closeSession(reason === 'revoked');
      events.signedOut.emit();
      await sessionStorage.removeUser(user.id, { keepsOutbox: reason === 'signed_out' });
      if (reason !== 'signed_out') await services.tokenStore.deleteToken();
    });
  }

  function setDisplayName(session: UserSession | null, displayName: string | null): Promise<void> {
    return runSessionTransition(session, async (sessionStorage, user) => {
      await sessionStorage.writeUser({ ...user, displayName });
      if (store.getState().user) store.setState({ user: { ...user, displayName } });
    });
  }

  async function setChallenge(challenge: Challenge | null): Promise<void> {
    store.setState({ challenge });
    await runTransition((sessionStorage) => sessionStorage.writeChallenge(challenge)).catch(
      ignoreFailure,
    );
  }

  // A name that was changed on another phone arrives with the care team.
  dataStore.subscribe((data, previousData) => {
    const { session, user } = store.getState();
    if (!user || data.profiles === previousData.profiles) return;
    const displayName = findDisplayName(data, user.id);
    if (displayName === undefined || displayName === findDisplayName(previousData, user.id)) return;
    if (displayName !== user.displayName) setDisplayName(session, displayName).catch(ignoreFailure);
  });

  const actions: SessionActions = {
    async requestCode(email) {
      const { challengeId } = await getData(anonymousApi.POST('/auth/code', { body: { email } }));
      const expiresAt = services.getTime() + API_LIMITS.signInCodeMinutes * MILLISECONDS_PER_MINUTE;
      await setChallenge({ id: challengeId, email, expiresAt });
      return challengeId;
    },
    cancelChallenge: () => setChallenge(null),
    async signIn(challengeId, code) {
      // Before, so that a deleted account is not signed in to. After, for a transfer to this user.
      await sendDeferred();
      const body = { challengeId, code, deviceName: services.deviceName };
      const { token, user, isNew } = await getData(anonymousApi.POST('/auth/signin', { body }));
      await sendDeferred();
      await runTransition(async (sessionStorage) => {
        if (store.getState().session) await closeSession();
        if (await sessionStorage.removeOtherUsersData(user.id)) events.signedOut.emit();
        await sessionStorage.writeCredentials({ user, token });
        const session = await openSession({ user, token });
        store.setState({ ...SIGNED_OUT, session, user, isNewUser: isNew });
        session.startSync();
      });
    },
    async signOut() {
      const { session, user } = store.getState();
      if (user && dataStore.getState().pendingCount > 0) await session?.syncNow();
      await wipeUser(session, 'signed_out');
      void sendDeferred();
    },
    async deleteAccount() {
      const session = getSession();
      await session.api.DELETE('/account');
      await wipeUser(session, 'deleted');
    },
    async updateDisplayName(displayName) {
      const session = getSession();
      const user = await getData(session.api.PATCH('/account', { body: { displayName } }));
      await setDisplayName(session, user.displayName);
      void session.syncNow();
    },
  };

  async function resumeSession(sessionStorage: SessionStorage): Promise<void> {
    if (store.getState().session) return;
    const [user, challenge] = await Promise.all([
      sessionStorage.readUser(),
      sessionStorage.readChallenge(),
    ]);
    if (challenge && challenge.expiresAt > services.getTime()) store.setState({ challenge });
    if (!user) return;
    const token = await services.tokenStore.getToken();
    const isExpired = token === null || (await sessionStorage.isExpired());
    const session = await openSession({ user, token: token ?? '' });
    if (isExpired) session.stopSync();
    store.setState(isExpired ? { session, expiredUser: user } : { session, user });
  }

  return {
    ...store,
    actions,
    getSession,
    sendDeferredRequests: sendDeferred,
    closeSession: () => transitions.runTask(() => closeSession()),
    resumeSession: () => runTransition(resumeSession),
  };
}
