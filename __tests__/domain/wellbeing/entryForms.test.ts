import { createMoodSchema, createSymptomSchema } from '@/domain/wellbeing/entryForms';
import { getDefaultEntryTime } from '@/domain/wellbeing/entryTime';
import { toInstant, toWallClockDate, toWallClockInstant } from '@/utils/dates';

const NOW = toWallClockDate('2027-03-29', '10:30').getTime() + 20_000;
const CURRENT_TIME = { at: toInstant(NOW), localDate: '2027-03-29', localTime: '10:30' };

function parseMood(values, initialTime = CURRENT_TIME) {
  const schema = createMoodSchema(initialTime, () => NOW);
  return schema.safeParse({ ...initialTime, score: 3, note: '', ...values });
}

function parseSymptom(values) {
  const defaults = { ...CURRENT_TIME, symptoms: [], otherSymptom: '', severity: 3, note: '' };
  return createSymptomSchema(CURRENT_TIME, () => NOW).safeParse({ ...defaults, ...values });
}

describe('the default time', () => {
  test.each([undefined, '2027-03-29', '2027-03-30', '2027-02-31', 'yesterday'])(
    'is now when the date is %s',
    (date) => {
      expect(getDefaultEntryTime(NOW, date)).toEqual(CURRENT_TIME);
    },
  );

  test('is the current time of day on a past date', () => {
    expect(getDefaultEntryTime(NOW, '2027-03-27')).toEqual({
      at: toWallClockInstant('2027-03-27', '10:30'),
      localDate: '2027-03-27',
      localTime: '10:30',
    });
  });
});

test('an edited time sets the instant', () => {
  const { data } = parseMood({ localDate: '2027-03-27', localTime: '21:15' });
  expect(data.at).toBe(toWallClockInstant('2027-03-27', '21:15'));
});

test('an entry from a time zone ahead keeps its instant when only the note is edited', () => {
  const foreignTime = { ...CURRENT_TIME, localDate: '2027-03-30', localTime: '00:30' };
  const { data } = parseMood({ note: ' Tired ' }, foreignTime);
  expect(data).toEqual({ ...foreignTime, score: 3, note: 'Tired' });
});

test.each([
  [{ localTime: '10:31' }, 'localTime', 'wellbeing:errors.futureTime'],
  [{ localDate: '2027-03-30' }, 'localDate', 'errors:futureDate'],
  [{ note: 'a'.repeat(2001) }, 'note', 'errors:tooLong'],
])('a mood reports invalid input %# on its field', (values, fieldName, message) => {
  expect(parseMood(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});

test('a symptom entry needs a chip or typed text', () => {
  expect(parseSymptom({ otherSymptom: '  ' }).error.issues).toMatchObject([
    { path: ['symptoms'], message: 'wellbeing:errors.noSymptom' },
  ]);
});

test.each([{ symptoms: ['headache'] }, { otherSymptom: 'Earache' }])('%j is enough', (values) => {
  expect(parseSymptom(values).data).toMatchObject(values);
});
