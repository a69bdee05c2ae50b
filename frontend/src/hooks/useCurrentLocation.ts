import { type Coordinates, MINUTE_MS, type PlaceResult } from '@farelane/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../adapters/AdaptersContext';
import type { PermissionStatus } from '../adapters/types';
import { subscribeToForeground } from '../services/appState';
import { fromPlaceResult, type PlaceChoice } from '../store/placeChoice';
import { useBackend } from './useBackend';
import { fetchNearestPlace, useNearestPlace } from './useNearestPlace';
import { usePermission } from './usePermission';

export interface CurrentLocation {
  permission: PermissionStatus | undefined;
  isDenied: boolean;
  position: Coordinates | null;
  /** The exact position under the name of its locality. Null until both are known. */
  place: PlaceChoice | null;
  isLocating: boolean;
  /** Asks for the permission, or opens the settings, where it is missing. Resolves to a new position. */
  refreshPosition: () => Promise<Coordinates | null>;
  /** `refreshPosition`, then the name. Resolves to null if either fails. */
  findPlace: () => Promise<PlaceChoice | null>;
}

const toCurrentPlace = (position: Coordinates, locality: PlaceResult): PlaceChoice => ({
  ...fromPlaceResult(locality),
  ...position,
  kind: 'currentLocation',
});

export function useCurrentLocation(): CurrentLocation {
  const { location, system } = useAdapters();
  const { client } = useBackend();
  const permission = usePermission('location');
  const isGranted = permission.status === 'granted';
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: () => location.getCurrentPosition(),
    enabled: isGranted,
    staleTime: MINUTE_MS,
  });
  const position = (isGranted && data) || null;
  const nearestPlace = useNearestPlace(position);

  useEffect(() => {
    if (isGranted) return subscribeToForeground(() => void refetch({ cancelRefetch: false }));
  }, [isGranted, refetch]);

  async function refreshPosition(): Promise<Coordinates | null> {
    if (permission.status === 'blocked') {
      await system.openSettings();
      return null;
    }
    if (!isGranted && (await permission.request()) !== 'granted') return null;
    if (nearestPlace.failure) nearestPlace.retry();
    const result = await refetch();
    return result.isSuccess ? result.data : null;
  }

  async function findPlace(): Promise<PlaceChoice | null> {
    const newPosition = await refreshPosition();
    const locality =
      newPosition && (await fetchNearestPlace(client, newPosition).catch(() => null));
    return locality && toCurrentPlace(newPosition, locality);
  }

  return {
    permission: permission.status,
    isDenied: permission.status === 'denied' || permission.status === 'blocked',
    position,
    place: position && nearestPlace.data ? toCurrentPlace(position, nearestPlace.data) : null,
    isLocating: isFetching || nearestPlace.isFetching,
    refreshPosition,
    findPlace,
  };
}
