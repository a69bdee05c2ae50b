import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Screen } from '../ui/Screen';
import { ConnectionStrip } from './ConnectionStrip';

/** An inner screen: `Screen` with the back button and the offline strip. */
export function StackScreen(props: ComponentProps<typeof Screen>) {
  const navigation = useNavigation();
  return <Screen onBack={navigation.goBack} banner={<ConnectionStrip />} {...props} />;
}
