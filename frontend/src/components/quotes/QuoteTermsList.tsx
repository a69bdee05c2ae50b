import type { QuoteTerms } from '@farelane/domain';

import { InfoRow } from '../ui/InfoRow';
import { Stack } from '../ui/Stack';
import { describeTerms } from './quoteWording';

/** What a fare includes, and what is paid on the road. */
export function QuoteTermsList({ terms }: { terms: QuoteTerms }) {
  return (
    <Stack>
      {describeTerms(terms).map((term) => (
        <InfoRow key={term.title} {...term} />
      ))}
    </Stack>
  );
}
