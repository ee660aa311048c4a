import type { LocalDate } from '@/types/dates';
import type { FoodLog, RecordEdit } from '@/types/records';
import { addDays } from '@/utils/dates';

import { createSampleLog } from '../backend/sampleData';
import { createTargetEdit } from '../seed/sampleRecords';
import type { EditAction, Step } from './scenario';
import type { SimulatedPhone } from './simulatedPhone';

/** Above the server's limit for a portion. */
const REFUSED_GRAMS = 9000;

/** Values that no other edit of the run has, one object for each field group. */
function createValues(editNumber: number, localDate: LocalDate): Partial<FoodLog>[] {
  const localTime = new Date(editNumber * 60_000).toISOString().slice(11, 16);
  return [{ grams: editNumber }, { foodId: `food-${editNumber}` }, { localDate, localTime }];
}

/** Turns a step into the edit that a screen would save, from what this user's phone shows. */
export class SimulatedUser {
  undoEdit: RecordEdit | undefined;
  private openForm: FoodLog | undefined;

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
    const values = createValues(editNumber, date);
    const logs = this.phone.listRecords(this.profileId, 'food_log');
    const log = logs[step.recordIndex % logs.length];
    const editLog = (
      base: FoodLog | undefined,
      fields = values[step.groupIndex],
    ): RecordEdit | undefined =>
      base && { entity: 'food_log', id: base.id, base, data: { ...base, ...fields } };

    switch (action) {
      case 'create':
        return { entity: 'food_log', data: Object.assign(createSampleLog(date, 1), ...values) };
      case 'edit':
        return editLog(log);
      case 'edit_invalid':
        return editLog(log, { grams: REFUSED_GRAMS + editNumber });
      case 'open_form':
        this.openForm = log;
        return undefined;
      case 'save_form':
        return editLog(this.openForm);
      case 'delete':
        return log && { entity: 'food_log', id: log.id, base: log, data: null };
      case 'undo':
        return this.undoEdit;
      case 'set_target':
        return createTargetEdit('phe', editNumber, {
          effectiveFrom: addDays('2026-01-01', step.dayOffset % 3),
        });
    }
  }

  /** A restart closes the form and the toast. */
  async restartPhone(): Promise<void> {
    this.openForm = undefined;
    this.undoEdit = undefined;
    await this.phone.launch();
  }
}
