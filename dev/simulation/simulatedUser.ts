import type { LocalDate } from '@/types/dates';
import type { RecordEdit } from '@/types/records';
import type { Fields } from '@/types/sync';
import { addDays } from '@/utils/dates';

import { createTargetEdit } from '../seed/sampleRecords';
import type { EditAction, Step } from './scenario';
import type { SimulatedPhone } from './simulatedPhone';
import { createChanges, createData } from './trackedValues';

/** Above the server's limit for a portion. */
const REFUSED_GRAMS = 9000;

interface OpenRecord {
  entity: Step['entity'];
  base: Fields & { id: string };
}

/** Turns a step into the edit that a screen would save, from what this user's phone shows. */
export class SimulatedUser {
  undoEdit: RecordEdit | undefined;
  private openForm: OpenRecord | undefined;

  constructor(
    readonly phone: SimulatedPhone,
    private readonly profileId: string,
  ) {}

  createEdit(
    action: EditAction,
    step: Step,
    today: LocalDate,
    editNumber: number,
  ): RecordEdit | undefined {
    const date = addDays(today, -step.dayOffset);
    const selectRecord = (entity: Step['entity']): OpenRecord | undefined => {
      const records = this.phone.listRecords(this.profileId, entity);
      const record = records[step.recordIndex % records.length];
      return record && { entity, base: { ...record } };
    };
    const editRecord = (record?: OpenRecord, fields?: Fields): RecordEdit | undefined => {
      if (!record) return undefined;
      const { entity, base } = record;
      const changes = createChanges(entity, base, editNumber, date);
      const data = { ...base, ...(fields ?? changes[step.groupIndex % changes.length]) };
      return { entity, id: base.id, base, data } as unknown as RecordEdit;
    };
    const { entity } = step;
    const record = selectRecord(entity);
    const effectiveFrom = addDays('2026-01-01', step.dayOffset % 3);

    switch (action) {
      case 'create':
        return { entity, data: createData(entity, editNumber, date) } as unknown as RecordEdit;
      case 'edit':
        return editRecord(record);
      case 'edit_invalid':
        return editRecord(selectRecord('food_log'), { grams: REFUSED_GRAMS + editNumber });
      case 'open_form':
        this.openForm = record;
        return undefined;
      case 'save_form':
        return editRecord(this.openForm);
      case 'delete':
        return record && ({ ...record, id: record.base.id, data: null } as unknown as RecordEdit);
      case 'undo':
        return this.undoEdit;
      case 'set_target':
        return createTargetEdit('phe', editNumber, { effectiveFrom });
      case 'end_target':
        return createTargetEdit('phe', editNumber, { effectiveFrom, dailyLimit: null });
    }
  }

  /** A restart closes the form and the toast. */
  async restartPhone(): Promise<void> {
    this.openForm = undefined;
    this.undoEdit = undefined;
    await this.phone.launch();
  }
}
