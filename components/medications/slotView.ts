import type { Slot, SlotRecord } from '@/domain/medications/types';

import type { CourseEntity } from './courseView';

/** A recorded dose or feed, with its texts. */
export interface RecordView {
  record: SlotRecord;
  entity: CourseEntity;
  name: string;
  /** "400 mg", "90 of 110 mL". */
  amount: string;
  /** Marks a possible double dose or feed. */
  isFlagged: boolean;
  /** Opens its correction. Absent when the user may not change it. */
  open?(): void;
}

/** A scheduled dose or feed, as the rows and sheets that they share need it. */
export interface SlotView {
  /** Unique among a profile's doses and feeds. */
  key: string;
  /** The ID of its medication or formula plan. */
  courseId: string;
  entity: CourseEntity;
  slot: Slot;
  name: string;
  /** What would be recorded now. */
  amount: string;
  /** What was prescribed at the slot's time. */
  scheduledAmount: string;
  /** The taken records, oldest first, or else the skip. */
  records: RecordView[];
  /** True when any of `records` is. */
  isFlagged: boolean;
  canRecord: boolean;
  /** Records the whole amount, or asks first where that is ambiguous. */
  take(): unknown;
  open(): void;
}
