import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { forwardRef } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { ListSeparator } from './ListSeparator';

const SheetScrollable = forwardRef<BottomSheetScrollViewMethods, ScrollViewProps>(
  function SheetScrollable({ children, ...scrollProps }, ref) {
    return (
      <BottomSheetScrollView ref={ref} {...scrollProps}>
        {children}
      </BottomSheetScrollView>
    );
  },
);

/** A FlashList for the `list` slot of `MapScreen`. */
export function SheetList<Item>(listProps: FlashListProps<Item>) {
  return (
    <FlashList
      renderScrollComponent={SheetScrollable}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={styles.content}
      // The default anchors the scroll position, which hides an item added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
