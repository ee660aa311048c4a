import { extractTerms } from './terms';

/** Bit flags for where a term occurs. A term with none of them is in the description. */
export const TERM_FLAGS = { name: 1, lastNameWord: 2, subject: 4 } as const;
/** A posting is `documentIndex << POSTING_FLAG_BITS | flags`. */
export const POSTING_FLAG_BITS = 3;

export interface SearchDocument {
  name: string;
  /** The part of `name` that says what the food is: "Cheese" for "Cheddar cheese". */
  subject: string;
  /** A class of foods that people search by, such as "Fish" for salmon. It counts as the name. */
  category: string;
  /** Any other text by which the food can be found. */
  keywords: string;
  /** Points added to every match; higher for plain, common foods. */
  prior: number;
}

/** An inverted index that is plain JSON, so that the library's can be built ahead of time. */
export interface SearchIndex {
  terms: string[];
  /** Parallel to `terms`. */
  postings: number[][];
  /** These three are indexed by document. */
  nameTermCounts: number[];
  subjectTermCounts: number[];
  priors: number[];
}

export function createSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const postingsByTerm = new Map<string, number[]>();
  const nameTermCounts: number[] = [];
  const subjectTermCounts: number[] = [];

  documents.forEach(({ name, subject, category, keywords }, documentIndex) => {
    const categoryTerms = extractTerms(category);
    const nameTerms = extractTerms(name);
    const subjectTerms = extractTerms(subject);
    nameTermCounts.push(new Set(nameTerms).size);
    subjectTermCounts.push(new Set(subjectTerms).size);

    for (const term of new Set([...nameTerms, ...subjectTerms, ...extractTerms(keywords)])) {
      const flags =
        (categoryTerms.includes(term) ? TERM_FLAGS.name | TERM_FLAGS.subject : 0) |
        (nameTerms.includes(term) ? TERM_FLAGS.name : 0) |
        (nameTerms[nameTerms.length - 1] === term ? TERM_FLAGS.lastNameWord : 0) |
        (subjectTerms.includes(term) ? TERM_FLAGS.subject : 0);
      const postings = postingsByTerm.get(term) ?? [];
      postings.push((documentIndex << POSTING_FLAG_BITS) | flags);
      postingsByTerm.set(term, postings);
    }
  });

  return {
    terms: [...postingsByTerm.keys()],
    postings: [...postingsByTerm.values()],
    nameTermCounts,
    subjectTermCounts,
    priors: documents.map(({ prior }) => prior),
  };
}
