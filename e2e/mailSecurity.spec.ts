import { test as base, expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

import { createApiClient } from '@/api/client';
import { createTestEmail } from '@/dev/backend/testServer';
import { listenOnLoopback } from '@/dev/stack/network';
import { startApiProcess, stopProcess } from '@/dev/stack/serverProcess';

import { createCertificate } from './support/certificate';
import { getTestUrls } from './support/testUrls';

const USERNAME = 'aminote';

const test = base.extend({
  /** Requests a sign-in code from an API whose SMTP server requires TLS and a login. */
  requestCode: async ({}, use, testInfo) => {
    const { certificatePath, cert, key } = createCertificate(testInfo.outputDir);
    await use(async ({ security, password = 'secret', settings = {} }) => {
      const deliveries = [];
      const smtpServer = new SMTPServer({
        cert,
        key,
        secure: security === 'tls',
        disableReverseLookup: true,
        onAuth: (credentials, _, callback) =>
          credentials.username === USERNAME && credentials.password === password
            ? callback(null, { user: USERNAME })
            : callback(new Error('Invalid credentials')),
        onData(stream, { secure, user }, callback) {
          deliveries.push({ isEncrypted: secure, user });
          stream.on('end', callback).resume();
        },
      });
      // A client that distrusts the certificate aborts the handshake.
      smtpServer.on('error', () => {});
      const api = await startApiProcess({
        ...getTestUrls().serverEnvironment,
        SMTP_PORT: String(await listenOnLoopback(smtpServer.server, 0)),
        SMTP_SECURITY: security,
        SMTP_USERNAME: USERNAME,
        SMTP_PASSWORD: password,
        SSL_CERT_FILE: certificatePath,
        ...settings,
      });
      const errorCode = await createApiClient({ apiUrl: api.url, fetch })
        .POST('/auth/code', { body: { email: createTestEmail() } })
        .then(
          () => null,
          (error) => error.code,
        );
      await stopProcess(api.childProcess);
      smtpServer.close();
      return { errorCode, deliveries };
    });
  },
});

const DELIVERED = { errorCode: null, deliveries: [{ isEncrypted: true, user: USERNAME }] };
const NOT_DELIVERED = { errorCode: 'mail_unavailable', deliveries: [] };

for (const security of ['starttls', 'tls']) {
  test(`${security}: the code is sent encrypted, after a login`, async ({ requestCode }) => {
    expect(await requestCode({ security })).toEqual(DELIVERED);
  });

  test(`${security}: an untrusted certificate gets no email`, async ({ requestCode }) => {
    const settings = { SSL_CERT_FILE: '/dev/null' };

    expect(await requestCode({ security, settings })).toEqual(NOT_DELIVERED);
  });
}

test('a password outside ASCII logs in', async ({ requestCode }) => {
  expect(await requestCode({ security: 'starttls', password: 'Schlüssel€' })).toEqual(DELIVERED);
});

test('a wrong password is reported as an outage', async ({ requestCode }) => {
  const settings = { SMTP_PASSWORD: 'wröng' };

  expect(await requestCode({ security: 'tls', settings })).toEqual(NOT_DELIVERED);
});
