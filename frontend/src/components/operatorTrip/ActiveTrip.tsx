import { getTraveller, isAwaitingPickup, isTripTracked, type Trip } from '@farelane/domain';
import { useState } from 'react';

import { usePickupCodeForm } from '../../hooks/usePickupCodeForm';
import { OverlapWarning } from '../fleet/OverlapWarning';
import { VehicleRow } from '../fleet/VehicleRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { CancelTripSheet } from './CancelTripSheet';
import { ChangeVehicleSheet } from './ChangeVehicleSheet';
import { NextStepButton } from './NextStepButton';
import { StageView } from './StageView';
import { TakeOverSheet } from './TakeOverSheet';
import { TrackingNotice } from './TrackingNotice';
import { TravellerHeader } from './TravellerHeader';
import { TripDetails } from './TripDetails';
import { TripMapLayout } from './TripMapLayout';

/** While the car moves, the map matters more than the sheet. */
const DRIVING_SHEET_RATIO = 0.58;
const DEFAULT_SHEET_RATIO = 0.7;

type SheetName = 'takeOver' | 'changeVehicle' | 'operatorUnavailable' | 'riderAbsent';

export function ActiveTrip({ trip }: { trip: Trip }) {
  const codeForm = usePickupCodeForm(trip);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = () => setSheetName(null);
  const traveller = getTraveller(trip);
  const isDriving = isTripTracked(trip) && !codeForm.isVisible;
  const canCancel = trip.status !== 'inProgress';

  return (
    <>
      <TripMapLayout
        trip={trip}
        sheetRatio={isDriving ? DRIVING_SHEET_RATIO : DEFAULT_SHEET_RATIO}
        footer={
          trip.status !== 'awaitingPayment' && <NextStepButton trip={trip} codeForm={codeForm} />
        }
      >
        <TrackingNotice trip={trip} onTakeOver={() => setSheetName('takeOver')} />
        {traveller && (
          <>
            <TravellerHeader trip={trip} traveller={traveller} />
            <Divider />
          </>
        )}
        <StageView
          trip={trip}
          codeForm={codeForm}
          onReportAbsence={() => setSheetName('riderAbsent')}
        />
        <OverlapWarning plate={trip.vehicle.plate} itinerary={trip} />
        <TripDetails trip={trip} variant="outlined" hasFare={!traveller} />
        <Card variant="outlined">
          <VehicleRow vehicle={trip.vehicle} />
          {isAwaitingPickup(trip) && (
            <Button
              label="Change car or driver"
              variant="neutral"
              isCompact
              onPress={() => setSheetName('changeVehicle')}
            />
          )}
        </Card>
        {canCancel && (
          <Button
            label="Cancel trip"
            variant="dangerText"
            onPress={() => setSheetName('operatorUnavailable')}
          />
        )}
      </TripMapLayout>
      {sheetName === 'takeOver' && <TakeOverSheet trip={trip} onClose={closeSheet} />}
      {sheetName === 'changeVehicle' && isAwaitingPickup(trip) && (
        <ChangeVehicleSheet trip={trip} onClose={closeSheet} />
      )}
      {(sheetName === 'operatorUnavailable' || sheetName === 'riderAbsent') && canCancel && (
        <CancelTripSheet trip={trip} cause={sheetName} onClose={closeSheet} />
      )}
    </>
  );
}
