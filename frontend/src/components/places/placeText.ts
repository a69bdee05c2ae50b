import type { PlaceResult, SavedPlace } from '@farelane/domain';

import { isArea, type PlaceChoice } from '../../store/placeChoice';
import type { IconName } from '../ui/Icon';

export const appearanceByPlaceKind: Record<PlaceChoice['kind'], { name: string; icon: IconName }> =
  {
    city: { name: 'City', icon: 'business-outline' },
    town: { name: 'Town', icon: 'business-outline' },
    locality: { name: 'Locality', icon: 'location-outline' },
    airport: { name: 'Airport', icon: 'airplane-outline' },
    railwayStation: { name: 'Railway station', icon: 'train-outline' },
    busStation: { name: 'Bus station', icon: 'bus-outline' },
    landmark: { name: 'Landmark', icon: 'flag-outline' },
    pin: { name: 'Pin on the map', icon: 'pin-outline' },
    currentLocation: { name: 'Current location', icon: 'locate-outline' },
  };

export const iconBySavedPlaceKind: Record<SavedPlace['kind'], IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'bookmark-outline',
};

/** "Landmark · Mysuru, Karnataka", or the door address where there is one. */
export function describePlace({ kind, secondaryLabel, address }: PlaceChoice): string {
  return address || [appearanceByPlaceKind[kind].name, secondaryLabel].filter(Boolean).join(' · ');
}

/** "Koramangala, Bengaluru" */
export function formatPlaceName({ label, secondaryLabel }: PlaceChoice): string {
  const [parentName] = secondaryLabel.split(',');
  return parentName && !label.includes(parentName) ? `${label}, ${parentName}` : label;
}

const splitWords = (text: string): string[] =>
  text
    .toLowerCase()
    .split(/[\s,.()/-]+/)
    .filter(Boolean);

/** `query` if it holds a building or street besides the name of `result`, otherwise ''. */
export function getTypedAddress(query: string, result: PlaceResult): string {
  const nameWords = splitWords(`${result.label} ${result.secondaryLabel}`);
  const extraWords = splitWords(query).filter(
    (word) => !nameWords.some((nameWord) => nameWord.startsWith(word)),
  );
  const hasHouseNumber = extraWords.some((word) => /\d/.test(word));
  // One unmatched word is more likely a typo or an old name than a building.
  const hasBuildingName = isArea(result.placeType) && extraWords.length >= 2;
  return hasHouseNumber || hasBuildingName ? query.trim() : '';
}

/** Splits `label` so that the start of each word that the rider typed is marked. */
export function splitByMatch(label: string, query: string): { text: string; isMatch: boolean }[] {
  const queryWords = splitWords(query);
  return label.split(/(\s+)/).flatMap((word) => {
    const matchLength = Math.max(
      0,
      ...queryWords
        .filter((typed) => word.toLowerCase().startsWith(typed))
        .map(({ length }) => length),
    );
    return [
      { text: word.slice(0, matchLength), isMatch: true },
      { text: word.slice(matchLength), isMatch: false },
    ].filter(({ text }) => text !== '');
  });
}
