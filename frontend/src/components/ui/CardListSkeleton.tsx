import { use } from 'react';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { SurfaceContext } from './surfaceContext';

export function CardListSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  const variant = use(SurfaceContext) === 'background' ? 'flat' : 'outlined';
  return (
    <Stack accessible role="progressbar" aria-label="Loading" aria-busy>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} variant={variant}>
          <Row justify="space-between">
            <Skeleton width="35%" height={24} />
            <Skeleton width="25%" />
          </Row>
          <Skeleton width="70%" />
          <Skeleton width="50%" />
        </Card>
      ))}
    </Stack>
  );
}
