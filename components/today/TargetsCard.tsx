import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RemainingBadge } from '@/components/nutrition/RemainingBadge';
import { Card, Column, Divider, EmptyState, Row, SectionHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { TargetStatus } from '@/domain/nutrition/targetStatus';
import type { LoggedDay } from '@/hooks/useDayStatus';
import type { LocalDate } from '@/types/dates';
import type { TargetNutrient } from '@/types/records';

import { ContributorsSheet } from './ContributorsSheet';
import { LargeRing } from './LargeRing';
import { SmallRing } from './SmallRing';

const MAX_RING_SIZE = 160;
const MIN_RING_SIZE = 116;
/** The screen's gutters, the card's padding and the gap beside the large ring. */
const HORIZONTAL_SPACE = 5 * SPACING.md;
const SMALL_RING_WIDTH = 124;
const MAX_SIDE_RING_COUNT = 3;

interface TargetsCardProps {
  day: LoggedDay;
  date: LocalDate;
}

export function TargetsCard({ day, date }: TargetsCardProps): ReactElement {
  const { t } = useTranslation(['today', 'nutrition']);
  const { width, fontScale } = useWindowDimensions();
  const [openNutrient, setOpenNutrient] = useState<TargetNutrient | null>(null);
  const [mainStatus, ...otherStatuses] = day.statuses;

  if (!mainStatus) {
    return (
      <Card>
        <EmptyState
          icon="speedometer-outline"
          title={t('noTargets.title')}
          message={t('noTargets.message')}
          action={{ label: t('editTargets'), onPress: () => router.navigate('/targets') }}
        />
      </Card>
    );
  }

  const availableSize = width - HORIZONTAL_SPACE - SMALL_RING_WIDTH * fontScale;
  const hasColumns = availableSize >= MIN_RING_SIZE;
  const sideStatuses = otherStatuses.slice(0, hasColumns ? MAX_SIDE_RING_COUNT : 0);
  const lowerStatuses = otherStatuses.slice(sideStatuses.length);
  const ringSize = hasColumns ? Math.min(MAX_RING_SIZE, availableSize) : MAX_RING_SIZE;
  const openStatus = day.statuses.find(({ target }) => target.nutrient === openNutrient);

  function renderSmallRing(status: TargetStatus, ringWidth?: '50%' | '100%'): ReactElement {
    const { nutrient } = status.target;
    return (
      <SmallRing
        key={nutrient}
        status={status}
        style={{ width: ringWidth }}
        onPress={() => setOpenNutrient(nutrient)}
      />
    );
  }

  return (
    <Card>
      <SectionHeader
        placement="card"
        title={t(`nutrition:nutrients.${mainStatus.target.nutrient}`)}
        trailing={<RemainingBadge status={mainStatus} />}
      />
      <Row gap="md" justify="center">
        <LargeRing
          status={mainStatus}
          size={ringSize}
          onPress={() => setOpenNutrient(mainStatus.target.nutrient)}
        />
        {sideStatuses.length > 0 && (
          <Column isFlexible>{sideStatuses.map((status) => renderSmallRing(status))}</Column>
        )}
      </Row>
      {lowerStatuses.length > 0 && (
        <>
          <Divider />
          <View style={styles.grid}>
            {lowerStatuses.map((status) => renderSmallRing(status, hasColumns ? '50%' : '100%'))}
          </View>
        </>
      )}
      {openStatus && (
        <ContributorsSheet
          status={openStatus}
          logs={day.logs}
          date={date}
          onClose={() => setOpenNutrient(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
