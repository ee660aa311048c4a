import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, NumberField, SectionHeader, Text } from '@/components/ui';
import { AMINO_ACIDS } from '@/constants/nutrients';
import { listOutdatedAminoAcids } from '@/domain/customFoods/labelChecks';
import { canEstimate, resolveAminoAcid } from '@/domain/customFoods/labelComposition';
import { getNutrientSyntax } from '@/domain/customFoods/labelInput';
import { useFormat } from '@/hooks/useFormat';
import type { AminoAcid } from '@/types/records';

import { FieldGrid } from './FieldGrid';
import type { LabelForm } from './useLabelForm';

interface AminoAcidFieldProps {
  labelForm: LabelForm;
  aminoAcid: AminoAcid;
}

/** Always in milligrams, as labels are, even for a profile that counts in exchanges. */
function AminoAcidField({ labelForm, aminoAcid }: AminoAcidFieldProps): ReactElement {
  const { t } = useTranslation(['customFoods', 'nutrition']);
  const { formatNumber } = useFormat();
  const { form, input, entry, hasProtein, source, restrictedAminoAcids } = labelForm;
  const unit = t('nutrition:units.mg');

  function describeBlankValue(): { hint?: string; placeholder?: string } {
    if (input[aminoAcid].trim() !== '') return {};
    if (entry.isFormula && restrictedAminoAcids.includes(aminoAcid)) {
      return { hint: t('aminoAcids.required') };
    }
    if (!canEstimate(entry, aminoAcid)) return { hint: t('aminoAcids.staysUnknown') };
    const { value, provenance } = resolveAminoAcid(entry, aminoAcid, source);
    if (!hasProtein || value === null) return {};
    const text = formatNumber(value, value < 10 ? 1 : 0);
    if (provenance === 'reported') return { placeholder: text };
    return {
      placeholder: `≈${text}`,
      hint: t('aminoAcids.estimated', { amount: `≈${text}\u00a0${unit}` }),
    };
  }

  return (
    <NumberField
      control={form.control}
      name={aminoAcid}
      label={t(`nutrition:nutrients.${aminoAcid}`)}
      unit={unit}
      syntax={getNutrientSyntax(aminoAcid)}
      {...describeBlankValue()}
    />
  );
}

export function AminoAcidsCard({ labelForm }: { labelForm: LabelForm }): ReactElement {
  const { t } = useTranslation('customFoods');
  const { form, input, entry, initialEntry, hasProtein, restrictedAminoAcids } = labelForm;
  const outdatedAminoAcids = hasProtein ? listOutdatedAminoAcids(entry, initialEntry) : [];
  const otherAminoAcids = AMINO_ACIDS.filter((key) => !restrictedAminoAcids.includes(key));
  const { errors } = form.formState;
  const needsAttention = otherAminoAcids.some(
    (key) => errors[key] !== undefined || outdatedAminoAcids.includes(key),
  );
  // It never collapses again, so a field does not vanish while it is being corrected.
  const [isExpanded, setIsExpanded] = useState(false);
  if (needsAttention && !isExpanded) setIsExpanded(true);
  const shownAminoAcids = [...restrictedAminoAcids, ...(isExpanded ? otherAminoAcids : [])];

  function clearOutdatedValues(): void {
    for (const aminoAcid of outdatedAminoAcids) form.setValue(aminoAcid, '', { shouldDirty: true });
  }

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t('aminoAcids.title')}
        trailing={t(`label.${input.basis}`)}
      />
      {outdatedAminoAcids.length > 0 ? (
        <Banner
          tone="warning"
          message={t('aminoAcids.outdated')}
          action={{ label: t('aminoAcids.estimateInstead'), onPress: clearOutdatedValues }}
        />
      ) : (
        <Text variant="caption" color="muted">
          {t(entry.isFormula ? 'aminoAcids.formulaHint' : 'aminoAcids.hint')}
        </Text>
      )}
      <FieldGrid>
        {shownAminoAcids.map((aminoAcid) => (
          <AminoAcidField key={aminoAcid} labelForm={labelForm} aminoAcid={aminoAcid} />
        ))}
      </FieldGrid>
      {shownAminoAcids.length < AMINO_ACIDS.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('aminoAcids.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
