import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Refusal } from '@/types/sync';
import { joinDetails } from '@/utils/text';

import { useRecordDescription } from './useRecordDescription';

interface RefusalRowProps {
  refusal: Refusal;
  onRetry(): unknown;
  onDiscard(): void;
}

export function RefusalRow({ refusal, onRetry, onDiscard }: RefusalRowProps): ReactElement {
  const { t } = useTranslation('careTeam');
  const getErrorMessage = useErrorMessage();
  const { edit, code } = refusal;
  const { title: name, details } = useRecordDescription(edit, edit?.data ?? edit?.base ?? null);
  const title = edit?.data === null ? t('refusals.deletion', { kind: name }) : name;
  // A dose that the family never hears of can be given twice.
  const hasLostAccess = code === 'not_a_member';
  // Every answer to a plan has the same ID, and a sitter cannot replace another member's record.
  const isSecondAnswer =
    code === 'permission_denied' &&
    edit?.entity === 'food_log' &&
    Boolean(edit.data?.plannedEntryId);
  const shouldTellFamily = hasLostAccess || isSecondAnswer;

  function shareDescription(): Promise<unknown> {
    const message = t('refusals.shareMessage', { description: joinDetails([title, details]) });
    // Closing the share sheet rejects on some platforms.
    return Share.share({ message }).catch(() => undefined);
  }

  return (
    <Card>
      <Column accessible gap="none">
        <Text variant="label" weight="bold">
          {title}
        </Text>
        {details !== '' && (
          <Text variant="caption" color="muted">
            {details}
          </Text>
        )}
        <Text variant="caption" weight="semibold" color="warning">
          {isSecondAnswer ? t('refusals.alreadyConfirmed') : getErrorMessage(refusal)}
        </Text>
        {shouldTellFamily && <Text variant="caption">{t('refusals.tellFamily')}</Text>}
      </Column>
      <Row canWrap gap="sm">
        {shouldTellFamily && (
          <Button
            variant="tinted"
            size="small"
            icon="share-outline"
            label={t('refusals.share')}
            aria-label={t('refusals.shareNamed', { title })}
            onPress={shareDescription}
          />
        )}
        {edit && (
          <Button
            variant={shouldTellFamily ? 'secondary' : 'tinted'}
            size="small"
            label={t('refusals.retry')}
            aria-label={t('refusals.retryNamed', { title })}
            onPress={onRetry}
          />
        )}
        <Button
          variant="secondary"
          size="small"
          tone="danger"
          label={t('refusals.discard')}
          aria-label={t('refusals.discardNamed', { title })}
          onPress={onDiscard}
        />
      </Row>
    </Card>
  );
}
