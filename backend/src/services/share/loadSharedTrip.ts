import {
  durations,
  type EpochMs,
  isTripTracked,
  type LocationPing,
  type Trip,
} from '@farelane/domain';

import type { Collections } from '../../repositories/collections';

const MAX_PATH_SAMPLE_COUNT = 12;
/** At least 128 bits in base64url. Firestore reserves ids of the form "__name__". */
const SHARE_TOKEN_PATTERN = /^(?!__.*__$)[A-Za-z0-9_-]{22,128}$/;

export interface SharedTrip {
  trip: Trip;
  /** Null while the trip is not tracked, and until its first ping. */
  latestPing: LocationPing | null;
  /** A sample of the current leg's pings in time order, ending with `latestPing`. */
  drivenPath: LocationPing[];
}

/** Pings from before this time belong to an earlier leg, hours or days ago. */
const getTrackingStartedAt = (trip: Trip): EpochMs =>
  trip.timeline.findLast(({ kind }) => kind === 'pickupStarted' || kind === 'returnStarted')?.at ??
  trip.createdAt;

const getLegStartedAt = (trip: Trip): EpochMs =>
  Math.max(getTrackingStartedAt(trip), trip.startedAt ?? 0);

/** The interval doubles as the leg grows, so the drawn path stays the same between refreshes. */
function getSampleTimes(from: EpochMs, to: EpochMs): EpochMs[] {
  let intervalMs = 3 * durations.pingInterval;
  while (to - from > intervalMs * MAX_PATH_SAMPLE_COUNT) intervalMs *= 2;
  const sampleCount = Math.max(0, Math.ceil((to - from) / intervalMs));
  return Array.from({ length: sampleCount }, (_, index) => from + index * intervalMs);
}

async function loadDrivenPath(
  collections: Collections,
  trip: Trip,
  latestPing: LocationPing,
): Promise<LocationPing[]> {
  const pings = collections.getPings(trip.id).orderBy('at');
  const samples = await Promise.all(
    getSampleTimes(getLegStartedAt(trip), latestPing.at).map((time) =>
      pings.startAt(time).endBefore(latestPing.at).limit(1).get(),
    ),
  );
  return [...samples.flatMap(({ docs }) => docs.map((sample) => sample.data())), latestPing];
}

/** Reads at most 15 documents, however long the trip is. Returns null for an unknown token. */
export async function loadSharedTrip(
  collections: Collections,
  shareToken: string,
): Promise<SharedTrip | null> {
  if (!SHARE_TOKEN_PATTERN.test(shareToken)) return null;
  const shareLink = (await collections.shareLinks.doc(shareToken).get()).data();
  if (!shareLink) return null;

  const [tripSnapshot, latestPings] = await Promise.all([
    collections.trips.doc(shareLink.tripId).get(),
    collections.getPings(shareLink.tripId).orderBy('at', 'desc').limit(1).get(),
  ]);
  const trip = tripSnapshot.data();
  if (!trip) return null;

  const latestPing = latestPings.docs[0]?.data();
  if (!latestPing || !isTripTracked(trip) || latestPing.at < getTrackingStartedAt(trip)) {
    return { trip, latestPing: null, drivenPath: [] };
  }
  return { trip, latestPing, drivenPath: await loadDrivenPath(collections, trip, latestPing) };
}
