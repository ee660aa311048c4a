import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NearbySection } from '@/components/nearby/NearbySection';
import { RecipesSection } from '@/components/recipes/RecipesSection';

export function DiscoverScreen(): ReactElement {
  const { section } = useLocalSearchParams<{ section?: string }>();
  return section === 'nearby' ? <NearbySection /> : <RecipesSection />;
}
