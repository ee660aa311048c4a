import { createLogEdit } from '@/dev/backend/sampleData';
import { getRetryDelay } from '@/sync/backoff';
import { MAX_BATCH_BYTE_COUNT, takeBatch } from '@/sync/batches';
import { POLL_INTERVAL_MS } from '@/sync/scheduler';
import { LiveUpdates } from '@/sync/liveUpdates';

import { advanceTime, createFamily, installFakeClock, TODAY } from '../support/syncHarness';

installFakeClock();

describe('batches', () => {
  const createChanges = (count, note) =>
    Array.from({ length: count }, () => ({ change: { data: { note } } }));

  test('hold at most 500 writes', () => {
    expect(takeBatch(createChanges(501, ''))).toHaveLength(500);
  });

  test('are sized by UTF-8 bytes', () => {
    const batch = takeBatch(createChanges(500, '語'.repeat(2000)));

    expect(batch).toHaveLength(Math.floor(MAX_BATCH_BYTE_COUNT / 6020));
  });

  test('take an oversized write alone, so that it cannot block the queue', () => {
    expect(takeBatch(createChanges(2, 'x'.repeat(MAX_BATCH_BYTE_COUNT)))).toHaveLength(1);
  });
});

test.each([
  [1, 500, 1000],
  [4, 4000, 8000],
  [5000, 30_000, 60_000],
])(
  'after %i failures the retry delay is between %i and %i ms',
  (failureCount, minimum, maximum) => {
    const delay = getRetryDelay(failureCount);

    expect(delay).toBeGreaterThanOrEqual(minimum);
    expect(delay).toBeLessThanOrEqual(maximum);
  },
);

test.each([
  ['429', () => new Response('{"code":"rate_limited"}', { status: 429 }), 'throttled'],
  ['422 for the whole batch', () => new Response('{"code":"invalid_input"}', { status: 422 })],
  ['503', () => new Response('Unavailable', { status: 503 })],
  ['a captive portal’s page', () => new Response('<html></html>')],
  ['a response without results', () => new Response('{"results":[]}')],
])(
  'a write outlasts an hour of %s',
  async (...[_description, createResponse, failure = 'server']) => {
    const { app, profileId } = await createFamily();
    app.interceptRequest = async () => createResponse();
    await app.session.saveEdits(profileId, [createLogEdit(TODAY, 40)]);
    await advanceTime(3_600_000);
    expect(app.data).toMatchObject({ pendingCount: 1, failure });
    expect(app.requests.length).toBeLessThan(140);

    app.interceptRequest = (_request, send) => send();
    await advanceTime(60_000);

    expect(app.data).toMatchObject({ pendingCount: 0, failure: null, refusals: [] });
  },
);

test('requests for a sync during a sync share one further run', async () => {
  const { app } = await createFamily();
  const releaseResponses = app.holdResponses();
  app.requests = [];
  void app.session.syncNow();
  await advanceTime();
  void app.session.syncNow();
  void app.session.syncNow();
  await advanceTime();
  expect(app.requests).toHaveLength(1);

  await releaseResponses();

  expect(app.requests).toHaveLength(2);
});

test.each([
  ['on foreground', (app) => app.phone.enterForeground()],
  ['on reconnect', (app) => app.phone.setOnline(true)],
  ['on a timer', () => advanceTime(POLL_INTERVAL_MS)],
])('the phone pulls %s', async (_description, trigger) => {
  const { app } = await createFamily();
  app.requests = [];

  await trigger(app);
  await advanceTime();

  expect(app.requests[0]).toMatchObject({
    method: 'GET',
    url: expect.stringContaining('/sync?since='),
  });
});

describe('live updates', () => {
  function connectSocket() {
    const sockets = [];
    const openSocket = (url, listener) => {
      const socket = { url, listener, send: jest.fn(), close: () => listener.onClose() };
      sockets.push(socket);
      return socket;
    };
    const liveUpdates = new LiveUpdates(
      { apiUrl: 'https://api.test', openSocket },
      'secret',
      jest.fn(),
    );
    liveUpdates.connect();
    return { sockets, liveUpdates };
  }

  test('send the token in the first message, not in the URL', () => {
    const [socket] = connectSocket().sockets;

    socket.listener.onOpen();

    expect(socket.url).toBe('wss://api.test/sync/live');
    expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
  });

  test('reconnect after the socket closes', async () => {
    const { sockets } = connectSocket();

    sockets[0].listener.onClose();
    await advanceTime(1000);

    expect(sockets).toHaveLength(2);
  });

  test('stay closed after a disconnect', async () => {
    const { sockets, liveUpdates } = connectSocket();

    liveUpdates.disconnect();
    await advanceTime(120_000);

    expect(sockets).toHaveLength(1);
  });
});
