import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  type ScrollEventsHandlersHookType,
  useScrollEventsHandlersDefault,
} from '@gorhom/bottom-sheet';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { sizes, spacing } from '../../constants/theme';
import { SheetScrollContext } from './sheetScrollContext';

interface SheetScrollViewProps {
  onContentLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

/**
 * The default `handleOnScroll` resets the offset unless the sheet rests at its highest snap point,
 * which would undo the scroll to the focused input.
 */
const useScrollHandlers: ScrollEventsHandlersHookType = (scrollRef, contentOffsetY) => {
  const handlers = useScrollEventsHandlersDefault(scrollRef, contentOffsetY);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return isKeyboardVisible ? { ...handlers, handleOnScroll: undefined } : handlers;
};

/** The scrolling body of a sheet. Keeps the focused input visible when the keyboard shrinks it. */
export function SheetScrollView({ onContentLayout, children }: SheetScrollViewProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + sizes.touchTarget - viewportHeight);
        scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - spacing.md) }),
    );
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      scrollEventsHandlersHook={useScrollHandlers}
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} onLayout={onContentLayout} style={styles.content}>
        <SheetScrollContext value={scrollToView}>{children}</SheetScrollContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
