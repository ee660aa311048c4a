import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '@/dev/stack/network';

/** Writes a self-signed `certificate.pem` for loopback, and its `key.pem`, to `directory`. */
export function createCertificate(directory: string) {
  const certificatePath = path.join(directory, 'certificate.pem');
  const keyPath = path.join(directory, 'key.pem');
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:${LOOPBACK_HOST}`;
  mkdirSync(directory, { recursive: true });
  execFileSync('openssl', [...options.split(' '), '-keyout', keyPath, '-out', certificatePath], {
    stdio: 'pipe',
  });
  return { certificatePath, cert: readFileSync(certificatePath), key: readFileSync(keyPath) };
}
