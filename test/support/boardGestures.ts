import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getFittedCamera } from '@/components/Board/useBoardView';
import { DEFAULT_BOARD_SIZE } from '@/domain/board/boardEdits';
import type { BoardSize } from '@/domain/board/types';
import type { Point } from '@/domain/geometry/point';
import { toBoardPoint, toScreenPoint } from '@/domain/view/camera';

import { advanceTime } from './renderApp';

const VIEWPORT = { width: 390, height: 480 };
/** The `eventType` values of a native touch event. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2 };

/** Sends one event as the native gesture handler would. `fireGestureHandler` cannot pause mid-gesture. */
export async function emitGestureEvent(testId: string, event: object) {
  const eventName = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
  const { handlerTag } = getByGestureTestId(testId);
  await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

/** Lays out the board that is on screen, and returns gestures that take board inches. */
export async function layOutBoard(board: BoardSize = DEFAULT_BOARD_SIZE) {
  fireEvent(screen.getByTestId('board-canvas'), 'layout', { nativeEvent: { layout: VIEWPORT } });
  await advanceTime();
  const camera = getFittedCamera(board, VIEWPORT);
  const projectPoint = (point: Point) => toScreenPoint(point, camera);

  const changeState = (testId: string, oldState: State, state: State, point: Point) =>
    emitGestureEvent(testId, { oldState, state, ...projectPoint(point) });
  const moveDrag = (point: Point) =>
    emitGestureEvent('board-pan', { state: State.ACTIVE, ...projectPoint(point) });

  async function startGesture(testId: string, point: Point) {
    await changeState(testId, State.UNDETERMINED, State.BEGAN, point);
    await changeState(testId, State.BEGAN, State.ACTIVE, point);
  }

  async function endGesture(testId: string, point: Point) {
    await changeState(testId, State.ACTIVE, State.END, point);
    await advanceTime();
  }

  function sendTouches(eventType: number, points: Point[]) {
    const allTouches = points.map(projectPoint);
    return emitGestureEvent('board-pan', { state: State.ACTIVE, eventType, allTouches });
  }

  return {
    startDrag: (point: Point) => startGesture('board-pan', point),
    moveDrag,
    endDrag: (point: Point) => endGesture('board-pan', point),
    addSecondFinger: (first: Point, second: Point) => sendTouches(TOUCH_EVENT_TYPES.down, [first, second]),
    moveFingers: (first: Point, second: Point) => sendTouches(TOUCH_EVENT_TYPES.move, [first, second]),
    /** The board point under the move pad, which sits at the bottom centre of the viewport. */
    movePadPoint: toBoardPoint({ x: VIEWPORT.width / 2, y: VIEWPORT.height - 20 }, camera),

    async dragBetween(from: Point, to: Point) {
      await startGesture('board-pan', from);
      await moveDrag(to);
      await endGesture('board-pan', to);
    },

    async tapAt(point: Point) {
      await startGesture('board-tap', point);
      await endGesture('board-tap', point);
    },
  };
}
