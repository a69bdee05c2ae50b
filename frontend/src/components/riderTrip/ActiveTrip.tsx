import { formatAmount, getCancellationTerms, isAwaitingPickup, type Trip } from '@farelane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { durations } from '../../constants/theme';
import { getServerNow } from '../../store/clockStore';
import { SendButton } from '../data/SendButton';
import { Button } from '../ui/Button';
import { callPhone } from '../ui/links';
import { Row } from '../ui/Row';
import { CancelTripSheet } from './CancelTripSheet';
import { CheckPlateSheet } from './CheckPlateSheet';
import { CodeLockNotice } from './CodeLockNotice';
import { DriverCard } from './DriverCard';
import { PickupCodeCard } from './PickupCodeCard';
import { PickupNotices } from './PickupNotices';
import { ReportStatusList } from './ReportStatusList';
import { SafetySheet } from './SafetySheet';
import { ShareTripSheet } from './ShareTripSheet';
import { TripFacts } from './TripFacts';
import { TripMapLayout } from './TripMapLayout';

type SheetName = 'share' | 'safety' | 'checkPlate' | 'cancel' | 'wrongVehicle';

const QUICK_ACTION = { variant: 'neutral', isCompact: true, isFlexible: true } as const;

export function ActiveTrip({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);
  const tripId = trip.id;
  const driverPhone = trip.contact?.driverPhone;
  const isUnpaid = trip.status === 'awaitingPayment';
  const canCancel = isUnpaid || isAwaitingPickup(trip);
  const needsPlateCheck = trip.status === 'enRoute' && trip.vehicleConfirmedAt === null;

  // The card that the rider needs next comes first, where a small screen shows it.
  const isCodeNext = trip.status === 'enRoute' && (!needsPlateCheck || trip.codeLockCount > 0);

  function reportMismatch() {
    closeSheet();
    if (getCancellationTerms(trip, 'wrongVehicle', getServerNow())) {
      // iOS refuses to present a modal while it is dismissing another.
      setTimeout(() => setSheetName('wrongVehicle'), durations.fast);
    } else {
      navigation.navigate('ReportProblem', { tripId, category: 'wrongVehicle' });
    }
  }

  function renderPrimaryButton() {
    if (isUnpaid)
      return (
        <Button
          label={`Continue to pay ${formatAmount(trip.fare)}`}
          onPress={() => navigation.navigate('Payment', { tripId })}
        />
      );
    if (needsPlateCheck)
      return <Button label="Check the plate" onPress={() => setSheetName('checkPlate')} />;
    return <Button label="Share trip" icon="share-outline" onPress={() => setSheetName('share')} />;
  }

  return (
    <>
      <TripMapLayout
        trip={trip}
        footer={
          <>
            {!isUnpaid && (
              <Row gap="sm" canWrap>
                {driverPhone ? (
                  <Button
                    {...QUICK_ACTION}
                    label="Call"
                    accessibilityLabel="Call the driver"
                    icon="call-outline"
                    onPress={() => void callPhone(driverPhone)}
                  />
                ) : null}
                {needsPlateCheck && (
                  <Button
                    {...QUICK_ACTION}
                    label="Share"
                    icon="share-outline"
                    onPress={() => setSheetName('share')}
                  />
                )}
                <Button
                  {...QUICK_ACTION}
                  label="Safety"
                  icon="shield-checkmark-outline"
                  onPress={() => setSheetName('safety')}
                />
              </Row>
            )}
            {renderPrimaryButton()}
          </>
        }
      >
        {isAwaitingPickup(trip) && (
          <PickupNotices trip={trip} onCancel={() => setSheetName('cancel')} />
        )}
        {isAwaitingPickup(trip) && trip.codeLockCount > 0 && <CodeLockNotice trip={trip} />}
        {isCodeNext && <PickupCodeCard trip={trip} />}
        <DriverCard trip={trip} />
        {isAwaitingPickup(trip) && !isCodeNext && <PickupCodeCard trip={trip} />}
        {canCancel && (
          <SendButton
            label="Cancel trip"
            variant="dangerText"
            onPress={() => setSheetName('cancel')}
          />
        )}
        <ReportStatusList trip={trip} />
        <TripFacts trip={trip} />
      </TripMapLayout>
      {sheetName === 'share' && <ShareTripSheet trip={trip} onClose={closeSheet} />}
      {sheetName === 'safety' && <SafetySheet trip={trip} onClose={closeSheet} />}
      {sheetName === 'checkPlate' && (
        <CheckPlateSheet trip={trip} onMismatch={reportMismatch} onClose={closeSheet} />
      )}
      {sheetName === 'cancel' && canCancel && (
        <CancelTripSheet trip={trip} cause="changeOfPlans" onClose={closeSheet} />
      )}
      {sheetName === 'wrongVehicle' && canCancel && (
        <CancelTripSheet trip={trip} cause="wrongVehicle" onClose={closeSheet} />
      )}
    </>
  );
}
