import type { Interpretation } from './queryParser';
import { POSTING_FLAG_BITS, type SearchIndex, TERM_FLAGS } from './searchIndex';
import type { TermMatches } from './vocabulary';

/** Points for a match, which compete with a document's prior. */
const POINTS = {
  /** Multiplied by the mean quality of the matched terms. */
  quality: 100,
  /** Multiplied by the share of query words found in the name. */
  queryInName: 30,
  /** Multiplied by the share of the name that the query covers. */
  nameInQuery: 24,
  /** The query names what the food is: "milk" for whole milk, but not for milk chocolate. */
  wholeSubject: 14,
  lastNameWord: 8,
  /** The query is the name, in order: "chocolate milk" is not "milk chocolate". */
  wholePhrase: 14,
};

/**
 * Receives each matching document, once for every interpretation that it matches. `isNameMatch`:
 * a word is in the name. `isNamed`: the words cover the name's last word, or half of the name.
 */
export type MatchVisitor = (
  documentIndex: number,
  score: number,
  isNameMatch: boolean,
  isNamed: boolean,
) => void;
/** An empty interpretation matches every document. */
export type Scorer = (interpretation: Interpretation, visit: MatchVisitor) => void;

/** The best posting of one query word in each document; a quality of 0 means none. */
interface WordHits {
  qualities: Float32Array;
  flags: Uint8Array;
  documentIndexes: number[];
}

export function createScorer(index: SearchIndex): Scorer {
  const { terms, postings, nameTermCounts, subjectTermCounts, priors } = index;
  const postingsByTerm = new Map(terms.map((term, termIndex) => [term, postings[termIndex]]));

  function collectHits(matches: TermMatches): WordHits {
    const qualities = new Float32Array(priors.length);
    const flags = new Uint8Array(priors.length);
    const documentIndexes: number[] = [];
    matches.forEach((quality, term) => {
      const storedQuality = Math.fround(quality);
      const termPostings = postingsByTerm.get(term) ?? [];
      // One letter has tens of thousands of postings, and a callback for each is slow on Hermes.
      for (let postingIndex = 0; postingIndex < termPostings.length; postingIndex += 1) {
        const posting = termPostings[postingIndex] ?? 0;
        const documentIndex = posting >> POSTING_FLAG_BITS;
        const postingFlags = posting - (documentIndex << POSTING_FLAG_BITS);
        const bestQuality = qualities[documentIndex] ?? 0;
        if (bestQuality === 0) documentIndexes.push(documentIndex);
        const isTie = bestQuality === storedQuality;
        if (isTie ? postingFlags > (flags[documentIndex] ?? 0) : quality > bestQuality) {
          qualities[documentIndex] = quality;
          flags[documentIndex] = postingFlags;
        }
      }
    });
    return { qualities, flags, documentIndexes };
  }

  function scoreDocument(documentIndex: number, hits: WordHits[], visit: MatchVisitor): void {
    let qualitySum = 0;
    let nameCount = 0;
    let subjectCount = 0;
    let combinedFlags = 0;
    let flags = 0;
    for (let wordIndex = 0; wordIndex < hits.length; wordIndex += 1) {
      const quality = hits[wordIndex]?.qualities[documentIndex];
      if (!quality) return;
      flags = hits[wordIndex]?.flags[documentIndex] ?? 0;
      qualitySum += quality;
      combinedFlags |= flags;
      if (flags & TERM_FLAGS.name) nameCount += 1;
      if (flags & TERM_FLAGS.subject) subjectCount += 1;
    }
    const nameTermCount = nameTermCounts[documentIndex] || 1;
    const isWholePhrase =
      nameCount > 1 && nameCount >= nameTermCount && (flags & TERM_FLAGS.lastNameWord) !== 0;
    const score =
      (isWholePhrase ? POINTS.wholePhrase : 0) +
      (priors[documentIndex] ?? 0) +
      (POINTS.quality * qualitySum + POINTS.queryInName * nameCount) / hits.length +
      POINTS.nameInQuery * (nameCount < nameTermCount ? nameCount / nameTermCount : 1) +
      (subjectCount >= (subjectTermCounts[documentIndex] || 1) ? POINTS.wholeSubject : 0) +
      (combinedFlags & TERM_FLAGS.lastNameWord ? POINTS.lastNameWord : 0);
    const isNamed =
      (combinedFlags & TERM_FLAGS.lastNameWord) !== 0 || 2 * nameCount >= nameTermCount;
    visit(documentIndex, score, nameCount > 0, isNamed);
  }

  return (interpretation, visit) => {
    if (interpretation.length === 0) {
      priors.forEach((prior, documentIndex) => visit(documentIndex, prior, true, true));
    }
    const hits = interpretation.map(collectHits);
    const [candidates] = hits
      .map(({ documentIndexes }) => documentIndexes)
      .sort((left, right) => left.length - right.length);
    candidates?.forEach((documentIndex) => scoreDocument(documentIndex, hits, visit));
  };
}
