import { spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '@/dev/stack/network';
import { SERVER_DIRECTORY, stopProcess } from '@/dev/stack/serverProcess';

import { createCertificate } from './certificate';

const TEMPORARY_PATH_NAMES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Runs the sample configuration, with only its addresses and paths replaced. */
export async function startNginx(directory: string, apiUrl: string) {
  const { cert } = createCertificate(directory);
  const host = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const sample = readFileSync(path.join(SERVER_DIRECTORY, 'deploy/nginx.conf'), 'utf8')
    .replace('127.0.0.1:8000', new URL(apiUrl).host)
    .replace('listen 443', `listen ${host}`)
    .replace(/\/etc\/aminote|\/var\/log\/nginx/g, directory);
  const temporaryPaths = TEMPORARY_PATH_NAMES.map((name) => `${name}_temp_path ${name};`).join('');
  const configPath = path.join(directory, 'nginx.conf');
  writeFileSync(
    configPath,
    `daemon off; master_process off; pid nginx.pid; events {}
    http { access_log off; ${temporaryPaths}\n${sample} }`,
  );
  const nginx = spawn('nginx', ['-p', directory, '-c', configPath, '-e', 'stderr'], {
    // Debian installs it outside a user's PATH.
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
    stdio: 'inherit',
  });

  return {
    host,
    certificate: cert,
    readAccessLog: () => readFileSync(path.join(directory, 'aminote-access.log'), 'utf8'),
    stop: () => stopProcess(nginx),
  };
}
