import type { CarType } from '../vehicles';
import { hatchbackSvg } from './hatchback';
import { sedanSvg } from './sedan';
import { suvSvg } from './suv';
import { vanSvg } from './van';

/** Their clip path ids start with "clipId", which a page with several cars must make unique. */
export const carSvgByType: Record<CarType, string> = {
  hatchback: hatchbackSvg,
  sedan: sedanSvg,
  suv: suvSvg,
  van: vanSvg,
};
