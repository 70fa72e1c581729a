import { createContext, use } from 'react';

import type { Size } from '@/domain/geometry/bounds';
import type { Camera } from '@/domain/view/camera';

/** How layers map the board to their parent view. They draw in screen points, so strokes keep their width. */
export interface Projection {
  camera: Camera;
  viewport: Size;
  /** Layout points per screen point. Image export raises it to draw the same picture larger. */
  magnification: number;
}

export const ProjectionContext = createContext<Projection | null>(null);

export function useProjection(): Projection {
  const projection = use(ProjectionContext);
  if (!projection) throw new Error('useProjection was called outside ProjectionContext');
  return projection;
}
