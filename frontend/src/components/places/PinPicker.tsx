import { type Coordinates, getDistanceKm, region, toCoordinates } from '@farelane/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters/AdaptersContext';
import { type ColorRole, radii, shadows, sizes, spacing } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { useNearestPlace } from '../../hooks/useNearestPlace';
import { createStyles } from '../../hooks/useTheme';
import type { PlaceChoice } from '../../store/placeChoice';
import { Button } from '../ui/Button';
import { FloatingBar } from '../ui/FloatingBar';
import { IconButton } from '../ui/IconButton';
import { SurfaceContext } from '../ui/surfaceContext';
import { TextField } from '../ui/TextField';
import { useBottomPadding } from '../ui/useBottomPadding';
import { CentrePin } from './CentrePin';
import { getAddressError } from './getAddressError';
import { PinName } from './PinName';

const VISIBLE_RADIUS_KM = 0.5;
/** A pin this close to the place it started from keeps that name, as at an airport's gate. */
const SAME_NAME_RADIUS_KM = 0.5;
/** The panel's rounded corners overlap the map. */
const MAP_PADDING = { top: 0, bottom: radii.card };

interface PinPickerProps {
  title: string;
  pinColor: ColorRole;
  /** The place to refine. Without one, the map opens at `fallbackCentre` or the phone's position. */
  initialPlace?: PlaceChoice | null;
  fallbackCentre?: Coordinates | null;
  initialAddress?: string;
  onConfirm: (place: PlaceChoice) => void;
  onBack: () => void;
}

export function PinPicker({
  title,
  pinColor,
  initialPlace,
  fallbackCentre,
  initialAddress = initialPlace?.address ?? '',
  onConfirm,
  onBack,
}: PinPickerProps) {
  const styles = useStyles();
  const { MapView } = useAdapters();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { position, refreshPosition } = useCurrentLocation();
  const [camera, setCamera] = useState(() => ({
    centre: toCoordinates(initialPlace ?? fallbackCentre ?? position ?? region.defaultMapCentre),
    recentreCount: 0,
  }));
  const [centre, setCentre] = useState(camera.centre);
  const [isMoving, setIsMoving] = useState(false);
  const [address, setAddress] = useState(initialAddress);

  const keepsName = initialPlace && getDistanceKm(initialPlace, centre) <= SAME_NAME_RADIUS_KM;
  const nearestPlace = useNearestPlace(keepsName ? null : centre);
  const name = keepsName ? initialPlace : (nearestPlace.data ?? null);
  const addressError = getAddressError(address);

  async function moveToCurrentPosition(): Promise<void> {
    const currentPosition = await refreshPosition();
    if (!currentPosition) return;
    setCamera({ centre: currentPosition, recentreCount: camera.recentreCount + 1 });
    setCentre(currentPosition);
  }

  function confirmPin(): void {
    if (!name) return;
    const { label, secondaryLabel } = name;
    onConfirm({ ...toCoordinates(centre), label, secondaryLabel, address, kind: 'pin' });
  }

  // The keyboard slides the panel over the map. Resizing the map would move the spot under the pin.
  return (
    <SurfaceContext value="surface">
      <View style={styles.screen}>
        <View style={styles.mapArea}>
          <View style={styles.map}>
            <MapView
              accessibilityLabel="Map. Move it to place the pin."
              camera={{ centre: camera.centre, radiusKm: VISIBLE_RADIUS_KM }}
              recentreCount={camera.recentreCount}
              padding={MAP_PADDING}
              onMoveStart={() => setIsMoving(true)}
              onMoveEnd={(newCentre) => {
                setIsMoving(false);
                setCentre(newCentre);
              }}
            />
          </View>
          <CentrePin color={pinColor} isLifted={isMoving} />
          <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
            <FloatingBar
              leading={<IconButton icon="chevron-back" label="Back" onPress={onBack} />}
              title={title}
              subtitle="Move the map to set the pin"
            />
          </View>
          <View style={styles.locateButton}>
            <IconButton
              icon="locate-outline"
              label="Move the pin to my location"
              variant="floating"
              onPress={() => void moveToCurrentPosition()}
            />
          </View>
        </View>
        <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
          <View style={[styles.panel, { paddingBottom: bottomPadding }]}>
            <PinName name={name} lookup={nearestPlace} isMoving={isMoving} />
            <TextField
              label="Building and street (optional)"
              placeholder="Helps the driver find the door"
              value={address}
              onChangeText={setAddress}
              error={addressError}
              autoComplete="street-address"
              returnKeyType="done"
            />
            <Button
              label="Confirm pin"
              isDisabled={!name || isMoving || Boolean(addressError)}
              onPress={confirmPin}
            />
          </View>
        </KeyboardStickyView>
      </View>
    </SurfaceContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.mapLand },
  mapArea: { flex: 1 },
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -MAP_PADDING.bottom },
  bar: { position: 'absolute', left: sizes.gutter, right: sizes.gutter },
  locateButton: { position: 'absolute', right: sizes.gutter, bottom: spacing.lg },
  panel: {
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
}));
