import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  IconButton,
  RequestDialog,
  Row,
  SectionHeader,
} from '@/components/ui';
import type { PlaceSuggestion } from '@/domain/places/places';
import { useToast } from '@/hooks/useToast';

import { PlaceSummary } from './PlaceSummary';
import { useSuggestions, useWithdrawSuggestion } from './useSuggestions';

/** More would push the search results off the screen. */
const COLLAPSED_COUNT = 1;

export function SuggestionList(): ReactElement | null {
  const { t } = useTranslation('nearby');
  const toast = useToast();
  const suggestions = useSuggestions();
  const withdrawal = useWithdrawSuggestion();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedSuggestion, setSelectedSuggestion] = useState<PlaceSuggestion | null>(null);
  if (suggestions.length === 0) return null;
  const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_COUNT);

  async function withdrawSuggestion({ id }: PlaceSuggestion): Promise<void> {
    await withdrawal.mutateAsync(id);
    toast.showSuccess(t('suggestions.withdrawn'));
  }

  return (
    <Column>
      <SectionHeader
        title={t('suggestions.title')}
        trailing={
          visibleSuggestions.length < suggestions.length && (
            <Button
              variant="text"
              size="small"
              label={t('suggestions.showAll', { count: suggestions.length })}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      {visibleSuggestions.map((suggestion) => (
        <Card key={suggestion.id} aria-label={suggestion.name}>
          <Row gap="none" align="flex-start">
            <PlaceSummary place={suggestion}>
              <Row>
                <Badge tone="info" icon="time-outline" label={t('suggestions.pending')} />
              </Row>
            </PlaceSummary>
            <IconButton
              icon="trash-outline"
              label={t('suggestions.withdraw', { name: suggestion.name })}
              onPress={() => setSelectedSuggestion(suggestion)}
            />
          </Row>
        </Card>
      ))}
      {selectedSuggestion && (
        <RequestDialog
          title={t('suggestions.confirmTitle')}
          message={t('suggestions.confirmMessage', { name: selectedSuggestion.name })}
          confirmLabel={t('suggestions.confirm')}
          sendRequest={() => withdrawSuggestion(selectedSuggestion)}
          onClose={() => setSelectedSuggestion(null)}
        />
      )}
    </Column>
  );
}
