import { useState } from 'react';
import { Keyboard } from 'react-native';

import { StackScreen } from '../../components/data/StackScreen';
import { PlaceChips } from '../../components/places/PlaceChips';
import { PlaceResults } from '../../components/places/PlaceResults';
import { RecentPlaces } from '../../components/places/RecentPlaces';
import { RouteFields } from '../../components/places/RouteFields';
import { RoutePinModal } from '../../components/places/RoutePinModal';
import { useRouteEditor } from '../../components/places/useRouteEditor';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { IconButton } from '../../components/ui/IconButton';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { ScreenProps } from '../../navigation/routes';
import type { PlaceChoice } from '../../store/placeChoice';
import { addRecentPlace } from '../../store/recentPlacesStore';

export function AddressSearchScreen({ navigation, route }: ScreenProps<'AddressSearch'>) {
  const savedPlaces = useSavedPlaces().data ?? [];
  const [isPinning, setIsPinning] = useState(false);
  const editor = useRouteEditor(route.params?.field ?? 'dropoff', () => {
    Keyboard.dismiss();
    // Returns to the Trip Form that opened this screen, or else takes this screen's place.
    navigation.popTo('TripForm');
  });
  const { places, activeEnd, query, search } = editor;
  const { pickup, dropoff } = places;

  function selectAndRememberPlace(place: PlaceChoice): void {
    addRecentPlace(place);
    editor.selectPlace(place);
  }

  return (
    <StackScreen
      title={activeEnd === 'pickup' ? 'Where from?' : 'Where to?'}
      background="surface"
      trailing={
        <IconButton
          icon="swap-vertical"
          label="Swap pickup and drop-off"
          isDisabled={!pickup && !dropoff}
          onPress={editor.swapEnds}
        />
      }
      footer={
        pickup && dropoff && query === null ? (
          <Button label="Continue" onPress={() => editor.confirmRoute({ pickup, dropoff })} />
        ) : null
      }
    >
      <RouteFields editor={editor} />
      <PlaceChips
        savedPlaces={savedPlaces}
        onSelect={editor.selectPlace}
        leading={
          <Chip
            label="Choose on map"
            icon="map-outline"
            isHighlighted
            onPress={() => {
              Keyboard.dismiss();
              setIsPinning(true);
            }}
          />
        }
      />
      <PlaceResults search={search} onSelect={selectAndRememberPlace} />
      <RecentPlaces search={search} onSelect={selectAndRememberPlace} />
      {isPinning && (
        <RoutePinModal
          end={activeEnd}
          initialPlace={query === null ? places[activeEnd] : null}
          fallbackCentre={(search.isActive && search.data?.places[0]) || pickup || dropoff}
          initialAddress={query !== null && /\d/.test(query) ? query : undefined}
          onBack={() => setIsPinning(false)}
          onConfirm={(place) => {
            setIsPinning(false);
            selectAndRememberPlace(place);
          }}
        />
      )}
    </StackScreen>
  );
}
