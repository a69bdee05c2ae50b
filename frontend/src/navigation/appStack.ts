import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { AllRoutes } from './routes';

/** Each navigator registers only its own role's screens in it. */
export const AppStack = createNativeStackNavigator<AllRoutes>();

/** Screens draw their own header. */
export const screenOptions = { headerShown: false } as const;
