import { TripForm } from '../../components/tripForm/TripForm';
import { useTripDraftStore } from '../../store/tripDraftStore';

export function TripFormScreen() {
  const pickup = useTripDraftStore((state) => state.pickup);
  const dropoff = useTripDraftStore((state) => state.dropoff);
  // The screen opens with both places. They are null only as it closes after sending.
  return pickup && dropoff ? <TripForm route={{ pickup, dropoff }} /> : null;
}
