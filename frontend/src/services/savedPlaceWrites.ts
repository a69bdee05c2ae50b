import type { SavedPlace } from '@farelane/domain';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

const getReference = ({ firestore }: FirebaseClient, riderId: string, placeId: string) =>
  doc(firestore, `users/${riderId}/savedPlaces/${placeId}`);

export const writeSavedPlace = (client: FirebaseClient, riderId: string, place: SavedPlace) =>
  setDoc(getReference(client, riderId, place.id), place);

export const deleteSavedPlace = (client: FirebaseClient, riderId: string, placeId: string) =>
  deleteDoc(getReference(client, riderId, placeId));
