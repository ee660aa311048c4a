import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetFormat } from '@/components/targets/useTargetFormat';
import { Card, Column, Divider, Figure, IconButton, Row, Text } from '@/components/ui';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import type { StageSnapshot } from '@/domain/sickDays/periods';

import { FeedSummary } from './FeedSummary';

interface StageCardProps {
  stage: StageSnapshot;
  /** Marks the stage as the running one. */
  status?: string;
  onEdit?(): void;
  /** The card's action, above the details so that it is in reach however long they are. */
  children?: ReactNode;
}

export function StageCard({ stage, status, onEdit, children }: StageCardProps): ReactElement {
  const { t } = useTranslation('sickDays');
  const { getName, getUnit, formatValue } = useTargetFormat();
  const { name, targets, feeds, instructions } = stage;

  return (
    <Card tone={status ? 'sick' : undefined} aria-label={name}>
      <Row>
        <Column gap="none" isFlexible>
          <Text
            role="heading"
            variant="title"
            color={status ? 'sick' : 'text'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {name}
          </Text>
          {status !== undefined && <Text variant="caption">{status}</Text>}
        </Column>
        {onEdit && (
          <IconButton icon="create-outline" label={t('stage.edit', { name })} onPress={onEdit} />
        )}
      </Row>
      {children}
      {targets.map(({ nutrient, dailyLimit, kind }) => (
        <Row key={nutrient} accessible justify="space-between" canWrap>
          <Text>{t(`stage.targetKinds.${kind}`, { nutrient: getName(nutrient) })}</Text>
          <Figure value={formatValue(dailyLimit)} unit={getUnit(nutrient)} />
        </Row>
      ))}
      {feeds.length > 0 && <Divider />}
      {feeds.map((feed) => (
        <FeedSummary key={feed.id} feed={feed} />
      ))}
      {instructions !== '' && (
        <>
          <Divider />
          <Text selectable weight="semibold">
            {instructions}
          </Text>
        </>
      )}
    </Card>
  );
}
