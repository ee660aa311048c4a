import { createApiClient, getData } from '@/api/client';

import { advanceTime, installFakeClock } from '../support/syncHarness';

installFakeClock();

const createClient = (fetch, authorization?) =>
  createApiClient({ apiUrl: 'https://api.test', fetch }, authorization);

test('a call carries the token and resolves to the body', async () => {
  const fetch = jest.fn(async () => new Response('{"id":"user"}'));

  const account = await getData(createClient(fetch, { token: 'secret' }).GET('/account'));

  expect(account).toEqual({ id: 'user' });
  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer secret');
});

test('a refusal rejects with the server’s code and fields', async () => {
  const body = { code: 'invalid_input', message: 'Invalid.', fields: { email: 'value_error' } };
  const api = createClient(async () => new Response(JSON.stringify(body), { status: 422 }));

  await expect(api.GET('/account')).rejects.toMatchObject({
    code: 'invalid_input',
    status: 422,
    fields: body.fields,
  });
});

test('a proxy’s error page rejects with server_error', async () => {
  const api = createClient(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'server_error', status: 502 });
});

test.each([
  ['/drugs', 8000],
  ['/sync', 30_000],
])(
  'a request to %s without an answer is aborted after %i ms, as offline',
  async (path, timeout) => {
    const api = createClient(
      (request) =>
        new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject)),
    );
    const onFailure = jest.fn();
    api.GET(path).catch(onFailure);

    await advanceTime(timeout - 1);
    expect(onFailure).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(onFailure.mock.calls).toMatchObject([[{ code: 'offline' }]]);
  },
);

test('a body that stalls after the headers times out too', async () => {
  const api = createClient(async () => ({
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  }));
  const failure = api.GET('/account').catch((error) => error);

  await advanceTime(30_000);

  expect(await failure).toMatchObject({ code: 'offline' });
});

test('a 401 that is not the API’s, such as a captive portal’s, does not end the session', async () => {
  const onUnauthorized = jest.fn();
  const api = createClient(async () => new Response('Log in to Wi-Fi', { status: 401 }), {
    token: 'secret',
    onUnauthorized,
  });

  await expect(api.GET('/account')).rejects.toMatchObject({ code: 'server_error' });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
