import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing, type Spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SurfaceContext } from './surfaceContext';
import { useBottomPadding } from './useBottomPadding';
import { useMeasuredHeight } from './useMeasuredHeight';

interface ScreenProps extends ScreenHeaderProps {
  /** `background` is grey, for cards; `surface` is white, for forms and plain lists. */
  background?: 'background' | 'surface';
  /** A full-width strip under the header, such as `OfflineStrip`. */
  banner?: ReactNode;
  /** Full-width artwork that scrolls with the body and extends under the status bar. */
  hero?: ReactNode;
  footer?: ReactNode;
  /** Pass false when the body is a list that scrolls itself. */
  isScrollable?: boolean;
  gap?: Spacing;
  children: ReactNode;
}

export function Screen({
  background = 'background',
  banner,
  hero,
  footer,
  isScrollable = true,
  gap = 'md',
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  // The keyboard covers the home indicator, so the footer gives up that padding.
  const keyboardFooterOffset = bottomPadding - spacing.md;
  const backgroundColor = colors[background];
  const bodyStyle = [styles.body, { gap: spacing[gap], backgroundColor }];

  return (
    <SurfaceContext value={background}>
      <View style={[styles.fill, { backgroundColor, paddingTop: hero ? 0 : insets.top }]}>
        <StatusBar style={hero ? 'light' : 'auto'} />
        <ScreenHeader {...headerProps} />
        {banner}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={styles.scrollContent}
          >
            {hero}
            <View
              style={[
                bodyStyle,
                hero ? styles.bodyOverHero : null,
                { paddingBottom: footer ? spacing.md : bottomPadding },
              ]}
            >
              {children}
            </View>
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={footer ? footerHeight - keyboardFooterOffset : 0}
            style={styles.fill}
          >
            <View style={[bodyStyle, styles.fill, { paddingBottom: footer ? 0 : insets.bottom }]}>
              {children}
            </View>
          </KeyboardAvoidingView>
        )}
        {footer ? (
          <KeyboardStickyView offset={{ opened: keyboardFooterOffset }}>
            <View
              onLayout={measureFooter}
              style={[styles.footer, { backgroundColor, paddingBottom: bottomPadding }]}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
  bodyOverHero: {
    marginTop: -radii.card,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.sm },
});
