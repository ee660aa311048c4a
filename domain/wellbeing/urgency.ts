import type { TFunction } from 'i18next';

import { ALWAYS_URGENT_SYMPTOMS, DISORDER_SYMPTOMS, type Symptom } from '@/constants/symptoms';
import { type CheckInValues, listCheckInSymptoms } from '@/domain/sickDays/checkIns';
import type { Disorder, SymptomEntry } from '@/types/records';

import { hasFeverReading } from './feverReadings';
import { createPhraseMatcher, createSentenceParser, type PhraseMatcher } from './phrases';
import { MAX_RATING } from './ratings';

/** No phrase list is complete, so a typed symptom is urgent from this severity whatever it says. */
const MIN_URGENT_TYPED_SEVERITY = MAX_RATING - 1;

/** A symptom entry, a check-in, or a mood with its note. */
export type Observation = Partial<
  Pick<SymptomEntry, 'symptoms' | 'otherSymptom' | 'severity'> & CheckInValues
>;

/** Returns the names of what is urgent in `observation`, or none. */
export type UrgencyCheck = (observation: Observation, disorder: Disorder) => string[];

/** These are urgent at any severity: a crisis can start with a mild symptom. */
export function listWarningSigns(disorder: Disorder): Symptom[] {
  return [...new Set([...ALWAYS_URGENT_SYMPTOMS, ...DISORDER_SYMPTOMS[disorder].urgent])];
}

/** The one decision of what is urgent, for the prompt, the banners and the report. */
export function createUrgencyCheck(
  t: TFunction<'wellbeing'>,
  formatSymptom: (code: string) => string,
): UrgencyCheck {
  const language = t('language', { ns: 'urgency', returnObjects: true });
  const parseSentences = createSentenceParser(language);

  function createMatchers(key: 'phrases' | 'ambiguousWords'): Map<string, PhraseMatcher> {
    const entries = Object.entries(t(key, { ns: 'urgency', returnObjects: true }));
    return new Map(entries.map(([code, text]) => [code, createPhraseMatcher(text, language)]));
  }
  const phraseMatchers = createMatchers('phrases');
  // "Hot" is a fever when typed as a symptom, but not in a note about a hot dog.
  const ambiguousMatchers = createMatchers('ambiguousWords');

  function listMentions(
    text: string,
    signs: readonly Symptom[],
    matchers: Map<string, PhraseMatcher>,
  ): Symptom[] {
    if (text === '') return [];
    const sentences = parseSentences(text);
    return signs.filter(
      (sign) =>
        sentences.some((words) => matchers.get(sign)?.(words)) ||
        (sign === 'fever' && hasFeverReading(text)),
    );
  }

  return (observation, disorder) => {
    const { otherSymptom = '', severity = 0, note = '' } = observation;
    const symptoms = observation.symptoms ?? listCheckInSymptoms(observation);
    const signs = listWarningSigns(disorder);
    const chosenCodes = symptoms.filter(
      (code) => severity >= MAX_RATING || signs.some((sign) => sign === code),
    );
    const typedSigns = [phraseMatchers, ambiguousMatchers].flatMap((matchers) =>
      listMentions(otherSymptom, signs, matchers),
    );
    const isTypedUrgent = severity >= MIN_URGENT_TYPED_SEVERITY || typedSigns.length > 0;
    const notedSigns = listMentions(note, signs, phraseMatchers).filter(
      (sign) => !chosenCodes.includes(sign) && !typedSigns.includes(sign),
    );
    return [
      ...chosenCodes.map(formatSymptom),
      ...(isTypedUrgent && otherSymptom !== '' ? [otherSymptom] : []),
      ...notedSigns.map((sign) => t('inNote', { ns: 'urgency', symptom: formatSymptom(sign) })),
    ];
  };
}
