import assert from 'node:assert/strict';

import { v5 as deriveUuid } from 'uuid';

import { ApiError } from '@/api/errors';
import { StorageError } from '@/storage/errors';
import type { RecordEdit } from '@/types/records';
import type { Change } from '@/types/sync';
import { addDays, toLocalDate } from '@/utils/dates';

import { MemoryBackend } from '../backend/memoryBackend';
import { createLogEdit } from '../backend/sampleData';
import {
  addCaregiver,
  connectToMemoryBackend,
  signInAccount,
  type TestServer,
} from '../backend/testServer';
import { createTargetEdit, SAMPLE_PROFILE } from '../seed/sampleRecords';
import { generateSteps, type Step } from './scenario';
import { SimulatedPhone } from './simulatedPhone';

export interface SimulationCounts {
  saveCount: number;
  crashCount: number;
  failedSyncCount: number;
  restoreCount: number;
}

interface Environment {
  server: TestServer;
  getTime(): number;
  /** Only the in-memory backend can be backed up and restored during a run. */
  backend?: MemoryBackend;
}

class Simulation {
  readonly counts: SimulationCounts = {
    saveCount: 0,
    crashCount: 0,
    failedSyncCount: 0,
    restoreCount: 0,
  };
  /** Every write whose save succeeded. The expected result is computed from these alone. */
  private readonly savedChanges: Change[] = [];
  private backup: string | undefined;

  constructor(
    private readonly environment: Environment,
    private readonly phones: SimulatedPhone[],
    private readonly profileId: string,
  ) {
    this.backup = environment.backend?.createBackup();
  }

  async runStep(step: Step): Promise<void> {
    const phone = this.phones[step.phoneIndex];
    assert(phone);
    phone.network.plannedFaults = [...step.faults];
    phone.network.onRequestInFlight = () => this.runAction(phone, { ...step, action: 'edit' });
    phone.remainingWriteCount = step.crashAfter;
    await this.runAction(phone, step).catch((error: unknown) => {
      if (error instanceof ApiError) this.counts.failedSyncCount += 1;
      else if (!(error instanceof StorageError)) throw error;
    });
    if (phone.remainingWriteCount === 0) {
      this.counts.crashCount += 1;
      await phone.launch();
    }
    phone.network.plannedFaults = [];
    phone.remainingWriteCount = Infinity;
  }

  /** The second round brings the first phone what the later ones pushed. */
  async syncAllPhones(): Promise<void> {
    for (const phone of [...this.phones, ...this.phones])
      await phone.app.synchronizer.synchronize();
  }

  assertConverged(phone: SimulatedPhone): void {
    const winners = new Map<string, Change>();
    const oldestFirst = [...this.savedChanges].sort(
      (left, right) => left.updatedAt - right.updatedAt || (left.writeId < right.writeId ? -1 : 1),
    );
    for (const change of oldestFirst) winners.set(change.id, change);
    const expectedRecords = [...winners.values()].flatMap(({ id, profileId, updatedAt, data }) =>
      data ? [{ ...data, id, profileId, updatedAt }] : [],
    );
    const records = [
      ...phone.listRecords(this.profileId, 'food_log'),
      ...phone.listRecords(this.profileId, 'target'),
    ];
    const compareIds = (left: { id: string }, right: { id: string }): number =>
      left.id.localeCompare(right.id);

    assert.equal(phone.app.database.replica.outbox.pendingCount, 0);
    assert.equal(phone.app.database.replica.checkpoint.refusals.length, 0);
    // The JSON round trip removes differences between the prototypes of Jest's realms.
    const normalize = (list: { id: string }[]): unknown =>
      JSON.parse(
        JSON.stringify(list.sort(compareIds), (key, value) =>
          key === 'enteredBy' ? undefined : value,
        ),
      );
    assert.deepEqual(normalize(records), normalize(expectedRecords));
  }

