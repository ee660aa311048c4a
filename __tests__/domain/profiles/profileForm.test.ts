import { createPersonSchema } from '@/domain/profiles/profileForm';
import { codeFormSchema, emailFormSchema } from '@/domain/profiles/signInForm';

const PERSON = { relationship: 'self', displayName: 'Sam', birthDate: '1990-05-01' };

function listMessages(schema, values) {
  return schema.safeParse(values).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  ['an adult', {}, []],
  ['a user on their 13th birthday', { birthDate: '2013-06-15' }, []],
  ['a user a day short of 13', { birthDate: '2013-06-16' }, ['account:setup.guardianRequired']],
  ['a dependent born today', { relationship: 'dependent', birthDate: '2026-06-15' }, []],
  [
    'a future birth date',
    { relationship: 'dependent', birthDate: '2026-06-16' },
    ['errors:futureDate'],
  ],
  ['a birth date before 1900', { birthDate: '1899-12-31' }, ['account:setup.birthDateTooEarly']],
  ['a missing birth date', { birthDate: null }, ['account:setup.birthDateRequired']],
  ['a missing relationship', { relationship: null }, ['errors:chooseOne']],
  ['a name of spaces', { displayName: '  ' }, ['account:setup.nameRequired']],
  ['a name of 201 characters', { displayName: 'a'.repeat(201) }, ['errors:tooLong']],
])('the person form validates %s', (_description, overrides, expected) => {
  expect(listMessages(createPersonSchema('2026-06-15'), { ...PERSON, ...overrides })).toEqual(
    expected,
  );
});

test.each([' mom@example.com ', 'zoë+pku@example.co.uk'])(
  'the email "%s" is accepted and trimmed',
  (email) => {
    expect(emailFormSchema.parse({ email })).toEqual({ email: email.trim() });
  },
);

test.each(['', 'mom', 'mom@', 'mom @example.com'])('the email "%s" is refused', (email) => {
  expect(emailFormSchema.safeParse({ email }).success).toBe(false);
});

test.each(['01234567', ' 0123 4567 ', '0123-4567'])(
  'the code "%s" keeps only its digits',
  (code) => {
    expect(codeFormSchema.parse({ code })).toEqual({ code: '01234567' });
  },
);

test.each(['', '1234567', '123456789', '1234567a'])('the code "%s" is refused', (code) => {
  expect(codeFormSchema.safeParse({ code }).success).toBe(false);
});
