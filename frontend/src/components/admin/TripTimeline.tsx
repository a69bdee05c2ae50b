import { formatDateTime, type Trip } from '@farelane/domain';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { describeTripEvent } from './describeTripEvent';

export function TripTimeline({ trip }: { trip: Trip }) {
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader title="Timeline" />
      <View>
        {trip.timeline.map(({ kind, at }, index) => {
          const { title, detail } = describeTripEvent(trip, kind);
          const isLatest = index === trip.timeline.length - 1;
          return (
            <Row key={index} align="stretch" accessible>
              <View style={styles.rail}>
                <View style={[styles.dot, isLatest && styles.latestDot]} />
                {isLatest ? null : <View style={styles.connector} />}
              </View>
              <Stack gap="none" isFlexible style={!isLatest && styles.text}>
                <Text variant="label">{title}</Text>
                {detail ? <Text variant="detail">{detail}</Text> : null}
                <Text variant="detail" color="secondaryText">
                  {formatDateTime(at)}
                </Text>
              </Stack>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.secondaryText },
  latestDot: { backgroundColor: colors.primary },
  connector: { flex: 1, width: 2, marginTop: 5, backgroundColor: colors.border },
  text: { paddingBottom: spacing.md },
}));
