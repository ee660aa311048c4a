import { MemoryKeyValueStore } from '@/dev/backend/memoryKeyValueStore';
import { readErrorLog, recordError } from '@/storage/errorLog';

function createServices() {
  return { keyValueStore: new MemoryKeyValueStore(), getTime: () => 1000 };
}

test('an entry has the type and the stack of an error', async () => {
  const services = createServices();
  await recordError(services, 'sync', new TypeError('x is undefined'));

  const [entry] = await readErrorLog(services);
  expect(entry).toMatchObject({ time: 1000, source: 'sync', name: 'TypeError', count: 1 });
  expect(entry.frames[0]).toContain('errorLog.test.ts');
});

test.each([
  ['a message', new Error('Cannot parse Sapropterin')],
  ['a message that resembles a stack frame', new Error('Note:\n    at school, Sapropterin')],
  ['a thrown record', { name: 'Sapropterin' }],
])('the log omits %s', async (_, error) => {
  const services = createServices();
  await recordError(services, 'save', error);

  const entries = await readErrorLog(services);
  expect(entries).toHaveLength(1);
  expect(JSON.stringify(entries)).not.toContain('Sapropterin');
});

test('a repeated error is counted in one entry', async () => {
  const services = createServices();
  const error = new TypeError('x is undefined');
  await Promise.all([1, 2, 3].map(() => recordError(services, 'sync', error)));

  expect(await readErrorLog(services)).toMatchObject([{ count: 3 }]);
});

test('the log keeps the last 30 errors', async () => {
  const services = createServices();
  for (let index = 0; index < 40; index += 1) {
    await recordError(services, 'sync', Object.assign(new Error(), { name: `Error${index}` }));
  }

  const names = (await readErrorLog(services)).map(({ name }) => name);
  expect([names.length, names[0], names.at(-1)]).toEqual([30, 'Error10', 'Error39']);
});
