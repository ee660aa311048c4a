import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderIconButton } from '@/components/navigation';

import { useFoodMarker } from './useFoodMarker';

export function FavoriteButton({ foodId }: { foodId: string }): ReactElement {
  const { t } = useTranslation('food');
  const [isFavorite, setIsFavorite] = useFoodMarker('favorite_food', foodId);
  return (
    <HeaderIconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'accent' : 'muted'}
      label={t(isFavorite ? 'favorite.remove' : 'favorite.add')}
      onPress={() => setIsFavorite(!isFavorite)}
    />
  );
}
