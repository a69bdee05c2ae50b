import type { Coordinates } from '@farelane/domain';
import type { LatLng } from 'react-native-maps';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}
