/** The scale of both a mood's score and a symptom's severity. */
export const RATINGS = [1, 2, 3, 4, 5] as const;

export type Rating = (typeof RATINGS)[number];

export const MIN_RATING = 1;
export const MIDDLE_RATING = 3;
export const MAX_RATING = 5;

/** The rating whose word describes `value`, which may be a mean. */
export function getNearestRating(value: number): Rating {
  return RATINGS.find((rating) => value < rating + 0.5) ?? MAX_RATING;
}
