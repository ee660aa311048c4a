import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Baby from 'lucide-react-native/icons/baby';
import Banana from 'lucide-react-native/icons/banana';
import Bean from 'lucide-react-native/icons/bean';
import Beef from 'lucide-react-native/icons/beef';
import Broccoli from 'lucide-react-native/icons/broccoli';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cheese from 'lucide-react-native/icons/cheese';
import Cherry from 'lucide-react-native/icons/cherry';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import Cookie from 'lucide-react-native/icons/cookie';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Hamburger from 'lucide-react-native/icons/hamburger';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import LeafyGreen from 'lucide-react-native/icons/leafy-green';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Pizza from 'lucide-react-native/icons/pizza';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui';
import type { Hue } from '@/constants/theme';
import { type FoodKind, getFoodKind } from '@/domain/foodLibrary/foodKind';

const ICONS: Record<FoodKind, [LucideIcon, Hue]> = {
  fruit: [Apple, 'red'],
  banana: [Banana, 'yellow'],
  berry: [Cherry, 'pink'],
  citrus: [Citrus, 'orange'],
  grape: [Grape, 'purple'],
  vegetable: [Carrot, 'green'],
  leaf: [LeafyGreen, 'green'],
  broccoli: [Broccoli, 'green'],
  salad: [Salad, 'green'],
  legume: [Bean, 'green'],
  nut: [Nut, 'yellow'],
  grain: [Wheat, 'yellow'],
  bowl: [Soup, 'orange'],
  bread: [Croissant, 'yellow'],
  sandwich: [Sandwich, 'yellow'],
  burger: [Hamburger, 'orange'],
  pizza: [Pizza, 'orange'],
  cake: [CakeSlice, 'pink'],
  cookie: [Cookie, 'pink'],
  snack: [Popcorn, 'yellow'],
  candy: [Candy, 'pink'],
  frozenDessert: [IceCreamCone, 'pink'],
  drink: [CupSoda, 'teal'],
  water: [GlassWater, 'teal'],
  hotDrink: [Coffee, 'teal'],
  milk: [Milk, 'blue'],
  cheese: [Cheese, 'yellow'],
  egg: [Egg, 'yellow'],
  fat: [Droplet, 'yellow'],
  meat: [Beef, 'red'],
  poultry: [Drumstick, 'orange'],
  fish: [Fish, 'blue'],
  babyFood: [Baby, 'blue'],
  formula: [Milk, 'blue'],
  other: [Utensils, 'gray'],
};

interface FoodIconProps {
  foodId: string;
  /** A food, or a logged entry's snapshot. */
  food: { name: string; isFormula: boolean; formulaProtein?: number };
  size?: number;
}

export function FoodIcon({ foodId, food, size }: FoodIconProps): ReactElement {
  const hasFormula = food.isFormula || Boolean(food.formulaProtein);
  const [icon, hue] = ICONS[getFoodKind(foodId, food.name, hasFormula)];
  return <IconTile icon={icon} hue={hue} size={size} />;
}
