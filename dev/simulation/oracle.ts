import assert from 'node:assert/strict';

import { parseValues } from '@/storage/conflictNotices';
import type { Edit, Fields } from '@/types/sync';

import type { SimulatedPhone } from './simulatedPhone';
import { listTrackedValues } from './trackedValues';

function listMissingValues(id: string, source: Fields | null, target: Fields | null): string[] {
  const targetValues = listTrackedValues(id, target);
  return listTrackedValues(id, source).filter((value) => !targetValues.includes(value));
}

/** Knows only what each user saw and saved, and nothing of how edits merge. */
export class Oracle {
  private readonly savedEdits: { phone: SimulatedPhone; edit: Edit }[] = [];

  addEdit(phone: SimulatedPhone, edit: Edit): void {
    this.savedEdits.push({ phone, edit });
  }

  /**
   * A value that a user set is in `records`, unless someone who saw it replaced or deleted it, or
   * its user's phone shows it in a notice or a refusal. A replaced value returns only by Undo.
   */
  assertNothingLost(records: readonly (Fields & { id: string })[]): void {
    const finalValues = new Set(records.flatMap((record) => listTrackedValues(record.id, record)));
    for (const { id, value, rangeHigh } of records) {
      assert.equal(rangeHigh, value, `The value and the range of ${id} are from different edits.`);
    }
    const acceptedEdits = this.savedEdits.filter(({ phone, edit }) =>
      phone.listRefusals().every(({ id }) => id !== edit.editId),
    );
    const undoneIds = new Set(acceptedEdits.flatMap(({ edit }) => (edit.isUndo ? edit.id : [])));
    const replacedValues = new Set<string>();
    for (const { edit } of acceptedEdits) {
      for (const value of listMissingValues(edit.id, edit.base, edit.data)) {
        replacedValues.add(value);
        assert(!finalValues.has(value) || undoneIds.has(edit.id), `${value} has returned.`);
      }
    }

    for (const { phone, edit } of acceptedEdits.filter(({ edit }) => !edit.isUndo)) {
      const reportedValues = phone
        .listNotices()
        .flatMap(({ address, conflict }) =>
          listTrackedValues(address.id, parseValues(conflict.lostValues)),
        );
      for (const value of listMissingValues(edit.id, edit.data, edit.base)) {
        const isKept = finalValues.has(value) || replacedValues.has(value);
        assert(isKept || reportedValues.includes(value), `${value} was lost.`);
      }
    }
  }
}
