import { Keyboard } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Size } from '@/domain/geometry/bounds';
import { addPoints, isSamePoint, toPoint, type Point } from '@/domain/geometry/point';
import { constrainPoint } from '@/domain/geometry/snapping';
import type { ScreenPoint } from '@/domain/view/camera';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { useServices } from '@/services/ServicesContext';

import { NO_DRAG, type BoardDrag, type DragController } from './DragContext';
import { isOnMovePad, type MovePadProps } from './MovePad';

type DragMotion = Pick<BoardDrag, 'origin' | 'constraint'>;

/** The result of the hit test, which the JavaScript thread hands to the UI thread. */
type PressTarget =
  { kind: 'pending' } | { kind: 'camera' } | ({ kind: 'drag'; isIndirect: boolean } & DragMotion);

/** How a mode responds to touches. Points are in board inches. */
export interface BoardInteraction {
  /** Returns what a touch at `point` drags, or null to pan the board. */
  resolveDrag: (point: Point) => BoardDrag | null;
  onTap: (point: Point) => void;
  movePad?: MovePadProps;
}

export interface PressHandlers {
  pressTarget: SharedValue<PressTarget>;
  handlePress: (screenPoint: ScreenPoint, boardPoint: Point) => void;
  handleMove: (point: Point) => void;
  handleDrop: (translationIn: Point) => void;
  handleCancel: () => void;
  handleTap: (screenPoint: ScreenPoint, boardPoint: Point) => void;
}

export function getDragPoint({ origin, constraint }: DragMotion, translationIn: Point): Point {
  'worklet';
  return constrainPoint(addPoints(origin, translationIn), constraint);
}

/** The JavaScript side of the board's gestures. It decides the drop, so a slow frame cannot lose a move. */
export function usePressHandlers(
  { store, dragPoint }: DragController,
  interaction: BoardInteraction,
  viewport: Size,
): PressHandlers {
  const { haptics } = useServices();
  const pressTarget = useSharedValue<PressTarget>({ kind: 'pending' });
  const findMovePad = (screenPoint: ScreenPoint): MovePadProps | undefined =>
    isOnMovePad(screenPoint, viewport) ? interaction.movePad : undefined;

  function handlePress(screenPoint: ScreenPoint, boardPoint: Point): void {
    Keyboard.dismiss();
    const movePad = findMovePad(screenPoint);
    const drag = movePad ? movePad.createDrag() : interaction.resolveDrag(boardPoint);
    if (!drag) {
      pressTarget.set({ kind: 'camera' });
      return;
    }
    const origin = toPoint(drag.origin);
    dragPoint.set(origin);
    pressTarget.set({ kind: 'drag', origin, constraint: drag.constraint, isIndirect: movePad !== undefined });
    store.setState({ drag: { ...drag, origin }, point: null });
  }

  function handleMove(point: Point): void {
    const { drag, point: previousPoint } = store.getState();
    if (!drag || (previousPoint && isSamePoint(previousPoint, point))) return;
    if (!previousPoint) drag.onStart?.();
    if (!previousPoint || drag.constraint.snapStepIn > 0) haptics.playFeedback('light');
    store.setState({ point });
  }

  function handleDrop(translationIn: Point): void {
    const { drag } = store.getState();
    if (!drag) return;
    const point = getDragPoint(drag, translationIn);
    handleMove(point);
    store.setState(NO_DRAG);
    haptics.playFeedback('medium');
    drag.onDrop(point);
  }

  function handleCancel(): void {
    store.setState(NO_DRAG);
  }

  function handleTap(screenPoint: ScreenPoint, boardPoint: Point): void {
    const movePad = findMovePad(screenPoint);
    if (movePad) movePad.onPress();
    else interaction.onTap(boardPoint);
  }

  return {
    pressTarget,
    // `interaction` changes with every edit, and new handlers would rebuild the gesture's worklets.
    handlePress: useLatestCallback(handlePress),
    handleTap: useLatestCallback(handleTap),
    handleMove,
    handleDrop,
    handleCancel,
  };
}
