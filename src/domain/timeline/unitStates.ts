import { findPilot } from '../board/lookup';
import type { BoardPosition, Snapshot, Unit, UnitState } from '../board/types';

export type UnitStates = Map<string, UnitState>;

/** One unit's recorded states, ascending by `snapshotIndex`. */
type UnitHistory = { snapshotIndex: number; state: UnitState }[];

/** Snapshot arrays are immutable, so their identity is the cache key. */
const historyCache = new WeakMap<Snapshot[], Map<string, UnitHistory>>();

function getUnitHistories(snapshots: Snapshot[]): Map<string, UnitHistory> {
  const cachedHistories = historyCache.get(snapshots);
  if (cachedHistories) return cachedHistories;

  const histories = new Map<string, UnitHistory>();
  snapshots.forEach((snapshot, snapshotIndex) => {
    for (const state of snapshot.units) {
      const history = histories.get(state.unitId) ?? [];
      history.push({ snapshotIndex, state });
      histories.set(state.unitId, history);
    }
  });
  historyCache.set(snapshots, histories);
  return histories;
}

/** Returns the number of entries in `history` at or before `snapshotIndex`, by binary search. */
function countEntriesThrough(history: UnitHistory, snapshotIndex: number): number {
  let low = 0;
  let high = history.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (history[middle].snapshotIndex <= snapshotIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the state of every unit that exists at `snapshotIndex`, by unit id. Index -1 has no units. */
export function getUnitStatesAt(snapshots: Snapshot[], snapshotIndex: number): UnitStates {
  const states: UnitStates = new Map();
  for (const [unitId, history] of getUnitHistories(snapshots)) {
    const entryCount = countEntriesThrough(history, snapshotIndex);
    if (entryCount === 0) continue;
    const entry = history[entryCount - 1];
    const hasStaleWaypoints = entry.snapshotIndex < snapshotIndex && entry.state.waypoints !== undefined;
    states.set(unitId, hasStaleWaypoints ? { ...entry.state, waypoints: undefined } : entry.state);
  }
  return states;
}

export function getLastUnitStates(snapshots: Snapshot[]): UnitStates {
  return getUnitStatesAt(snapshots, snapshots.length - 1);
}

/** Returns what a snapshot would record for `unit` in `position`. */
export function captureUnitState(position: BoardPosition, unit: Unit): UnitState {
  return {
    unitId: unit.id,
    x: unit.x,
    y: unit.y,
    facingDeg: unit.facingDeg,
    destroyed: unit.destroyed,
    dialIndex: findPilot(position, unit)?.currentDialIndex ?? null,
    waypoints: unit.waypoints,
  };
}

/** Returns `unit` itself when it has no waypoints, so that it still equals its previous value. */
export function clearWaypoints(unit: Unit): Unit {
  return unit.waypoints ? { ...unit, waypoints: undefined } : unit;
}

/** Returns whether a snapshot must list `state`: the unit is new, changed or has waypoints. */
export function hasStateChanged(state: UnitState, previousState: UnitState | undefined): boolean {
  return (
    previousState === undefined ||
    Boolean(state.waypoints?.length) ||
    state.x !== previousState.x ||
    state.y !== previousState.y ||
    state.facingDeg !== previousState.facingDeg ||
    state.destroyed !== previousState.destroyed ||
    state.dialIndex !== previousState.dialIndex
  );
}
