import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

import { useFoodMarker } from './useFoodMarker';

export function FavoriteButton({ foodId }: { foodId: string }): ReactElement {
  const { t } = useTranslation('food');
  const [isFavorite, setIsFavorite] = useFoodMarker('favorite_food', foodId);
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      iconSize={24}
      color={isFavorite ? 'accent' : 'muted'}
      label={t(isFavorite ? 'favorite.remove' : 'favorite.add')}
      onPress={() => setIsFavorite(!isFavorite)}
    />
  );
}
