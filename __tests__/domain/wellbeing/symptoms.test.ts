import { DISORDERS } from '@/constants/disorders';
import { SYMPTOMS } from '@/constants/symptoms';
import { groupSymptoms } from '@/domain/wellbeing/symptoms';
import { listWarningSigns } from '@/domain/wellbeing/urgency';
import { createWellbeingFormatter } from '@/domain/wellbeing/wellbeingFormatter';
import wellbeing from '@/locales/en/wellbeing.json';
import { i18n } from '@/locales/i18n';

const formatter = createWellbeingFormatter(i18n.getFixedT('en', 'wellbeing'));
const { formatSymptom, formatSymptoms } = formatter;

function listUrgentNames(entry, disorder) {
  return formatter.listUrgentNames({ severity: 1, note: '', ...entry }, disorder);
}

test.each(DISORDERS)('%s offers every symptom exactly once', (disorder) => {
  const offeredSymptoms = Object.values(groupSymptoms(disorder)).flat();
  expect(offeredSymptoms.sort()).toEqual([...SYMPTOMS].sort());
});

test('every symptom has a name', () => {
  expect(Object.keys(wellbeing.symptoms)).toEqual(SYMPTOMS);
});

test.each([
  ['PKU', ['anaphylaxis']],
  ['HCU', ['severe_abdominal_pain', 'chest_pain', 'swollen_leg', 'severe_headache']],
  ['MSUD', ['vomiting', 'lethargy', 'unsteadiness', 'confusion', 'fever', 'cold_or_flu']],
  ['TYR', ['jaundice', 'bleeding', 'severe_pain_with_weakness']],
  ['OA', ['vomiting', 'lethargy', 'fast_breathing', 'fever', 'abnormal_movements']],
  ['UCD', ['vomiting', 'lethargy', 'confusion', 'slurred_speech', 'unsteadiness', 'seizure']],
])('the warning signs of %s are urgent and in its first group', (disorder, codes) => {
  expect(listUrgentNames({ symptoms: codes }, disorder)).toEqual(codes.map(formatSymptom));
  expect(groupSymptoms(disorder).disorder).toEqual(expect.arrayContaining(codes));
});

test.each(DISORDERS)('a seizure is urgent in %s, and eczema is not', (disorder) => {
  expect(listUrgentNames({ symptoms: ['eczema', 'seizure'] }, disorder)).toEqual(['Seizure']);
});

test('vomiting is not urgent in PKU', () => {
  expect(listUrgentNames({ symptoms: ['vomiting'] }, 'PKU')).toEqual([]);
});

test('an entry is named by its known codes, unknown codes and typed symptom', () => {
  const entry = { symptoms: ['lethargy', 'hiccups'], otherSymptom: 'Earache' };
  expect(formatSymptoms(entry)).toBe('Unusually sleepy, hiccups, Earache');
});

test.each([
  ['vomiting twice', 'MSUD', ['vomiting twice']],
  ['vomiting twice', 'PKU', []],
  ['Short SEIZURE', 'PKU', ['Short SEIZURE']],
  ['Earache', 'MSUD', []],
])('the urgent names of typed "%s" in %s are %j', (otherSymptom, disorder, expectedNames) => {
  expect(listUrgentNames({ otherSymptom }, disorder)).toEqual(expectedNames);
});

test.each(DISORDERS)('in %s, typing the name of any urgent chip prompts', (disorder) => {
  const names = listWarningSigns(disorder).map(formatSymptom);
  expect(names.flatMap((otherSymptom) => listUrgentNames({ otherSymptom }, disorder))).toEqual(
    names,
  );
});

