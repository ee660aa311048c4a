/** Rebuilds assets/foodLibrary. Usage: npm run food-library:build [-- PATH_TO_USDA_SR24_JAR] */
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { mapAminoAcids } from '@/constants/nutrients';
import { encodeFood } from '@/domain/foodLibrary/libraryRow';
import type { Food } from '@/types/food';

import { completeComposition } from './composition';
import { getLibraryDensity } from './density';
import { createDisplayName } from './displayName';
import { removeDuplicates } from './duplicates';
import { fitEstimator } from './estimator';
import { joinReleases } from './joinReleases';
import { createSearchFile } from './searchFile';
import { cleanServings } from './servings';
import type { SourceFood } from './sourceFood';
import { downloadSr24Archive, readSr24Foods } from './sr24';
import { readSr28Foods } from './sr28';
import { createBuildReport, createRatioTable } from './statistics';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'assets/foodLibrary');
const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/foodLibrary');

function createFoods(sourceFoods: SourceFood[]): Food[] {
  const estimators = mapAminoAcids((aminoAcid) => fitEstimator(sourceFoods, aminoAcid));
  return sourceFoods.map((food) => {
    const { name, description, brand } = createDisplayName(food.usdaName);
    const servings = cleanServings(food.servings);
    return {
      ...completeComposition(food, estimators),
      id: food.id,
      name,
      description,
      brand,
      group: food.group,
      source: 'library',
      servings,
      density: getLibraryDensity(food.usdaName, food.group, servings),
      usdaName: food.usdaName,
      isRetired: food.release !== 'SR28',
    };
  });
}

function writeOutput(fileName: string, content: string): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${content}\n`);
}

function buildLibrary(sr24ArchivePath: string): void {
  const sourceFoods = removeDuplicates(
    joinReleases(readSr28Foods(), readSr24Foods(sr24ArchivePath)),
  );
  const foods = createFoods(sourceFoods);
  const report = JSON.stringify(createBuildReport(sourceFoods, foods), null, 2);

  // One food a line keeps the diff of a rebuild readable.
  const lines = foods.map((food) => JSON.stringify(encodeFood(food)));
  writeOutput('foods.json', `[\n${lines.join(',\n')}\n]`);
  writeOutput('searchIndex.json', JSON.stringify(createSearchFile(foods, sourceFoods)));
  writeOutput('aminoAcidRatios.json', JSON.stringify(createRatioTable(sourceFoods), null, 2));
  writeOutput('buildReport.json', report);
  console.log(report);
}

buildLibrary(process.argv[2] ?? downloadSr24Archive(CACHE_DIRECTORY));