  private async runAction(phone: SimulatedPhone, step: Step): Promise<void> {
    const { backend, getTime } = this.environment;
    const date = addDays(toLocalDate(getTime()), -step.dayOffset);
    const logs = phone.listRecords(this.profileId, 'food_log');
    const logId = logs[step.recordIndex % logs.length]?.id;

    switch (step.action) {
      case 'create':
        return this.saveEdit(phone, createLogEdit(date, step.amount));
      case 'edit':
        return this.saveEdit(phone, createLogEdit(date, step.amount, logId));
      case 'delete':
        return logId
          ? this.saveEdit(phone, { entity: 'food_log', data: null, id: logId })
          : undefined;
      case 'set_target':
        return this.saveEdit(
          phone,
          createTargetEdit('phe', step.amount, {
            effectiveFrom: addDays('2026-01-01', step.dayOffset % 3),
          }),
        );
      case 'sync':
        return phone.app.synchronizer.synchronize();
      case 'restart':
        return phone.launch();
      case 'skew_clock':
        phone.clockSkew = step.clockSkew;
        return;
      case 'deliver_delayed_request':
        return phone.network.deliverDelayedRequest();
      case 'back_up_server':
        this.backup = backend?.createBackup();
        return;
      case 'restore_server':
        if (!backend || !this.backup) return;
        this.counts.restoreCount += 1;
        return backend.restoreBackup(this.backup);
    }
  }

  private async saveEdit(phone: SimulatedPhone, edit: RecordEdit): Promise<void> {
    const { database } = phone.app;
    const [change] = await database.saveEdits(this.profileId, [edit]);
    assert(change);
    // Whatever the phone's clock says, an edit must win over the version that its user saw.
    assert.equal(database.replica.getVisibleChange(change), change);
    this.savedChanges.push(change);
    this.counts.saveCount += 1;
  }
}

/** Three caregivers' phones share a profile. It rejects unless they converge with nothing lost. */
export async function runSimulation(
  seed: number,
  environment: Environment,
): Promise<SimulationCounts> {
  const { server, getTime, backend } = environment;
  const owner = await signInAccount(server);
  const caregivers = [await signInAccount(server), await signInAccount(server)];
  // A real server keeps the profiles of earlier runs, so there the IDs must differ between runs.
  const namespace = backend ? deriveUuid.URL : owner.user.id;
  let uuidCount = 0;
  const services = { getTime, createUuid: () => deriveUuid(`${seed}/${uuidCount++}`, namespace) };
  const ownerPhone = new SimulatedPhone(server, owner, services);
  const phones = [
    ownerPhone,
    ...caregivers.map((caregiver) => new SimulatedPhone(server, caregiver, services)),
  ];
  const profileId = services.createUuid();

  for (const phone of phones) await phone.launch();
  await ownerPhone.app.database.saveEdits(
    profileId,
    [{ entity: 'profile', data: SAMPLE_PROFILE }],
    { createsProfile: true },
  );
  await ownerPhone.app.synchronizer.synchronize();
  for (const caregiver of caregivers) await addCaregiver(owner, caregiver, profileId);

  const simulation = new Simulation(environment, phones, profileId);
  await simulation.syncAllPhones();
  for (const step of generateSteps(seed)) await simulation.runStep(step);
  await simulation.syncAllPhones();

  for (const phone of phones) {
    simulation.assertConverged(phone);
    await phone.launch();
    await phone.app.database.loadHistory();
    simulation.assertConverged(phone);
  }
  // A new phone shows what the server holds.
  const newPhone = new SimulatedPhone(server, owner, services);
  await newPhone.launch();
  await newPhone.app.synchronizer.synchronize();
  simulation.assertConverged(newPhone);
  return simulation.counts;
}

/** The clock advances on every tenth reading, so a seed is repeatable and stamps often tie. */
export function runMemorySimulation(seed: number): Promise<SimulationCounts> {
  let readingCount = 0;
  const getTime = (): number => Date.UTC(2027, 2, 10, 12) + Math.floor(readingCount++ / 10);
  const backend = new MemoryBackend(getTime);
  return runSimulation(seed, { server: connectToMemoryBackend(backend), getTime, backend });
}
