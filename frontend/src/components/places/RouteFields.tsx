import { useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { type RouteEnd, routeEndLabels } from '../../store/tripDraftStore';
import { FieldMessage } from '../ui/FieldMessage';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { TextField } from '../ui/TextField';
import { formatPlaceName } from './placeText';
import type { RouteEditor } from './useRouteEditor';

/** Pickup over drop-off, joined by a line. */
export function RouteFields({ editor }: { editor: RouteEditor }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row align="stretch">
        <View aria-hidden style={styles.rail}>
          <View style={[styles.marker, styles.pickup]} />
          <View style={styles.connector} />
          <View style={[styles.marker, styles.dropoff]} />
        </View>
        <Stack gap="sm" isFlexible>
          <RouteField end="pickup" editor={editor} />
          <RouteField end="dropoff" editor={editor} />
        </Stack>
      </Row>
      <View style={styles.message}>
        <FieldMessage error={editor.error} />
      </View>
    </Stack>
  );
}

function RouteField({ end, editor }: { end: RouteEnd; editor: RouteEditor }) {
  const { location, query } = editor;
  const inputRef = useRef<TextInput>(null);
  const isActive = editor.activeEnd === end;
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  const place = editor.places[end];
  const isTyping = isActive && query !== null;
  const placeName = place ? formatPlaceName(place) : '';
  const text = isTyping ? query : placeName;
  const name = routeEndLabels[end];
  const isCurrentLocation = !isTyping && place?.kind === 'currentLocation';
  const pickupPlaceholder = location.isLocating ? 'Locating you…' : 'Area or landmark';

  function renderButton() {
    if (isActive && text !== '') {
      return (
        <IconButton
          icon="close-circle-outline"
          label={`Clear ${name.toLowerCase()}`}
          variant="plain"
          color="secondaryText"
          onPress={() => editor.changeQuery(end, '')}
        />
      );
    }
    return (
      end === 'pickup' && (
        <IconButton
          icon="locate-outline"
          label="Use my current location"
          variant="plain"
          color="primary"
          onPress={() => void editor.selectCurrentLocation()}
        />
      )
    );
  }

  return (
    <TextField
      ref={inputRef}
      label={isCurrentLocation ? `${name} · Current location` : name}
      aria-label={name}
      value={text}
      placeholder={end === 'pickup' ? pickupPlaceholder : 'Area, airport or landmark'}
      onFocus={() => editor.activateEnd(end)}
      onChangeText={(typedText) => editor.changeQuery(end, typedText)}
      selectTextOnFocus={!isTyping}
      autoCorrect={false}
      returnKeyType="search"
      trailing={renderButton()}
    />
  );
}

const MARKER_SIZE = 10;

const useStyles = createStyles(({ colors }) => ({
  rail: {
    width: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: (sizes.control - MARKER_SIZE) / 2,
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  pickup: { borderRadius: radii.full, backgroundColor: colors.success },
  dropoff: { borderRadius: 2, backgroundColor: colors.danger },
  connector: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.border },
  message: { paddingLeft: sizes.touchTarget + spacing.md },
}));
