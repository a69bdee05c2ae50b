import {
  formatRelativeDateTime,
  MINUTE_MS,
  type NotificationKind,
  type UserNotification,
} from '@farelane/domain';
import { memo } from 'react';
import { View } from 'react-native';

import { radii, type Tone } from '../../constants/theme';
import { useServerNow } from '../../hooks/useServerTime';
import { createStyles } from '../../hooks/useTheme';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

const symbolByKind: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  quoteReceived: { icon: 'pricetag-outline', tone: 'primary' },
  quoteAccepted: { icon: 'checkmark-circle-outline', tone: 'success' },
  tripUpdate: { icon: 'car-outline', tone: 'primary' },
  requestExpired: { icon: 'time-outline', tone: 'warning' },
  requestUpdate: { icon: 'megaphone-outline', tone: 'primary' },
  accountUpdate: { icon: 'business-outline', tone: 'primary' },
};

interface NotificationCardProps {
  notification: UserNotification;
  onOpen: (notification: UserNotification) => void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  onOpen,
}: NotificationCardProps) {
  const styles = useStyles();
  const { kind, title, body, read: isRead, at } = notification;
  const { icon, tone } = symbolByKind[kind];
  const sentAt = formatRelativeDateTime(at, useServerNow(MINUTE_MS));
  return (
    <Card
      label={`${isRead ? '' : 'Unread. '}${title}. ${body} ${sentAt}`}
      onPress={() => onOpen(notification)}
    >
      <Row align="flex-start">
        <IconCircle icon={icon} tone={isRead ? 'neutral' : tone} />
        <Stack gap="xs" isFlexible>
          <Row gap="sm" align="flex-start">
            <Text variant="bodyStrong" isFlexible>
              {title}
            </Text>
            {isRead ? null : <View style={styles.unreadDot} />}
          </Row>
          <Text variant="detail" color={isRead ? 'secondaryText' : 'text'}>
            {body}
          </Text>
          <Text variant="caption" color="secondaryText">
            {sentAt}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
