import type { TermMatch, TermMatches } from './matchTerms';
import type { SearchDocument } from './searchIndex';
import { getTermWeight, isGenericTerm } from './termWeights';

export interface TextScore {
  /** How much of the query the place explains, from 0 to 1. */
  queryCoverage: number;
  /** How much of the place's best-matching name the query holds, from 0 to 1. */
  nameCoverage: number;
}

const CONTEXT_QUALITY = 0.9;
const ALIAS_QUALITY = 0.9;

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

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
    sumValues(matchedTerms.map(getTermWeight)) / sumValues(name.map(getTermWeight));
  // With unexplained query terms, as in a full address, a fragment of a name is a coincidence.
  const isFragment = nameCoverage < 0.7 || (nameCoverage < 1 && matchedTerms.every(isGenericTerm));
  const hasUnexplainedTerm = queryTerms.some(
    (term, index) => qualities[index] === 0 && !isGenericTerm(term),
  );
  if (isFragment && hasUnexplainedTerm) return null;

  const weights = queryTerms.map(getTermWeight);
  const explainedWeight = sumValues(
    weights.map((weight, index) => weight * (qualities[index] ?? 0)),
  );
  return { queryCoverage: explainedWeight / sumValues(weights), nameCoverage };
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
    const isLabel = name === labelTerms;
    return isLabel ? score : { ...score, nameCoverage: score.nameCoverage * ALIAS_QUALITY };
  });
  // Codes differ by single letters, so only an exact one counts.
  const codeScores = document.codes
    .filter((code) => queryTerms.includes(code))
    .flatMap((code) => scoreName([code], context, queryTerms, matches) ?? []);
  return [...nameScores, ...codeScores];
}
