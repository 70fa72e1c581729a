import type { ReactNode } from 'react';

import { useDragState } from './DragContext';

interface Props {
  /** Handles and guides, which the preview replaces during a drag. */
  children: ReactNode;
}

export function DragPreview({ children }: Props): ReactNode {
  const { drag, point } = useDragState((state) => state);
  return point ? drag?.renderPreview?.(point) : children;
}
