import { type ComponentType, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import { getRecipeHue } from '@/domain/recipes/recipeHue';
import type { Recipe, RecipeMotif } from '@/types/recipes';

import { BACKDROP_COLORS, FOOD_COLORS, PROP_COLORS } from './art/artColors';
import { Dots, type DrawingProps, Leaf } from './art/parts';
import * as savory from './art/savoryDrawings';
import * as sweet from './art/sweetDrawings';

const DRAWINGS: Record<RecipeMotif, ComponentType<DrawingProps>> = {
  bowl: sweet.BowlDrawing,
  cookie: sweet.CookieDrawing,
  drink: sweet.DrinkDrawing,
  frozen: sweet.FrozenDrawing,
  fruit: sweet.FruitDrawing,
  pancakes: sweet.PancakesDrawing,
  noodles: savory.NoodlesDrawing,
  roast: savory.RoastDrawing,
  salad: savory.SaladDrawing,
  skillet: savory.SkilletDrawing,
  soup: savory.SoupDrawing,
  stew: savory.StewDrawing,
};

interface RecipeArtProps {
  recipe: Recipe;
  height: number;
  /** Leaves room above the dish for a badge. */
  hasBadge?: boolean;
}

/** A decorative drawing of the dish. A frame wider than the view box shows more of the backdrop. */
export const RecipeArt = memo(function RecipeArt({
  recipe,
  height,
  hasBadge = false,
}: RecipeArtProps): ReactElement {
  const { isDark } = useTheme();
  const hue = getRecipeHue(recipe);
  const food = FOOD_COLORS[hue];
  // A newer server can send a motif that this version does not know.
  const Drawing = DRAWINGS[recipe.motif] ?? DRAWINGS.bowl;

  return (
    <View
      aria-hidden
      style={{ height, backgroundColor: BACKDROP_COLORS[hue][isDark ? 'dark' : 'light'] }}
    >
      <Svg width="100%" height={height} viewBox={hasBadge ? '0 -22 160 138' : '0 0 160 120'}>
        <G opacity={isDark ? 0.14 : 0.2}>
          <Circle cx={152} cy={4} r={52} fill={food.main} />
          <Circle cx={-2} cy={122} r={44} fill={food.main} />
        </G>
        <G opacity={0.55}>
          <Dots
            points={[
              [14, 20],
              [22, 13],
              [148, 104],
              [-28, 44],
              [186, 78],
            ]}
            color={food.main}
            size={4}
          />
          <Leaf x={-12} y={40} angle={-30} scale={0.8} color={PROP_COLORS.leafLight} />
          <Leaf x={172} y={102} angle={35} scale={0.8} color={PROP_COLORS.leafLight} />
        </G>
        <Drawing food={food} />
      </Svg>
    </View>
  );
});
