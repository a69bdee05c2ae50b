import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { AllRoutes } from '../navigation/routes';

/** `useNavigation`, typed with the stack's own `replace`, `popTo` and `popToTop`. */
export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<AllRoutes>>();
