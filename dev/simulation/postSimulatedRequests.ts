import { randomInt, randomUUID } from 'node:crypto';

import {
  type Coordinates,
  getBoundingBox,
  getDefaultPickupAt,
  getDistanceKm,
  getFareGuide,
  HOUR_MS,
  isInServiceArea,
  limits,
  type Place,
  type ServiceArea,
} from '@farelane/domain';

import type { ServiceContext } from '../../backend/src/services/context';
import { estimateRoute } from '../../backend/src/services/places/estimateRoute';
import { findPlacesInBounds } from '../../backend/src/services/places/findNearestPlace';
import { SIMULATED_OPERATORS } from '../seed/accounts';
import type { SimulatedUser } from './simulatedUser';

const REQUESTS_PER_AREA = 3;
const PICKUP_RADIUS_KM = 12;
const DROPOFF_RADIUS_KM = 160;
const MIN_TRIP_KM = 30;

function choosePlace(centre: Coordinates, radiusKm: number, isSuitable: (place: Place) => boolean) {
  const places = findPlacesInBounds(getBoundingBox(centre, radiusKm), 20).filter(isSuitable);
  const place = places[randomInt(places.length || 1)];
  return place && { label: place.label, lat: place.lat, lng: place.lng };
}

async function postRequest(rider: SimulatedUser, area: ServiceArea): Promise<void> {
  const pickup = choosePlace(area.serviceCentre, PICKUP_RADIUS_KM, (place) =>
    isInServiceArea(place, area),
  );
  const dropoff =
    pickup &&
    choosePlace(pickup, DROPOFF_RADIUS_KM, (place) => getDistanceKm(place, pickup) > MIN_TRIP_KM);
  if (!pickup || !dropoff) return;

  const pickupAt = getDefaultPickupAt(Date.now()) + randomInt(2) * HOUR_MS;
  const plan = {
    pickup,
    dropoff,
    pickupAt,
    tripType: 'oneWay',
    returnAt: null,
    carType: 'sedan',
  } as const;
  const proposedPrice = getFareGuide({ ...plan, ...estimateRoute(pickup, dropoff) }).suggested;
  await rider.run('createRequest', {
    ...plan,
    requestId: randomUUID(),
    passengers: randomInt(1, 5),
    proposedPrice,
  });
}

/** Keeps a few requests open in the area of each operator that a person can sign in as. */
export async function postSimulatedRequests(
  { collections }: ServiceContext,
  rider: SimulatedUser,
): Promise<void> {
  const [requests, profiles] = await Promise.all([
    collections.requests.where('riderId', '==', rider.id).where('status', '==', 'open').get(),
    collections.operatorProfiles.where('status', '!=', 'suspended').get(),
  ]);
  if (requests.size >= limits.maxOpenRequests) return;

  const countRequestsIn = (area: ServiceArea) =>
    requests.docs.filter((request) => isInServiceArea(request.data().pickup, area)).length;
  const area = profiles.docs
    .map((snapshot) => snapshot.data())
    .filter(({ userId }) => !SIMULATED_OPERATORS.some(({ id }) => id === userId))
    .find((profile) => countRequestsIn(profile) < REQUESTS_PER_AREA);
  if (area) await postRequest(rider, area);
}
