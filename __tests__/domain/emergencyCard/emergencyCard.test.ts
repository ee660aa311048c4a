import { getAge } from '@/domain/emergencyCard/age';
import { getDialUrl } from '@/domain/emergencyCard/phoneNumber';
import { planSchema } from '@/domain/emergencyCard/planForm';

test.each([
  ['112', 'tel:112'],
  ['(202) 555-0142', 'tel:2025550142'],
  ['202.555.0142', 'tel:2025550142'],
  ['030 / 23125 042', 'tel:03023125042'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['+1 202 555 0177 Ext. 12', 'tel:+12025550177,12'],
  ['202 555 0177 x12', 'tel:2025550177,12'],
  ['202 555 0177, 12', 'tel:2025550177,12'],
  ['\u202d+1 (202) 555\u20110142\u202c', 'tel:+12025550142'],
  ['', null],
  ['12', null],
  ['ask reception', null],
  ['202 555 0142 or 202 555 0177', null],
  ['202 555 0142 / 202 555 0177', null],
  ['202 555 0142, 202 555 0177', null],
  ['202-555-0142/0143', null],
  ['202-555-0142/43', null],
  ['555-0142 / 555-0143', null],
  ['202 555 0142 0143', null],
  ['202-555-0142-43', null],
  ['+1 202 555 0142 0143', null],
  ['020 7188 7188 (1234)', null],
  ['020 7188 7188 (12)', null],
  ['020 7188 7188 1234', null],
  ['999/112', null],
  ['+49 6221 / 564002', 'tel:+496221564002'],
  ['011 44 20 7946 0958', 'tel:011442079460958'],
  ['1 (800) 555-0142', 'tel:18005550142'],
  ['*21*2025550142#', null],
])('the dial URL of "%s" is %s', (phone, expectedUrl) => {
  expect(getDialUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['2027-01-12', 'days', 0],
  ['2026-12-12', 'days', 30],
  ['2026-12-11', 'months', 1],
  ['2025-01-12', 'months', 23],
  ['2025-01-11', 'years', 2],
  ['1990-06-01', 'years', 36],
])('the age of someone born on %s is in %s on 2027-01-11', (birthDate, unit, count) => {
  expect(getAge(birthDate, '2027-01-11')).toEqual({ unit, count });
});

test('the plan drops blank contacts and keeps a number as typed', () => {
  const contact = { label: '', phone: '(202) 555-0142' };
  const contacts = [{ label: ' ', phone: '' }, contact];
  expect(planSchema.parse({ contacts, instructions: '', allergies: '' }).contacts).toEqual([
    contact,
  ]);
});

test('a named contact needs a phone number', () => {
  const { error } = planSchema.safeParse({
    contacts: [{ label: 'Clinic', phone: '' }],
    instructions: '',
    allergies: '',
  });
  expect(error.issues).toMatchObject([{ path: ['contacts', 0, 'phone'] }]);
});
