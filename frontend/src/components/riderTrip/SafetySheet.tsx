import { region, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';

import { useShareUrl } from '../../hooks/useShareUrl';
import { formatCar } from '../quotes/quoteWording';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { callPhone } from '../ui/links';
import { ListRow } from '../ui/ListRow';
import { NumberPlate } from '../ui/NumberPlate';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ContactShareList } from './ContactShareList';
import { formatShareMessage } from './tripWording';

export function SafetySheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const navigation = useNavigation();
  const { data: shareUrl } = useShareUrl(trip.id);

  function openReport() {
    onClose();
    navigation.navigate('ReportProblem', { tripId: trip.id, category: 'safety' });
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title="Safety"
      footer={
        <Button
          label={`Call emergency ${region.emergencyNumber}`}
          icon="call"
          variant="danger"
          onPress={() => void callPhone(region.emergencyNumber)}
        />
      }
    >
      <Card variant="inset" gap="sm">
        <Text variant="label">If you call for help, give them this</Text>
        <NumberPlate plate={trip.vehicle.plate} />
        <Text variant="detail" color="secondaryText">
          {formatCar(trip.vehicle)} · {trip.vehicle.driverName}
        </Text>
      </Card>
      {shareUrl ? (
        <ContactShareList message={formatShareMessage(trip, shareUrl)} onLeave={onClose} />
      ) : null}
      <Divider />
      <ListRow
        icon="flag-outline"
        title="Report a problem"
        detail="Our team reads it and answers here"
        onPress={openReport}
      />
    </Sheet>
  );
}
