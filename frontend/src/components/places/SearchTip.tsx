import { EmptyIllustration } from '../illustrations/EmptyIllustration';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function SearchTip() {
  return (
    <Stack align="center" gap="lg" padding="xl">
      <EmptyIllustration icon="map-outline" />
      <Text color="secondaryText" align="center">
        Search for an area, town, airport, station or landmark.
      </Text>
    </Stack>
  );
}
