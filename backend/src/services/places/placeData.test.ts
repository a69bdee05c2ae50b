import { loadPlaces, loadPlaceTerms } from './placeData';

describe('the generated index', () => {
  it('tells every pair of namesakes apart', () => {
    const descriptions = loadPlaces().map((place) => `${place.label}, ${place.secondaryLabel}`);

    expect(new Set(descriptions).size).toBe(descriptions.length);
  });

  it('gives each airport or station code one owner of its kind', () => {
    const places = loadPlaces();
    const codes = loadPlaceTerms().flatMap((terms, index) =>
      terms.codes.map((code) => `${places[index].placeType} ${code}`),
    );

    expect(new Set(codes).size).toBe(codes.length);
  });
});
