import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Appearance } from 'react-native';

import type { Services } from '@/types/services';

import { DatePicker } from './DatePicker';
import { deviceEvents } from './deviceEvents';
import { documents } from './documents';
import { location } from './location';
import { createReminderScheduler } from './reminders';
import { openSocket } from './socket';
import { tokenStore } from './tokenStore';

/** The adapters that every build of the app can load. The health store needs a native build. */
export function createPhoneServices(apiUrl: string): Omit<Services, 'healthStore'> {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket,
    keyValueStore: AsyncStorage,
    tokenStore,
    deviceEvents,
    deviceName: modelName,
    createUuid: randomUUID,
    getTime: () => Date.now(),
    DatePicker,
    documents,
    location,
    reminders: createReminderScheduler(),
    setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  };
}
