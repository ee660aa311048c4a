import { addDays } from '@/utils/dates';

import { START_OF_DAY } from './occurrences';
import { hasStarted } from './prescriptions';
import { type AmountPicker, listDifferentTerms } from './revisions';
import type { Occurrence, Resolved, Revision, Term } from './types';

/** How long after taking effect a conflict is shown. */
const CONFLICT_DAY_COUNT = 14;

/** Two revisions, the later of which was made without seeing the earlier. */
export interface RevisionConflict<R extends Revision> {
  /** `isActive` means that a stop holds against a change made without seeing it. */
  term: Term;
  /** Its value applies. */
  winner: Resolved<R>;
  loser: Resolved<R>;
}

/** Planned changes for different days follow each other, whoever saw which. */
function areSimultaneous(earlier: Revision, later: Revision): boolean {
  return (
    earlier.effectiveFrom === later.effectiveFrom ||
    (earlier.effectiveTime !== START_OF_DAY && later.effectiveTime !== START_OF_DAY)
  );
}

function listConflictsOf<R extends Revision>(
  prescriptions: readonly Resolved<R>[],
  previous: Resolved<R>,
  later: Resolved<R>,
  pickAmount: AmountPicker<R>,
): RevisionConflict<R>[] {
  function findUnseenSource(term: Term): Resolved<R> | undefined {
    const id = previous.sourceIds[term];
    if (later.stored === null || (later.basisIds?.includes(id) ?? true)) return undefined;
    return prescriptions.find((item) => item.id === id);
  }

  const stop =
    later.isActive || later.terms.includes('isActive') ? null : findUnseenSource('isActive');
  if (stop && !stop.isActive) return [{ term: 'isActive', winner: stop, loser: later }];
  return listDifferentTerms<R>(previous, later, pickAmount).flatMap((term) => {
    const loser = term !== 'isActive' && later.terms.includes(term) && findUnseenSource(term);
    return loser && areSimultaneous(loser, later) ? [{ term, winner: later, loser }] : [];
  });
}

/** The recent conflicts that no later change has settled. Every phone derives the same list. */
export function listRevisionConflicts<R extends Revision>(
  prescriptions: readonly Resolved<R>[],
  pickAmount: AmountPicker<R>,
  now: Occurrence,
): RevisionConflict<R>[] {
  const firstDate = addDays(now.date, -CONFLICT_DAY_COUNT);
  return prescriptions.flatMap((later, index) => {
    const previous = prescriptions[index - 1];
    if (!previous || later.effectiveFrom < firstDate) return [];
    const successors = prescriptions
      .slice(index + 1)
      .filter((item) => hasStarted(item, now) || item.effectiveFrom === later.effectiveFrom);
    return listConflictsOf(prescriptions, previous, later, pickAmount).filter(
      ({ term }) => !successors.some((item) => item.terms.includes(term)),
    );
  });
}
