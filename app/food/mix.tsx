import type { ReactElement } from 'react';

import { FoodEditorScreen } from '@/components/customFoods/FoodEditorScreen';

export default function MixRoute(): ReactElement {
  return <FoodEditorScreen newFoodKind="mix" />;
}
