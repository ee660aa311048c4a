import type { AminoAcid } from '@/types/records';

import {
  getQuantile,
  getReportedRatio,
  type RatioEstimator,
  selectTrainingFoods,
} from './estimator';
import type { SourceFood } from './sourceFood';

const FOLD_COUNT = 10;
const UNDERESTIMATE_THRESHOLD = -0.2;
const LOW_PROTEIN_GRAMS = 2;

export interface ErrorSummary {
  foodCount: number;
  medianErrorPercent: number;
  /** The share of foods underestimated by more than 20%. */
  underestimatedPercent: number;
}

export interface HoldOutResult {
  allFoods: ErrorSummary;
  lowProteinFoods: ErrorSummary;
}

function summarizeErrors(samples: { relativeError: number }[]): ErrorSummary {
  const errors = samples.map(({ relativeError }) => relativeError);
  const underestimates = errors.filter((error) => error < UNDERESTIMATE_THRESHOLD);
  const toPercent = (fraction: number): number => Math.round(fraction * 1000) / 10;
  return {
    foodCount: errors.length,
    medianErrorPercent: toPercent(getQuantile(errors.map(Math.abs), 0.5)),
    underestimatedPercent: toPercent(underestimates.length / errors.length),
  };
}

/**
 * USDA copies one analysis to related foods (raw and boiled, salted and unsalted). Foods of a group
 * that share a ratio therefore share a fold, or the estimator would be tested on its training data.
 */
function assignFolds(foods: SourceFood[], aminoAcid: AminoAcid): number[] {
  const foldsByAnalysis = new Map<string, number>();
  return foods.map((food) => {
    const analysisKey = `${food.group} ${getReportedRatio(food, aminoAcid).toFixed(1)}`;
    const foldIndex = foldsByAnalysis.get(analysisKey) ?? foldsByAnalysis.size % FOLD_COUNT;
    foldsByAnalysis.set(analysisKey, foldIndex);
    return foldIndex;
  });
}

/** Ten-fold cross-validation: each reported value is predicted by an estimator that never saw it. */
export function measureHoldOutError(
  foods: SourceFood[],
  aminoAcid: AminoAcid,
  fit: (trainingFoods: SourceFood[]) => RatioEstimator,
): HoldOutResult {
  const reportedFoods = selectTrainingFoods(foods, aminoAcid);
  const folds = assignFolds(reportedFoods, aminoAcid);
  const samples = Array.from({ length: FOLD_COUNT }).flatMap((_, foldIndex) => {
    const isHeldOut = (foodIndex: number): boolean => folds[foodIndex] === foldIndex;
    const estimateRatio = fit(reportedFoods.filter((_food, index) => !isHeldOut(index)));
    return reportedFoods
      .filter((_food, index) => isHeldOut(index))
      .map((food) => ({
        protein: food.protein,
        relativeError: estimateRatio(food) / getReportedRatio(food, aminoAcid) - 1,
      }));
  });
  return {
    allFoods: summarizeErrors(samples),
    lowProteinFoods: summarizeErrors(samples.filter(({ protein }) => protein <= LOW_PROTEIN_GRAMS)),
  };
}
