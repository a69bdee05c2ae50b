import type { OperatorStatus } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useOperatorProfile } from '../../hooks/useUser';
import { formatServiceArea } from '../feed/formatServiceArea';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { OperatorFigures } from './OperatorFigures';
import { badgeByOperatorStatus } from './operatorStatus';

const explanationByStatus: Record<OperatorStatus, string> = {
  pending: 'We’re checking your company and licence. We’ll notify you when you can send quotes.',
  approved: 'Riders see these figures with each of your quotes.',
  suspended: 'You can’t send quotes or take new trips. A trip that is running can finish.',
};

export function OperatorProfileCard() {
  const navigation = useNavigation();
  const profile = useOperatorProfile();
  const badge = badgeByOperatorStatus[profile.status];
  useAnnouncement(badge.label);
  return (
    <Card>
      <Stack gap="sm" aria-live="polite">
        <Badge {...badge} />
        <Text variant="section" role="heading">
          {profile.companyName}
        </Text>
        <Text variant="detail" color="secondaryText">
          {explanationByStatus[profile.status]}
        </Text>
      </Stack>
      <OperatorFigures operator={profile} />
      <ListRow
        icon="business-outline"
        tone="primary"
        title="Business profile"
        detail={`${formatServiceArea(profile)}\n${profile.lateRefundPercent}% refund for late cancellations`}
        onPress={() => navigation.navigate('BusinessProfile')}
      />
    </Card>
  );
}
