import { findPilot, getCurrentDialStep } from '../board/lookup';
import type { BoardPosition, DialStep, Pilot, Unit } from '../board/types';

interface TimingEntry {
  unit: Unit;
  pilot: Pilot;
  dialStep: DialStep;
}

/** Returns the piloted mechs that are not destroyed, by chosen dial value, lowest first. */
export function getTimingOrder(position: BoardPosition): TimingEntry[] {
  return position.units
    .flatMap((unit) => {
      const pilot = findPilot(position, unit);
      return pilot && !unit.destroyed ? [{ unit, pilot, dialStep: getCurrentDialStep(pilot) }] : [];
    })
    .sort((first, second) => first.dialStep.value - second.dialStep.value);
}
