/** `npm run dev`: prepares the database, then runs the API, the worker, the inbox and Expo. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DEV_PORTS } from './ports';
import { checkDatabaseServer, DATABASE_URL } from './stack/database';
import { startMailInbox } from './stack/mailInbox';
import {
  checkVirtualEnvironment,
  createServerEnvironment,
  QUIET_LOG_ARGUMENTS,
  REPOSITORY_ROOT,
  runServerCommand,
  spawnServerCommand,
  stopProcess,
} from './stack/serverProcess';

const SIGNING_KEY_PATH = path.join(REPOSITORY_ROOT, '.cache/dev-signing-key');

/** The key is kept between runs so that a phone stays signed in. */
function loadSigningKey(): string {
  if (!existsSync(SIGNING_KEY_PATH)) {
    mkdirSync(path.dirname(SIGNING_KEY_PATH), { recursive: true });
    writeFileSync(SIGNING_KEY_PATH, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(SIGNING_KEY_PATH, 'utf8');
}

async function runDevStack(): Promise<void> {
  checkVirtualEnvironment();
  await checkDatabaseServer();
  const environment = createServerEnvironment({
    databaseUrl: DATABASE_URL,
    signingKey: loadSigningKey(),
    smtpPort: DEV_PORTS.smtp,
  });
  await runServerCommand(['prepare-database'], environment);

  const inbox = await startMailInbox({
    smtpPort: DEV_PORTS.smtp,
    httpPort: DEV_PORTS.inbox,
    onEmail: (email) =>
      console.log(`\nEmail to ${email.recipient}: ${email.subject}\n${email.text}`),
  });
  console.log(`API: http://localhost:${DEV_PORTS.api}  Mail inbox: ${inbox.url}`);

  const expoArguments = ['start', 'dev', '--go', '--port', String(DEV_PORTS.expo)];
  const childProcesses = [
    // Every interface, so that a phone on the same network reaches the API.
    spawnServerCommand(
      ['serve', '--host', '0.0.0.0', '--port', String(DEV_PORTS.api), ...QUIET_LOG_ARGUMENTS],
      environment,
    ),
    spawnServerCommand(['worker', ...QUIET_LOG_ARGUMENTS], environment),
    // Expo keeps the terminal, for its QR code and keyboard commands.
    spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
      cwd: REPOSITORY_ROOT,
      stdio: 'inherit',
    }),
  ];

  const [exitCodeOrSignal] = await Promise.race([
    ...childProcesses.map((childProcess) => once(childProcess, 'exit')),
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
  ]);
  await Promise.all(childProcesses.map((childProcess) => stopProcess(childProcess)));
  inbox.stop();
  if (typeof exitCodeOrSignal === 'number') process.exitCode = exitCodeOrSignal;
}

runDevStack().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
