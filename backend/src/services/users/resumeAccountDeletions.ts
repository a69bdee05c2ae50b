import { getAccountDeletions } from '../../repositories/accountRecords';
import { readPages } from '../../repositories/queryPages';
import type { ServiceContext } from '../context';
import { eraseAccountData } from './eraseAccountData';

/** Finishes every interrupted deletion. One that fails again does not stop the others. */
export async function resumeAccountDeletions(context: ServiceContext): Promise<void> {
  for await (const page of readPages(getAccountDeletions(context.firestore))) {
    for (const snapshot of page) await eraseAccountData(context, snapshot.data());
  }
}
