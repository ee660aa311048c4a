import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { UnreadableRecordsBanner } from '@/components/syncStatus/IncompleteDataBanners';
import { AddChip, EmptyState, SectionHeader, Text } from '@/components/ui';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import { listTargetOverviews } from '@/domain/profiles/targetHistory';
import { usePermissions } from '@/hooks/usePermissions';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useStandingTargets, useTargetSchedule } from '@/hooks/useTargetSchedule';
import { useToday } from '@/hooks/useToday';

import { DietSettingsSection } from './DietSettingsSection';
import { ExchangeSection } from './ExchangeSection';
import { NutrientSheet } from './NutrientSheet';
import { TargetCard } from './TargetCard';
import { TargetHistory } from './TargetHistory';
import { type TargetSelection, TargetSheet } from './TargetSheet';

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'targets']);
  const { displayName } = useActiveProfile();
  const today = useToday();
  const canEdit = usePermissions().canWrite('target');
  const currentTargets = useStandingTargets();
  const overviews = listTargetOverviews(useTargetSchedule(), today);
  const [selection, setSelection] = useState<TargetSelection | 'nutrient' | null>(null);

  const unusedNutrients = TARGET_NUTRIENTS.filter((nutrient) =>
    currentTargets.every((target) => target.nutrient !== nutrient),
  );
  const addAction = canEdit && { label: t('targets.add'), onPress: () => setSelection('nutrient') };
  const closeSheet = (): void => setSelection(null);

  return (
    <SubScreen
      title={t('targets.title')}
      profileName={displayName}
      contentStyle={{ gap: SPACING.sm, paddingTop: SPACING.sm }}
    >
      <UnreadableRecordsBanner />
      {overviews.length === 0 ? (
        <EmptyState
          icon="speedometer-outline"
          title={t('targets.empty.title')}
          message={t('targets.empty.message')}
          action={addAction || undefined}
        />
      ) : (
        <SectionHeader
          title={t('targets:prescription')}
          trailing={addAction && unusedNutrients.length > 0 && <AddChip {...addAction} />}
        />
      )}
      {overviews.map(({ target, laterChanges }) => {
        const { nutrient } = target;
        const isCorrection = target.effectiveFrom > today;
        return (
          <TargetCard
            key={nutrient}
            target={target}
            laterChanges={laterChanges}
            onPress={canEdit ? () => setSelection({ nutrient, target, isCorrection }) : undefined}
          />
        );
      })}
      <ExchangeSection targets={currentTargets} />
      <DietSettingsSection />
      <TargetHistory
        onCorrect={
          canEdit
            ? (target) => setSelection({ nutrient: target.nutrient, target, isCorrection: true })
            : undefined
        }
      />
      <Text variant="caption" color="muted" align="center" style={{ padding: SPACING.sm }}>
        {t('targets.note')}
      </Text>
      {selection === 'nutrient' ? (
        <NutrientSheet
          nutrients={unusedNutrients}
          onSelect={(nutrient) => setSelection({ nutrient })}
          onClose={closeSheet}
        />
      ) : (
        selection && <TargetSheet {...selection} onClose={closeSheet} />
      )}
    </SubScreen>
  );
}
