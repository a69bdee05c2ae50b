import { getDistanceKm, type Coordinates, type PlaceResult } from '@farelane/domain';

import { matchTerms } from './matchTerms';
import { toPlaceResult, type IndexedPlace } from './placeData';
import { scoreDocument, type TextScore } from './scoreDocument';
import { getSearchIndex } from './searchIndex';
import { tokenizeText } from './tokenizeText';

const MAX_RESULT_COUNT = 8;
/** An address ends with its locality and city, so a longer query keeps its last terms. */
const MAX_QUERY_TERM_COUNT = 16;
/** A result that explains less of the query than this share of the best one is noise. */
const MIN_RELATIVE_COVERAGE = 0.765;

const QUERY_COVERAGE_WEIGHT = 10;
const NAME_COVERAGE_WEIGHT = 2;
const IMPORTANCE_WEIGHT = 5;
const PROXIMITY_WEIGHT = 1.6;
const HALF_PROXIMITY_DISTANCE_KM = 100;

interface SearchInput {
  query: string;
  /** Where the rider is, or the other end of the trip. Nearer places rank higher. */
  referenceLocation?: Coordinates | undefined;
}

function getRankScore(place: IndexedPlace, text: TextScore, reference?: Coordinates): number {
  const proximity = reference
    ? 1 / (1 + getDistanceKm(reference, place) / HALF_PROXIMITY_DISTANCE_KM)
    : 0;
  return (
    QUERY_COVERAGE_WEIGHT * text.queryCoverage +
    NAME_COVERAGE_WEIGHT * text.nameCoverage +
    IMPORTANCE_WEIGHT * place.importance +
    PROXIMITY_WEIGHT * proximity
  );
}

/** The best matches for `query`, best first. A query without letters or digits has none. */
export function searchPlaces({ query, referenceLocation }: SearchInput): PlaceResult[] {
  const queryTerms = tokenizeText(query).slice(-MAX_QUERY_TERM_COUNT);
  if (queryTerms.length === 0) return [];

  const index = getSearchIndex();
  const matches = matchTerms(index, queryTerms);
  const documents = new Set([...matches.keys()].flatMap((term) => index.get(term) ?? []));
  const candidates = [...documents]
    .flatMap((document) =>
      scoreDocument(document, queryTerms, matches).map((text) => ({
        place: document.place,
        queryCoverage: text.queryCoverage,
        rankScore: getRankScore(document.place, text, referenceLocation),
      })),
    )
    .sort((a, b) => b.rankScore - a.rankScore);

  const minCoverage = (candidates[0]?.queryCoverage ?? 0) * MIN_RELATIVE_COVERAGE;
  const places = candidates
    .filter(({ queryCoverage }) => queryCoverage >= minCoverage)
    .map(({ place }) => place);
  return [...new Set(places)].slice(0, MAX_RESULT_COUNT).map(toPlaceResult);
}
