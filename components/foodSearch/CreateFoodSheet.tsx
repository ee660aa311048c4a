import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconCircle, ListRow, Sheet } from '@/components/ui';

import type { NewFoodKind } from './foodRoutes';

const KINDS = [
  { kind: 'custom', icon: 'pricetag-outline' },
  { kind: 'mix', icon: 'layers-outline' },
] as const;

interface CreateFoodSheetProps {
  onSelect(kind: NewFoodKind): void;
  onClose(): void;
}

export function CreateFoodSheet({ onSelect, onClose }: CreateFoodSheetProps): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Sheet title={t('create.open')} onClose={onClose}>
      <Card isFlush>
        {KINDS.map(({ kind, icon }, index) => (
          <ListRow
            key={kind}
            title={t(`create.${kind}`)}
            subtitle={t(`create.${kind}Hint`)}
            leading={<IconCircle icon={icon} />}
            hasChevron
            hasDivider={index > 0}
            onPress={() => onSelect(kind)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
