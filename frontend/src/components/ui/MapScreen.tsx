import BottomSheet from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../adapters/types';
import { sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { SheetFooter } from './SheetFooter';
import { SheetScrollView } from './SheetScrollView';
import { useMeasuredHeight } from './useMeasuredHeight';
import { SHEET_HANDLE_HEIGHT, useSheetAppearance } from './useSheetAppearance';

const COLLAPSED_HEIGHT = 80;

interface MapScreenProps {
  /** Receives the edges that the top slot and the resting sheet cover. */
  renderMap: (padding: MapPadding) => ReactNode;
  top?: ReactNode;
  /** Floats at the right, above the sheet. */
  floatingButton?: ReactNode;
  /** Scrolling content. The sheet fits it, up to `maxSheetRatio`. */
  children?: ReactNode;
  /** A `SheetList` in place of `children`. The sheet then rests at `maxSheetRatio`. */
  list?: ReactNode;
  footer?: ReactNode;
  /** The largest share of the screen height that the resting sheet and its footer cover. */
  maxSheetRatio?: number;
  /** Lets the user drag the sheet up to the top slot. */
  isExpandable?: boolean;
}

export function MapScreen({
  renderMap,
  top,
  floatingButton,
  children,
  list,
  footer,
  maxSheetRatio = 0.7,
  isExpandable = false,
}: MapScreenProps) {
  const styles = useStyles();
  const sheetAppearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [screenHeight, measureScreen] = useMeasuredHeight(windowHeight);
  const [topHeight, measureTop] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight(windowHeight);

  const expandedHeight = screenHeight - footerHeight - (isKeyboardVisible ? insets.top : topHeight);
  const maxRestingHeight = isKeyboardVisible
    ? expandedHeight
    : Math.round(screenHeight * maxSheetRatio) - footerHeight;
  const fittedHeight = list ? Infinity : contentHeight + SHEET_HANDLE_HEIGHT;
  // Snap points must ascend, and their count must not change while the sheet is mounted.
  const restingHeight = Math.max(COLLAPSED_HEIGHT + 1, Math.min(fittedHeight, maxRestingHeight));
  const snapPoints = useMemo(() => {
    const heights = [COLLAPSED_HEIGHT, restingHeight];
    return isExpandable ? [...heights, Math.max(restingHeight + 1, expandedHeight)] : heights;
  }, [restingHeight, expandedHeight, isExpandable]);

  const coveredHeight = Math.min(restingHeight + footerHeight, screenHeight * maxSheetRatio);
  const mapPadding = useMemo(
    () => ({ top: topHeight, bottom: Math.round(coveredHeight) }),
    [topHeight, coveredHeight],
  );

  // A covered screen can report an empty layout, in which the sheet loses its snap index.
  const [sheetKey, setSheetKey] = useState(0);
  const wasHidden = useRef(false);
  function remountRevealedSheet({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isHidden = layout.width === 0;
    if (wasHidden.current && !isHidden) setSheetKey((key) => key + 1);
    wasHidden.current = isHidden;
  }

  const sheetTop = useSharedValue(windowHeight);
  const floatingButtonStyle = useAnimatedStyle(() => {
    const translateY = sheetTop.get() - sizes.touchTarget - spacing.lg;
    return { transform: [{ translateY: Math.max(translateY, topHeight) }] };
  });

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <StatusBar style="auto" />
      <View style={StyleSheet.absoluteFill}>{renderMap(mapPadding)}</View>
      <View onLayout={measureTop} style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
        {top}
      </View>
      <View style={styles.sheetContainer} onLayout={remountRevealedSheet}>
        <Animated.View style={[styles.floatingButton, floatingButtonStyle]}>
          {floatingButton}
        </Animated.View>
        <BottomSheet
          key={sheetKey}
          {...sheetAppearance}
          index={1}
          snapPoints={snapPoints}
          animatedPosition={sheetTop}
          animateOnMount={false}
        >
          {list ?? <SheetScrollView onContentLayout={measureContent}>{children}</SheetScrollView>}
        </BottomSheet>
      </View>
      <SheetFooter onLayout={measureFooter} hasDivider={fittedHeight > restingHeight}>
        {footer}
      </SheetFooter>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  top: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  sheetContainer: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  floatingButton: { position: 'absolute', top: 0, right: sizes.gutter },
}));
