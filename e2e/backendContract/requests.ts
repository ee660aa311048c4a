import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getData } from '@/api/client';
import { createLogEdit } from '@/dev/backend/sampleData';
import { deriveRecordId } from '@/storage/entities';

export function createWrite(profileId, { entity, data, id }, updatedAt = 1000) {
  const recordId = id ?? deriveRecordId(profileId, entity, data) ?? randomUUID();
  return { writeId: randomUUID(), entity, profileId, id: recordId, updatedAt, data, history: null };
}

export const createLogWrite = (profileId, grams = 10, id?, updatedAt?) =>
  createWrite(profileId, createLogEdit('2027-03-01', grams, id), updatedAt);
export const pushWrites = async ({ api }, writes, epoch = null) =>
  (await getData(api.POST('/sync', { body: { epoch, writes } }))).results;
export const pullChanges = ({ api }, since?) =>
  getData(api.GET('/sync', { params: { query: { since } } }));
export const expectError = (call, status, code) =>
  expect(call).rejects.toMatchObject({ status, code });
