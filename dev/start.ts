/** `npm run dev`: prepares the database, then runs the API, the worker, the inbox and Expo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_PORTS } from './ports';
import { checkDatabaseServer } from './stack/database';
import { createDevEnvironment } from './stack/devStack';
import { startMailInbox } from './stack/mailInbox';
import {
  checkVirtualEnvironment,
  REPOSITORY_ROOT,
  runServerCommand,
  spawnApi,
  spawnWorker,
  stopProcess,
} from './stack/serverProcess';

async function runDevStack(): Promise<void> {
  checkVirtualEnvironment();
  await checkDatabaseServer();
  const environment = createDevEnvironment();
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
    spawnApi(environment, '0.0.0.0', DEV_PORTS.api),
    spawnWorker(environment),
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
