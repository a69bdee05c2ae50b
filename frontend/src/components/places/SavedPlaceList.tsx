import { limits, type SavedPlace } from '@farelane/domain';
import { useState } from 'react';

import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { iconBySavedPlaceKind } from './placeText';
import { RemoveSavedPlaceSheet } from './RemoveSavedPlaceSheet';
import { SavedPlaceSheet, type SavedPlaceTarget } from './SavedPlaceSheet';

const slotIds = Array.from({ length: limits.maxSavedPlaces }, (_, slot) => String(slot));
const defaultNameByKind = { home: 'Home', work: 'Work', other: '' };

export function SavedPlaceList({ savedPlaces }: { savedPlaces: SavedPlace[] }) {
  const [editedTarget, setEditedTarget] = useState<SavedPlaceTarget | null>(null);
  const [placeToRemove, setPlaceToRemove] = useState<SavedPlace | null>(null);
  const freeSlotId = slotIds.find((slotId) => !savedPlaces.some(({ id }) => id === slotId));
  const getPlacesOfKind = (kind: SavedPlace['kind']) =>
    savedPlaces.filter((savedPlace) => savedPlace.kind === kind);

  const renderPlaceRow = (savedPlace: SavedPlace) => (
    <ListRow
      key={savedPlace.id}
      icon={iconBySavedPlaceKind[savedPlace.kind]}
      tone="primary"
      title={savedPlace.name}
      detail={[savedPlace.place.address, savedPlace.place.label].filter(Boolean).join(' · ')}
      onPress={() => setEditedTarget(savedPlace)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Remove ${savedPlace.name}`}
          variant="plain"
          color="secondaryText"
          onPress={() => setPlaceToRemove(savedPlace)}
        />
      }
    />
  );

  const renderAddRow = (kind: SavedPlace['kind']) => (
    <ListRow
      key={kind}
      icon={kind === 'other' ? 'add' : iconBySavedPlaceKind[kind]}
      title={kind === 'other' ? 'Add a place' : `Add ${kind}`}
      isDisabled={freeSlotId === undefined}
      onPress={() => {
        if (freeSlotId === undefined) return;
        setEditedTarget({ id: freeSlotId, kind, name: defaultNameByKind[kind], place: null });
      }}
    />
  );

  return (
    <Stack gap="xl">
      <ListGroup footnote="A saved place is one tap away when you plan a trip. Only you see its name.">
        {(['home', 'work'] as const).flatMap((kind) => {
          const rows = getPlacesOfKind(kind).map(renderPlaceRow);
          return rows.length > 0 ? rows : renderAddRow(kind);
        })}
      </ListGroup>
      <ListGroup
        title="Other places"
        footnote={
          freeSlotId === undefined
            ? `You can save ${limits.maxSavedPlaces} places. Remove one to add another.`
            : undefined
        }
      >
        {getPlacesOfKind('other').map(renderPlaceRow)}
        {renderAddRow('other')}
      </ListGroup>
      {editedTarget && (
        <SavedPlaceSheet target={editedTarget} onClose={() => setEditedTarget(null)} />
      )}
      {placeToRemove && (
        <RemoveSavedPlaceSheet savedPlace={placeToRemove} onClose={() => setPlaceToRemove(null)} />
      )}
    </Stack>
  );
}
