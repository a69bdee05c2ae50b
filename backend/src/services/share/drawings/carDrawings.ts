import type { CarType } from '@farelane/domain';

import { Markup } from '../html';
import { hatchbackSvg } from './hatchback';
import { sedanSvg } from './sedan';
import { suvSvg } from './suv';
import { vanSvg } from './van';

export const carDrawingByType: Record<CarType, Markup> = {
  hatchback: new Markup(hatchbackSvg),
  sedan: new Markup(sedanSvg),
  suv: new Markup(suvSvg),
  van: new Markup(vanSvg),
};
