import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export function Divider({ indent = 0 }: { indent?: number }) {
  const { colors } = useTheme();
  return <View style={{ height: 1, marginLeft: indent, backgroundColor: colors.border }} />;
}
