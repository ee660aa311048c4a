import { once } from 'node:events';
import { request as sendHttpsRequest } from 'node:https';
import { buffer } from 'node:stream/consumers';

import WebSocket from 'ws';

import { createTestEmail } from '@/dev/backend/testServer';
import { createFoodLogEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { Account } from '@/dev/stack/account';
import { waitForValue } from '@/dev/stack/network';
import { startApiProcess, stopProcess } from '@/dev/stack/serverProcess';

import { test as base, expect } from './support/fixtures';
import { startNginx } from './support/nginx';
import { getTestUrls } from './support/testUrls';

/** A `fetch` that trusts `certificate` and connects from `localAddress`. */
function createFetch(certificate, localAddress = '127.0.0.1') {
  return async (request) => {
    const { url, method } = request;
    const headers = Object.fromEntries(request.headers);
    const outgoing = sendHttpsRequest(url, { method, headers, localAddress, ca: certificate });
    outgoing.end(Buffer.from(await request.arrayBuffer()));
    const [response] = await once(outgoing, 'response');
    const body = await buffer(response);
    const init = { status: response.statusCode, headers: response.headers };
    return new Response(body.length > 0 ? body : null, init);
  };
}

const test = base.extend({
  apiSettings: [{}, { option: true }],
  proxy: async ({ apiSettings }, use, testInfo) => {
    const api = await startApiProcess({ ...getTestUrls().serverEnvironment, ...apiSettings });
    const nginx = await startNginx(testInfo.outputDir, api.url);
    const url = `https://${nginx.host}`;
    const fetch = createFetch(nginx.certificate);
    await waitForValue('nginx', () => fetch(new Request(`${url}/health`)).catch(() => undefined));
    await use({ ...nginx, url, fetch });
    await nginx.stop();
    await stopProcess(api.childProcess);
  },
});

function signInThroughProxy({ url, fetch }) {
  return Account.signIn({ ...getTestUrls(), apiUrl: url }, createTestEmail(), fetch);
}

function createLogEdits(count) {
  const edit = createFoodLogEdit('09040', 100, 'lunch', getDateDaysAgo(0));
  return Array.from({ length: count }, () => edit);
}

test('a phone signs in and uploads full batches through nginx', async ({ proxy }) => {
  const account = await signInThroughProxy(proxy);
  const profileId = await account.createProfile(SAMPLE_PROFILE);

  await account.saveRecords(profileId, createLogEdits(600));

  expect(account.stores.data.getState().pendingCount).toBe(0);
  await account.close();
});

test('a live update crosses nginx', async ({ proxy, createFamily }) => {
  const { owner, profileId } = await createFamily();
  const secondPhone = await Account.signIn(getTestUrls(), owner.email);
  const socket = new WebSocket(`wss://${proxy.host}/sync/live`, { ca: proxy.certificate });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: await secondPhone.phone.services.tokenStore.getToken() }));
  await once(socket, 'message');
  const update = once(socket, 'message');

  await owner.saveRecords(profileId, createLogEdits(1));

  expect(JSON.parse(String((await update)[0]))).toMatchObject({ type: 'changed' });
  socket.close();
  await secondPhone.close();
});

test('the access log has no query', async ({ proxy }) => {
  const account = await signInThroughProxy(proxy);

  await account.api.GET('/drugs', { params: { query: { query: 'sapropterin' } } });

  await expect.poll(proxy.readAccessLog).toContain('GET 200');
  expect(proxy.readAccessLog()).not.toContain('sapropterin');
  await account.close();
});

test.describe('with one sign-in code an hour for each client', () => {
  test.use({ apiSettings: { SIGN_IN_CODES_PER_CLIENT_PER_HOUR: '1' } });

  test('clients behind nginx have separate limits', async ({ proxy }) => {
    async function requestCode(clientAddress) {
      const request = new Request(`${proxy.url}/auth/code`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ email: createTestEmail() }),
      });
      return (await createFetch(proxy.certificate, clientAddress)(request)).status;
    }

    expect(await requestCode('127.0.0.2')).toBe(200);
    expect(await requestCode('127.0.0.2')).toBe(429);
    expect(await requestCode('127.0.0.3')).toBe(200);
  });
});
