import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { SubScreen } from '@/components/navigation';
import { EmptyState, LoadingState, OfflineState } from '@/components/ui';
import { MEDLINEPLUS_TOPICS_URL } from '@/constants/diagnoses';
import { parseDiagnosisCode } from '@/domain/diagnoses/diagnosisCode';
import { useApi } from '@/hooks/useSession';

import { Article } from './Article';

function MissingArticle({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('diagnoses');
  return (
    <EmptyState
      icon="book-outline"
      tone="neutral"
      title={t('article.missingTitle')}
      message={t('article.missingMessage', { code })}
      action={{
        label: t('article.browse'),
        variant: 'tinted',
        icon: 'open-outline',
        onPress: () => openBrowserAsync(MEDLINEPLUS_TOPICS_URL),
      }}
    />
  );
}

function ArticleLoader({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('diagnoses');
  const api = useApi();
  const {
    data: article,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['diagnosisArticle', code],
    queryFn: ({ signal }) =>
      getData(api.GET('/diagnoses/{code}/article', { params: { path: { code } }, signal })),
    // Each visit asks the server, so offline behavior does not depend on what was read before.
    gcTime: 0,
  });

  if (article) return <Article code={code} article={article} />;
  if (!error) return <LoadingState label={t('article.loading')} />;
  if (hasErrorCode(error, 'not_found')) return <MissingArticle code={code} />;
  return <OfflineState message={t('article.offline')} isRetrying={isFetching} onRetry={refetch} />;
}

export function ArticleScreen(): ReactElement {
  const { t } = useTranslation('diagnoses');
  const { code: codeText = '' } = useLocalSearchParams<{ code?: string }>();
  const code = parseDiagnosisCode(codeText);
  return (
    <SubScreen title={t('article.title')}>
      {code ? <ArticleLoader code={code} /> : <MissingArticle code={codeText} />}
    </SubScreen>
  );
}
