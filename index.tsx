import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/adapters/apiUrl';
import { createPhoneServices } from '@/adapters/phoneServices';

import { AppRoot } from './AppRoot';

const services = createPhoneServices(getApiUrl());

registerRootComponent(() => <AppRoot services={services} />);
