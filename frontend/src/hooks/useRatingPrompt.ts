import { canRateTrip, isTripActive, type Trip } from '@farelane/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { getServerNow } from '../store/clockStore';

/** Opens Rate Trip once, when a trip that was active on this screen completes. */
export function useRatingPrompt(trip: Trip): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPromptDue = useRef(isTripActive(trip));

  useEffect(() => {
    if (!isPromptDue.current || !isFocused || !canRateTrip(trip, getServerNow())) return;
    isPromptDue.current = false;
    navigation.navigate('RateTrip', { tripId: trip.id });
  }, [isFocused, navigation, trip]);
}
