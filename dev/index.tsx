/** The dev entry: the real app and server, with stand-ins for what a browser or Expo Go lacks. */
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createPhoneServices } from '@/adapters/phoneServices';
import { AppRoot } from '@/AppRoot';
import type { Services } from '@/types/services';

import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { browserDocuments } from './standIns/browserDocuments';
import { browserTokenStore } from './standIns/browserTokenStore';
import { createMemoryReminderScheduler } from './standIns/reminders';
import { TypedDatePicker } from './standIns/TypedDatePicker';

function createBrowserServices(): Services {
  return {
    ...createPhoneServices(getBrowserApiUrl()),
    tokenStore: browserTokenStore,
    documents: browserDocuments,
    reminders: createMemoryReminderScheduler('requestable'),
    DatePicker: TypedDatePicker,
  };
}

const services =
  Platform.OS === 'web' ? createBrowserServices() : createPhoneServices(getPhoneApiUrl());

registerRootComponent(() => <AppRoot services={services} />);
