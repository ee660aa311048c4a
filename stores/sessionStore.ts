import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, getData } from '@/api/client';
import { AccessEndedError } from '@/storage/errors';
import type { ScopedStore } from '@/storage/scopedStore';
import { SerialQueue } from '@/storage/serialQueue';
import { type Credentials, SessionStorage } from '@/storage/sessionStorage';
import type { DataServices } from '@/types/services';
import type { User } from '@/types/sync';

import type { DataStore } from './dataStore';
import type { Emitter } from './emitter';
import { UserSession } from './userSession';

export interface SessionState {
  session: UserSession | null;
  user: User | null;
  /** Whether this sign-in created the account. */
  isNewUser: boolean;
  /** The user whose session a 401 ended. Their data waits on the phone for their next sign-in. */
  expiredUser: User | null;
}

/** Each action rejects with `ApiError` or `StorageError`. */
export interface SessionActions {
  /** Emails a sign-in code and resolves to its challenge ID. */
  requestCode(email: string): Promise<string>;
  signIn(challengeId: string, code: string): Promise<void>;
  /** Wipes the user's data from the phone, unsent entries included. It works offline. */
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
}

export interface SessionEvents {
  /** A user's data was wiped: by sign-out, account deletion, or another's sign-in after a 401. */
  signedOut: Emitter<void>;
  /** Carries the ID of a profile that was deleted, or to which the user lost access. */
  profilePurged: Emitter<string>;
}

const SIGNED_OUT: SessionState = { session: null, user: null, isNewUser: false, expiredUser: null };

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
  function runTransition(
    transition: (sessionStorage: SessionStorage) => Promise<void>,
  ): Promise<void> {
    return transitions.runTask(async () =>
      transition(new SessionStorage(await getStorage(), services.tokenStore)),
    );
  }

  function getSignedInState(): { session: UserSession; user: User } {
    const { session, user } = store.getState();
    if (!session || !user) throw new AccessEndedError('No user is signed in.');
    return { session, user };
  }

  async function openSession(credentials: Credentials, isNewUser: boolean): Promise<void> {
    const session: UserSession = new UserSession({
      services,
      storage: await getStorage(),
      credentials,
      dataStore,
      // If the token cannot be removed, its next use is answered with 401 again.
      onUnauthorized: () => void expireSession(session).catch(() => undefined),
      onProfilePurged: (profileId) => events.profilePurged.emit(profileId),
    });
    await session.open();
    store.setState({ session, user: credentials.user, isNewUser, expiredUser: null });
  }

  async function closeSession(expiredUser: User | null): Promise<void> {
    const closing = store.getState().session?.close();
    store.setState({ ...SIGNED_OUT, expiredUser });
    dataStore.setState(dataStore.getInitialState());
    await closing;
  }

  function expireSession(session: UserSession): Promise<void> {
    return runTransition(async (sessionStorage) => {
      if (store.getState().session !== session) return;
      await closeSession(store.getState().user);
      await sessionStorage.removeCredentials();
    });
  }

  function wipeUser(user: User): Promise<void> {
    return runTransition(async (sessionStorage) => {
      await closeSession(null);
      events.signedOut.emit();
      // After a crash in between, the user is still signed in and can sign out again. In the other
      // order, the data would stay on a phone that looks signed out.
      await sessionStorage.removeUserData(user.id);
      await sessionStorage.removeCredentials();
    });
  }

  const actions: SessionActions = {
    async requestCode(email) {
      const { challengeId } = await getData(anonymousApi.POST('/auth/code', { body: { email } }));
      return challengeId;
    },
    async signIn(challengeId, code) {
      const { token, user, isNew } = await getData(
        anonymousApi.POST('/auth/signin', { body: { challengeId, code } }),
      );
      await runTransition(async (sessionStorage) => {
        if (store.getState().session) await closeSession(null);
        if (await sessionStorage.removeOtherUsersData(user.id)) events.signedOut.emit();
        await sessionStorage.writeCredentials({ user, token });
        await openSession({ user, token }, isNew);
        store.getState().session?.startSync();
      });
    },
    async signOut() {
      const { session, user } = getSignedInState();
      await wipeUser(user);
      // Offline, the server's session stays until it expires; its only token has been deleted.
      void session.api.POST('/auth/signout').catch(() => undefined);
    },
    async deleteAccount() {
      const { session, user } = getSignedInState();
      await session.api.DELETE('/account');
      await wipeUser(user);
    },
    async updateDisplayName(displayName) {
      const { session } = getSignedInState();
      const user = await getData(session.api.PATCH('/account', { body: { displayName } }));
      await runTransition(async (sessionStorage) => {
        if (store.getState().session !== session) return;
        await sessionStorage.writeUser(user);
        store.setState({ user });
        void session.syncNow();
      });
    },
  };

  return {
    ...store,
    actions,
    getSession: () => getSignedInState().session,
    closeSession: () => transitions.runTask(() => closeSession(null)),
    resumeSession: () =>
      runTransition(async (sessionStorage) => {
        const credentials = store.getState().session
          ? null
          : await sessionStorage.readCredentials();
        if (credentials) await openSession(credentials, false);
      }),
  };
}
