import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CourseIcon } from '@/components/medications/CourseIcon';
import { useMedicationFormat } from '@/components/medications/useMedicationFormat';
import { Column, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { SupplyItem } from '@/domain/supplies/supplyItems';
import type { SupplyData, SupplyStatus } from '@/domain/supplies/supplyStatus';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { roundDecimal } from '@/utils/rounding';

/** The bar is full at a month's stock. */
const FULL_DAY_COUNT = 30;

interface SupplyRowProps {
  item: SupplyItem;
  supply: SupplyData;
  status: SupplyStatus;
  onPress(): void;
}

export function SupplyRow({ item, supply, status, onPress }: SupplyRowProps): ReactElement {
  const { t } = useTranslation('supplies');
  const { formatDose } = useMedicationFormat();
  const hasLargeText = useHasLargeText();
  const stock = formatDose(roundDecimal(status.remainingPackageCount, 1), supply.packageName);
  const isReorderDue = status.kind === 'runsOut' && status.isReorderDue;

  function formatForecast(): string {
    if (status.kind === 'otherUnit') return t('status.recount');
    if (status.kind !== 'runsOut') return item.isFinite ? t('status.enough') : '';
    if (status.remainingPackageCount === 0) return t('status.runOut');
    return status.dayCount === 0
      ? t('status.lastDay')
      : t('status.daysLeft', { count: status.dayCount });
  }

  function formatDetails(): string {
    if (status.kind === 'otherUnit') return t('status.otherUnit');
    return isReorderDue ? t('status.reorder', { stock }) : stock;
  }

  const [forecast, details] = [formatForecast(), formatDetails()];
  return (
    <Touchable
      aria-label={[item.name, forecast, details].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="ms">
        {!hasLargeText && <CourseIcon entity={item.entity} />}
        <Column gap="xs" isFlexible>
          <Row justify="space-between" canWrap style={styles.heading}>
            <Text variant="bodyStrong" style={styles.name}>
              {item.name}
            </Text>
            <Text variant="label" weight="bold">
              {forecast}
            </Text>
          </Row>
          {status.kind === 'runsOut' && (
            <ProgressBar
              fraction={status.dayCount / Math.max(FULL_DAY_COUNT, 2 * supply.reorderDays)}
              tone={isReorderDue ? 'warning' : 'success'}
            />
          )}
          <Text
            variant={isReorderDue ? 'captionStrong' : 'caption'}
            color={isReorderDue ? 'warning' : 'muted'}
          >
            {details}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.ms, paddingHorizontal: SPACING.md },
  heading: { rowGap: 0 },
  name: { flexShrink: 1 },
});
