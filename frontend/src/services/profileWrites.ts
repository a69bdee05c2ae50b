import type { Person, TrustedContact } from '@farelane/domain';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import type { FirebaseClient } from './firebase';

export const savePersonalDetails = (
  { firestore }: FirebaseClient,
  { userId, name, phone }: Person & { userId: string },
): Promise<void> => updateDoc(doc(firestore, 'users', userId), { name, phone });

export const saveTrustedContact = (
  { firestore }: FirebaseClient,
  contact: TrustedContact,
): Promise<void> => setDoc(doc(firestore, 'contacts', contact.id), contact);

export const deleteTrustedContact = (
  { firestore }: FirebaseClient,
  contactId: string,
): Promise<void> => deleteDoc(doc(firestore, 'contacts', contactId));
