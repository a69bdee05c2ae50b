import { formatDistance, formatDuration, formatRoute, type RouteEstimate } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { PlannedRoute } from '../../store/tripDraftStore';
import { FloatingBar } from '../ui/FloatingBar';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface RouteBarProps {
  route: PlannedRoute;
  estimate: RouteEstimate | undefined;
  isRoundTrip: boolean;
}

export function RouteBar({ route, estimate, isRoundTrip }: RouteBarProps) {
  const navigation = useNavigation();
  const estimateText =
    estimate &&
    `Estimated ${formatDistance(estimate.distanceKm)} · ${formatDuration(estimate.durationMinutes)}${isRoundTrip ? ' each way' : ''}`;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.4, style: styles.text };
  return (
    <FloatingBar
      leading={<IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />}
    >
      <Stack gap="none" justify="center" style={styles.summary}>
        <Row gap="xs">
          <Text variant="label" {...textProps}>
            {route.pickup.label}
          </Text>
          <Icon name="arrow-forward" size={14} color="secondaryText" />
          <Text variant="label" {...textProps}>
            {route.dropoff.label}
          </Text>
        </Row>
        {estimateText && (
          <Text variant="detail" color="secondaryText" {...textProps}>
            {estimateText}
          </Text>
        )}
      </Stack>
      <Touchable
        label={`Edit places, ${formatRoute(route)}`}
        onPress={() => navigation.navigate('AddressSearch')}
        style={[StyleSheet.absoluteFill, styles.button]}
      >
        <Icon name="create-outline" color="secondaryText" />
      </Touchable>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: sizes.touchTarget, paddingRight: spacing.xxxl },
  button: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: spacing.sm },
  text: { flexShrink: 1 },
});
