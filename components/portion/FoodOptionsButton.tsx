import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { openFoodCopy, openFoodEditor } from '@/components/foodSearch/foodRoutes';
import { HeaderIconButton } from '@/components/navigation';
import { Card, Icon, ListRow, Sheet, SwitchRow, Text } from '@/components/ui';
import { canBeFree } from '@/domain/nutrition/freeFoods';
import type { MealSlot } from '@/domain/nutrition/portions';
import { useProfileAminoAcids } from '@/hooks/useProfileAminoAcids';
import { useRecord } from '@/hooks/useRecords';
import type { Food } from '@/types/food';
import { joinDetails } from '@/utils/text';

import type { SnapshotDraft } from './useSnapshotDraft';

interface FoodOptionsButtonProps {
  food: Food | undefined;
  /** A copy leads to a new entry, so an entry being edited does not offer it. */
  canCopy: boolean;
  draft: SnapshotDraft;
  slot: MealSlot;
}

export function FoodOptionsButton({
  food,
  canCopy,
  draft,
  slot,
}: FoodOptionsButtonProps): ReactElement {
  const { t } = useTranslation('food');
  const customFood = useRecord('custom_food', food?.id);
  const aminoAcids = useProfileAminoAcids();
  const [isOpen, setIsOpen] = useState(false);
  const { snapshot } = draft;
  const link = customFood
    ? ({ key: 'edit', icon: 'create-outline', open: () => openFoodEditor(customFood) } as const)
    : canCopy &&
      food &&
      ({ key: 'copy', icon: 'copy-outline', open: () => openFoodCopy(food.id, slot) } as const);

  return (
    <>
      <HeaderIconButton
        icon="ellipsis-horizontal"
        label={t('options.open')}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      <Sheet
        isVisible={isOpen}
        title={snapshot.name}
        subtitle={joinDetails([snapshot.description, food && t(`source.${food.source}`)])}
        onClose={() => setIsOpen(false)}
      >
        <Card>
          {canBeFree(snapshot, aminoAcids) || !snapshot.isCounted ? (
            <SwitchRow
              label={t('options.uncounted')}
              description={t('options.uncountedHint')}
              value={!snapshot.isCounted}
              onChange={(isUncounted) => draft.setIsCounted(!isUncounted)}
            />
          ) : (
            <Text color="muted">{t('options.alwaysCounted')}</Text>
          )}
        </Card>
        {link && (
          <Card isFlush>
            <ListRow
              title={t(`options.${link.key}`)}
              subtitle={t(`options.${link.key}Hint`)}
              leading={<Icon name={link.icon} color="accent" />}
              hasChevron
              isTransparent
              onPress={() => {
                setIsOpen(false);
                link.open();
              }}
            />
          </Card>
        )}
      </Sheet>
    </>
  );
}
