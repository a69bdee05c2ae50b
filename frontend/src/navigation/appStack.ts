import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AllRoutes } from './routes';

/** Each navigator registers only its own role's screens in it. */
export const AppStack = createNativeStackNavigator<AllRoutes>();

export const screenOptions = {
  // Screens draw their own header.
  headerShown: false,
  // From iOS 26 the default is a back swipe anywhere, which competes with panning a map.
  fullScreenGestureEnabled: false,
} as const;
