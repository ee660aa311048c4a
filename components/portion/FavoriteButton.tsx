import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';

export function FavoriteButton({ foodId }: { foodId: string }): ReactElement {
  const { t } = useTranslation('food');
  const { saveRecord, deleteRecord } = useRecordWriter();
  const favorite = useRecords('favorite_food').find((record) => record.foodId === foodId);
  return (
    <IconButton
      icon={favorite ? 'star' : 'star-outline'}
      iconSize={24}
      color={favorite ? 'accent' : 'muted'}
      label={t(favorite ? 'favorite.remove' : 'favorite.add')}
      onPress={() =>
        favorite
          ? deleteRecord('favorite_food', favorite.id)
          : saveRecord('favorite_food', { foodId })
      }
    />
  );
}
