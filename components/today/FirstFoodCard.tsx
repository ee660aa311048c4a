import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, IconCircle, Row, Text } from '@/components/ui';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { LocalDate } from '@/types/dates';

import { useOpenFoodSearch } from './useOpenFoodSearch';

interface FirstFoodCardProps {
  date: LocalDate;
  isToday: boolean;
}

export function FirstFoodCard({ date, isToday }: FirstFoodCardProps): ReactElement {
  const { t } = useTranslation('today');
  const openFoodSearch = useOpenFoodSearch(date);
  const isNarrow = useIsNarrowWindow();
  const variant = isToday ? 'today' : 'pastDay';
  return (
    <Card tone="accent" onPress={() => openFoodSearch()}>
      <Row gap="ms">
        <IconCircle icon="restaurant-outline" size={isNarrow ? 40 : 52} isOnTint />
        <Column gap="none" isFlexible>
          <Text variant={isNarrow ? 'bodyStrong' : 'heading'}>{t(`empty.${variant}.title`)}</Text>
          <Text variant="caption" color="muted">
            {t(`empty.${variant}.message`)}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="accent" />
      </Row>
    </Card>
  );
}
