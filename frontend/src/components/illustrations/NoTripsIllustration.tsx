import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';
import { CarIllustration } from './CarIllustration';

export function NoTripsIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={260} height={120} viewBox="0 0 260 120">
        <Path d="M26 116a104 104 0 0 1 208 0Z" fill={colors.primaryTint} />
        <Path
          d="M11 86C22 32 70 3 130 3s108 29 119 83"
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Rect x={4} y={115} width={252} height={2} rx={1} fill={colors.border} />
        <Circle cx={10} cy={99} r={7} fill={colors.success} />
        <Rect x={243} y={92} width={13} height={13} rx={3} fill={colors.danger} />
      </Svg>
      <View style={styles.car}>
        <CarIllustration carType="hatchback" width={190} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ car: { position: 'absolute', left: 35, bottom: 0 } });
