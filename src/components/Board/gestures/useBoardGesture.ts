import { useMemo } from 'react';
import { Gesture, type ComposedGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { BoardSize } from '@/domain/board/types';
import type { Size } from '@/domain/geometry/bounds';
import { subtractPoints, type Point } from '@/domain/geometry/point';
import {
  panCamera,
  pinchCamera,
  toBoardPoint,
  toScreenPoint,
  type Camera,
  type ScreenPoint,
  type TouchPair,
} from '@/domain/view/camera';

import type { DragController } from './DragContext';
import { getDragPoint, type PressHandlers } from './usePressHandlers';

const DRAG_THRESHOLD_PT = 6;
const MAX_TAP_DURATION_MS = 1500;

type GestureState =
  | { kind: 'idle' }
  | { kind: 'pressed' | 'moving'; start: ScreenPoint; startCamera: Camera }
  | { kind: 'pinching'; startTouches: TouchPair; startCamera: Camera }
  /** A pinch lost or gained a finger. Nothing moves until two are down again or all are lifted. */
  | { kind: 'interrupted' };

interface Options {
  board: BoardSize;
  viewport: Size;
  liveCamera: SharedValue<Camera>;
  controller: DragController;
  handlers: PressHandlers;
  onCameraChange: (camera: Camera) => void;
}

function getTouchPair({ allTouches }: GestureTouchEvent): TouchPair | null {
  'worklet';
  return allTouches.length === 2 ? [allTouches[0], allTouches[1]] : null;
}

/** Returns the finger's translation in inches. `translationX` and `translationY` would omit the drag threshold. */
function getTranslation(start: ScreenPoint, current: ScreenPoint, camera: Camera): Point {
  'worklet';
  return subtractPoints(toBoardPoint(current, camera), toBoardPoint(start, camera));
}

function createBoardGesture(
  { board, viewport, liveCamera, controller, handlers, onCameraChange }: Options,
  gestureState: SharedValue<GestureState>,
): ComposedGesture {
  const { dragPoint, labelAnchor } = controller;
  const { pressTarget, handlePress, handleMove, handleDrop, handleCancel, handleTap } = handlers;

  const pan = Gesture.Pan()
    .withTestId('board-pan')
    .minDistance(DRAG_THRESHOLD_PT)
    .onBegin(({ x, y }) => {
      'worklet';
      if (gestureState.get().kind !== 'idle') return;
      gestureState.set({ kind: 'pressed', start: { x, y }, startCamera: liveCamera.get() });
      pressTarget.set({ kind: 'pending' });
      scheduleOnRN(handlePress, { x, y }, toBoardPoint({ x, y }, liveCamera.get()));
    })
    .onTouchesDown((event) => {
      'worklet';
      const startTouches = getTouchPair(event);
      if (!startTouches) return;
      gestureState.set({ kind: 'pinching', startTouches, startCamera: liveCamera.get() });
      scheduleOnRN(handleCancel);
    })
    .onTouchesMove((event) => {
      'worklet';
      const state = gestureState.get();
      const touches = getTouchPair(event);
      if (state.kind !== 'pinching' || !touches) return;
      liveCamera.set(pinchCamera(state.startCamera, state.startTouches, touches, board, viewport));
    })
    .onTouchesUp(() => {
      'worklet';
      if (gestureState.get().kind === 'pinching') gestureState.set({ kind: 'interrupted' });
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const state = gestureState.get();
      if (state.kind !== 'pressed' && state.kind !== 'moving') return;
      const { start, startCamera } = state;
      const target = pressTarget.get();
      gestureState.set({ kind: 'moving', start, startCamera });

      if (target.kind === 'camera') {
        liveCamera.set(panCamera(startCamera, subtractPoints({ x, y }, start), board, viewport));
      } else if (target.kind === 'drag') {
        const point = getDragPoint(target, getTranslation(start, { x, y }, startCamera));
        dragPoint.set(point);
        labelAnchor.set(target.isIndirect ? toScreenPoint(point, startCamera) : { x, y });
        scheduleOnRN(handleMove, point);
      }
    })
    .onFinalize(({ x, y }, hasSucceeded) => {
      'worklet';
      const state = gestureState.get();
      gestureState.set({ kind: 'idle' });
      if (state.kind === 'moving' && hasSucceeded)
        scheduleOnRN(handleDrop, getTranslation(state.start, { x, y }, state.startCamera));
      else scheduleOnRN(handleCancel);

      const hasPanned = state.kind === 'moving' && pressTarget.get().kind === 'camera';
      if (hasPanned || state.kind === 'pinching' || state.kind === 'interrupted')
        scheduleOnRN(onCameraChange, liveCamera.get());
    });

  const tap = Gesture.Tap()
    .withTestId('board-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(DRAG_THRESHOLD_PT)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      if (event.allTouches.length > 1) stateManager.fail();
    })
    .onEnd(({ x, y }, hasSucceeded) => {
      'worklet';
      if (hasSucceeded) scheduleOnRN(handleTap, { x, y }, toBoardPoint({ x, y }, liveCamera.get()));
    });

  return Gesture.Race(pan, tap);
}

/** Recognizes tap, drag, pan and pinch on the UI thread. `onCameraChange` is called only on release. */
export function useBoardGesture(options: Options): ComposedGesture {
  const gestureState = useSharedValue<GestureState>({ kind: 'idle' });
  return useMemo(() => createBoardGesture(options, gestureState), [options, gestureState]);
}
