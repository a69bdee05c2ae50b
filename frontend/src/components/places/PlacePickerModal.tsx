import type { ExactPlace } from '@farelane/domain';
import { useState } from 'react';

import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';
import { type PlaceChoice, toExactPlace } from '../../store/placeChoice';
import { ConnectionStrip } from '../data/ConnectionStrip';
import { Chip } from '../ui/Chip';
import { FullScreenModal } from '../ui/FullScreenModal';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { PinPicker } from './PinPicker';
import { PlaceResults } from './PlaceResults';
import { PlaceRow } from './PlaceRow';
import { SearchTip } from './SearchTip';

interface PlacePickerModalProps {
  isVisible: boolean;
  title: string;
  /** `onClose` is called after it. */
  onSelect: (place: ExactPlace) => void;
  onClose: () => void;
}

/** Picks one place by search or pin. It needs a sign-in, but no profile. */
export function PlacePickerModal({ isVisible, ...pickerProps }: PlacePickerModalProps) {
  return isVisible ? <PlacePicker {...pickerProps} /> : null;
}

function PlacePicker({ title, onSelect, onClose }: Omit<PlacePickerModalProps, 'isVisible'>) {
  const [query, setQuery] = useState('');
  const [isPinning, setIsPinning] = useState(false);
  const { position, place: currentPlace } = useCurrentLocation();
  const search = usePlaceSearch(query, position);
  const showSearch = () => setIsPinning(false);

  function selectPlace(place: PlaceChoice): void {
    onSelect(toExactPlace(place));
    onClose();
  }

  return (
    <FullScreenModal label={title} onBack={isPinning ? showSearch : onClose}>
      {isPinning ? (
        <PinPicker
          title={title}
          pinColor="primary"
          fallbackCentre={search.data?.places[0]}
          onConfirm={selectPlace}
          onBack={showSearch}
        />
      ) : (
        <Screen
          title={title}
          background="surface"
          backIcon="close"
          onBack={onClose}
          banner={<ConnectionStrip />}
        >
          <TextField
            label="Search for a place"
            icon="search-outline"
            placeholder="Area, airport or landmark"
            value={query}
            onChangeText={setQuery}
            error={search.queryError}
            autoFocus
            autoCorrect={false}
            returnKeyType="search"
            trailing={
              query !== '' && (
                <IconButton
                  icon="close-circle-outline"
                  label="Clear search"
                  variant="plain"
                  color="secondaryText"
                  onPress={() => setQuery('')}
                />
              )
            }
          />
          <Row>
            <Chip
              label="Choose on map"
              icon="map-outline"
              isHighlighted
              onPress={() => setIsPinning(true)}
            />
          </Row>
          <PlaceResults search={search} onSelect={selectPlace} />
          {!search.isActive && currentPlace && (
            <PlaceRow place={currentPlace} onPress={() => selectPlace(currentPlace)} />
          )}
          {!search.isActive && <SearchTip />}
        </Screen>
      )}
    </FullScreenModal>
  );
}
