import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, IconCircle, ListRow, SectionHeader, Text } from '@/components/ui';
import { DISORDER_CODES, DISORDER_SUBTYPES } from '@/constants/diagnoses';
import { SPACING } from '@/constants/theme';
import type { Disorder } from '@/types/records';

import { openDiagnosisArticle } from './diagnosisRoutes';

export function PrimaryDisorderCard({ disorder }: { disorder: Disorder }): ReactElement {
  const { t } = useTranslation(['diagnoses', 'nutrition']);
  const code = DISORDER_CODES[disorder];
  // Some members of a group have a code outside its category, so the code could be wrong.
  const isGroup = disorder in DISORDER_SUBTYPES || disorder === 'unknown';
  return (
    <Card isFlush>
      <Column gap="xs" style={styles.summary}>
        <SectionHeader
          placement="card"
          title={t('primary.title')}
          trailing={!isGroup && <Badge label={code} tone="accent" />}
        />
        <Text variant="title">{t(`nutrition:disorders.${disorder}`)}</Text>
        <Text variant="label" weight="medium" color="muted">
          {t(`primary.summaries.${disorder}`)}
        </Text>
      </Column>
      <ListRow
        isTransparent
        hasDivider
        hasChevron
        leading={<IconCircle icon="book-outline" size={40} />}
        title={t('primary.about')}
        subtitle={t('primary.aboutDetail')}
        onPress={() => openDiagnosisArticle(code)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { padding: SPACING.md },
});
