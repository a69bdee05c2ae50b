import { carSvgByType, type CarType } from '@farelane/domain';

import { Drawing } from './Drawing';

const ASPECT_RATIO = 240 / 112;

interface CarIllustrationProps {
  carType: CarType;
  width: number;
}

export function CarIllustration({ carType, width }: CarIllustrationProps) {
  return <Drawing svg={carSvgByType[carType]} width={width} height={width / ASPECT_RATIO} />;
}
