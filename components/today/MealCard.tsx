import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddChip, Card, Icon, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import { getCountedTotal } from '@/domain/nutrition/contribution';
import type { MealSlot } from '@/domain/nutrition/portions';
import type { LoggedDay } from '@/hooks/useDayStatus';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

import { EntryRow } from './EntryRow';
import { MealOptions } from './MealOptions';
import { useOpenFoodSearch } from './useOpenFoodSearch';

interface MealCardProps {
  slot: MealSlot;
  day: LoggedDay;
}

export function MealCard({ slot, day }: MealCardProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition', 'common']);
  const styles = useStyles();
  const { formatAmount } = useNutrientFormat();
  const openFoodSearch = useOpenFoodSearch(slot.localDate);
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowWindow();
  const [toggledEntryCount, setToggledEntryCount] = useState<number | null>(null);

  const logs = day.logs.filter((log) => log.meal === slot.meal);
  const hasEntries = logs.length > 0;
  // A toggle lasts until the entry count changes, so a collapsed meal opens to show a new entry.
  const isToggled = toggledEntryCount === logs.length;
  if (!isToggled && toggledEntryCount !== null) setToggledEntryCount(null);
  const isExpanded = hasEntries !== isToggled;
  const mealName = t(`nutrition:meals.${slot.meal}`);
  const total = getCountedTotal(logs, day.primaryNutrient, day.primaryStatus?.target);

  return (
    <Card isFlush aria-label={mealName}>
      <Row gap="none" justify="flex-end" canWrap={hasLargeText} style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setToggledEntryCount(isToggled ? null : logs.length)}
          style={[styles.toggle, hasLargeText ? styles.fullWidth : styles.flexible]}
        >
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} />
          <Row gap="none" align="baseline" canWrap isFlexible>
            <Text variant="heading" style={[styles.name, isNarrow && styles.fullWidth]}>
              {mealName}
            </Text>
            {hasEntries && (
              <Text variant="caption" weight="semibold" color="muted">
                {formatAmount(day.primaryNutrient, total)}
              </Text>
            )}
          </Row>
        </Touchable>
        <MealOptions slot={slot} logs={logs} />
        <AddChip
          label={t('common:add')}
          aria-label={t('meal.add', { meal: mealName })}
          onPress={() => openFoodSearch(slot.meal)}
        />
      </Row>
      {isExpanded &&
        logs.map((log) => (
          <EntryRow
            key={log.id}
            log={log}
            primaryNutrient={day.primaryNutrient}
            targets={day.targets}
          />
        ))}
      {isExpanded && !hasEntries && (
        <Row justify="center" style={styles.empty}>
          <Icon name="restaurant-outline" size={18} />
          <Text variant="caption" color="muted">
            {t('meal.empty')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingVertical: SPACING.xs, paddingRight: SPACING.ms },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.ms,
  },
  name: { paddingRight: SPACING.sm },
  empty: {
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
