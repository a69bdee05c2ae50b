import { type Car, type FleetDriver, getFleetCarId } from '@farelane/domain';
import { deleteDoc, doc, setDoc, writeBatch } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

const getCarReference = ({ firestore }: FirebaseClient, operatorId: string, carId: string) =>
  doc(firestore, `users/${operatorId}/cars/${carId}`);

const getDriverReference = ({ firestore }: FirebaseClient, operatorId: string, driverId: string) =>
  doc(firestore, `users/${operatorId}/drivers/${driverId}`);

/** A car's id comes from its plate, so an edit of the plate also deletes `previousCarId`. */
export function writeFleetCar(
  client: FirebaseClient,
  operatorId: string,
  { carType, carModel, plate }: Car,
  previousCarId?: string,
): Promise<void> {
  const id = getFleetCarId(plate);
  const batch = writeBatch(client.firestore);
  batch.set(getCarReference(client, operatorId, id), { id, carType, carModel, plate });
  if (previousCarId && previousCarId !== id) {
    batch.delete(getCarReference(client, operatorId, previousCarId));
  }
  return batch.commit();
}

export const deleteFleetCar = (client: FirebaseClient, operatorId: string, carId: string) =>
  deleteDoc(getCarReference(client, operatorId, carId));

export const writeFleetDriver = (client: FirebaseClient, operatorId: string, driver: FleetDriver) =>
  setDoc(getDriverReference(client, operatorId, driver.id), driver);

export const deleteFleetDriver = (client: FirebaseClient, operatorId: string, driverId: string) =>
  deleteDoc(getDriverReference(client, operatorId, driverId));
