import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

interface LogoProps {
  /** `mark` is the white letter alone, for use on the brand colour. */
  variant?: 'tile' | 'mark';
  size?: number;
}

export function Logo({ variant = 'tile', size = 32 }: LogoProps) {
  const { colors } = useTheme();
  const isTile = variant === 'tile';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={isTile ? '0 0 96 96' : '19 18 60 60'}>
        {isTile && <Rect width={96} height={96} rx={22} fill={colors.brand} />}
        <Path
          d="M31 72V49a24 24 0 0 1 24-24h12M31 72a22 22 0 0 1 19-21.8"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={12}
          strokeLinecap="round"
        />
        <Circle cx={66.5} cy={50} r={6.5} fill={colors.brandAccent} />
      </Svg>
    </View>
  );
}
