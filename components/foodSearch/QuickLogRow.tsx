import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountText } from '@/components/nutrition/AmountText';
import { FoodBadges } from '@/components/nutrition/FoodBadges';
import { FoodIcon } from '@/components/nutrition/FoodIcon';
import { Badge, IconButton, ListRow, Row, Text } from '@/components/ui';
import { getCountedTotal } from '@/domain/nutrition/contribution';
import { type DayStatus, needsAspartameWarning } from '@/domain/nutrition/dayStatus';
import { getPrimaryAmount } from '@/domain/nutrition/portionPreview';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { Portion } from '@/types/records';

interface QuickLogRowProps {
  title: string;
  subtitle: string;
  portions: readonly Portion[];
  day: DayStatus;
  /** Without it the row only shows the amount. */
  logButton?: { label: string; onPress(): unknown };
  onPress?(): void;
  hasDivider?: boolean;
}

/** A food or a saved meal, with what it adds to the day and a button that logs it. */
export function QuickLogRow({
  title,
  subtitle,
  portions,
  day,
  logButton,
  onPress,
  hasDivider = true,
}: QuickLogRowProps): ReactElement {
  const { t } = useTranslation('nutrition');
  const targets = day.statuses.map(({ target }) => target);
  const onlyPortion = portions.length === 1 ? portions[0] : undefined;
  const [iconPortion] = portions;
  const hasIconSpace = ![useHasLargeText(), useIsNarrowWindow()].includes(true);
  const amount = onlyPortion
    ? getPrimaryAmount(onlyPortion, day)
    : getCountedTotal(portions, day.primaryNutrient, day.primaryStatus?.target);

  return (
    <ListRow
      leading={
        iconPortion &&
        hasIconSpace && <FoodIcon foodId={iconPortion.foodId} food={iconPortion.snapshot} />
      }
      title={title}
      subtitle={
        <Row gap="xs" canWrap>
          <Text variant="caption" color="muted" style={styles.subtitle}>
            {subtitle}
          </Text>
          {onlyPortion && <FoodBadges snapshot={onlyPortion.snapshot} isEstimated={false} />}
          {portions.some(({ snapshot }) => needsAspartameWarning(snapshot, targets)) && (
            <Badge tone="danger" label={t('labels.aspartame')} />
          )}
        </Row>
      }
      trailing={<AmountText nutrient={day.primaryNutrient} amount={amount} />}
      action={logButton && <IconButton variant="tinted" icon="add" {...logButton} />}
      hasDivider={hasDivider}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ subtitle: { flexShrink: 1 } });
