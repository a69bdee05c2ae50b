import type { ExactPlace } from '@farelane/domain';

/** Saturday 16 January 2027, 9:30 AM in the region's zone. */
export const SAMPLE_NOW = Date.UTC(2027, 0, 16, 4, 0);

export const KORAMANGALA: ExactPlace = {
  label: 'Koramangala',
  address: '12, 5th Cross Road',
  lat: 12.93524,
  lng: 77.62448,
};

export const MYSORE_PALACE: ExactPlace = {
  label: 'Mysore Palace',
  address: null,
  lat: 12.30516,
  lng: 76.65517,
};

export const BENGALURU_CENTRE = { lat: 12.9716, lng: 77.5946 };
