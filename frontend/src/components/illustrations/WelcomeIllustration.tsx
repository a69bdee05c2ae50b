import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { welcomeSvg } from '../../../assets/drawings/welcome';
import { sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Drawing } from './Drawing';
import { Logo } from './Logo';

const FORM_HEIGHT = 390;
/** The least height, as a share of the width, that shows the whole car. */
const MIN_HEIGHT_RATIO = 0.85;
const WORDMARK_HEIGHT = 52;
/** The share of the drawing's height above its highest quote bubble. */
const SKY_RATIO = 0.31;
const ASPECT_RATIO = 390 / 420;

/** The brand artwork with the wordmark, for the `hero` slot of `Screen`. */
export function WelcomeIllustration() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height: windowHeight, fontScale } = useWindowDimensions();
  const drawingHeight = width / ASPECT_RATIO;
  const height = Math.min(
    drawingHeight + insets.top,
    Math.max(width * MIN_HEIGHT_RATIO + insets.top, windowHeight - FORM_HEIGHT * fontScale),
  );
  // A short screen crops the sky first, then the road, so the wordmark never covers a bubble.
  const drawingTop = Math.max(
    height - drawingHeight,
    insets.top + WORDMARK_HEIGHT - drawingHeight * SKY_RATIO,
  );
  return (
    <View style={[styles.container, { height }]}>
      <View style={{ top: drawingTop }}>
        <Drawing svg={welcomeSvg} width={width} height={drawingHeight} />
      </View>
      <Row gap="sm" style={[styles.wordmark, { top: insets.top + spacing.lg }]}>
        <Logo variant="mark" />
        <Text variant="title" color="onBrand" allowFontScaling={false}>
          Farelane
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { overflow: 'hidden', backgroundColor: colors.brand },
  wordmark: { position: 'absolute', left: sizes.gutter },
}));
