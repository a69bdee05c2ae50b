import type { SavedPlace } from '@farelane/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { sizes, spacing } from '../../constants/theme';
import { fromExactPlace, type PlaceChoice } from '../../store/placeChoice';
import { Chip } from '../ui/Chip';
import { iconBySavedPlaceKind } from './placeText';

interface PlaceChipsProps {
  savedPlaces: SavedPlace[];
  onSelect: (place: PlaceChoice) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The saved places in one row, which scrolls sideways when they do not fit. */
export function PlaceChips({ savedPlaces, onSelect, leading, trailing }: PlaceChipsProps) {
  return (
    // Unlike React Native's, this scroll view receives its gestures inside a bottom sheet on Android.
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {leading}
      {savedPlaces.map(({ id, kind, name, place }) => (
        <View key={id} style={styles.chip}>
          <Chip
            label={name}
            icon={iconBySavedPlaceKind[kind]}
            onPress={() => onSelect(fromExactPlace(place))}
          />
        </View>
      ))}
      {trailing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: sizes.gutter },
  chip: { flexGrow: 1, maxWidth: 200 },
});
