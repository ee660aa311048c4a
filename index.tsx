import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/adapters/apiUrl';
import { healthStore } from '@/adapters/healthStore';
import { createPhoneServices } from '@/adapters/phoneServices';

import { AppRoot } from './AppRoot';

const services = { ...createPhoneServices(getApiUrl()), healthStore };

registerRootComponent(() => <AppRoot services={services} />);
