/** The addresses and settings of the stack that `npm run dev` starts. */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_PORTS } from '../ports';
import { DATABASE_URL } from './database';
import { LOOPBACK_HOST } from './network';
import { createServerEnvironment, REPOSITORY_ROOT, type ServerEnvironment } from './serverProcess';
import type { StackUrls } from './testStack';

export const DEV_STACK_URLS: StackUrls = {
  apiUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.api}`,
  inboxUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}`,
};

const SIGNING_KEY_PATH = path.join(REPOSITORY_ROOT, '.cache/dev-signing-key');

/** The key is kept between runs so that a phone stays signed in. */
function loadSigningKey(): string {
  if (!existsSync(SIGNING_KEY_PATH)) {
    mkdirSync(path.dirname(SIGNING_KEY_PATH), { recursive: true });
    writeFileSync(SIGNING_KEY_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SIGNING_KEY_PATH, 'utf8');
}

export function createDevEnvironment(): ServerEnvironment {
  return createServerEnvironment({
    databaseUrl: DATABASE_URL,
    signingKey: loadSigningKey(),
    smtpPort: DEV_PORTS.smtp,
  });
}
