import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/adapters/apiUrl';
import { healthStore } from '@/adapters/healthStore';
import { createPhoneServices } from '@/adapters/phoneServices';
import { recordUncaughtErrors } from '@/adapters/uncaughtErrors';

import { AppRoot } from './AppRoot';

const services = { ...createPhoneServices(getApiUrl()), healthStore };

recordUncaughtErrors(services);
registerRootComponent(() => <AppRoot services={services} />);
