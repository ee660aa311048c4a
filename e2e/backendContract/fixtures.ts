import { randomUUID } from 'node:crypto';

import { test as base } from '@playwright/test';
import WebSocket from 'ws';

import { MemoryBackend } from '@/dev/backend/memoryBackend';
import {
  addCaregiver,
  connectToMemoryBackend,
  connectToStack,
  signInAccount,
} from '@/dev/backend/testServer';
import { SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';

import { getTestUrls } from '../support/testUrls';
import { createWrite, pushWrites } from './requests';

function openNodeSocket(url, listener) {
  const socket = new WebSocket(url);
  socket.on('open', () => listener.onOpen());
  socket.on('message', (message) => listener.onMessage(String(message)));
  socket.on('close', () => listener.onClose());
  return socket;
}

const BACKENDS = {
  'the in-memory backend': () => {
    const backend = new MemoryBackend();
    return { ...connectToMemoryBackend(backend), openSocket: backend.openSocket };
  },
  'the server': () => ({ ...connectToStack(getTestUrls()), openSocket: openNodeSocket }),
};

export const test = base.extend({
  backendName: ['the server', { option: true }],
  server: ({ backendName }, use) => use(BACKENDS[backendName]()),
  owner: async ({ server }, use) => use(await signInAccount(server)),
  profileId: [
    async ({ owner }, use) => {
      const profileId = randomUUID();
      await pushWrites(owner, [
        createWrite(profileId, { entity: 'profile', data: SAMPLE_PROFILE }),
      ]);
      await use(profileId);
    },
    { auto: true },
  ],
  caregiver: async ({ server, owner, profileId }, use) => {
    const caregiver = await signInAccount(server);
    await addCaregiver(owner, caregiver, profileId);
    await use(caregiver);
  },
});

/** Runs the same tests against the in-memory backend and the server, so that the two stay alike. */
export function describeEachBackend(defineTests) {
  for (const backendName of Object.keys(BACKENDS)) {
    test.describe(backendName, () => {
      test.use({ backendName });
      defineTests();
    });
  }
}
