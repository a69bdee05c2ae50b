import { sumNumbers } from '@farelane/domain';

import type { TermMatch, TermMatches } from './matchTerms';
import type { SearchDocument } from './searchIndex';
import { getTermWeight, isGenericTerm } from './termWeights';

export interface TextScore {
  /** How much of the query the place explains: 1 for all of a short query. */
  queryCoverage: number;
  /** How much of the place's best-matching name the query holds, from 0 to 1. */
  nameCoverage: number;
}

const CONTEXT_QUALITY = 0.9;
const ALIAS_NAME_COVERAGE = 0.9;
/** Lowers a prefix or misspelling of an alias, and leaves an exact alias at 1. */
const ALIAS_QUALITY_EXPONENT = 1.4;
/** Caps the divisor of query coverage, so that a long address does not dilute its locality. */
const MAX_QUERY_WEIGHT = 2;

/** Assigns each query term to at most one term of `name`, and the rest to the context. */
function scoreName(
  name: string[],
  context: string[],
  queryTerms: string[],
  matches: TermMatches,
): TextScore | null {
  const qualities = queryTerms.map(() => 0);
  const assignTerm = (term: string, qualityFactor: number): TermMatch | undefined => {
    const [match] = (matches.get(term) ?? [])
      .filter(({ queryIndexes }) => queryIndexes.every((index) => qualities[index] === 0))
      .sort((a, b) => b.quality * b.queryIndexes.length - a.quality * a.queryIndexes.length);
    match?.queryIndexes.forEach((index) => (qualities[index] = match.quality * qualityFactor));
    return match;
  };

  const matchedTerms = name.filter((term) => assignTerm(term, 1));
  if (matchedTerms.length === 0) return null;
  context.forEach((term) => assignTerm(term, CONTEXT_QUALITY));

  const nameCoverage =
    sumNumbers(matchedTerms.map(getTermWeight)) / sumNumbers(name.map(getTermWeight));
  const explainedTerms = queryTerms.filter((_, index) => qualities[index] !== 0);
  const unexplainedTerms = queryTerms.filter((_, index) => qualities[index] === 0);
  // A query with words to spare, such as a full address, must hold the whole of a distinctive name.
  if (!unexplainedTerms.every(isGenericTerm)) {
    if (nameCoverage < 1 || explainedTerms.every(isGenericTerm)) return null;
  }
  // "Sector 15" is not "Sector 18".
  if (unexplainedTerms.length > 0 && nameCoverage < 1 && matchedTerms.every(isGenericTerm)) {
    return null;
  }

  const weights = queryTerms.map(getTermWeight);
  const explainedWeights = weights.map((weight, index) => weight * (qualities[index] ?? 0));
  const queryWeight = Math.min(sumNumbers(weights), MAX_QUERY_WEIGHT);
  return { queryCoverage: sumNumbers(explainedWeights) / queryWeight, nameCoverage };
}

/** Scores each name and code of a place that the query matches. */
export function scoreDocument(
  document: SearchDocument,
  queryTerms: string[],
  matches: TermMatches,
): TextScore[] {
  const [labelTerms = []] = document.names;
  const context = [...document.context, ...labelTerms];
  const nameScores = document.names.flatMap((name) => {
    if (!name.some((term) => matches.has(term))) return [];
    const score = scoreName(name, context, queryTerms, matches);
    if (!score) return [];
    if (name === labelTerms) return score;
    return {
      queryCoverage: Math.min(score.queryCoverage, score.queryCoverage ** ALIAS_QUALITY_EXPONENT),
      nameCoverage: score.nameCoverage * ALIAS_NAME_COVERAGE,
    };
  });
  // Codes differ by single letters, so only an exact one counts.
  const codeScores = document.codes
    .filter((code) => queryTerms.includes(code))
    .flatMap((code) => scoreName([code], context, queryTerms, matches) ?? []);
  return [...nameScores, ...codeScores];
}
