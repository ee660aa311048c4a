import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '@/components/ui';

import { goBack } from './goBack';
import { SubScreen } from './SubScreen';

interface MissingRecordScreenProps extends Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'title' | 'message' | 'action'
> {
  screenTitle: string;
  /** True while the record may still be in the history that has not loaded. */
  isLoading?: boolean;
}

/** For an old link, or a record that another caregiver deleted. The default `action` goes back. */
export function MissingRecordScreen({
  screenTitle,
  isLoading = false,
  action,
  ...stateProps
}: MissingRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SubScreen title={screenTitle}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          {...stateProps}
          tone="neutral"
          action={action ?? { label: t('goBack'), variant: 'tinted', onPress: goBack }}
        />
      )}
    </SubScreen>
  );
}
