import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { AddChip, Card, EmptyState, ListRow, SectionHeader, Sheet, Text } from '@/components/ui';
import { TARGET_NUTRIENTS } from '@/constants/nutrients';
import { SPACING } from '@/constants/theme';
import { findNextChange } from '@/domain/profiles/targetHistory';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { TargetNutrient } from '@/types/records';
import { useStandingTargets } from '@/hooks/useTargetSchedule';

import { ExchangeSection } from './ExchangeSection';
import { TargetCard } from './TargetCard';
import { TargetHistory } from './TargetHistory';
import { TargetSheet } from './TargetSheet';
import { useTargetFormat } from './useTargetFormat';

export function TargetsScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { getName } = useTargetFormat();
  const { displayName } = useActiveProfile();
  const today = useToday();
  const targets = useRecords('target');
  const [isChoosing, setIsChoosing] = useState(false);
  const [editedNutrient, setEditedNutrient] = useState<TargetNutrient | null>(null);

  const currentTargets = useStandingTargets();
  const unusedNutrients = TARGET_NUTRIENTS.filter((nutrient) =>
    currentTargets.every((target) => target.nutrient !== nutrient),
  );
  const addAction = { label: t('targets.add'), onPress: () => setIsChoosing(true) };

  return (
    <SubScreen
      title={t('targets.title')}
      profileName={displayName}
      contentStyle={{ gap: SPACING.sm, paddingTop: SPACING.sm }}
    >
      {currentTargets.length === 0 ? (
        <EmptyState
          icon="speedometer-outline"
          title={t('targets.empty.title')}
          message={t('targets.empty.message')}
          action={addAction}
        />
      ) : (
        <SectionHeader
          title={t('targets.current')}
          trailing={unusedNutrients.length > 0 && <AddChip {...addAction} />}
        />
      )}
      {currentTargets.map((target) => (
        <TargetCard
          key={target.nutrient}
          target={target}
          nextChange={findNextChange(targets, target.nutrient, today)}
          onPress={() => setEditedNutrient(target.nutrient)}
        />
      ))}
      <ExchangeSection targets={currentTargets} />
      {targets.length > 0 && <TargetHistory targets={targets} />}
      <Text variant="caption" color="muted" align="center" style={{ padding: SPACING.sm }}>
        {t('targets.note')}
      </Text>
      <Sheet
        isVisible={isChoosing}
        title={t('targets.choose')}
        onClose={() => setIsChoosing(false)}
      >
        <Card isFlush>
          {unusedNutrients.map((nutrient, index) => (
            <ListRow
              key={nutrient}
              title={getName(nutrient)}
              hasDivider={index > 0}
              hasChevron
              onPress={() => {
                setIsChoosing(false);
                setEditedNutrient(nutrient);
              }}
            />
          ))}
        </Card>
      </Sheet>
      {editedNutrient && (
        <TargetSheet nutrient={editedNutrient} onClose={() => setEditedNutrient(null)} />
      )}
    </SubScreen>
  );
}
