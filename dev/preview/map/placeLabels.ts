import type { Point } from '../../../frontend/src/components/map/viewport';
import type { Projection } from './projection';

type PlaceRow = [name: string, lat: number, lng: number];

// Approximate centres. An earlier row wins where two labels would overlap.
const CITIES: PlaceRow[] = [
  ['Bengaluru', 12.972, 77.595],
  ['Mysuru', 12.296, 76.639],
  ['Chennai', 13.083, 80.271],
  ['Hyderabad', 17.385, 78.487],
  ['Mumbai', 19.076, 72.878],
  ['Delhi', 28.614, 77.209],
  ['Kolkata', 22.573, 88.364],
  ['Pune', 18.52, 73.857],
  ['Kochi', 9.931, 76.267],
  ['Mangaluru', 12.914, 74.856],
  ['Coimbatore', 11.017, 76.956],
  ['Puducherry', 11.942, 79.808],
  ['Salem', 11.664, 78.146],
  ['Hassan', 13.007, 76.096],
  ['Ooty', 11.41, 76.695],
  ['Tumakuru', 13.338, 77.117],
  ['Kolar', 13.136, 78.129],
  ['Mandya', 12.522, 76.9],
  ['Hosur', 12.741, 77.825],
  ['Ramanagara', 12.721, 77.281],
  ['Kanakapura', 12.546, 77.42],
  ['Kunigal', 13.023, 77.025],
  ['Devanahalli', 13.247, 77.712],
];

const LOCALITIES: PlaceRow[] = [
  ['Koramangala', 12.9352, 77.6245],
  ['Whitefield', 12.97, 77.75],
  ['Yelahanka', 13.101, 77.596],
  ['Electronic City', 12.845, 77.66],
  ['Hebbal', 13.036, 77.597],
  ['Indiranagar', 12.978, 77.641],
  ['Jayanagar', 12.925, 77.584],
  ['Malleshwaram', 13.003, 77.564],
  ['Marathahalli', 12.957, 77.701],
  ['HSR Layout', 12.912, 77.645],
  ['BTM Layout', 12.917, 77.61],
  ['Domlur', 12.961, 77.639],
  ['Adugodi', 12.943, 77.61],
  ['Ejipura', 12.943, 77.63],
  ['Tavarekere', 12.929, 77.61],
  ['Madiwala', 12.922, 77.619],
  ['Agara', 12.924, 77.641],
];

const LOCALITY_MIN_ZOOM = 10;
/** Puts a name below a marker that stands on the place. */
const LABEL_OFFSET_Y = 42;
const EDGE_MARGIN = 36;
const LABEL_CLEARANCE = { x: 72, y: 28 };

/** The place names that overlap neither each other nor one of `markerPoints`. */
export function getPlaceLabels(projection: Projection, markerPoints: Point[]) {
  const rows = projection.zoom >= LOCALITY_MIN_ZOOM ? [...CITIES, ...LOCALITIES] : CITIES;
  const labels: (Point & { name: string })[] = [];
  const isNear = (first: Point, second: Point) =>
    Math.abs(first.x - second.x) < LABEL_CLEARANCE.x &&
    Math.abs(first.y - second.y) < LABEL_CLEARANCE.y;

  const isClear = (point: Point) =>
    point.x > EDGE_MARGIN &&
    point.x < projection.size.width - EDGE_MARGIN &&
    ![...markerPoints, ...labels].some((other) => isNear(point, other));

  for (const [name, lat, lng] of rows) {
    const point = projection.toScreenPoint({ lat, lng });
    const label = [point, { x: point.x, y: point.y + LABEL_OFFSET_Y }].find(isClear);
    if (label) {
      labels.push({ name, ...label });
    }
  }
  return labels;
}
