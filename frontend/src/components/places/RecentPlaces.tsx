import type { PlaceSearch } from '../../hooks/usePlaceSearch';
import { fromPlaceResult, isSamePlace, type PlaceChoice } from '../../store/placeChoice';
import { clearRecentPlaces, useRecentPlacesStore } from '../../store/recentPlacesStore';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PlaceRow } from './PlaceRow';
import { SearchTip } from './SearchTip';

interface RecentPlacesProps {
  search: PlaceSearch;
  onSelect: (place: PlaceChoice) => void;
}

/** The recent places that the search results do not already show. */
export function RecentPlaces({ search, onSelect }: RecentPlacesProps) {
  const results = search.isActive ? (search.data?.places ?? []) : [];
  const places = useRecentPlacesStore((state) => state.places).filter(
    (place) => !results.some((result) => isSamePlace(place, fromPlaceResult(result))),
  );
  if (places.length === 0) return search.isActive ? null : <SearchTip />;
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text variant="label" color="secondaryText" role="heading">
          Recent
        </Text>
        <Button
          label="Clear"
          accessibilityLabel="Clear recent places"
          variant="text"
          onPress={clearRecentPlaces}
        />
      </Row>
      <ListGroup variant="plain">
        {places.map((place) => (
          <PlaceRow
            key={`${place.lat}:${place.lng}`}
            place={place}
            icon="time-outline"
            onPress={() => onSelect(place)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
