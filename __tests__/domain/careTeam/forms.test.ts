import { createInviteFormSchema, joinFormSchema } from '@/domain/careTeam/forms';
import { formatInviteCode } from '@/domain/careTeam/inviteCode';

const parseJoinForm = (code, displayName = 'Dad') =>
  joinFormSchema.safeParse({ code, displayName });

test.each(['K7MPQ2XW', 'k7mpq2xw', ' k7mp q2xw\n', 'K7MP-Q2XW', 'k7mp – q2xw', 'K7MP\u00a0Q2XW'])(
  'the typed code %j is normalized',
  (code) => expect(parseJoinForm(code).data.code).toBe('K7MPQ2XW'),
);

test.each(['', 'K7MPQ2X', 'K7MPQ2XWA', 'K7MPQ2X!', '--------'])(
  'the typed code %j is invalid',
  (code) => expect(parseJoinForm(code).error.issues[0].message).toBe('careTeam:join.codeInvalid'),
);

test('a code is formatted in two groups', () => {
  expect(formatInviteCode('K7MPQ2XW')).toBe('K7MP-Q2XW');
});

test.each([
  ['  ', 'careTeam:name.required'],
  ['a'.repeat(201), 'errors:tooLong'],
])('invalid display name %# has a message', (displayName, expectedMessage) => {
  expect(parseJoinForm('K7MPQ2XW', displayName).error.issues[0].message).toBe(expectedMessage);
});

function parseInviteForm(values) {
  const defaults = { email: 'dad@example.com', displayName: 'Mom', lastDate: null };
  return createInviteFormSchema('2027-03-10').safeParse({ ...defaults, role: 'sitter', ...values });
}

test('the invite form trims its fields', () => {
  expect(parseInviteForm({ email: ' dad@example.com ', displayName: ' Mom ' }).data).toEqual({
    displayName: 'Mom',
    request: { email: 'dad@example.com', role: 'sitter', accessEndsAt: null },
  });
});

test('a sitter’s access lasts through the last day', () => {
  const { accessEndsAt } = parseInviteForm({ lastDate: '2027-03-10' }).data.request;
  expect(new Date(accessEndsAt)).toEqual(new Date('2027-03-11T00:00'));
});

test('a last day in the past has a message', () => {
  const { issues } = parseInviteForm({ lastDate: '2027-03-09' }).error;
  expect(issues[0].message).toBe('careTeam:invite.lastDatePast');
});

test('a last day is dropped when the role changes to caregiver', () => {
  const { request } = parseInviteForm({ role: 'caregiver', lastDate: '2027-03-12' }).data;
  expect(request.accessEndsAt).toBeNull();
});
