export interface TopScores {
  /** Records `score` for `key`. A key that is added twice keeps its higher score. */
  add: (key: number, score: number) => void;
  /** Highest score first. */
  listKeys: () => number[];
}

/** Keeps the best `capacity` keys without sorting every match, of which one letter has thousands. */
export function createTopScores(capacity: number): TopScores {
  const scoresByKey = new Map<number, number>();
  let minimumScore = -Infinity;

  const sortEntries = (): [number, number][] =>
    [...scoresByKey].sort((left, right) => right[1] - left[1] || left[0] - right[0]);

  return {
    add(key, score) {
      if (score < minimumScore || score <= (scoresByKey.get(key) ?? -Infinity)) return;
      scoresByKey.set(key, score);
      if (scoresByKey.size < 2 * capacity) return;
      const entries = sortEntries();
      entries.slice(capacity).forEach(([droppedKey]) => scoresByKey.delete(droppedKey));
      minimumScore = entries[capacity - 1]?.[1] ?? minimumScore;
    },
    listKeys: () =>
      sortEntries()
        .slice(0, capacity)
        .map(([key]) => key),
  };
}
