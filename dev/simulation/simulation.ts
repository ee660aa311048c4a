import assert from 'node:assert/strict';

import { v5 as deriveUuid } from 'uuid';

import { ApiError } from '@/api/errors';
import { StorageError } from '@/storage/errors';
import type { Fields } from '@/types/sync';
import { toLocalDate } from '@/utils/dates';

import { MemoryBackend } from '../backend/memoryBackend';
import {
  addCaregiver,
  connectToMemoryBackend,
  signInAccount,
  type TestServer,
} from '../backend/testServer';
import { SAMPLE_PROFILE } from '../seed/sampleRecords';
import { type Backups, createMemoryBackups } from './backups';
import { Oracle } from './oracle';
import { generateSteps, type Step } from './scenario';
import { SimulatedPhone } from './simulatedPhone';
import { SimulatedUser } from './simulatedUser';
import { TRACKED_ENTITIES } from './trackedValues';

export interface SimulationCounts {
  saveCount: number;
  crashCount: number;
  failedSyncCount: number;
  restoreCount: number;
  noticeCount: number;
  refusalCount: number;
}

export function createCounts(): SimulationCounts {
  return {
    saveCount: 0,
    crashCount: 0,
    failedSyncCount: 0,
    restoreCount: 0,
    noticeCount: 0,
    refusalCount: 0,
  };
}

interface Environment {
  server: TestServer;
  getTime(): number;
  backups: Backups;
}

class Simulation {
  readonly counts = createCounts();
  private readonly oracle = new Oracle();
  private readonly users: SimulatedUser[];
  private editCount = 0;

  constructor(
    private readonly environment: Environment,
    private readonly phones: SimulatedPhone[],
    private readonly profileId: string,
  ) {
    this.users = phones.map((phone) => new SimulatedUser(phone, profileId));
  }

  async runStep(step: Step): Promise<void> {
    const user = this.users[step.phoneIndex];
    assert(user);
    const { phone } = user;
    phone.network.plannedFaults = [...step.faults];
    phone.network.onRequestInFlight = () => this.saveEdit(user, step);
    phone.remainingWriteCount = step.crashAfter;
    await this.runAction(user, step).catch((error: unknown) => {
      if (error instanceof ApiError) this.counts.failedSyncCount += 1;
      else if (!(error instanceof StorageError)) throw error;
    });
    if (phone.remainingWriteCount === 0) {
      this.counts.crashCount += 1;
      await user.restartPhone();
    }
    phone.network.plannedFaults = [];
    phone.remainingWriteCount = Infinity;
  }

  /** The second round brings the first phone what the later ones pushed. */
  async syncAllPhones(): Promise<void> {
    for (const phone of [...this.phones, ...this.phones])
      await phone.app.synchronizer.synchronize();
  }

  /** `newPhone` shows what the server holds. Each other phone must too, also after a restart. */
  async assertConverged(newPhone: SimulatedPhone): Promise<void> {
    const expectedRecords = await this.readRecords(newPhone);
    for (const phone of this.phones) {
      assert.deepEqual(await this.readRecords(phone), expectedRecords);
      await phone.launch();
      assert.deepEqual(await this.readRecords(phone), expectedRecords);
      assert.equal(phone.app.database.replica.outbox.pendingCount, 0);
      this.counts.noticeCount += phone.listNotices().length;
      this.counts.refusalCount += phone.listRefusals().length;
    }
    this.oracle.assertNothingLost(expectedRecords);
  }

  private async readRecords(phone: SimulatedPhone): Promise<(Fields & { id: string })[]> {
    await phone.app.database.loadAllHistory();
    const records = TRACKED_ENTITIES.flatMap((entity): readonly object[] =>
      phone.listRecords(this.profileId, entity),
    );
    // The JSON round trip removes differences between the prototypes of Jest's realms.
    // After a restore, a record's author is known only if that author's phone held it.
    return JSON.parse(
      JSON.stringify(records, (key, value) => (key === 'enteredBy' ? undefined : value)),
    );
  }

  private async runAction(user: SimulatedUser, step: Step): Promise<void> {
    const { backups } = this.environment;
    const { phone } = user;
    switch (step.action) {
      case 'save':
        return this.saveEdit(user, step);
      case 'sync':
        return phone.app.synchronizer.synchronize();
      case 'load_history':
        return phone.app.database.loadHistory({ profileId: this.profileId, entity: step.entity });
      case 'restart':
        return user.restartPhone();
      case 'skew_clock':
        phone.clockSkew = step.clockSkew;
        return;
      case 'deliver_delayed_request':
        return phone.network.deliverDelayedRequest();
      case 'back_up_server':
        return backups.createBackup();
      case 'restore_server':
        this.counts.restoreCount += 1;
        return backups.restoreBackup();
    }
  }

  private async saveEdit(user: SimulatedUser, step: Step): Promise<void> {
    // After a restore, a caregiver's profile is paused until the owner's phone has synced.
    if (!user.phone.app.database.replica.hasAccess(this.profileId)) return;
    const today = toLocalDate(this.environment.getTime());
    const recordEdit = user.createEdit(step.editAction, step, today, (this.editCount += 1));
    if (!recordEdit) return;
    const [created] = await user.phone.app.database.saveEdits(this.profileId, [recordEdit]);
    assert(created);
    user.undoEdit = recordEdit.isUndo ? undefined : created.undoEdit;
    this.oracle.addEdit(user.phone, created.edit);
    this.counts.saveCount += 1;
  }
}

/** Three caregivers' phones share a profile. It rejects unless they converge with nothing lost. */
export async function runSimulation(
  seed: number,
  environment: Environment,
): Promise<SimulationCounts> {
  const { server, getTime, backups } = environment;
  const owner = await signInAccount(server);
  const caregivers = [await signInAccount(server), await signInAccount(server)];
  let uuidCount = 0;
  const services = {
    getTime,
    createUuid: () => deriveUuid(`${seed}/${uuidCount++}`, deriveUuid.URL),
  };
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

  await backups.createBackup();
  const simulation = new Simulation(environment, phones, profileId);
  await simulation.syncAllPhones();
  for (const step of generateSteps(seed)) await simulation.runStep(step);
  await simulation.syncAllPhones();

  const newPhone = new SimulatedPhone(server, owner, services);
  await newPhone.launch();
  await newPhone.app.synchronizer.synchronize();
  await simulation.assertConverged(newPhone);
  return simulation.counts;
}

/** The clock advances on every tenth reading, so a seed is repeatable and stamps often tie. */
export function runMemorySimulation(seed: number): Promise<SimulationCounts> {
  let readingCount = 0;
  const getTime = (): number => Date.UTC(2027, 2, 10, 12) + Math.floor(readingCount++ / 10);
  const backend = new MemoryBackend(getTime);
  return runSimulation(seed, {
    server: connectToMemoryBackend(backend),
    getTime,
    backups: createMemoryBackups(backend),
  });
}
