import { FOOD_GROUP_CODES } from '@/constants/foodGroups';
import { mapAminoAcids } from '@/constants/nutrients';
import type { AminoAcidRatios, Food } from '@/types/food';
import { groupBy } from '@/utils/groupBy';

import {
  fitEstimator,
  getQuantile,
  getReportedRatio,
  selectTrainingFoods,
  UPPER_QUARTILE,
} from './estimator';
import { measureHoldOutError } from './holdOut';
import type { SourceFood } from './sourceFood';

const CLINIC_PHE_MG_PER_GRAM = 50;

function getUpperQuartileRatios(foods: SourceFood[]): AminoAcidRatios {
  return mapAminoAcids((aminoAcid) => {
    const ratios = selectTrainingFoods(foods, aminoAcid).map((food) =>
      getReportedRatio(food, aminoAcid),
    );
    return Math.round(getQuantile(ratios, UPPER_QUARTILE) * 10) / 10;
  });
}

/** The content of aminoAcidRatios.json, from which the app estimates custom foods. */
export function createRatioTable(foods: SourceFood[]): object {
  const groupEntries = FOOD_GROUP_CODES.map((group) => [
    group,
    getUpperQuartileRatios(foods.filter((food) => food.group === group)),
  ]);
  return { library: getUpperQuartileRatios(foods), groups: Object.fromEntries(groupEntries) };
}

function countBy<Item>(items: Item[], getKey: (item: Item) => string): Record<string, number> {
  return Object.fromEntries([...groupBy(items, getKey)].map(([key, group]) => [key, group.length]));
}

/** The content of buildReport.json: counts, and the estimator's error beside two baselines. */
export function createBuildReport(sourceFoods: SourceFood[], foods: Food[]): object {
  return {
    foodCount: foods.length,
    releases: countBy(sourceFoods, ({ release }) => release),
    provenance: {
      protein: countBy(foods, ({ provenance }) => provenance.protein),
      ...mapAminoAcids((aminoAcid) => countBy(foods, ({ provenance }) => provenance[aminoAcid])),
    },
    holdOut: mapAminoAcids((aminoAcid) =>
      measureHoldOutError(sourceFoods, aminoAcid, (training) => fitEstimator(training, aminoAcid)),
    ),
    pheBaselines: {
      clinicRule: measureHoldOutError(sourceFoods, 'phe', () => () => CLINIC_PHE_MG_PER_GRAM),
      median: measureHoldOutError(sourceFoods, 'phe', (training) =>
        fitEstimator(training, 'phe', 0.5),
      ),
    },
  };
}
