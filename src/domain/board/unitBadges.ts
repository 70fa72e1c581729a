import type { Side, Unit } from './types';

/** Returns the side and ordinal that identify `unit` among `units`, such as `A2`. */
export function getUnitBadge(unit: Unit, units: Unit[]): `${Side}${number}` {
  const sideUnits = units.filter((other) => other.side === unit.side);
  return `${unit.side}${sideUnits.findIndex((other) => other.id === unit.id) + 1}`;
}
