import { limits, type TrustedContact } from '@farelane/domain';
import { limit, where } from 'firebase/firestore';

import { createListSource } from './source';

export const getTrustedContactsSource = (riderId: string) =>
  createListSource<TrustedContact>({
    key: `contacts:${riderId}`,
    path: 'contacts',
    isPersisted: true,
    constraints: [where('riderId', '==', riderId), limit(limits.maxTrustedContacts)],
  });
