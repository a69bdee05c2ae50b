// The emulator runs any query, so the indexes that production would need are compared here.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../../dev/runner/constants';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

interface IndexFile {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: string })[];
  }[];
}

interface UsageReport {
  reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[];
}

function formatIndex({ collectionGroup, queryScope, fields }: Index): string {
  const columns = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${columns.join(', ')}`;
}

function listDeclaredIndexes(): Index[] {
  const file: IndexFile = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
  );
  const singleFieldIndexes = file.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...file.indexes, ...singleFieldIndexes];
}

/** Rejects if the project's queries have needed an index that `firestore.indexes.json` lacks. */
export async function assertIndexesDeclared(projectId: string): Promise<void> {
  const projectUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}`;
  const response = await fetch(
    `${projectUrl}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok)
    throw new Error(`indexUsage of ${projectId} answered with status ${response.status}`);
  const { reports = [] }: UsageReport = await response.json();
  const declaredIndexes = new Set(listDeclaredIndexes().map(formatIndex));
  const missingIndexes = reports
    .map(({ index }) =>
      formatIndex({ ...index, collectionGroup: index.name.split('/').at(-3) ?? '' }),
    )
    .filter((index) => !declaredIndexes.has(index));
  if (missingIndexes.length > 0) {
    throw new Error(['firestore.indexes.json lacks these indexes:', ...missingIndexes].join('\n'));
  }
}
