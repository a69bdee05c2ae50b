import { getRouteError } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import type { PlaceChoice } from '../../store/placeChoice';
import { updateTripDraft, useTripDraftStore } from '../../store/tripDraftStore';
import { PlaceChips } from '../places/PlaceChips';
import { listDraftAddresses } from '../tripForm/draftTexts';
import { ReplaceDraftSheet } from '../tripForm/ReplaceDraftSheet';
import { useDraftReplacement } from '../tripForm/useDraftReplacement';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';

interface PlanTripActionsProps {
  currentPlace: PlaceChoice | null;
  /** Offers to save a first place. A new rider's Home shows one action only. */
  invitesSaving: boolean;
}

export function PlanTripActions({ currentPlace, invitesSaving }: PlanTripActionsProps) {
  const navigation = useNavigation();
  const savedPlaces = useSavedPlaces().data;
  const { requestReplacement, sheetProps } = useDraftReplacement();

  function openSearch(): void {
    // A draft's "current location" may be where the rider was days ago.
    if (useTripDraftStore.getState().pickup?.kind === 'currentLocation' && currentPlace) {
      updateTripDraft({ pickup: currentPlace });
    }
    navigation.navigate('AddressSearch');
  }

  function planTripTo(dropoff: PlaceChoice): void {
    const pickup =
      currentPlace && !getRouteError({ pickup: currentPlace, dropoff }) ? currentPlace : null;
    updateTripDraft({ pickup, dropoff, prefilledTexts: [dropoff.address] });
    if (pickup) navigation.navigate('TripForm');
    else navigation.navigate('AddressSearch', { field: 'pickup' });
  }

  return (
    <>
      <Button label="Plan trip" icon="search-outline" onPress={openSearch} />
      {savedPlaces && (savedPlaces.length > 0 || invitesSaving) && (
        <PlaceChips
          savedPlaces={savedPlaces}
          onSelect={(place) => requestReplacement(listDraftAddresses(), () => planTripTo(place))}
          trailing={
            <Chip
              label={savedPlaces.length > 0 ? 'Edit places' : 'Save home and work'}
              icon={savedPlaces.length > 0 ? 'create-outline' : 'add'}
              isFlexible={savedPlaces.length === 0}
              onPress={() => navigation.navigate('SavedPlaces')}
            />
          }
        />
      )}
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
