import { buildRequest, buildTrip } from '../../../../test/support/builders/documents';
import { mergeHistory } from './historyEntries';

const januaryTrip = buildTrip({ id: 'januaryTrip', endedAt: Date.UTC(2027, 0, 10) });
const januaryRequest = buildRequest({ id: 'januaryRequest', createdAt: Date.UTC(2027, 0, 12) });
const octoberRequest = buildRequest({ id: 'octoberRequest', createdAt: Date.UTC(2026, 9, 3) });
const requests = { models: [januaryRequest, octoberRequest], hasMore: false };

test('orders newest first and titles the first entry of each month', () => {
  const entries = mergeHistory([{ models: [januaryTrip], hasMore: false }, requests]);

  expect(entries.map(({ source, monthTitle }) => [source.id, monthTitle])).toEqual([
    ['januaryRequest', 'January 2027'],
    ['januaryTrip', null],
    ['octoberRequest', 'October 2026'],
  ]);
});

test('holds back entries that the next page of another list could precede', () => {
  const entries = mergeHistory([{ models: [januaryTrip], hasMore: true }, requests]);

  expect(entries.map(({ source }) => source.id)).toEqual(['januaryRequest', 'januaryTrip']);
});
