import { router } from 'expo-router';
import Baby from 'lucide-react-native/icons/baby';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openBreastfeed } from '@/components/breastfeeds/breastfeedRoutes';
import { toSlotParams } from '@/components/foodSearch/foodRoutes';
import { Card, IconTile, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { isBreastfeedingAge } from '@/domain/nutrition/breastfeedForm';
import type { MealSlot } from '@/domain/nutrition/portions';
import { isPlanningSlot } from '@/domain/planning/plans';
import { useActiveProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';

interface EntryButtonProps extends ComponentProps<typeof IconTile> {
  label: string;
  onPress(): void;
}

function EntryButton({ label, onPress, ...tileProps }: EntryButtonProps): ReactElement {
  return (
    <Card onPress={onPress} style={{ flexGrow: 1 }} contentStyle={{ padding: SPACING.sm }}>
      <Row>
        <IconTile {...tileProps} size={32} />
        <Text variant="bodyStrong">{label}</Text>
      </Row>
    </Card>
  );
}

/** The entries that need no food from the library. */
export function QuickEntryButtons({ slot }: { slot: MealSlot }): ReactElement {
  const { t } = useTranslation('feeds');
  const { birthDate } = useActiveProfile();
  const today = useToday();
  return (
    <Row canWrap>
      <EntryButton
        icon={Zap}
        hue="purple"
        label={t('quickAdd.title')}
        onPress={() => router.navigate({ pathname: '/food/quick', params: toSlotParams(slot) })}
      />
      {isBreastfeedingAge(birthDate, slot.localDate) && !isPlanningSlot(slot, today) && (
        <EntryButton
          icon={Baby}
          hue="pink"
          label={t('breastfeed.title')}
          onPress={() => openBreastfeed({ date: slot.localDate })}
        />
      )}
    </Row>
  );
}
