import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  Card,
  Column,
  ConfirmDialog,
  IconButton,
  Row,
  SectionHeader,
} from '@/components/ui';
import type { PlaceSuggestion } from '@/domain/places/places';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';

import { PlaceSummary } from './PlaceSummary';
import { useSuggestions, useWithdrawSuggestion } from './useSuggestions';

/** More would push the search results off the screen. */
const COLLAPSED_COUNT = 1;

export function SuggestionList(): ReactElement | null {
  const { t } = useTranslation('nearby');
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const suggestions = useSuggestions();
  const withdrawal = useWithdrawSuggestion();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedSuggestion, setSelectedSuggestion] = useState<PlaceSuggestion | null>(null);
  if (suggestions.length === 0) return null;
  const visibleSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_COUNT);

  function withdrawSuggestion({ id }: PlaceSuggestion): void {
    withdrawal.mutate(id, {
      onSuccess: () => toast.showSuccess(t('suggestions.withdrawn')),
      onError: (error) => toast.showError(getErrorMessage(error)),
      onSettled: () => setSelectedSuggestion(null),
    });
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
        <ConfirmDialog
          title={t('suggestions.confirmTitle')}
          message={t('suggestions.confirmMessage', { name: selectedSuggestion.name })}
          confirmLabel={t('suggestions.confirm')}
          isDestructive
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawSuggestion(selectedSuggestion)}
          onCancel={() => setSelectedSuggestion(null)}
        />
      )}
    </Column>
  );
}
