import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Button, Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { Schemas } from '@/types/records';

import { ArticleBlock } from './ArticleBlock';

interface ArticleProps {
  code: string;
  article: Schemas['DiagnosisArticle'];
}

export function Article({ code, article }: ArticleProps): ReactElement {
  const { t } = useTranslation('diagnoses');
  const { title, matchedCode, blocks, isOfficial, sourceName, url } = article;
  return (
    <>
      <Column>
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Row canWrap>
          <Badge label={matchedCode} tone="accent" />
          {!isOfficial && <Badge label={t('article.notReviewed')} />}
        </Row>
      </Column>
      {matchedCode !== code && <Banner message={t('article.broaderGroup', { code })} />}
      <Card>
        {blocks.map((block, index) => (
          <ArticleBlock key={index} {...block} />
        ))}
      </Card>
      <Card>
        <SectionHeader placement="card" title={t('article.sourceTitle')} />
        <Text variant="caption" color="muted">
          {t(isOfficial ? 'article.officialSource' : 'article.summarySource', {
            source: sourceName,
          })}
        </Text>
        <Text variant="caption" color="muted">
          {t('article.clinicFirst')}
        </Text>
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('article.readMore')}
          onPress={() => openBrowserAsync(url)}
          style={{ marginTop: SPACING.xs }}
        />
      </Card>
    </>
  );
}
