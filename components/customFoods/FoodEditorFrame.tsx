import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation';
import { OfferProductButton } from '@/components/products/OfferProductButton';
import { Button, Text } from '@/components/ui';
import { useActiveProfile } from '@/hooks/useProfiles';

import type { FoodEditor } from './useFoodEditor';

interface FoodEditorFrameProps {
  editor: FoodEditor;
  /** The title while the food is new. */
  newTitle: string;
  onSubmit(): unknown;
  children: ReactNode;
}

export function FoodEditorFrame({
  editor: { record, discardDialog, isBusy, deleteFood },
  newTitle,
  onSubmit,
  children,
}: FoodEditorFrameProps): ReactElement {
  const { t } = useTranslation('customFoods');
  const { displayName } = useActiveProfile();

  return (
    <SubScreen
      title={record ? t('titles.edit') : newTitle}
      profileName={displayName}
      footer={<Button label={t('save')} isDisabled={isBusy} onPress={onSubmit} />}
    >
      {children}
      {record && (
        <>
          <OfferProductButton food={record} />
          <Button
            variant="secondary"
            tone="danger"
            icon="trash-outline"
            label={t('delete')}
            isDisabled={isBusy}
            onPress={() => deleteFood(record)}
          />
          <Text variant="caption" color="muted" align="center">
            {t('editNote')}
          </Text>
        </>
      )}
      {discardDialog}
    </SubScreen>
  );
}
