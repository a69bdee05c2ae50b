import { estimateDurationMinutes, getDistanceKm } from '@farelane/domain';
import fc from 'fast-check';

import { estimateRoute } from './estimateRoute';

const AGARTALA = { lat: 23.836, lng: 91.279 };
const BENGALURU = { lat: 12.972, lng: 77.594 };
const BHAVNAGAR = { lat: 21.765, lng: 72.152 };
const CHENNAI = { lat: 13.083, lng: 80.271 };
const COLABA = { lat: 18.915, lng: 72.826 };
const KAVARATTI = { lat: 10.567, lng: 72.642 };
const KOLKATA = { lat: 22.563, lng: 88.363 };
const MUMBAI_AIRPORT = { lat: 19.09, lng: 72.866 };
const MYSURU = { lat: 12.3, lng: 76.645 };
const PORT_BLAIR = { lat: 11.666, lng: 92.74 };
const SURAT = { lat: 21.17, lng: 72.831 };

const mainlandPoint = fc.record({
  lat: fc.double({ min: 13, max: 30, noNaN: true }),
  lng: fc.double({ min: 75, max: 80, noNaN: true }),
});

describe('estimateRoute', () => {
  it('estimates Bengaluru to Mysuru, about 145 km, within 15%', () => {
    const route = estimateRoute(BENGALURU, MYSURU);

    expect(route.estimationMethod).toBe('roadNetwork');
    expect(Math.abs(route.distanceKm / 145 - 1)).toBeLessThan(0.15);
  });

  it('takes the duration from the shared formula', () => {
    const { distanceKm, durationMinutes } = estimateRoute(BENGALURU, MYSURU);

    expect(durationMinutes).toBe(estimateDurationMinutes(distanceKm));
  });

  it('goes round Bangladesh', () => {
    expect(estimateRoute(KOLKATA, AGARTALA).distanceKm).toBeGreaterThan(1400);
  });

  it('goes round the Gulf of Khambhat', () => {
    expect(estimateRoute(SURAT, BHAVNAGAR).distanceKm).toBeGreaterThan(300);
  });

  it('follows the shore of a bay within a city', () => {
    expect(estimateRoute(COLABA, MUMBAI_AIRPORT).distanceKm).toBeLessThan(35);
  });

  it('reaches Rameswaram by its bridge', () => {
    const route = estimateRoute(CHENNAI, { lat: 9.288, lng: 79.313 });

    expect(route.estimationMethod).toBe('roadNetwork');
  });

  it('is zero from a point to itself', () => {
    expect(estimateRoute(BENGALURU, BENGALURU).distanceKm).toBe(0);
  });

  it('keeps a short trip short between a hill town and the plain', () => {
    const points = Array.from({ length: 20 }, (_, index) => ({
      lat: 30.3 + index / 100,
      lng: 78.05,
    }));

    const distances = points.map(
      (point) => estimateRoute(point, { ...point, lat: point.lat + 0.01 }).distanceKm,
    );

    expect(Math.max(...distances)).toBeLessThan(5);
  });

  it('is never shorter than the straight line', () => {
    fc.assert(
      fc.property(mainlandPoint, mainlandPoint, (pickup, dropoff) => {
        const { distanceKm } = estimateRoute(pickup, dropoff);

        expect(distanceKm).toBeGreaterThanOrEqual(getDistanceKm(pickup, dropoff) - 0.05);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('is the same in both directions', () => {
    expect(estimateRoute(AGARTALA, SURAT)).toEqual(estimateRoute(SURAT, AGARTALA));
  });

  it('falls back to the straight line outside the graph', () => {
    const route = estimateRoute(KOLKATA, { lat: 27.717, lng: 85.324 });

    expect(route.estimationMethod).toBe('straightLine');
  });

  it('allows a trip within one island', () => {
    const route = estimateRoute(PORT_BLAIR, { lat: 11.596, lng: 92.61 });

    expect(route.estimationMethod).toBe('straightLine');
  });

  it.each([
    ['the mainland and Port Blair', CHENNAI, PORT_BLAIR],
    ['Kavaratti and the mainland', KAVARATTI, MYSURU],
    ['Port Blair and Havelock', PORT_BLAIR, { lat: 12.01, lng: 92.985 }],
    ['two islands of Lakshadweep', KAVARATTI, { lat: 10.86, lng: 72.19 }],
    ['Chennai and Colombo', CHENNAI, { lat: 6.927, lng: 79.861 }],
  ])('refuses a trip between %s', (_description, pickup, dropoff) => {
    expect(() => estimateRoute(pickup, dropoff)).toThrow(
      expect.objectContaining({ reason: 'noRoadConnection' }),
    );
  });
});
