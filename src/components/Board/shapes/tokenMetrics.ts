import type { Base } from '@/domain/board/types';
import type { Camera } from '@/domain/view/camera';

import { MIN_BODY_RADIUS_PT } from './TokenShape';

/** Room around a token for its arrow, badges and highlights. */
export const TOKEN_MARGIN_PT = 12;

/** Returns the radius in points that the token of `base` covers. */
export function getTokenRadius(base: Pick<Base, 'baseRadiusIn'>, camera: Camera): number {
  return Math.max(base.baseRadiusIn * camera.scale, MIN_BODY_RADIUS_PT);
}
