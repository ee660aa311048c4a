import { createCheckInFormValues, createCheckInSchema } from '@/domain/sickDays/checkInForm';
import { EMPTY_CHECK_IN, listCheckInSymptoms } from '@/domain/sickDays/checkIns';
import { checkReadings, convertReading } from '@/domain/sickDays/readings';
import { i18n } from '@/locales/i18n';

const TIME = { at: '2027-03-02T10:00:00.000Z', localDate: '2027-03-02', localTime: '10:00' };
const UNITS = { temperature: '°C', glucose: 'mg/dL' };

function parseForm(values, data = { ...TIME, ...EMPTY_CHECK_IN }) {
  const schema = createCheckInSchema(TIME, () => Date.parse(TIME.at), '.');
  return schema.safeParse({ ...createCheckInFormValues(data, UNITS, '.'), ...values });
}

test.each([
  ['38,4', '°C', 38.4],
  [' 38.4 °C', '°C', 38.4],
  ['38.4c', '°C', 38.4],
  ['101.2 F', '°F', 101.2],
])('the temperature "%s" in %s is %f', (text, unit, value) => {
  expect(parseForm({ temperature: { text, unit } }).data.temperature).toEqual({ value, unit });
});

test.each([
  [{ temperature: { text: '384', unit: '°C' } }, 'temperature.text'],
  [{ temperature: { text: '101', unit: '°C' } }, 'temperature.text'],
  [{ temperature: { text: '38.4', unit: '°F' } }, 'temperature.text'],
  [{ temperature: { text: '38.4 F', unit: '°C' } }, 'temperature.text'],
  [{ glucose: { text: '0', unit: 'mg/dL' } }, 'glucose.text'],
  [{ glucose: { text: '180', unit: 'mmol/L' } }, 'glucose.text'],
  [{ bloodKetones: '80' }, 'bloodKetones'],
  [{}, 'alertness'],
])('%j is refused at %s', (values, expectedPath) => {
  expect(parseForm(values).error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});

test('an untouched form gives back the saved check-in', () => {
  const data = {
    ...TIME,
    ...EMPTY_CHECK_IN,
    glucose: { value: 4.1, unit: 'mmol/L' },
    bloodKetones: 0,
    vomitCount: 0,
  };
  expect(parseForm({}, data).data).toEqual(data);
});

test.each([
  [{ glucose: { value: 4.5, unit: 'mg/dL' } }, [{ values: { likelyUnit: 'mmol/L' } }]],
  [{ glucose: { value: 72, unit: 'mmol/L' } }, [{ values: { likelyUnit: 'mg/dL' } }]],
  [{ temperature: { value: 43, unit: '°C' } }, [{ values: { value: 43 } }]],
  [{ bloodKetones: 15 }, [{ values: { value: 15 } }]],
  [{ temperature: { value: 40.5, unit: '°C' }, glucose: { value: 35, unit: 'mg/dL' } }, []],
])('the questions about %j are %j', (values, expectedAnomalies) => {
  const checks = checkReadings({ ...EMPTY_CHECK_IN, ...values }, i18n.getFixedT('en', 'sickDays'));
  expect(checks.filter(Boolean)).toMatchObject(expectedAnomalies);
});

test.each([
  [38.4, '°C', '°F', 101.1],
  [100.4, '°F', '°C', 38],
  [4, 'mmol/L', 'mg/dL', 72],
  [90, 'mg/dL', 'mmol/L', 5],
])('%f %s in %s is %f', (value, unit, nextUnit, expectedValue) => {
  expect(convertReading({ value, unit }, nextUnit)).toBe(expectedValue);
});

test.each([
  [{ temperature: { value: 37.9, unit: '°C' }, vomitCount: 0, alertness: 'alert' }, []],
  [{ temperature: { value: 100.4, unit: '°F' } }, ['fever']],
  [{ vomitCount: 2, alertness: 'hard_to_wake' }, ['unconsciousness', 'vomiting']],
])('the symptoms of %j are %j', (values, expectedSymptoms) => {
  expect(listCheckInSymptoms(values)).toEqual(expectedSymptoms);
});
