import { Icon } from './Icon';
import { Row } from './Row';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarRating({ stars, size = 16 }: { stars: number; size?: number }) {
  return (
    <Row gap="xs" accessible role="img" aria-label={`${stars} out of 5 stars`}>
      {STAR_VALUES.map((value) =>
        value <= Math.round(stars) ? (
          <Icon key={value} name="star" size={size} color="star" />
        ) : (
          <Icon key={value} name="star-outline" size={size} color="secondaryText" />
        ),
      )}
    </Row>
  );
}
