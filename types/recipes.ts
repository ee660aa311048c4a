import type { Schemas } from './records';

export type Recipe = Schemas['Recipe'];
export type RecipeMotif = Recipe['motif'];
