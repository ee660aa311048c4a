import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, Row, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { usePermissions } from '@/hooks/usePermissions';
import type { TargetNutrient } from '@/types/records';

import { ContributorsSheet } from './ContributorsSheet';
import { LeadNotes } from './LeadNotes';
import { LeadRing } from './LeadRing';
import { SmallRing } from './SmallRing';
import { LastFeedNote } from './timeline/LastFeedNote';
import type { ShownDay } from './useShownDay';

/** More small rings than this form two columns. */
const MAX_ROW_RING_COUNT = 3;

interface TargetsCardProps {
  day: ShownDay;
  showsLastFeed: boolean;
}

export function TargetsCard({ day, showsLastFeed }: TargetsCardProps): ReactElement {
  const { t } = useTranslation('today');
  const canEditTargets = usePermissions().canWrite('target');
  const [openNutrient, setOpenNutrient] = useState<TargetNutrient | null>(null);
  const { leadStatus, statuses } = day;

  if (!leadStatus) {
    const action = { label: t('editTargets'), onPress: () => router.navigate('/targets') };
    return (
      <Card>
        <EmptyState
          icon="speedometer-outline"
          title={t('noTargets.title')}
          message={t('noTargets.message')}
          action={canEditTargets ? action : undefined}
        />
      </Card>
    );
  }

  const portions = [...day.logs, ...day.plannedPortions];
  const otherStatuses = statuses.filter((status) => status !== leadStatus);
  const openStatus = statuses.find(({ target }) => target.nutrient === openNutrient);

  return (
    <Card contentStyle={styles.card}>
      <LeadRing
        status={leadStatus}
        eatenAndPlanned={portions}
        onPress={() => setOpenNutrient(leadStatus.target.nutrient)}
      >
        <LeadNotes day={day} status={leadStatus} />
        {showsLastFeed && <LastFeedNote />}
      </LeadRing>
      {otherStatuses.length > 0 && (
        <Row gap="none" align="flex-start" canWrap>
          {otherStatuses.map((status) => (
            <SmallRing
              key={status.target.nutrient}
              status={status}
              day={day}
              minWidth={otherStatuses.length > MAX_ROW_RING_COUNT ? '50%' : '30%'}
              onPress={() => setOpenNutrient(status.target.nutrient)}
            />
          ))}
        </Row>
      )}
      {statuses.some(({ consumed }) => consumed.isEstimated) && (
        <Text variant="caption" color="muted">
          {t('rings.estimated')}
        </Text>
      )}
      {openStatus && (
        <ContributorsSheet
          status={openStatus}
          logs={day.logs}
          date={day.date}
          onClose={() => setOpenNutrient(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.ms, gap: SPACING.xs },
});
