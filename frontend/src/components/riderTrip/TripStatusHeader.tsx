import { SECOND_MS, type Trip } from '@farelane/domain';

import { useServerNow } from '../../hooks/useServerTime';
import { useTripPings } from '../../hooks/useTripPings';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { describeLiveStatus, describeStage } from './tripWording';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** Follows the pings and the clock itself, so that neither renders the screen around it. */
export function TripStatusHeader({ trip }: { trip: Trip }) {
  const now = useServerNow(REFRESH_INTERVAL_MS);
  const [latestPing] = useTripPings(trip);
  const { title, detail, eta, signalNotice } = describeLiveStatus(trip, latestPing, now);
  const stageTitle = describeStage(trip, now).title;
  useAnnouncement(stageTitle);

  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between" align="baseline" canWrap>
        {/* A title with the arrival time changes too often to be read aloud. */}
        <Text
          variant="title"
          role="heading"
          aria-live={title === stageTitle ? 'polite' : 'off'}
          style={{ flexShrink: 1 }}
        >
          {title}
        </Text>
        {eta ? (
          <Text variant="title" color="primary">
            {eta}
          </Text>
        ) : null}
      </Row>
      <Text variant="detail" color="secondaryText">
        {detail}
      </Text>
      {signalNotice ? <Badge tone="warning" icon="cellular-outline" label={signalNotice} /> : null}
    </Stack>
  );
}
