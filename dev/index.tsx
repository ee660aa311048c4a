/** The dev entry: the real app and server, with stand-ins for what a browser or Expo Go lacks. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { location } from '@/adapters/location';
import { createPhoneServices } from '@/adapters/phoneServices';
import { AppRoot } from '@/AppRoot';
import { createStores } from '@/stores/createStores';
import type { Services } from '@/types/services';

import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { browserDocuments } from './standIns/browserDocuments';
import { getBrowserKeyValueStore } from './standIns/browserKeyValueStore';
import { browserTokenStore } from './standIns/browserTokenStore';
import { createMemoryHealthStore, getBrowserHealthStoreScenario } from './standIns/healthStore';
import { createBrowserLocation } from './standIns/location';
import { createMemoryReminderScheduler, getBrowserReminderPermission } from './standIns/reminders';
import { TypedDatePicker } from './standIns/TypedDatePicker';

function createBrowserServices(): Services {
  return {
    ...createPhoneServices(getBrowserApiUrl()),
    keyValueStore: getBrowserKeyValueStore(),
    tokenStore: browserTokenStore,
    documents: browserDocuments,
    healthStore: createMemoryHealthStore(getBrowserHealthStoreScenario()),
    location: createBrowserLocation(location),
    reminders: createMemoryReminderScheduler(getBrowserReminderPermission()),
    DatePicker: TypedDatePicker,
    // A page has no native dialogs or system bars.
    setNativeColorScheme: () => {},
  };
}

function createExpoGoServices(): Services {
  return { ...createPhoneServices(getPhoneApiUrl()), healthStore: createMemoryHealthStore() };
}

const services = Platform.OS === 'web' ? createBrowserServices() : createExpoGoServices();
const stores = createStores(services);

registerRootComponent(() => <AppRoot services={services} stores={stores} />);
