import { getRouteError } from '@farelane/domain';
import { useState } from 'react';

import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import type { PlaceChoice } from '../../store/placeChoice';
import { showToast } from '../../store/toastStore';
import {
  type PlannedRoute,
  type RouteEnd,
  updateTripDraft,
  useTripDraftStore,
} from '../../store/tripDraftStore';

const otherEnd = { pickup: 'dropoff', dropoff: 'pickup' } as const;

/** The two ends of the draft while they are being chosen. `onComplete` follows a valid pair. */
export function useRouteEditor(initialEnd: RouteEnd, onComplete: () => void) {
  const location = useCurrentLocation();
  const storedPickup = useTripDraftStore((state) => state.pickup);
  const dropoff = useTripDraftStore((state) => state.dropoff);
  // The current location stands in for the pickup, unless the trip ends where the rider is.
  const isAtDropoff =
    location.place && dropoff && getRouteError({ pickup: location.place, dropoff }) !== undefined;
  const pickup = storedPickup ?? (isAtDropoff ? null : location.place);
  const places = { pickup, dropoff };

  const [activeEnd, setActiveEnd] = useState(initialEnd);
  /** Null while the active field shows its place rather than typed text. */
  const [query, setQuery] = useState<string | null>(null);
  const [routeError, setRouteError] = useState<string>();
  const search = usePlaceSearch(
    query ?? '',
    (activeEnd === 'dropoff' && pickup) || location.position || dropoff,
  );

  function activateEnd(end: RouteEnd): void {
    if (end !== activeEnd) setQuery(null);
    setActiveEnd(end);
  }

  function changeQuery(end: RouteEnd, text: string): void {
    setActiveEnd(end);
    setQuery(text);
    setRouteError(undefined);
  }

  function confirmRoute(route: PlannedRoute): void {
    const error = getRouteError(route);
    setRouteError(error);
    if (error) return;
    updateTripDraft(route);
    onComplete();
  }

  function selectPlace(place: PlaceChoice): void {
    const newPlaces = { ...places, [activeEnd]: place };
    setQuery(null);
    if (newPlaces.pickup && newPlaces.dropoff) {
      confirmRoute({ pickup: newPlaces.pickup, dropoff: newPlaces.dropoff });
    } else {
      updateTripDraft({ [activeEnd]: place });
      setActiveEnd(otherEnd[activeEnd]);
    }
  }

  function swapEnds(): void {
    setQuery(null);
    updateTripDraft({ pickup: dropoff, dropoff: pickup });
    if (!dropoff) setActiveEnd('pickup');
    else if (!pickup) setActiveEnd('dropoff');
  }

  async function selectCurrentLocation(): Promise<void> {
    const place = await location.findPlace();
    if (place) {
      updateTripDraft({ pickup: place });
      activateEnd('dropoff');
    } else if (location.permission === 'granted') {
      const detail = 'Search for your pickup or choose it on the map.';
      showToast({ title: 'We couldn’t find your location', detail, tone: 'warning' });
    }
  }

  return {
    location,
    places,
    activeEnd,
    query,
    search,
    error: search.queryError ?? routeError,
    activateEnd,
    changeQuery,
    selectPlace,
    confirmRoute,
    swapEnds,
    selectCurrentLocation,
  };
}

export type RouteEditor = ReturnType<typeof useRouteEditor>;
