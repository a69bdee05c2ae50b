import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { shadows, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

const BAR_HEIGHT = 60;
const IS_BLURRED = Platform.OS === 'ios';

interface FloatingBarProps {
  leading?: ReactNode;
  title?: string;
  subtitle?: string | null;
  /** Drawn in place of the title and subtitle. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function FloatingBar({ leading, title, subtitle, children, trailing }: FloatingBarProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <View style={styles.bar}>
      {IS_BLURRED && (
        <BlurView
          intensity={60}
          tint={isDark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.blur]}
        />
      )}
      <Row style={styles.content}>
        {leading}
        <Stack gap="none" isFlexible>
          {children ?? (
            <>
              <Text
                variant="bodyStrong"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text
                  variant="detail"
                  color="secondaryText"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                >
                  {subtitle}
                </Text>
              ) : null}
            </>
          )}
        </Stack>
        {trailing}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderRadius: BAR_HEIGHT / 2, ...shadows.floating },
  blur: { borderRadius: BAR_HEIGHT / 2, overflow: 'hidden' },
  content: {
    minHeight: BAR_HEIGHT,
    padding: spacing.sm,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: IS_BLURRED ? colors.translucentSurface : colors.surface,
  },
}));
