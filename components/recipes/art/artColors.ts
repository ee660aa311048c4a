import type { ColorScheme } from '@/constants/theme';
import type { RecipeHue } from '@/domain/recipes/recipeHue';

/** The shades of a dish's main food. */
export interface FoodColors {
  main: string;
  deep: string;
  pale: string;
}

export const FOOD_COLORS: Record<RecipeHue, FoodColors> = {
  gold: { main: '#FBC02D', deep: '#E8930C', pale: '#FFE69A' },
  orange: { main: '#F98E35', deep: '#DB631B', pale: '#FFC78A' },
  red: { main: '#EF5A4C', deep: '#C5372F', pale: '#FFB0A0' },
  green: { main: '#A3CF5A', deep: '#6BA338', pale: '#E0F2B0' },
  purple: { main: '#9B6AC9', deep: '#5F3D96', pale: '#D9BDF2' },
};

export const BACKDROP_COLORS: Record<RecipeHue, Record<ColorScheme, string>> = {
  gold: { light: '#FDEDBB', dark: '#57491F' },
  orange: { light: '#FFDFC4', dark: '#5C3D25' },
  red: { light: '#FFD9D4', dark: '#5C3130' },
  green: { light: '#D7EDCF', dark: '#2D4B35' },
  purple: { light: '#E6DBF6', dark: '#42365C' },
};

/** Tableware and garnish look the same in both color schemes, as they would in a photograph. */
export const PROP_COLORS = {
  china: '#FFFFFF',
  chinaShade: '#E9E6EE',
  cream: '#FFF6DC',
  dough: '#F6CF8A',
  crust: '#DFA055',
  syrup: '#A85A22',
  leaf: '#3E9150',
  leafLight: '#77BE62',
  enamel: '#3F8C8A',
  enamelShade: '#2F6F70',
  iron: '#22242E',
  ironLight: '#3D4150',
  shadow: '#0000001A',
};
