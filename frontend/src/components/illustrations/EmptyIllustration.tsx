import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { toneColors, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';

interface EmptyIllustrationProps {
  icon: IconName;
  tone?: Tone;
}

export function EmptyIllustration({ icon, tone = 'primary' }: EmptyIllustrationProps) {
  const { colors } = useTheme();
  const { foreground, tint } = toneColors[tone];
  return (
    <View aria-hidden>
      <Svg width={220} height={108} viewBox="0 0 220 108">
        <Path d="M22 104a88 88 0 0 1 176 0Z" fill={colors[tint]} />
        <Path
          d="M9 94a101.5 101.5 0 0 1 202 0"
          fill="none"
          stroke={colors[foreground]}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <Rect y={103} width={220} height={2} rx={1} fill={colors.border} />
        <Circle cx={110} cy={64} r={32} fill={colors.surface} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: 'absolute',
    left: 78,
    top: 32,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