test.each([
  ['threw up', 'MSUD', true],
  ['Threw it all up again', 'OA', true],
  ['keeps throwing up', 'UCD', true],
  ['being sick', 'MSUD', true],
  ['can’t keep anything down', 'UCD', true],
  ["won't wake", 'UCD', true],
  ['wont wake up', 'PKU', true],
  ['very floppy', 'OA', true],
  ['high temp', 'MSUD', true],
  ['diarrhoea', 'MSUD', true],
  ['had a fit', 'PKU', true],
  ['pain in her chest', 'HCU', true],
  ['left calf is swollen', 'HCU', true],
  ['eyes look yellowish', 'TYR', true],
  ['lost consciousness', 'PKU', true],
  ['breathing problems', 'PKU', true],
  ['turning blue', 'PKU', true],
  ['refusing feeds', 'PKU', true],
  ['not taking her bottle', 'PKU', true],
  ['sezure', 'PKU', true],
  ['seisures', 'PKU', true],
  ['unconcious', 'PKU', true],
  ['convultions', 'PKU', true],
  ['no breathing', 'PKU', true],
  ['sezuire', 'PKU', true],
  ['went floppy', 'PKU', true],
  ['jerking and stiff', 'PKU', true],
  ['vommiting', 'MSUD', true],
  ['feaver', 'OA', true],
  ['fewer spots', 'OA', false],
  ['threw up', 'PKU', false],
  ['temper tantrum', 'MSUD', false],
  ['woke up early', 'UCD', false],
  ['drinking more fluids', 'MSUD', false],
])('typed "%s" in %s is urgent: %s', (otherSymptom, disorder, isUrgent) => {
  expect(listUrgentNames({ otherSymptom }, disorder).length > 0).toBe(isUrgent);
});

test.each([
  [{ otherSymptom: 'Earache', severity: 3 }, []],
  [{ otherSymptom: 'Earache', severity: 4 }, ['Earache']],
  [{ symptoms: ['headache'], severity: 4 }, []],
  [{ symptoms: ['headache'], severity: 5 }, ['Headache']],
])('by severity, the urgent names of %j are %j', (entry, expectedNames) => {
  expect(listUrgentNames(entry, 'PKU')).toEqual(expectedNames);
});

test.each([
  ['Had a seizure at school', ['Seizure (in the note)']],
  ['no fever, vomited twice', ['Vomiting (in the note)']],
  ['Fever? No, sezure', ['Seizure (in the note)', 'Fever (in the note)']],
  ['No fever or vomiting.', []],
  ['Did not eat her peas', []],
  ['Ate a hot dog and a cold drink', []],
  ['Not tired. Breathing is normal.', []],
])('the urgent names of the note "%s" in MSUD are %j', (note, expectedNames) => {
  expect(listUrgentNames({ symptoms: ['eczema'], note }, 'MSUD')).toEqual(expectedNames);
});

test.each([
  'Foaming at the mouth',
  'whole body shaking',
  'cant breth',
  'was chocking on lunch',
  'Out of breath',
  'looks grey',
  'about to pass out',
  'non-responsive',
  'could not be roused',
  'rejects the bottle',
  'has not eaten since yesterday',
  'hasn’t stopped vomiting',
  'never had a seizure before today',
  'has not had a seizure like this',
  'not vomiting, not breathing',
  'no fever but had a seizure',
  'the feed came back up',
  'temp 39.5',
  'Temperature was 38,2 at noon',
  '102.1F this morning',
])('the note "%s" is urgent in MSUD', (note) => {
  expect(listUrgentNames({ note }, 'MSUD')).toHaveLength(1);
});

test.each([
  'Did not have a seizure',
  'No more vomiting',
  'hasn’t vomited today',
  'no signs of fever',
  'has not been sick',
  'not drowsy or confused',
  'temp 37.2',
  'Temperature 98.6F',
  'It was 25 C outside, and she drank 100 mL',
])('the note "%s" is not urgent in MSUD', (note) => {
  expect(listUrgentNames({ note }, 'MSUD')).toEqual([]);
});

test('a note that repeats a chosen symptom does not list it twice', () => {
  expect(listUrgentNames({ symptoms: ['seizure'], note: 'A short seizure' }, 'PKU')).toEqual([
    'Seizure',
  ]);
});
