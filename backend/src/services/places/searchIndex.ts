import SearchableMap from 'minisearch/SearchableMap';

import { loadPlaces, loadPlaceTerms, type IndexedPlace, type PlaceTerms } from './placeData';

export interface SearchDocument extends PlaceTerms {
  place: IndexedPlace;
}

/** A radix tree from each term to the places that have it in a name or as a code. */
export type SearchIndex = SearchableMap<SearchDocument[]>;

let cachedIndex: SearchIndex | undefined;

function buildSearchIndex(): SearchIndex {
  const index: SearchIndex = new SearchableMap();
  const placeTerms = loadPlaceTerms();
  loadPlaces().forEach((place, placeIndex) => {
    const terms = placeTerms[placeIndex];
    if (!terms) throw new Error(`placeTerms has no entry at index ${placeIndex} (${place.label})`);
    const document = { ...terms, place };
    for (const term of new Set([...terms.names.flat(), ...terms.codes])) {
      index.fetch(term, () => []).push(document);
    }
    // A context term retrieves nothing, but must be known to be matched by prefix or with a typo.
    for (const term of terms.context) index.fetch(term, () => []);
  });
  return index;
}

export const getSearchIndex = (): SearchIndex => (cachedIndex ??= buildSearchIndex());
