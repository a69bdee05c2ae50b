import { useNotificationEvents } from '../hooks/useNotificationEvents';
import { TrustedContactsScreen } from '../screens/account/TrustedContactsScreen';
import { AddressSearchScreen } from '../screens/rider/AddressSearchScreen';
import { HistoryScreen } from '../screens/rider/HistoryScreen';
import { PaymentScreen } from '../screens/rider/PaymentScreen';
import { QuoteBoardScreen } from '../screens/rider/QuoteBoardScreen';
import { RateTripScreen } from '../screens/rider/RateTripScreen';
import { ReceiptScreen } from '../screens/rider/ReceiptScreen';
import { ReportProblemScreen } from '../screens/rider/ReportProblemScreen';
import { RiderHomeScreen } from '../screens/rider/RiderHomeScreen';
import { SavedPlacesScreen } from '../screens/rider/SavedPlacesScreen';
import { TripDetailScreen } from '../screens/rider/TripDetailScreen';
import { TripFormScreen } from '../screens/rider/TripFormScreen';
import { accountScreens } from './accountScreens';
import { AppStack, screenOptions } from './appStack';

export function RiderNavigator() {
  useNotificationEvents();
  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="RiderHome" component={RiderHomeScreen} />
      <AppStack.Screen name="AddressSearch" component={AddressSearchScreen} />
      <AppStack.Screen name="TripForm" component={TripFormScreen} />
      <AppStack.Screen name="QuoteBoard" component={QuoteBoardScreen} />
      <AppStack.Screen name="Payment" component={PaymentScreen} />
      <AppStack.Screen name="TripDetail" component={TripDetailScreen} />
      <AppStack.Screen name="RateTrip" component={RateTripScreen} />
      <AppStack.Screen name="Receipt" component={ReceiptScreen} />
      <AppStack.Screen name="ReportProblem" component={ReportProblemScreen} />
      <AppStack.Screen name="History" component={HistoryScreen} />
      <AppStack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
      <AppStack.Screen name="TrustedContacts" component={TrustedContactsScreen} />
      {accountScreens}
    </AppStack.Navigator>
  );
}
