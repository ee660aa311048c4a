import assert from 'node:assert/strict';

import { parseValues } from '@/storage/conflictNotices';
import type { Edit, Fields } from '@/types/sync';

import type { SimulatedPhone } from './simulatedPhone';

/** Every value that the simulation gives one of these fields is unique. */
const TRACKED_FIELDS = ['grams', 'foodId', 'localTime', 'dailyLimit'];

function listChangedFields({ base, data }: Edit): string[] {
  return TRACKED_FIELDS.filter((field) => base?.[field] !== data?.[field]);
}

function getValueKey(recordId: string, field: string, values: Fields | null | undefined): string {
  return `${field} = ${String(values?.[field])} of ${recordId}`;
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
    const finalValues = new Set(
      records.flatMap((record) => TRACKED_FIELDS.map((f) => getValueKey(record.id, f, record))),
    );
    const acceptedEdits = this.savedEdits.filter(({ phone, edit }) =>
      phone.listRefusals().every(({ id }) => id !== edit.editId),
    );
    const undoneIds = new Set(acceptedEdits.flatMap(({ edit }) => (edit.isUndo ? edit.id : [])));
    const replacedValues = new Set<string>();
    for (const { edit } of acceptedEdits) {
      for (const field of edit.base ? listChangedFields(edit) : []) {
        const key = getValueKey(edit.id, field, edit.base);
        replacedValues.add(key);
        assert(!finalValues.has(key) || undoneIds.has(edit.id), `${key} has returned.`);
      }
    }

    for (const { phone, edit } of acceptedEdits) {
      for (const field of edit.data && !edit.isUndo ? listChangedFields(edit) : []) {
        const key = getValueKey(edit.id, field, edit.data);
        const isTold = phone
          .listNotices()
          .some(
            ({ address, conflict }) =>
              getValueKey(address.id, field, parseValues(conflict.lostValues)) === key,
          );
        assert(finalValues.has(key) || replacedValues.has(key) || isTold, `${key} was lost.`);
      }
    }
  }
}
