import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getStatusStyle } from '@/components/nutrition/bandStyles';
import { Badge, Row } from '@/components/ui';
import { isUndetermined, type TargetStatus } from '@/domain/nutrition/targetStatus';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useNutrientFormat } from '@/hooks/useNutrientFormat';

/** "180 mg Phe left". */
export function HeaderStatus({ status }: { status: TargetStatus }): ReactElement {
  const { t } = useTranslation(['search', 'nutrition']);
  const { formatDifference, formatRemaining } = useNutrientFormat();
  const isCramped = [useIsNarrowWindow(), useHasLargeText()].every(Boolean);
  const { tone, icon } = getStatusStyle(status);
  const { band, target } = status;
  const nutrient = t(`nutrition:nutrientsShort.${target.nutrient}`);
  const isAmountLeft = !isUndetermined(status) && (band === 'within' || band === 'near');
  const label = isAmountLeft
    ? t('status.left', { amount: formatDifference(status), nutrient })
    : t('status.other', { remaining: formatRemaining(status), nutrient });
  return (
    <Row style={isCramped && styles.twoLines}>
      <Badge tone={tone} icon={band === 'within' ? undefined : icon} label={label} />
    </Row>
  );
}

const styles = StyleSheet.create({ twoLines: { maxWidth: 92 } });
