import {
  type Coordinates,
  formatRoute,
  getArcPoints,
  type LocationPing,
  type Place,
} from '@farelane/domain';

import { findPlacesInBounds } from '../places/findNearestPlace';
import { html, type Markup } from './html';
import {
  type Box,
  getLineBoxes,
  getSquareBox,
  layOutLabel,
  layOutLabels,
  type MapLabel,
} from './layOutLabels';
import type { SharedTrip } from './loadSharedTrip';
import { fitViewport, MAP_HEIGHT, MAP_WIDTH, type MapViewport, type Point } from './mapViewport';

const NEARBY_PLACE_COUNT = 60;
const MAX_NEARBY_LABEL_COUNT = 7;
/** A view of a whole region names towns only. */
const MIN_LOCALITY_PIXELS_PER_KM = 4;
const VEHICLE_SIZE = 40;
const ENDPOINT_SIZE = 18;
const PLACE_DOT_SIZE = 4;
const SCALE_BOX: Box = { x: MAP_WIDTH - 46, y: MAP_HEIGHT - 18, width: 76, height: 28 };
const SCALE_DISTANCES_KM = [500, 200, 100, 50, 20, 10, 5, 2, 1];

const formatPoints = (points: readonly Point[]): string =>
  points.map(({ x, y }) => `${x},${y}`).join(' ');

/** Before the pickup the map shows the driver's approach; otherwise the trip itself. */
function getPlan({ trip, latestPing }: SharedTrip): { arc: Coordinates[]; endpoints: Place[] } {
  return trip.status === 'enRoute' && latestPing
    ? { arc: getArcPoints(latestPing, trip.pickup), endpoints: [trip.pickup] }
    : { arc: getArcPoints(trip.pickup, trip.dropoff), endpoints: [trip.pickup, trip.dropoff] };
}

function layOutEndpointLabels(
  endpoints: readonly Place[],
  viewport: MapViewport,
  markerBoxes: readonly Box[],
  lineBoxes: readonly Box[],
): MapLabel[] {
  const labels: MapLabel[] = [];
  for (const place of endpoints) {
    const point = viewport.toPoint(place);
    const obstacles = [...markerBoxes, ...labels.map(({ box }) => box)];
    const layOutAround = (size: number, boxes: readonly Box[]) =>
      layOutLabel({ text: place.label, marker: getSquareBox(point, size) }, boxes);
    // The vehicle can stand on an endpoint, and then the label moves out past it.
    const label =
      layOutAround(ENDPOINT_SIZE, [...obstacles, ...lineBoxes]) ??
      layOutAround(ENDPOINT_SIZE, obstacles) ??
      layOutAround(VEHICLE_SIZE, obstacles);
    if (label) labels.push(label);
  }
  return labels;
}

const renderLabel = ({ text, box }: MapLabel): Markup =>
  html`<text x="${box.x}" y="${box.y + 4}">${text}</text>`;

const renderCircle = ({ x, y }: Point, radius: number): Markup =>
  html`<circle cx="${x}" cy="${y}" r="${radius}"></circle>`;

function renderScale({ pixelsPerKm }: MapViewport): Markup {
  const distanceKm = SCALE_DISTANCES_KM.find((km) => km * pixelsPerKm <= SCALE_BOX.width) ?? 1;
  const right = SCALE_BOX.x + SCALE_BOX.width / 2 - 4;
  return html`<g class="map-scale">
    <path d="M${right} ${SCALE_BOX.y + 3}v4h-${Math.round(distanceKm * pixelsPerKm)}v-4"></path>
    <text x="${right - 4}" y="${SCALE_BOX.y + 2}">${distanceKm} km</text>
  </g>`;
}

function renderVehicle({ heading }: LocationPing, { x, y }: Point): Markup {
  const pointer =
    heading === null
      ? html`<circle class="vehicle-pointer" r="4.5"></circle>`
      : html`<path
          class="vehicle-pointer"
          d="M0-8 6.5 7 0 3.5-6.5 7Z"
          transform="rotate(${Math.round(heading)})"
        ></path>`;
  return html`<g class="map-vehicle" transform="translate(${x} ${y})">
    <circle class="vehicle-halo" r="24"></circle>
    <circle class="vehicle-disc" r="15"></circle>
    ${pointer}
  </g>`;
}

/** The route among nearby place names. It is drawn here because the page loads no map tiles. */
export function renderMap(sharedTrip: SharedTrip): Markup {
  const { trip, latestPing, drivenPath } = sharedTrip;
  const { arc, endpoints } = getPlan(sharedTrip);
  const viewport = fitViewport([...arc, ...drivenPath]);
  const arcPoints = arc.map(viewport.toPoint);
  const pathPoints = drivenPath.map(viewport.toPoint);
  const endpointPoints = endpoints.map(viewport.toPoint);
  const [pickupPoint, dropoffPoint] = endpointPoints;

  const lineBoxes = [...getLineBoxes(arcPoints), ...getLineBoxes(pathPoints)];
  const markerBoxes = [
    SCALE_BOX,
    ...endpointPoints.map((point) => getSquareBox(point, ENDPOINT_SIZE)),
    ...pathPoints.slice(-1).map((point) => getSquareBox(point, VEHICLE_SIZE)),
  ];
  const endpointLabels = layOutEndpointLabels(endpoints, viewport, markerBoxes, lineBoxes);

  const nearbyPlaces = findPlacesInBounds(viewport.bounds, NEARBY_PLACE_COUNT).filter(
    ({ placeType }) =>
      placeType !== 'locality' || viewport.pixelsPerKm >= MIN_LOCALITY_PIXELS_PER_KM,
  );
  const nearbyLabels = layOutLabels(
    nearbyPlaces
      .filter(({ label }) => !endpoints.some((endpoint) => endpoint.label === label))
      .map((place) => ({
        text: place.label,
        marker: getSquareBox(viewport.toPoint(place), PLACE_DOT_SIZE),
      })),
    [...markerBoxes, ...lineBoxes, ...endpointLabels.map(({ box }) => box)],
    MAX_NEARBY_LABEL_COUNT,
  );

  return html`<svg
    class="map"
    viewBox="0 0 ${MAP_WIDTH} ${MAP_HEIGHT}"
    role="img"
    aria-label="Map of the trip from ${formatRoute(trip)}"
  >
    <pattern id="grid" width="40" height="40" patternUnits="userSpaceOnUse">
      <path class="map-grid" d="M20 0V40M0 20H40"></path>
    </pattern>
    <rect width="100%" height="100%" fill="url(#grid)"></rect>
    <g class="map-places">
      ${nearbyLabels.map(({ marker }) => renderCircle(marker, 2.5))}
      ${nearbyLabels.map(renderLabel)}
    </g>
    <polyline class="map-plan" points="${formatPoints(arcPoints)}"></polyline>
    <polyline class="map-path-casing" points="${formatPoints(pathPoints)}"></polyline>
    <polyline class="map-path" points="${formatPoints(pathPoints)}"></polyline>
    <g class="map-pickup">${pickupPoint ? renderCircle(pickupPoint, 7.5) : null}</g>
    ${dropoffPoint ? html`<rect class="map-dropoff" x="${dropoffPoint.x - 7}" y="${dropoffPoint.y - 7}" width="14" height="14" rx="3.5"></rect>` : null}
    <g class="map-endpoints">${endpointLabels.map(renderLabel)}</g>
    ${renderScale(viewport)}
    ${latestPing && renderVehicle(latestPing, viewport.toPoint(latestPing))}
  </svg>`;
}
