import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { opacities, sizes, spacing } from '../../constants/theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetFooter } from './SheetFooter';
import { SheetScrollView } from './SheetScrollView';
import { SurfaceContext } from './surfaceContext';
import { Text } from './Text';
import { useMeasuredHeight } from './useMeasuredHeight';
import { SHEET_HANDLE_HEIGHT, useSheetAppearance } from './useSheetAppearance';

interface SheetProps {
  isVisible: boolean;
  /** Called after the user dismisses the sheet; it must set `isVisible` to false. */
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** Pass false while a command is in progress. */
  isDismissible?: boolean;
  children?: ReactNode;
}

export function Sheet({ isVisible, ...sheetProps }: SheetProps) {
  return isVisible ? <VisibleSheet {...sheetProps} /> : null;
}

function VisibleSheet({
  onClose,
  title,
  footer,
  isDismissible = true,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const sheetRef = useRef<BottomSheet>(null);
  const sheetAppearance = useSheetAppearance();
  const insets = useSafeAreaInsets();
  const [screenHeight, measureScreen] = useMeasuredHeight(useWindowDimensions().height);
  const [headerHeight, measureHeader] = useMeasuredHeight();
  const [contentHeight, measureContent] = useMeasuredHeight();
  const [footerHeight, measureFooter] = useMeasuredHeight();

  const fittedHeight = SHEET_HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight;
  const height = Math.min(fittedHeight, screenHeight - insets.top - spacing.lg);
  const snapPoints = useMemo(() => [height], [height]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={opacities.scrim}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  function dismissSheet() {
    if (isDismissible) sheetRef.current?.close();
  }

  return (
    // A native modal confines screen readers to the sheet and receives Android's back button.
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView
        style={styles.root}
        onLayout={measureScreen}
        onAccessibilityEscape={dismissSheet}
      >
        <SurfaceContext value="surface">
          <BottomSheet
            {...sheetAppearance}
            ref={sheetRef}
            snapPoints={snapPoints}
            backdropComponent={renderBackdrop}
            enablePanDownToClose={isDismissible}
            onClose={onClose}
          >
            <Row style={styles.header} onLayout={measureHeader}>
              <Text variant="title" role="heading" isFlexible>
                {title}
              </Text>
              <IconButton
                icon="close"
                label="Close"
                isDisabled={!isDismissible}
                onPress={dismissSheet}
              />
            </Row>
            <SheetScrollView onContentLayout={measureContent}>{children}</SheetScrollView>
            <SheetFooter onLayout={measureFooter} hasDivider={fittedHeight > height}>
              {footer}
            </SheetFooter>
          </BottomSheet>
        </SurfaceContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  header: { paddingHorizontal: sizes.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
