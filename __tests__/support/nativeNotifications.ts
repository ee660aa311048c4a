/** Stands in for expo-notifications: it keeps the requests, as each system's store does. */
export function createNativeNotifications() {
  const native = {
    pendingRequests: new Map(),
    presentedRequests: new Map(),
    lastResponse: null,
    SchedulableTriggerInputTypes: {
      CALENDAR: 'calendar',
      DAILY: 'daily',
      WEEKLY: 'weekly',
      DATE: 'date',
    },
    AndroidImportance: {},
    AndroidNotificationVisibility: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...native.pendingRequests.values()],
    scheduleNotificationAsync: jest.fn(async (request) =>
      native.pendingRequests.set(request.identifier, request),
    ),
    cancelScheduledNotificationAsync: async (id) => native.pendingRequests.delete(id),
    getPresentedNotificationsAsync: async () =>
      [...native.presentedRequests.values()].map((request) => ({ request })),
    dismissNotificationAsync: async (id) => native.presentedRequests.delete(id),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: () => native.lastResponse,
    clearLastNotificationResponse: () => (native.lastResponse = null),
    reset() {
      jest.clearAllMocks();
      native.pendingRequests.clear();
      native.presentedRequests.clear();
      native.lastResponse = null;
    },
  };
  return native;
}
