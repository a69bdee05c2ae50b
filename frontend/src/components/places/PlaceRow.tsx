import type { PlaceChoice } from '../../store/placeChoice';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { appearanceByPlaceKind, describePlace, splitByMatch } from './placeText';

interface PlaceRowProps {
  place: PlaceChoice;
  onPress: () => void;
  /** Its words are shown in bold. */
  query?: string;
  icon?: IconName;
}

export function PlaceRow({
  place,
  onPress,
  query = '',
  icon = appearanceByPlaceKind[place.kind].icon,
}: PlaceRowProps) {
  return (
    <ListRow
      icon={icon}
      title={place.label}
      titleContent={
        <Text numberOfLines={2}>
          {splitByMatch(place.label, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="bodyStrong">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      }
      detail={describePlace(place)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
