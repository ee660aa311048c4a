import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/adapters/apiUrl';
import { registerBackgroundRefresh } from '@/adapters/backgroundRefresh';
import { healthStore } from '@/adapters/healthStore';
import { createPhoneServices } from '@/adapters/phoneServices';
import { recordUncaughtErrors } from '@/adapters/uncaughtErrors';
import { getDeviceFormatter } from '@/components/startup/useDeviceFormatter';
import { recordError } from '@/storage/errorLog';
import { createStores } from '@/stores/createStores';
import { ReminderPlanner } from '@/stores/reminderPlanner';

import { AppRoot } from './AppRoot';

const services = { ...createPhoneServices(getApiUrl()), healthStore };
// The screens and the background task share these, since storage allows only one writer.
const stores = createStores(services);

recordUncaughtErrors(services);
registerBackgroundRefresh(
  () => new ReminderPlanner(stores, services, getDeviceFormatter()).syncAndReplan(),
  (error) => recordError(services, 'reminders', error),
);
registerRootComponent(() => <AppRoot services={services} stores={stores} />);
