import PackageSearch from 'lucide-react-native/icons/package-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, IconTile, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { SearchResult } from '@/domain/foodSearch/foodSearch';
import { useActiveProfile } from '@/hooks/useProfiles';

interface NotFoundCardProps {
  query: string;
  result: SearchResult;
  onCreate?(): void;
}

/** Says that the typed food is missing. Above the closest foods, it leaves them room. */
export function NotFoundCard({ query, result, onCreate }: NotFoundCardProps): ReactElement {
  const { t } = useTranslation('search');
  const { displayName: name, relationship } = useActiveProfile();
  const isCompact = result.match === 'closest';
  const reason = t(`notFound.${result.specialty?.kind ?? (isCompact ? 'closest' : 'none')}`);
  const invitation = t(`notFound.add.${relationship}`, { name });

  return (
    <Card contentStyle={{ gap: SPACING.ms }}>
      <Column align="center" gap="sm">
        {!isCompact && <IconTile icon={PackageSearch} hue="blue" size={44} />}
        <Text role="heading" variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
          {t('notFound.title', { query })}
        </Text>
        <Text variant="label" weight="medium" color="muted" align="center">
          {onCreate && !isCompact ? `${reason} ${invitation}` : reason}
        </Text>
      </Column>
      {onCreate && (
        <Button
          variant={isCompact ? 'tinted' : 'primary'}
          icon="document-text-outline"
          label={t('notFound.action')}
          onPress={onCreate}
        />
      )}
    </Card>
  );
}
