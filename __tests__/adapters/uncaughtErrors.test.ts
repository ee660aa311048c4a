import { recordUncaughtErrors } from '@/adapters/uncaughtErrors';
import { MemoryKeyValueStore } from '@/dev/backend/memoryKeyValueStore';
import { readErrorLog } from '@/storage/errorLog';

test('a fatal error is stored before React Native ends the app', async () => {
  const services = { keyValueStore: new MemoryKeyValueStore(), getTime: () => 0 };
  const entriesAtCrash = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler(() => resolve(readErrorLog(services)));
  });
  recordUncaughtErrors(services);

  ErrorUtils.getGlobalHandler()(new RangeError(), true);

  expect(await entriesAtCrash).toMatchObject([{ source: 'uncaught', name: 'RangeError' }]);
});
