import { region } from '@farelane/domain';

import { getViewport, getWorldSize, MIN_ZOOM, toWorldPoint } from './viewport';

const BENGALURU = { lat: 12.97, lng: 77.59 };
const MYSURU = { lat: 12.3, lng: 76.64 };
const VISIBLE_SIZE = { width: 390, height: 500 };

it('fits points with a margin on the tighter axis', () => {
  const { zoom } = getViewport({ points: [BENGALURU, MYSURU] }, VISIBLE_SIZE);
  const width = (toWorldPoint(BENGALURU).x - toWorldPoint(MYSURU).x) * getWorldSize(zoom);
  expect(width).toBeCloseTo(390 - 2 * 64);
});

it('shows a single point at street level', () => {
  expect(getViewport({ points: [MYSURU] }, VISIBLE_SIZE).zoom).toBe(15);
});

it("opens at the region's default centre without points", () => {
  const { centre } = getViewport({ points: [] }, VISIBLE_SIZE);
  expect(centre.lat).toBeCloseTo(region.defaultMapCentre.lat);
});

it('zooms out one level when the radius doubles', () => {
  const getZoom = (radiusKm) => getViewport({ centre: BENGALURU, radiusKm }, VISIBLE_SIZE).zoom;
  expect(getZoom(10) - getZoom(20)).toBeCloseTo(1);
});

it('returns a valid zoom when the padding covers the map', () => {
  const { zoom } = getViewport({ points: [BENGALURU, MYSURU] }, { width: 390, height: -20 });
  expect(zoom).toBe(MIN_ZOOM);
});
