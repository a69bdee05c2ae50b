import type { SearchIndex } from './searchIndex';
import { isGenericTerm } from './termWeights';

/** One way to read part of the query as an indexed term. */
export interface TermMatch {
  /** Indexes of the query terms that it explains: several when "indira nagar" is one word. */
  queryIndexes: number[];
  /** 1 for an exact match, less for a prefix or a misspelling. */
  quality: number;
}

/** Keyed by indexed term. */
export type TermMatches = Map<string, TermMatch[]>;

const MAX_JOINED_TERM_COUNT = 3;
const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 24;
const MIN_TWO_EDIT_LENGTH = 8;

const SPELLING_VARIANT_QUALITY = 0.9;
const ONE_EDIT_QUALITY = 0.76;
const TWO_EDIT_QUALITY = 0.62;
const MIN_PREFIX_QUALITY = 0.78;
const MAX_PREFIX_QUALITY = 0.9;

/** Equal for the usual romanisations of one Indian name: Tirupati and Thirupathi. */
const toPhoneticKey = (term: string): string =>
  term
    .replaceAll('ee', 'i')
    .replaceAll('oo', 'u')
    .replaceAll('w', 'v')
    .replaceAll('y', 'i')
    .replace(/(?<=[bdgjkpst])h/g, '')
    .replace(/(.)\1/g, '$1');

const sortLetters = (term: string): string => [...term].sort().join('');

function getFuzzyQuality(text: string, term: string, editDistance: number): number {
  if (toPhoneticKey(text) === toPhoneticKey(term)) return SPELLING_VARIANT_QUALITY;
  // Two swapped letters are two edits but one mistake.
  if (editDistance === 1 || sortLetters(text) === sortLetters(term)) return ONE_EDIT_QUALITY;
  return text.length >= MIN_TWO_EDIT_LENGTH ? TWO_EDIT_QUALITY : 0;
}

function findSimilarTerms(index: SearchIndex, text: string, isPrefix: boolean) {
  const qualities = new Map<string, number>();
  const addTerm = (term: string, quality: number): void => {
    if (quality > (qualities.get(term) ?? 0)) qualities.set(term, quality);
  };

  if (index.has(text)) addTerm(text, 1);
  if (/\d/.test(text)) return qualities;
  if (isPrefix) {
    for (const term of index.atPrefix(text).keys()) {
      const typedRatio = text.length / term.length;
      addTerm(term, MIN_PREFIX_QUALITY + (MAX_PREFIX_QUALITY - MIN_PREFIX_QUALITY) * typedRatio);
    }
  }
  if (text.length >= MIN_FUZZY_LENGTH && text.length <= MAX_FUZZY_LENGTH && !isGenericTerm(text)) {
    const maxEditDistance = text.length === MIN_FUZZY_LENGTH ? 1 : 2;
    for (const [term, [, editDistance]] of index.fuzzyGet(text, maxEditDistance)) {
      addTerm(term, getFuzzyQuality(text, term, editDistance));
    }
  }
  return qualities;
}

/** Finds the indexed terms that each query term, or each run of adjacent terms, may stand for. */
export function matchTerms(index: SearchIndex, queryTerms: string[]): TermMatches {
  const matches: TermMatches = new Map();
  for (let start = 0; start < queryTerms.length; start++) {
    const maxEnd = Math.min(queryTerms.length, start + MAX_JOINED_TERM_COUNT);
    for (let end = start + 1; end <= maxEnd; end++) {
      const queryIndexes = Array.from({ length: end - start }, (_, offset) => start + offset);
      const text = queryTerms.slice(start, end).join('');
      const isLastTerm = end === queryTerms.length;
      for (const [term, quality] of findSimilarTerms(index, text, isLastTerm)) {
        // Without this, edits could absorb a whole short word: "mysore to" as "mysore".
        if (queryIndexes.length > 1 && quality < MIN_PREFIX_QUALITY) continue;
        matches.set(term, [...(matches.get(term) ?? []), { queryIndexes, quality }]);
      }
    }
  }
  return matches;
}
