import { View } from 'react-native';
import { spacing } from '../../constants/theme';

/** The gap between the cards of a list, for `ItemSeparatorComponent`. */
export function ListSeparator() {
  return <View style={{ height: spacing.md }} />;
}
