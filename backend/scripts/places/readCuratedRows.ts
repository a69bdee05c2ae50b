import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

export const DATA_DIRECTORY = path.join(__dirname, '../../data');

export const nameColumn = z.string().min(1);
export const listColumn = z.string().transform((text) => text.split('|').filter(Boolean));
// The ranges cover India, so that swapped or mistyped coordinates fail the build.
export const latColumn = z.coerce.number().min(6).max(37);
export const lngColumn = z.coerce.number().min(68).max(98);

/** Reads a file of `backend/data/`: a header line, then comma-separated values without quoting. */
export function readCuratedRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const text = readFileSync(path.join(DATA_DIRECTORY, fileName), 'utf8');
  const [header = [], ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((values, rowIndex) => {
    const location = `${fileName}:${rowIndex + 2}`;
    if (values.length !== header.length) {
      throw new Error(`${location} has ${values.length} columns, expected ${header.length}`);
    }
    const result = rowSchema.safeParse(
      Object.fromEntries(header.map((column, columnIndex) => [column, values[columnIndex]])),
    );
    if (!result.success) throw new Error(`${location}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}
