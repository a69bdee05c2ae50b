import { formatCount } from '@farelane/domain';

import { getFailureMessage } from '../../constants/failureMessages';
import { sizes } from '../../constants/theme';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { PlaceSearch } from '../../hooks/usePlaceSearch';
import { fromPlaceResult, type PlaceChoice } from '../../store/placeChoice';
import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { InfoRow } from '../ui/InfoRow';
import { ListGroup } from '../ui/ListGroup';
import { Row } from '../ui/Row';
import { Skeleton } from '../ui/Skeleton';
import { Stack } from '../ui/Stack';
import { useAnnouncement } from '../ui/useAnnouncement';
import { PlaceRow } from './PlaceRow';
import { getTypedAddress } from './placeText';

interface PlaceResultsProps {
  search: PlaceSearch;
  onSelect: (place: PlaceChoice) => void;
}

export function PlaceResults({ search, onSelect }: PlaceResultsProps) {
  const isOffline = useIsOffline();
  const { query = '', places = [] } = search.data ?? {};
  useAnnouncement(
    search.isActive && search.isCurrent ? `${formatCount(places.length, 'place')} found` : null,
  );

  if (!search.isActive) return null;
  if (isOffline && !search.isCurrent) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title="Search needs a connection"
        detail="Results will appear as soon as you’re back online."
      />
    );
  }
  if (search.failure && !search.isCurrent) {
    return (
      <Banner
        tone="danger"
        title="Search didn’t work"
        detail={getFailureMessage(search.failure)}
        action={{ label: 'Retry', onPress: search.retry }}
      />
    );
  }
  if (places.length === 0 && !search.isCurrent) return <ResultsSkeleton />;
  if (places.length === 0) {
    return (
      <Stack padding="sm">
        <EmptyState
          illustration={<EmptyIllustration icon="search-outline" />}
          title="No places found"
          detail="Try the name of the area or a landmark nearby, or choose the spot on the map."
        />
      </Stack>
    );
  }

  const keepsTypedAddress = places.some((result) => getTypedAddress(query, result) !== '');
  return (
    <Stack gap="sm">
      {keepsTypedAddress && (
        <InfoRow
          icon="information-circle-outline"
          title="Choose the area of this address"
          detail="What you typed is kept as the building and street."
        />
      )}
      <ListGroup variant="plain">
        {places.map((result) => (
          <PlaceRow
            key={`${result.label}:${result.lat}:${result.lng}`}
            place={fromPlaceResult(result)}
            query={query}
            onPress={() => onSelect(fromPlaceResult(result, getTypedAddress(query, result)))}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}

function ResultsSkeleton() {
  return (
    <Stack gap="xl" accessible role="progressbar" aria-label="Searching" aria-busy>
      {(['55%', '40%', '65%'] as const).map((titleWidth) => (
        <Row key={titleWidth}>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="full" />
          <Stack gap="sm" isFlexible>
            <Skeleton width={titleWidth} />
            <Skeleton width="75%" height={12} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}
