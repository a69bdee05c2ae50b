import { LoadingState } from '../../components/data/LoadingState';
import { StackScreen } from '../../components/data/StackScreen';
import { SavedPlaceList } from '../../components/places/SavedPlaceList';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';

export function SavedPlacesScreen() {
  const savedPlaces = useSavedPlaces();
  return (
    <StackScreen title="Saved places">
      {savedPlaces.data ? (
        <SavedPlaceList savedPlaces={savedPlaces.data} />
      ) : (
        <LoadingState loadable={savedPlaces} />
      )}
    </StackScreen>
  );
}
