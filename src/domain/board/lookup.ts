import type { BoardPosition, DialStep, Pilot, Unit } from './types';

interface Identified {
  id: string;
}

export function findById<Item extends Identified>(items: Item[], id: string | null): Item | undefined {
  return items.find((item) => item.id === id);
}

/** Like `findById`, for an `id` that the caller knows to be present. */
export function getById<Item extends Identified>(items: Item[], id: string): Item {
  const item = findById(items, id);
  if (!item) throw new Error(`No item has id "${id}"`);
  return item;
}

export function updateById<Item extends Identified>(
  items: Item[],
  id: string,
  changes: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...changes } : item));
}

export function removeById<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function findPilot(position: BoardPosition, unit: Unit): Pilot | undefined {
  return findById(position.pilots, unit.pilotId);
}

export function getCurrentDialStep(pilot: Pilot): DialStep {
  return pilot.dialSteps[pilot.currentDialIndex];
}

/** Returns the units of the other side that are not destroyed. */
export function getEnemies(unit: Unit, units: Unit[]): Unit[] {
  return units.filter((other) => other.side !== unit.side && !other.destroyed);
}
