import type { OperatorSummary } from '@farelane/domain';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { formatReliability } from './quoteWording';

/** "★ 4.8 (212) · 340 trips · 1% cancelled", as one text so that it wraps. */
export function OperatorRating({ operator }: { operator: OperatorSummary }) {
  return (
    <Text variant="detail" color="secondaryText">
      {operator.ratingCount === 0 ? (
        <Text variant="detailStrong" color="primary">
          New
        </Text>
      ) : (
        <>
          <Icon name="star" size={13} color="star" />
          <Text variant="detailStrong"> {operator.ratingAvg.toFixed(1)}</Text> (
          {operator.ratingCount})
        </>
      )}
      {` · ${formatReliability(operator)}`}
    </Text>
  );
}
