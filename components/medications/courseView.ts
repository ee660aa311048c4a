import type { RevisionKind } from '@/domain/medications/revisionEdits';
import type { Resolved } from '@/domain/medications/types';
import type { EntityData, RecordEdit, RecordMetadata } from '@/types/records';

export type CourseEntity = 'prescription' | 'formula_plan';
export type CourseRevision<E extends CourseEntity> = EntityData[E] & RecordMetadata;

/** A medication or a formula plan, as the cards and controls that they share need it. */
export interface CourseView<E extends CourseEntity> {
  entity: E;
  kind: RevisionKind<EntityData[E]>;
  name: string;
  prescriptions: readonly Resolved<CourseRevision<E>>[];
  /** "400 mg" or "110 mL". */
  formatAmount(revision: EntityData[E]): string;
  /** `change` is a planned revision's ID, or NEW_CHANGE. Without it the current terms open. */
  openForm(change?: string): void;
  createDeletionEdits(): RecordEdit[];
}
