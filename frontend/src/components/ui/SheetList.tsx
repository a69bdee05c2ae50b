import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../constants/theme';
import { ListSeparator } from './ListSeparator';

/** A FlashList for the `list` slot of `MapScreen`. */
export function SheetList<Item>(listProps: FlashListProps<Item>) {
  const SheetScrollable = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={SheetScrollable}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
