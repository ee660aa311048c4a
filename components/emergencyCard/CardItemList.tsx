import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListRow, SectionHeader, Text } from '@/components/ui';
import type { CardItem } from '@/domain/emergencyCard/cardText';

interface CardItemListProps {
  title: string;
  items: readonly CardItem[];
}

export function CardItemList({ title, items }: CardItemListProps): ReactElement {
  const { t } = useTranslation('wellbeing');
  return (
    <Card isFlush>
      <SectionHeader placement="list" title={title} />
      {items.map((item, index) => (
        <ListRow
          key={index}
          hasDivider
          title={item.title}
          subtitle={
            <Text variant="label" weight="medium">
              {item.detail}
            </Text>
          }
        />
      ))}
      {items.length === 0 && (
        <ListRow hasDivider title={t('card.none')} titleVariant="body" titleColor="muted" />
      )}
    </Card>
  );
}
