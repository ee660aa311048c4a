import type { AminoAcid, Composition, Serving } from './records';

/** A food that can be searched and logged: a library food or a profile's custom food. */
export interface Food extends Composition {
  /** A 5-digit USDA NDB number for a library food; a UUID for a custom food. */
  id: string;
  /** Shown in bold, such as "Cheddar cheese". */
  name: string;
  /** Shown muted after the name, such as "sharp, sliced". May be empty. */
  description: string;
  brand: string | null;
  /** A USDA food group code from `FOOD_GROUP_CODES`. */
  group: string | null;
  source: 'library' | 'custom';
  /** Each label includes its quantity, such as "1/2 cup". */
  servings: Serving[];
  /** USDA's full name, such as "Cheese, cheddar"; null for a custom food. */
  usdaName: string | null;
  /** USDA retired the food before its last Standard Reference release. */
  isRetired: boolean;
}

/** Milligrams of each amino acid per gram of protein. */
export type AminoAcidRatios = Record<AminoAcid, number>;
