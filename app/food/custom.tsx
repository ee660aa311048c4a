import type { ReactElement } from 'react';

import { FoodEditorScreen } from '@/components/customFoods/FoodEditorScreen';

export default function CustomFoodRoute(): ReactElement {
  return <FoodEditorScreen newFoodKind="custom" />;
}
