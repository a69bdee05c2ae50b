import { useNotificationEvents } from '../hooks/useNotificationEvents';
import { useTripTracking } from '../hooks/useTripTracking';
import { BusinessProfileScreen } from '../screens/account/BusinessProfileScreen';
import { EarningsScreen } from '../screens/operator/EarningsScreen';
import { FleetScreen } from '../screens/operator/FleetScreen';
import { OperatorTripScreen } from '../screens/operator/OperatorTripScreen';
import { OperatorTripsScreen } from '../screens/operator/OperatorTripsScreen';
import { RequestDetailScreen } from '../screens/operator/RequestDetailScreen';
import { accountScreens } from './accountScreens';
import { AppStack, screenOptions } from './appStack';
import { OperatorDrawerNavigator } from './OperatorDrawerNavigator';

export function OperatorNavigator() {
  useNotificationEvents();
  useTripTracking();
  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="OperatorDrawer" component={OperatorDrawerNavigator} />
      <AppStack.Screen name="RequestDetail" component={RequestDetailScreen} />
      <AppStack.Screen name="OperatorTrips" component={OperatorTripsScreen} />
      <AppStack.Screen name="OperatorTrip" component={OperatorTripScreen} />
      <AppStack.Screen name="Fleet" component={FleetScreen} />
      <AppStack.Screen name="Earnings" component={EarningsScreen} />
      <AppStack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      {accountScreens}
    </AppStack.Navigator>
  );
}
