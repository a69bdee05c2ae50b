import { findNearestPlace, findPlacesInBounds } from './findNearestPlace';

describe('findNearestPlace', () => {
  it('names a point in a city by its locality', () => {
    expect(findNearestPlace({ lat: 12.933, lng: 77.626 })).toMatchObject({
      label: 'Koramangala',
      secondaryLabel: 'Bengaluru, Karnataka',
    });
  });

  it('names a point beside a landmark by its city', () => {
    expect(findNearestPlace({ lat: 12.305, lng: 76.655 })?.label).toBe('Mysuru');
  });

  it('names a point in a holiday region by its town', () => {
    expect(findNearestPlace({ lat: 12.424, lng: 75.738 })?.label).toBe('Madikeri');
  });

  it('names a point in the countryside by the nearest town', () => {
    expect(findNearestPlace({ lat: 26.95, lng: 70.8 })?.label).toBe('Jaisalmer');
  });

  it.each([
    ['the Arabian Sea', { lat: 15, lng: 68 }],
    ['London', { lat: 51.5, lng: -0.12 }],
    ['the North Pole', { lat: 90, lng: 0 }],
  ])('has no name for %s', (_description, coordinates) => {
    expect(findNearestPlace(coordinates)).toBeNull();
  });
});

describe('findPlacesInBounds', () => {
  it('returns the most important places up to the limit', () => {
    const places = findPlacesInBounds({ south: 12.1, west: 76.4, north: 13.2, east: 77.8 }, 2);

    expect(places.map(({ label }) => label)).toEqual(['Bengaluru', 'Mysuru']);
  });

  it('returns nothing over the sea', () => {
    expect(findPlacesInBounds({ south: 14, west: 66, north: 16, east: 68 }, 5)).toEqual([]);
  });
});
