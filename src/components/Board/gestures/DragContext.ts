import { createContext, use, useState, type ReactNode } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Point } from '@/domain/geometry/point';
import type { PlacementConstraint } from '@/domain/geometry/snapping';
import type { ScreenPoint } from '@/domain/view/camera';

/** What a touch on the board drags. Every point is in board inches. */
export interface BoardDrag {
  /** The point that the finger moves. */
  origin: Point;
  constraint: PlacementConstraint;
  /** The unit whose token, marks and rings follow the drag. */
  unitId?: string;
  renderPreview?: (point: Point) => ReactNode;
  /** Returns the label shown near the finger. */
  describePoint?: (point: Point) => { text: string; color: string };
  onStart?: () => void;
  /** Called once on release, and not when a second finger cancels the drag. */
  onDrop: (point: Point) => void;
}

export interface DragState {
  /** Set from touch-down until release. */
  drag: BoardDrag | null;
  /** Null until the finger has moved far enough to start the drag. */
  point: Point | null;
}

export const NO_DRAG: DragState = { drag: null, point: null };

/** The transient state of a drag. It never reaches the document before release. */
export interface DragController {
  store: StoreApi<DragState>;
  /** `DragState.point` on the UI thread. */
  dragPoint: SharedValue<Point>;
  /** The screen point that the drag label stays clear of. */
  labelAnchor: SharedValue<ScreenPoint>;
}

export function useDragController(): DragController {
  const [store] = useState(() => createStore(() => NO_DRAG));
  return { store, dragPoint: useSharedValue({ x: 0, y: 0 }), labelAnchor: useSharedValue({ x: 0, y: 0 }) };
}

export const DragContext = createContext<DragController | null>(null);

export function useDragContext(): DragController {
  const controller = use(DragContext);
  if (!controller) throw new Error('useDragContext was called outside DragContext');
  return controller;
}

export function useDragState<Slice>(selectSlice: (state: DragState) => Slice): Slice {
  return useStore(useDragContext().store, selectSlice);
}

/** Returns the id of the unit whose drag has started, or null. */
export function useDraggedUnitId(): string | null {
  return useDragState(({ drag, point }) => (point && drag?.unitId) ?? null);
}
