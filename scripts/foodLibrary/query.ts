/** Runs the app's search and prints one JSON line a query. Usage: npm run -s food-library:query -- QUERY... */
import { loadLibraryRows } from '@/domain/foodLibrary/foodLibrary';
import { createFoodSearch, type SearchResult } from '@/domain/foodSearch/foodSearch';

const RESULT_COUNT = 10;

function printResults(queries: string[]): void {
  const searchFoods = createFoodSearch({ customFoods: [], useCounts: new Map() });
  for (const query of queries) {
    const { foods, match, correctedQuery, specialty }: SearchResult =
      query.trim() === '' ? { foods: [], match: 'none' } : searchFoods(query);
    const results = foods.slice(0, RESULT_COUNT).map(({ id, usdaName, per100g, provenance }) => ({
      id,
      name: usdaName,
      per100g,
      provenance,
    }));
    const foodCount = loadLibraryRows().length;
    console.log(
      JSON.stringify({
        query,
        foodCount,
        match,
        correctedQuery,
        specialty: specialty?.kind,
        results,
      }),
    );
  }
}

if (process.argv.length > 2) {
  printResults(process.argv.slice(2));
} else {
  console.error('Usage: npm run -s food-library:query -- QUERY...');
  process.exitCode = 2;
}
