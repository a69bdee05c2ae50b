import { hatchbackSvg } from '../../../assets/drawings/hatchback';
import { sedanSvg } from '../../../assets/drawings/sedan';
import { suvSvg } from '../../../assets/drawings/suv';
import { vanSvg } from '../../../assets/drawings/van';
import { Drawing } from './Drawing';

const carSvgs = { hatchback: hatchbackSvg, sedan: sedanSvg, suv: suvSvg, van: vanSvg };
const ASPECT_RATIO = 240 / 112;

interface CarIllustrationProps {
  carType: keyof typeof carSvgs;
  width: number;
}

export function CarIllustration({ carType, width }: CarIllustrationProps) {
  return <Drawing svg={carSvgs[carType]} width={width} height={width / ASPECT_RATIO} />;
}
