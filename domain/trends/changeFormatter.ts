import type { TFunction } from 'i18next';

import type { MedicationFormatter } from '@/domain/medications/medicationFormatter';
import type { NutrientFormatter } from '@/domain/nutrition/nutrientFormatter';

import type { PrescriptionChange } from './prescriptionChanges';

interface ChangeText {
  t: TFunction<['trends', 'nutrition']>;
  nutrients: NutrientFormatter;
  medications: Pick<MedicationFormatter, 'formatDose'>;
}

/** "Phenylalanine limit 280 mg" or "Sapropterin stopped". It states the change, and no effect. */
export function formatChange(change: PrescriptionChange, text: ChangeText): string {
  const { t, nutrients, medications } = text;
  if (change.kind === 'target') {
    const { nutrient, kind, dailyLimit, dailyMinimum, includesFormula } = change.target;
    const name = t(`nutrition:nutrients.${nutrient}`);
    if (dailyLimit === null) return t('changes.targetEnded', { name });
    return [
      t(`changes.${kind}`, { name, amount: nutrients.formatAmount(nutrient, dailyLimit) }),
      dailyMinimum !== null &&
        t('changes.minimum', { amount: nutrients.formatAmount(nutrient, dailyMinimum) }),
      nutrient === 'protein' && includesFormula && t('changes.includesFormula'),
    ]
      .filter(Boolean)
      .join(', ');
  }
  const [name, amount] =
    change.kind === 'medication'
      ? [change.name, medications.formatDose(change.terms.dose, change.terms.unit)]
      : [change.terms.portion.snapshot.name, nutrients.formatPortion(change.terms.portion)];
  return t(`changes.${change.event}`, { name, amount });
}
