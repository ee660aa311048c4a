import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  FailureState,
  LoadingState,
  Row,
  SectionHeader,
  Sheet,
  Text,
} from '@/components/ui';
import type { CategoryPreview, ResearchCategory } from '@/domain/research/consent';
import type { Schemas } from '@/types/records';

/** Values are not localized: they appear as the dataset holds them. */
function SampleCard({ fields }: { fields: Schemas['SampleField'][] }): ReactElement {
  const { t } = useTranslation('research');
  return (
    <Card>
      {fields.map(({ name, value }) => {
        const text = String(value ?? '');
        return (
          <Row key={name} accessible justify="space-between" align="flex-start">
            <Text variant="caption" color="muted" style={styles.name}>
              {t(`fields.${name}`)}
            </Text>
            <Text
              variant={text ? 'captionStrong' : 'caption'}
              color={text ? 'text' : 'muted'}
              align="right"
              style={styles.value}
            >
              {text || t('preview.blank')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

interface PreviewSheetProps {
  query: UseQueryResult<CategoryPreview[]>;
  sharedCategories: readonly ResearchCategory[];
  onClose(): void;
}

export function PreviewSheet({
  query: { data: previews, error, isFetching, refetch },
  sharedCategories,
  onClose,
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation('research');
  return (
    <Sheet title={t('preview.title')} onClose={onClose}>
      <Text variant="label" weight="medium" color="muted">
        {t('preview.intro')}
      </Text>
      {!previews &&
        (isFetching ? (
          <LoadingState />
        ) : (
          <FailureState error={error} offlineMessage={t('offline')} onRetry={refetch} />
        ))}
      {previews?.map(({ category, samples }) => (
        <Column key={category} tabIndex={0}>
          <SectionHeader
            title={t(`categories.${category}.title`)}
            trailing={t(
              sharedCategories.includes(category) ? 'preview.shared' : 'preview.notShared',
            )}
          />
          {samples.map((fields, index) => (
            <SampleCard key={index} fields={fields} />
          ))}
          {samples.length === 0 && (
            <Card>
              <Text variant="caption" color="muted">
                {t('entryCount_zero')}
              </Text>
            </Card>
          )}
        </Column>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  value: { maxWidth: '55%' },
});
