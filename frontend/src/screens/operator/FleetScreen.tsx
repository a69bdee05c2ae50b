import { type FleetCar, type FleetDriver, formatPhone, limits } from '@farelane/domain';
import { useState } from 'react';

import { LoadingState } from '../../components/data/LoadingState';
import { StackScreen } from '../../components/data/StackScreen';
import { CarSheet } from '../../components/fleet/CarSheet';
import { DriverSheet } from '../../components/fleet/DriverSheet';
import { type FleetKind, FleetSection } from '../../components/fleet/FleetSection';
import { formatCarDetails } from '../../components/fleet/fleetWording';
import { CarIllustration } from '../../components/illustrations/CarIllustration';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useFleet } from '../../hooks/useFleet';

const KIND_OPTIONS = [
  { value: 'car', label: 'Cars' },
  { value: 'driver', label: 'Drivers' },
] as const;

type OpenSheet =
  { kind: 'car'; entry: FleetCar | null } | { kind: 'driver'; entry: FleetDriver | null };

export function FleetScreen() {
  const fleet = useFleet();
  const [kind, setKind] = useState<FleetKind>('car');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { cars = [], drivers = [] } = fleet.data ?? {};
  const closeSheet = () => setSheet(null);

  const rows =
    kind === 'car'
      ? cars.map((car) => (
          <ListRow
            key={car.id}
            leading={<CarIllustration carType={car.carType} width={72} />}
            title={car.carModel}
            detail={formatCarDetails(car)}
            onPress={() => setSheet({ kind, entry: car })}
          />
        ))
      : drivers.map((driver) => (
          <ListRow
            key={driver.id}
            leading={<Avatar name={driver.name} />}
            title={driver.name}
            detail={formatPhone(driver.phone)}
            onPress={() => setSheet({ kind, entry: driver })}
          />
        ));

  const addButton = (
    <Button
      label={`Add ${kind}`}
      icon="add"
      isDisabled={!fleet.data || rows.length >= limits.maxFleetSize}
      onPress={() => setSheet({ kind, entry: null })}
    />
  );
  return (
    <StackScreen title="Fleet" footer={addButton}>
      <SegmentedControl label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {fleet.data ? <FleetSection kind={kind} rows={rows} /> : <LoadingState loadable={fleet} />}
      {sheet?.kind === 'car' && (
        <CarSheet
          car={sheet.entry}
          otherCars={cars.filter(({ id }) => id !== sheet.entry?.id)}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'driver' && <DriverSheet driver={sheet.entry} onClose={closeSheet} />}
    </StackScreen>
  );
}
