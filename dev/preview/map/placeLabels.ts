import type { Point, Size } from '../../../frontend/src/components/map/viewport';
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
  ['Nagpur', 21.146, 79.088],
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
const CHARACTER_WIDTH = 6.6;
const LABEL_HEIGHT = 18;
/** A name stands below its place, where the pin picker's pin leaves it readable. */
const LABEL_OFFSET_Y = 12;

/** A rectangle on the screen, by its centre. */
export type Box = Point & Size;

const isOverlapping = (first: Box, second: Box) =>
  Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
  Math.abs(first.y - second.y) < (first.height + second.height) / 2;

export const getTextWidth = (text: string): number => text.length * CHARACTER_WIDTH + 12;

/** The place names that are fully visible, and overlap neither each other nor `obstacles`. */
export function getPlaceLabels(projection: Projection, obstacles: Box[]) {
  const { zoom, size, padding } = projection;
  const rows = zoom >= LOCALITY_MIN_ZOOM ? [...CITIES, ...LOCALITIES] : CITIES;
  const labels: (Box & { name: string })[] = [];
  const isClear = (box: Box) =>
    box.x > box.width / 2 &&
    box.x < size.width - box.width / 2 &&
    box.y > padding.top + box.height / 2 &&
    box.y < size.height - padding.bottom - box.height / 2 &&
    ![...obstacles, ...labels].some((other) => isOverlapping(box, other));

  for (const [name, lat, lng] of rows) {
    const { x, y } = projection.toScreenPoint({ lat, lng });
    const marker = obstacles.find((box) => Math.hypot(box.x - x, box.y - y) < LABEL_OFFSET_Y);
    const labelY = marker ? marker.y + (marker.height + LABEL_HEIGHT) / 2 + 1 : y + LABEL_OFFSET_Y;
    const label = { name, x, y: labelY, width: getTextWidth(name), height: LABEL_HEIGHT };
    if (isClear(label)) labels.push(label);
  }
  return labels;
}
