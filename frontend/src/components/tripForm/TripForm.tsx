import { formatRoute } from '@farelane/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useStackNavigation } from '../../hooks/useStackNavigation';
import { isArea } from '../../store/placeChoice';
import {
  discardTripDraft,
  type PlannedRoute,
  type RouteEnd,
  updateTripDraft,
} from '../../store/tripDraftStore';
import { ConnectionStrip } from '../data/ConnectionStrip';
import { RoutePinModal } from '../places/RoutePinModal';
import { Banner } from '../ui/Banner';
import { MapScreen } from '../ui/MapScreen';
import { CarFields } from './CarFields';
import { DetailFields } from './DetailFields';
import { PinInvitation } from './PinInvitation';
import { PlannedRouteMap } from './PlannedRouteMap';
import { PriceField } from './PriceField';
import { RouteBar } from './RouteBar';
import { ScheduleFields } from './ScheduleFields';
import { ScrollTarget } from './ScrollTarget';
import { SendFooter } from './SendFooter';
import { useTripForm } from './useTripForm';

export function TripForm({ route }: { route: PlannedRoute }) {
  const navigation = useStackNavigation();
  const [pinnedEnd, setPinnedEnd] = useState<RouteEnd | null>(null);

  function openQuoteBoard(requestId: string): void {
    Keyboard.dismiss();
    navigation.popToTop();
    navigation.navigate('QuoteBoard', { requestId });
    discardTripDraft();
  }

  const tripForm = useTripForm(route, openQuoteBoard);
  const { form, estimate, routeError, submission } = tripForm;
  const { earlierRequest } = submission;

  return (
    <MapScreen
      renderMap={(padding) => (
        <PlannedRouteMap route={route} estimate={estimate.data} padding={padding} />
      )}
      top={
        <>
          <RouteBar
            route={route}
            estimate={estimate.data}
            isRoundTrip={form.values.tripType === 'round'}
          />
          <ConnectionStrip isFloating />
        </>
      }
      footer={<SendFooter tripForm={tripForm} />}
    >
      {earlierRequest && (
        <ScrollTarget trigger={earlierRequest.id}>
          <Banner
            tone="success"
            title="Your request was sent"
            detail={`${formatRoute(earlierRequest)} reached us before the connection dropped. If you send changes, they become a second request.`}
            action={{ label: 'See quotes', onPress: () => openQuoteBoard(earlierRequest.id) }}
          />
        </ScrollTarget>
      )}
      {routeError && (
        <ScrollTarget trigger={routeError}>
          <Banner
            tone="danger"
            title="This route can’t be booked"
            detail={routeError}
            action={{ label: 'Change places', onPress: () => navigation.navigate('AddressSearch') }}
          />
        </ScrollTarget>
      )}
      {!routeError && isArea(route.pickup.kind) && (
        <PinInvitation areaName={route.pickup.label} onPress={() => setPinnedEnd('pickup')} />
      )}
      <ScheduleFields tripForm={tripForm} />
      <CarFields tripForm={tripForm} />
      <PriceField tripForm={tripForm} />
      <DetailFields tripForm={tripForm} route={route} onEditPin={setPinnedEnd} />
      {pinnedEnd && (
        <RoutePinModal
          end={pinnedEnd}
          initialPlace={route[pinnedEnd]}
          onBack={() => setPinnedEnd(null)}
          onConfirm={(place) => {
            updateTripDraft({ [pinnedEnd]: place });
            setPinnedEnd(null);
          }}
        />
      )}
    </MapScreen>
  );
}
