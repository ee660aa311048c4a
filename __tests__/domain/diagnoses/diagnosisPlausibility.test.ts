import { checkDiagnosis } from '@/domain/diagnoses/diagnosisPlausibility';

const ASTHMA = { code: 'J45.909', label: 'Asthma', diagnosedOn: null };
const ECZEMA = { code: 'L20.9', label: 'Eczema', diagnosedOn: '2019-05-04' };

test.each([
  [ECZEMA, undefined, []],
  [{ ...ECZEMA, code: ASTHMA.code }, undefined, ['plausibility:duplicate']],
  [{ ...ECZEMA, label: 'asthma' }, ECZEMA, ['plausibility:duplicate']],
  [{ ...ASTHMA, diagnosedOn: '2024-01-01' }, ASTHMA, []],
  [{ ...ECZEMA, diagnosedOn: '2019-05-03' }, undefined, ['plausibility:beforeBirth']],
])('beside asthma, %j edited from %j asks %j', (diagnosis, base, expected) => {
  const checks = checkDiagnosis(diagnosis, {
    birthDate: '2019-05-04',
    otherDiagnoses: [ASTHMA],
    base,
  });
  expect(checks.flatMap((check) => check?.messageKey ?? [])).toEqual(expected);
});
