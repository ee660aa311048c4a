import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack, SubScreen } from '@/components/navigation';
import { LastChangeNote } from '@/components/syncStatus/LastChangeNote';
import { Banner, Button, Card, Column, Divider, Row, Text } from '@/components/ui';
import { isConverted, type LabReading } from '@/domain/labs/labSeries';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useFormat } from '@/hooks/useFormat';
import { useActiveProfile, useMemberName } from '@/hooks/useProfiles';
import { joinDetails } from '@/utils/text';

import { LabHeadline } from './LabHeadline';
import { openLabForm } from './labRoutes';
import { MissingLabScreen } from './MissingLabScreen';
import { SampleIntakeDays } from './SampleIntakeDays';
import { useLabFormat } from './useLabFormat';
import { useLabSeries } from './useLabSeries';
import { usePheTyrRatios } from './usePheTyrRatios';

function Detail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible canWrap justify="space-between" gap="xs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="label" weight="bold" style={{ flexShrink: 1 }}>
        {value}
      </Text>
    </Row>
  );
}

function ResultCard({ reading }: { reading: LabReading }): ReactElement {
  const { t } = useTranslation('labs');
  const { formatDate, formatNumber, formatTime } = useFormat();
  const { formatRange, formatMeasurement } = useLabFormat();
  const { result, unit } = reading;
  const author = useMemberName()(result.enteredBy);
  const range = formatRange(reading);
  const ratio = usePheTyrRatios().find(({ resultIds }) => resultIds.includes(result.id));

  return (
    <Card>
      <LabHeadline reading={reading} />
      <Divider />
      <Detail
        label={t('result.collected')}
        value={joinDetails([
          formatDate(reading.date, 'weekdayMedium'),
          result.collectedTime && formatTime(result.collectedTime),
        ])}
      />
      <Detail label={t('result.range')} value={range ? `${range} ${unit}` : t('result.noRange')} />
      {isConverted(reading) && (
        <Detail label={t('result.enteredAs')} value={formatMeasurement(result)} />
      )}
      {ratio && <Detail label={t('ratio.title')} value={formatNumber(ratio.value)} />}
      {author && !author.isCurrentUser && (
        <Detail label={t('result.enteredBy')} value={author.name} />
      )}
      {result.note !== '' && (
        <Column gap="none">
          <Text variant="label" color="muted">
            {t('result.note')}
          </Text>
          <Text selectable>{result.note}</Text>
        </Column>
      )}
      <LastChangeNote record={result} />
    </Card>
  );
}

export function LabResultScreen(): ReactElement {
  const { t } = useTranslation(['labs', 'common']);
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { displayName } = useActiveProfile();
  const deleteResult = useDeleteWithUndo('lab_result', t('result.deleted'));
  // Stays on screen during the exit transition, after the record is gone.
  const [deletedReading, setDeletedReading] = useState<LabReading>();
  const reading =
    useLabSeries()
      .flatMap((series) => series.readings)
      .find(({ result }) => result.id === id) ?? deletedReading;
  if (!reading) return <MissingLabScreen subject="result" />;

  async function deleteAndLeave(currentReading: LabReading): Promise<void> {
    setDeletedReading(currentReading);
    if (await deleteResult(currentReading.result)) goBack();
    else setDeletedReading(undefined);
  }

  return (
    <SubScreen
      title={t('result.title')}
      profileName={displayName}
      headerRight={
        <Button
          variant="tinted"
          size="small"
          icon="pencil"
          label={t('common:edit')}
          aria-label={t('result.edit')}
          onPress={() => openLabForm({ id })}
        />
      }
    >
      <ResultCard reading={reading} />
      {reading.status === 'indeterminate' && <Banner message={t('result.indeterminate')} />}
      <SampleIntakeDays result={reading.result} />
      <Button
        variant="secondary"
        tone="danger"
        icon="trash-outline"
        label={t('result.delete')}
        isDisabled={deletedReading !== undefined}
        onPress={() => deleteAndLeave(reading)}
      />
    </SubScreen>
  );
}
