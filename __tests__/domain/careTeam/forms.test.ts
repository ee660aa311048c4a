import { inviteFormSchema, joinFormSchema } from '@/domain/careTeam/forms';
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

test('the invite form trims its fields', () => {
  expect(inviteFormSchema.parse({ email: ' dad@example.com ', displayName: ' Mom ' })).toEqual({
    email: 'dad@example.com',
    displayName: 'Mom',
  });
});
