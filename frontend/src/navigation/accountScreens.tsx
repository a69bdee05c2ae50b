import { AboutScreen } from '../screens/account/AboutScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { AppStack } from './appStack';

/** The screens that the rider's and the operator's stack share. */
export const accountScreens = (
  <AppStack.Group>
    <AppStack.Screen name="Notifications" component={NotificationsScreen} />
    <AppStack.Screen name="Profile" component={ProfileScreen} />
    <AppStack.Screen name="EditProfile" component={EditProfileScreen} />
    <AppStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <AppStack.Screen name="About" component={AboutScreen} />
  </AppStack.Group>
);
