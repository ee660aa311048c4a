/** Food logs of known size and content, for the tests and benchmarks of storage and sync. */
import type { LocalDate } from '@/types/dates';
import type { EntityData, RecordEdit } from '@/types/records';

/** The food has 100 mg of phenylalanine per 100 g, so `grams` is also the entry's milligrams. */
export function createSampleLog(localDate: LocalDate, grams: number): EntityData['food_log'] {
  return {
    foodId: '11367',
    grams,
    serving: { label: '1 cup, diced', grams, quantity: 1 },
    meal: 'lunch',
    loggedAt: `${localDate}T12:00:00.000Z`,
    localDate,
    eatenAt: null,
    localTime: null,
    feedOccurrence: null,
    plannedEntryId: null,
    snapshot: {
      name: 'Potatoes',
      description: 'boiled, cooked without skin, flesh, without salt',
      per100g: {
        kcal: 86,
        protein: 1.71,
        ile: 70,
        leu: 103,
        lys: 104,
        met: 27,
        phe: 100,
        val: 96,
        thr: 62,
        trp: 27,
        tyr: 64,
      },
      provenance: {
        protein: 'reported',
        ile: 'reported',
        leu: 'reported',
        lys: 'reported',
        thr: 'reported',
        trp: 'reported',
        tyr: 'reported',
        met: 'reported',
        phe: 'reported',
        val: 'reported',
      },
      formulaProtein: 0,
      isFormula: false,
      containsAspartame: false,
      density: null,
      isWeightNominal: false,
      isCounted: true,
    },
  };
}

export function createLogEdit(localDate: LocalDate, grams: number, id?: string): RecordEdit {
  return { entity: 'food_log', data: createSampleLog(localDate, grams), id };
}
