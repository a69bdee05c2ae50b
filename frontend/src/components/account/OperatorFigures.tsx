import { formatCount, getCancellationPercent, type OperatorSummary } from '@farelane/domain';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function listOperatorFigures(operator: OperatorSummary): { value: string; label: string }[] {
  const { ratingAvg, ratingCount, completedTripCount } = operator;
  const cancellationPercent = getCancellationPercent(operator);
  return [
    ratingCount === 0
      ? { value: 'New', label: 'No ratings' }
      : { value: ratingAvg.toFixed(1), label: formatCount(ratingCount, 'rating') },
    { value: String(completedTripCount), label: 'Completed' },
    { value: `${cancellationPercent ?? 0}%`, label: 'Cancelled' },
  ];
}

/** Rating, completed trips and cancellation rate, side by side. */
export function OperatorFigures({ operator }: { operator: OperatorSummary }) {
  return (
    <Card variant="inset" padding="md">
      <Row gap="xs" align="flex-start">
        {listOperatorFigures(operator).map(({ value, label }, index) => (
          <Stack key={label} gap="none" align="center" isFlexible accessible>
            <Row gap="xs">
              {index === 0 && operator.ratingCount > 0 && (
                <Icon name="star" size={16} color="star" />
              )}
              <Text variant="section" isTabular maxFontSizeMultiplier={1.4}>
                {value}
              </Text>
            </Row>
            <Text variant="detail" color="secondaryText" align="center" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
