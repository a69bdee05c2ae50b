import { searchPlaces } from './searchPlaces';

const BENGALURU = { lat: 12.9716, lng: 77.5946 };
const LUCKNOW = { lat: 26.8467, lng: 80.9462 };

const findFirstLabel = (query: string) => searchPlaces({ query })[0]?.label;

describe('searchPlaces', () => {
  it.each([
    ['blr airport', 'Bengaluru Airport'],
    ['bangalore', 'Bengaluru'],
    ['koramangla', 'Koramangala'],
    ['Mysore palace', 'Mysuru Palace'],
    ['pondicherry', 'Puducherry'],
    ['NDLS', 'New Delhi Railway Station'],
    ['ooty', 'Ooty'],
  ])('puts the intended place first for "%s"', (query, expectedLabel) => {
    expect(findFirstLabel(query)).toBe(expectedLabel);
  });

  it('describes a result by its city, state, kind and position', () => {
    expect(searchPlaces({ query: 'mysuru palace' })[0]).toEqual({
      label: 'Mysuru Palace',
      secondaryLabel: 'Mysuru, Karnataka',
      placeType: 'landmark',
      lat: 12.305,
      lng: 76.655,
    });
  });

  it('completes a prefix', () => {
    expect(findFirstLabel('hydera')).toBe('Hyderabad');
  });

  it('accepts two swapped letters', () => {
    expect(findFirstLabel('dehli')).toBe('Delhi');
  });

  it('accepts another romanisation', () => {
    expect(findFirstLabel('thirupathi')).toBe('Tirupati');
  });

  it('ignores word order', () => {
    expect(findFirstLabel('airport mumbai')).toBe('Mumbai Airport');
  });

  it.each([
    ['white field', 'Whitefield'],
    ['annanagar', 'Anna Nagar'],
  ])('ignores the spacing of "%s"', (query, expectedLabel) => {
    expect(findFirstLabel(query)).toBe(expectedLabel);
  });

  it.each([
    ['ಬೆಂಗಳೂರು', 'Bengaluru'],
    ['जयपुर', 'Jaipur'],
    ['சென்னை', 'Chennai'],
  ])('reads the Indian script of "%s"', (query, expectedLabel) => {
    expect(findFirstLabel(query)).toBe(expectedLabel);
  });

  it('ranks a city above its airport and station', () => {
    expect(searchPlaces({ query: 'pune' })[0]).toMatchObject({ label: 'Pune', placeType: 'city' });
  });

  it('ranks a holiday destination above a larger suburb of the same name', () => {
    expect(searchPlaces({ query: 'manali' })[0]?.secondaryLabel).toBe('Kullu, Himachal Pradesh');
  });

  it.each([
    [BENGALURU, 'Bengaluru, Karnataka'],
    [LUCKNOW, 'Lucknow, Uttar Pradesh'],
  ])('prefers the namesake near %j', (referenceLocation, expectedSecondaryLabel) => {
    const [place] = searchPlaces({ query: 'indira nagar', referenceLocation });

    expect(place?.secondaryLabel).toBe(expectedSecondaryLabel);
  });

  it('chooses among namesakes by a typed state', () => {
    expect(searchPlaces({ query: 'aurangabad bihar' })[0]?.secondaryLabel).toBe('Bihar');
  });

  it('offers the nearest airport for "airport"', () => {
    const [place] = searchPlaces({ query: 'airport', referenceLocation: BENGALURU });

    expect(place?.label).toBe('Bengaluru Airport');
  });

  it.each([
    ['#12, 5th Cross, Koramangala 4th Block, Bengaluru 560034', 'Koramangala'],
    ['Flat 302, Sai Residency, Station Road, Kothrud, Pune, Maharashtra 411038', 'Kothrud'],
    ['B-45 Lajpat Nagar II, New Delhi 110024', 'Lajpat Nagar'],
  ])('offers the locality of the full address "%s"', (query, expectedLabel) => {
    expect(findFirstLabel(query)).toBe(expectedLabel);
  });

  it('offers the city of an address whose street is unknown', () => {
    expect(findFirstLabel('14 Anna Salai, Chennai')).toBe('Chennai');
  });

  it('does not offer another sector number', () => {
    const labels = searchPlaces({ query: 'noida sector 15' }).map(({ label }) => label);

    expect(labels).not.toContain('Sector 18');
  });

  it('returns at most eight places', () => {
    expect(searchPlaces({ query: 'ka' })).toHaveLength(8);
  });

  it.each([
    ['an empty query', ''],
    ['symbols', ' *?(\\[ 🚕 '],
    ['an unknown word', 'xyzzy'],
    ['the name of an object property', '__proto__ constructor'],
    ['10,000 letters', 'x'.repeat(10_000)],
  ])('finds nothing for %s', (_description, query) => {
    expect(searchPlaces({ query })).toEqual([]);
  });
});
