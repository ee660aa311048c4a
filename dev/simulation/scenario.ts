import fc from 'fast-check';

import { MILLISECONDS_PER_DAY } from '@/utils/dates';

const PHONE_COUNT = 3;
const STEP_COUNT = 100;

const editArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constant('create') },
  { weight: 7, arbitrary: fc.constant('edit') },
  { weight: 1, arbitrary: fc.constant('edit_invalid') },
  { weight: 2, arbitrary: fc.constant('open_form') },
  { weight: 2, arbitrary: fc.constant('save_form') },
  { weight: 2, arbitrary: fc.constant('delete') },
  { weight: 1, arbitrary: fc.constant('undo') },
  { weight: 2, arbitrary: fc.constant('set_target') },
  { weight: 1, arbitrary: fc.constant('end_target') },
);

const actionArbitrary = fc.oneof(
  { weight: 16, arbitrary: fc.constant('save') },
  { weight: 10, arbitrary: fc.constant('sync') },
  { weight: 1, arbitrary: fc.constant('load_history') },
  { weight: 1, arbitrary: fc.constant('restart') },
  { weight: 1, arbitrary: fc.constant('skew_clock') },
  { weight: 1, arbitrary: fc.constant('deliver_delayed_request') },
  { weight: 1, arbitrary: fc.constantFrom('back_up_server', 'restore_server') },
);

const faultArbitrary = fc.constantFrom(
  'none',
  'drop_request',
  'drop_response',
  'repeat_request',
  'delay_request',
  'server_error',
  'edit_during_request',
);

const stepArbitrary = fc.record({
  action: actionArbitrary,
  editAction: editArbitrary,
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  entity: fc.constantFrom('food_log', 'food_log', 'lab_result', 'emergency_plan'),
  /** Selects the record to edit or delete. */
  recordIndex: fc.nat(1000),
  /** Spans several partitions, on both sides of the launch window. */
  dayOffset: fc.nat(30),
  /** Selects the one field group or list item that an edit changes. */
  groupIndex: fc.nat(3),
  clockSkew: fc.integer({ min: -2 * MILLISECONDS_PER_DAY, max: 2 * MILLISECONDS_PER_DAY }),
  /** One for each of the step's requests, in order. */
  faults: fc.array(faultArbitrary, { maxLength: 3 }),
  /** The phone crashes after this many storage writes of the step. */
  crashAfter: fc.oneof(
    { weight: 2, arbitrary: fc.constant(Infinity) },
    { weight: 1, arbitrary: fc.nat(6) },
  ),
});

export type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type EditAction = Step['editAction'];
export type Fault = Step['faults'][number];

export function generateSteps(seed: number): Step[] {
  return fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
}
