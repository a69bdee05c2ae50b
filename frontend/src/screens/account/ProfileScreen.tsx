import { formatPhone } from '@farelane/domain';
import { useState } from 'react';
import { View } from 'react-native';

import { OperatorProfileCard } from '../../components/account/OperatorProfileCard';
import { RiderProfileRows } from '../../components/account/RiderProfileRows';
import { SignOutSheet } from '../../components/account/SignOutSheet';
import { TrackingWarning } from '../../components/account/TrackingWarning';
import { StackScreen } from '../../components/data/StackScreen';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { name, phone, role } = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <StackScreen title="Profile" gap="lg">
      <Card onPress={() => navigation.navigate('EditProfile')}>
        <Row>
          <Avatar name={name} size={64} />
          <Stack gap="xs" isFlexible>
            <Text variant="section">{name}</Text>
            <Text variant="detail" color="secondaryText">
              {formatPhone(phone)}
            </Text>
          </Stack>
          <View role="img" aria-label="Edit name and phone">
            <IconCircle icon="create-outline" />
          </View>
        </Row>
      </Card>
      {role === 'rider' ? <RiderProfileRows /> : <OperatorProfileCard />}
      <ListGroup title="Account">
        <ListRow
          icon="information-circle-outline"
          title="About Farelane"
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          hasChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)}>
        {role === 'operator' && <TrackingWarning />}
      </SignOutSheet>
    </StackScreen>
  );
}
