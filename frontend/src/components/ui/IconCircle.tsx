import { StyleSheet, View } from 'react-native';
import { radii, sizes, toneColors, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { useControlFill } from './surfaceContext';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'neutral', size = sizes.touchTarget }: IconCircleProps) {
  const { colors } = useTheme();
  const fill = useControlFill();
  const { foreground, tint } = toneColors[tone];
  const isNeutral = tone === 'neutral';
  const backgroundColor = isNeutral ? fill : colors[tint];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={isNeutral ? 'text' : foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
