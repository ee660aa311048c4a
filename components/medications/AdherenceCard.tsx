import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  Figure,
  LoadingState,
  ProgressBar,
  Row,
  SectionHeader,
  SegmentedControl,
  Stat,
  Text,
} from '@/components/ui';
import { type Adherence, calculateAdherence, summarizeDays } from '@/domain/medications/adherence';
import type { Course } from '@/domain/medications/types';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates';

import type { CourseEntity } from './courseView';
import { WeekStrip } from './WeekStrip';

export const MAX_ADHERENCE_DAY_COUNT = 90;

const DAY_COUNTS = [7, 30, MAX_ADHERENCE_DAY_COUNT];
const RECORD_ENTITIES = {
  prescription: ['med_dose'],
  formula_plan: ['food_log', 'skipped_feed'],
} as const;

function AdherenceFigures({
  entity,
  adherence,
}: {
  entity: CourseEntity;
  adherence: Adherence;
}): ReactElement {
  const { t } = useTranslation('medications');
  const { percent, expectedCount, takenCount, skippedCount, missedCount, extraCount } = adherence;
  if (percent === null) {
    return extraCount > 0 ? (
      <Figure
        variant="display"
        value={String(extraCount)}
        unit={t('adherence.dosesTaken', { count: extraCount })}
      />
    ) : (
      <Text color="muted">{t(`adherence.${entity}.none`)}</Text>
    );
  }
  return (
    <>
      <Figure
        variant="display"
        value={t('adherence.percent', { percent })}
        unit={t('adherence.summary', { expectedCount })}
      />
      <ProgressBar fraction={takenCount / expectedCount} tone="success" />
      <Row align="flex-start">
        <Stat value={String(takenCount)} label={t('adherence.taken')} />
        <Stat value={String(skippedCount)} label={t('adherence.skipped')} />
        <Stat value={String(missedCount)} label={t('adherence.missed')} />
        {extraCount > 0 && <Stat value={String(extraCount)} label={t('adherence.extra')} />}
      </Row>
    </>
  );
}

export function AdherenceCard({
  entity,
  course,
  now,
}: {
  entity: CourseEntity;
  course: Course;
  now: number;
}): ReactElement {
  const { t } = useTranslation('medications');
  const [dayCount, setDayCount] = useState(30);
  const today = useToday();
  const from = addDays(today, 1 - dayCount);
  const isHistoryLoaded = useIsHistoryLoaded(RECORD_ENTITIES[entity], { from, to: today });
  const adherence = useMemo(
    () => calculateAdherence(course, from, today, now),
    [course, from, today, now],
  );

  return (
    <Card>
      <SectionHeader title={t(`adherence.${entity}.title`)} placement="card" />
      <SegmentedControl<number>
        label={t('adherence.period')}
        options={DAY_COUNTS.map((value) => ({
          value,
          label: t('adherence.days', { dayCount: value }),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      {isHistoryLoaded ? (
        <AdherenceFigures entity={entity} adherence={adherence} />
      ) : (
        <LoadingState />
      )}
      {adherence.doubleDoseCount > 0 && (
        <Text variant="captionStrong" color="danger">
          {t(`adherence.${entity}.doubles`, { count: adherence.doubleDoseCount })}
        </Text>
      )}
      <Divider />
      <WeekStrip days={summarizeDays(course, addDays(today, 1 - DAYS_PER_WEEK), today, now)} />
    </Card>
  );
}
