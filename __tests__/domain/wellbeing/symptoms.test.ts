import { createInstance } from 'i18next';

import { DISORDERS } from '@/constants/disorders';
import { SYMPTOMS } from '@/constants/symptoms';
import { groupSymptoms, listUrgentSymptoms } from '@/domain/wellbeing/symptoms';
import { createWellbeingFormatter } from '@/domain/wellbeing/wellbeingFormatter';
import wellbeing from '@/locales/en/wellbeing.json';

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
  expect(listUrgentSymptoms(codes, disorder)).toEqual(codes);
  expect(groupSymptoms(disorder).disorder).toEqual(expect.arrayContaining(codes));
});

test.each(DISORDERS)('a seizure is urgent in %s, and eczema is not', (disorder) => {
  expect(listUrgentSymptoms(['eczema', 'seizure'], disorder)).toEqual(['seizure']);
});

test('vomiting is not urgent in PKU', () => {
  expect(listUrgentSymptoms(['vomiting'], 'PKU')).toEqual([]);
});

async function createFormatter() {
  const options = { lng: 'en', defaultNS: 'wellbeing', resources: { en: { wellbeing } } };
  return createWellbeingFormatter(await createInstance().init(options));
}

test('an entry is named by its known codes, unknown codes and typed symptom', async () => {
  const { formatSymptoms } = await createFormatter();
  const entry = { symptoms: ['lethargy', 'hiccups'], otherSymptom: 'Earache' };
  expect(formatSymptoms(entry)).toBe('Unusually sleepy, hiccups, Earache');
});

test.each([
  ['vomiting twice', 'MSUD', ['vomiting twice']],
  ['vomiting twice', 'PKU', []],
  ['Short SEIZURE', 'PKU', ['Short SEIZURE']],
  ['Earache', 'MSUD', []],
])('the urgent names of typed "%s" in %s are %j', async (otherSymptom, disorder, expectedNames) => {
  const { listUrgentNames } = await createFormatter();
  expect(listUrgentNames({ symptoms: [], otherSymptom }, disorder)).toEqual(expectedNames);
});

test.each(DISORDERS)('in %s, typing the name of any urgent chip prompts', async (disorder) => {
  const { listUrgentNames, formatSymptom } = await createFormatter();
  const names = listUrgentSymptoms(SYMPTOMS, disorder).map(formatSymptom);
  expect(
    names.flatMap((otherSymptom) => listUrgentNames({ symptoms: [], otherSymptom }, disorder)),
  ).toEqual(names);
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
  ['threw up', 'PKU', false],
  ['temper tantrum', 'MSUD', false],
  ['woke up early', 'UCD', false],
  ['drinking more fluids', 'MSUD', false],
])('typed "%s" in %s is urgent: %s', async (otherSymptom, disorder, isUrgent) => {
  const { listUrgentNames } = await createFormatter();
  expect(listUrgentNames({ symptoms: [], otherSymptom }, disorder).length > 0).toBe(isUrgent);
});
