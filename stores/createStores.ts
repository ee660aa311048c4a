import { openStorage } from '@/storage/migrations';
import type { ScopedStore } from '@/storage/scopedStore';
import type { DataServices } from '@/types/services';

import { type CalendarStore, createCalendarStore } from './calendarStore';
import { createDataStore, type DataStore } from './dataStore';
import { Emitter } from './emitter';
import { createPreferencesStore, type PreferencesStore } from './preferencesStore';
import { createSessionStore, type SessionEvents, type SessionStore } from './sessionStore';

export interface Stores {
  session: SessionStore;
  data: DataStore;
  preferences: PreferencesStore;
  calendar: CalendarStore;
  events: SessionEvents;
  /**
   * Resolves once the preferences, the session and Today's records are loaded. It rejects if
   * storage cannot be read or upgraded.
   */
  load(): Promise<void>;
  /** Keeps in sync. The app calls it after the first paint. */
  startSync(): void;
  /** `load` and then `startSync`, for a caller without screens. */
  start(): Promise<void>;
  /** Ends all timers, sockets and writes. The stored data stays. */
  stop(): Promise<void>;
}

export function createStores(services: DataServices): Stores {
  let storage: Promise<ScopedStore> | undefined;
  let stopClock: (() => void) | undefined;
  let deviceUnsubscribers: (() => void)[] | undefined;
  const getStorage = (): Promise<ScopedStore> => (storage ??= openStorage(services.keyValueStore));

  const events: SessionEvents = { signedOut: new Emitter(), profilePurged: new Emitter() };
  const data = createDataStore();
  const session = createSessionStore(services, getStorage, data, events);
  const preferences = createPreferencesStore(getStorage);
  const calendar = createCalendarStore(services);
  data.subscribe(({ activeProfile }, previous) => {
    if (activeProfile?.id !== previous.activeProfile?.id) calendar.setState({ pinnedDate: null });
  });

  async function load(): Promise<void> {
    stopClock ??= calendar.startClock();
    await Promise.all([preferences.loadPreferences(), session.resumeSession()]);
  }

  function sendWhileSignedOut(): void {
    if (!session.getState().user) void session.sendDeferredRequests();
  }

  function startSync(): void {
    if (session.getState().user) session.getSession().startSync();
    void session.sendDeferredRequests();
    deviceUnsubscribers ??= [
      services.deviceEvents.subscribeToForeground(sendWhileSignedOut),
      services.deviceEvents.subscribeToConnectivity((isConnected) => {
        if (isConnected) sendWhileSignedOut();
      }),
    ];
  }

  return {
    session,
    data,
    preferences,
    calendar,
    events,
    load,
    startSync,
    start: () => load().then(startSync),
    async stop() {
      stopClock?.();
      stopClock = undefined;
      deviceUnsubscribers?.forEach((unsubscribe) => unsubscribe());
      deviceUnsubscribers = undefined;
      await session.closeSession();
    },
  };
}
