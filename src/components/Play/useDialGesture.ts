import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '@/constants/designTokens';
import { measureBearing, measureDistance } from '@/domain/geometry/point';
import { useServices } from '@/services/ServicesContext';

import { DIAL_CENTER, DIAL_INNER_RADIUS } from './DialFace';

interface DialGesture {
  gesture: ComposedGesture;
  rotationDeg: SharedValue<number>;
  /** The step under the pointer. During a turn it runs ahead of the saved index. */
  highlightedIndex: number;
  selectIndex: (index: number) => void;
}

/** Returns the shortest signed rotation from `fromDeg` to `toDeg`. */
function getAngleDelta(fromDeg: number, toDeg: number): number {
  'worklet';
  return ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;
}

/** Returns the step at `bearingDeg` of the unrotated wheel. */
function getStepIndexAt(bearingDeg: number, stepCount: number): number {
  'worklet';
  return ((Math.round((bearingDeg * stepCount) / 360) % stepCount) + stepCount) % stepCount;
}

/** Turns the wheel with a finger, with a detent at each step. `onChange` is called once, on release. */
export function useDialGesture(
  stepCount: number,
  initialIndex: number,
  onChange: (index: number) => void,
): DialGesture {
  const { haptics } = useServices();
  const [highlightedIndex, setHighlightedIndex] = useState(initialIndex);
  const rotationDeg = useSharedValue((-360 * initialIndex) / stepCount);
  const fingerBearingDeg = useSharedValue(0);

  function passDetent(index: number): void {
    haptics.playFeedback('light');
    setHighlightedIndex(index);
  }

  function selectIndex(index: number): void {
    const targetDeg = rotationDeg.get() + getAngleDelta(rotationDeg.get(), (-360 * index) / stepCount);
    rotationDeg.set(withTiming(targetDeg, { duration: MOTION_MS.normal }));
    passDetent(index);
    onChange(index);
  }

  const pan = Gesture.Pan()
    .withTestId('dial-pan')
    .onBegin(({ x, y }) => {
      'worklet';
      fingerBearingDeg.set(measureBearing(DIAL_CENTER, { x, y }));
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      const previousIndex = getStepIndexAt(-rotationDeg.get(), stepCount);
      const bearingDeg = measureBearing(DIAL_CENTER, { x, y });
      rotationDeg.set(rotationDeg.get() + getAngleDelta(fingerBearingDeg.get(), bearingDeg));
      fingerBearingDeg.set(bearingDeg);
      const index = getStepIndexAt(-rotationDeg.get(), stepCount);
      if (index !== previousIndex) scheduleOnRN(passDetent, index);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(selectIndex, getStepIndexAt(-rotationDeg.get(), stepCount));
    });

  const tap = Gesture.Tap()
    .withTestId('dial-tap')
    .onEnd(({ x, y }) => {
      'worklet';
      if (measureDistance(DIAL_CENTER, { x, y }) < DIAL_INNER_RADIUS) return;
      scheduleOnRN(
        selectIndex,
        getStepIndexAt(measureBearing(DIAL_CENTER, { x, y }) - rotationDeg.get(), stepCount),
      );
    });

  return { gesture: Gesture.Race(pan, tap), rotationDeg, highlightedIndex, selectIndex };
}
