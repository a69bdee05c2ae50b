import { AdminHomeScreen } from '../screens/admin/AdminHomeScreen';
import { AdminTripScreen } from '../screens/admin/AdminTripScreen';
import { AppStack, screenOptions } from './appStack';

export function AdminNavigator() {
  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="AdminHome" component={AdminHomeScreen} />
      <AppStack.Screen name="AdminTrip" component={AdminTripScreen} />
    </AppStack.Navigator>
  );
}
