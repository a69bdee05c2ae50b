import type { OperatorStatus } from '@farelane/domain';
import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';

import { useOperatorProfile } from '../../hooks/useUser';
import { OperatorRating } from '../quotes/OperatorRating';
import type { StatusBadge } from '../trips/statusBadges';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { formatServiceArea } from './formatServiceArea';

const MENU_ITEMS = [
  { title: 'Trips', icon: 'calendar-outline', routeName: 'OperatorTrips' },
  { title: 'Fleet', icon: 'car-outline', routeName: 'Fleet' },
  { title: 'Earnings', icon: 'wallet-outline', routeName: 'Earnings' },
  { title: 'Profile', icon: 'person-outline', routeName: 'Profile' },
] as const;

const badgeByStatus: Record<OperatorStatus, StatusBadge> = {
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark' },
  pending: { label: 'Being checked', tone: 'warning', icon: 'hourglass-outline' },
  suspended: { label: 'Suspended', tone: 'danger', icon: 'lock-closed-outline' },
};

export function OperatorMenu({ navigation }: DrawerContentComponentProps) {
  const profile = useOperatorProfile();
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <DrawerContentScrollView aria-hidden={isClosed}>
      <Stack gap="lg" padding="sm">
        <Avatar name={profile.companyName} size={64} />
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {profile.companyName}
          </Text>
          <Text variant="detail" color="secondaryText">
            {formatServiceArea(profile)}
          </Text>
          <OperatorRating operator={profile} />
        </Stack>
        <Badge {...badgeByStatus[profile.status]} />
        <Divider />
        <Stack gap="none">
          {MENU_ITEMS.map(({ routeName, ...rowProps }) => (
            <ListRow
              key={routeName}
              {...rowProps}
              onPress={() => {
                navigation.closeDrawer();
                navigation.navigate(routeName);
              }}
            />
          ))}
        </Stack>
      </Stack>
    </DrawerContentScrollView>
  );
}
