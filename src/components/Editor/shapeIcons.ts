import type { IconName } from '@/components/Common/Icon';
import type { ShapeKind } from '@/domain/geometry/outline';

export const SHAPE_ICONS: Record<ShapeKind | 'objective', IconName> = {
  rect: 'rectangle-outline',
  circle: 'circle-outline',
  polygon: 'vector-polygon',
  objective: 'flag-variant-outline',
};
