import * as fc from 'fast-check';

import type { ThreatMap, ThreatMapInput } from '@/domain/analysis/threatMap';
import type { Base, Unit } from '@/domain/board/types';
import { isPointInPolygon, measureDistanceToOutline } from '@/domain/geometry/outline';
import { offsetByBearing, type Point } from '@/domain/geometry/point';
import type { BlockerIndex } from '@/domain/rules/blockerIndex';
import { checkLineOfSight } from '@/domain/rules/lineOfSight';
import { getMatchingBands } from '@/domain/rules/range';
import { buildCircle, buildEnemy, buildPolygon, buildRect, buildTerrainPiece } from '@test/builders';

const BOARD_SIDE_IN = 36;
const DENSE_SPACING_IN = 0.4;

export const BOARD = { widthIn: BOARD_SIDE_IN, heightIn: BOARD_SIDE_IN };

/** Uniform in thousandths. `fc.double` favours values near 0. */
function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const coordinate = createNumberArbitrary(2, BOARD_SIDE_IN - 2);
const baseRadius = createNumberArbitrary(0.25, 2);

const terrainPiece = fc
  .tuple(coordinate, coordinate, createNumberArbitrary(2, 8), fc.nat(359), fc.nat(3))
  .map(([x, y, sizeIn, rotationDeg, shapeIndex]) => {
    const block = buildRect(x, y, x + sizeIn, y + 4);
    const thinWall = buildRect(x, y, x + 2 * sizeIn, y + 0.05);
    const concave = buildPolygon([x, y], [x + sizeIn, y], [x + 0.9, y + 0.9], [x, y + sizeIn]);
    const geometry = [block, thinWall, concave, buildCircle(x, y, sizeIn / 2)][shapeIndex];
    return buildTerrainPiece({ ...geometry, rotationDeg });
  });

const rangeBand = fc
  .tuple(fc.constantFrom(0, 0, 3, 8), fc.constantFrom(10, 12, 18, 102))
  .map(([minIn, maxIn]) => ({ label: '', minIn, maxIn }));

const enemy = fc
  .record({
    x: coordinate,
    y: coordinate,
    baseRadiusIn: baseRadius,
    moveIn: fc.constantFrom(0, 3, 5),
    ranges: fc.array(rangeBand, { minLength: 1, maxLength: 2 }),
  })
  .map(buildEnemy);

export function generateScene(seed: number): Omit<ThreatMapInput, 'mode'> {
  const scene = fc.record({
    board: fc.constant(BOARD),
    terrain: fc.array(terrainPiece, { minLength: 8, maxLength: 8 }),
    enemies: fc.array(enemy, { minLength: 4, maxLength: 4 }),
    baseRadiusIn: baseRadius,
  });
  return fc.sample(scene, { seed, numRuns: 1, unbiased: true })[0];
}

export function generateTargets(count: number, baseRadiusIn: number): Base[] {
  const boardCoordinate = createNumberArbitrary(0.125, BOARD_SIDE_IN - 0.125);
  return fc
    .sample(fc.tuple(boardCoordinate, boardCoordinate), { seed: 0, numRuns: count, unbiased: true })
    .map(([x, y]) => ({ x, y, baseRadiusIn }));
}

/** Returns the number of levels of `map` whose even-odd fill covers `point`. */
export function getDrawnCount(map: ThreatMap, point: Point): number {
  return map.levels.filter((rings) => rings.filter((ring) => isPointInPolygon(point, ring)).length % 2 === 1)
    .length;
}

/** The verdict of the range check and the line-of-sight tool. */
export function isThreat(source: Unit, target: Base, blockerIndex: BlockerIndex): boolean {
  return (
    getMatchingBands(source, target).length > 0 &&
    checkLineOfSight(source, target, blockerIndex).status !== 'blocked'
  );
}

/** Returns `unit` where it stands and at every allowed end of its move on a dense polar grid. */
export function getDensePositions(unit: Unit, blockerIndex: BlockerIndex): Unit[] {
  const positions = [unit];
  for (let radiusIn = unit.moveIn; radiusIn > 0; radiusIn -= DENSE_SPACING_IN) {
    const count = Math.ceil((2 * Math.PI * radiusIn) / DENSE_SPACING_IN);
    for (let index = 0; index < count; index += 1) {
      const { x, y } = offsetByBearing(unit, (360 * index) / count, radiusIn);
      const terrainGapsIn = blockerIndex.map(({ outline }) => measureDistanceToOutline({ x, y }, outline));
      const clearanceIn = Math.min(x, y, BOARD_SIDE_IN - x, BOARD_SIDE_IN - y, ...terrainGapsIn);
      if (clearanceIn >= unit.baseRadiusIn) positions.push({ ...unit, x, y });
    }
  }
  return positions;
}
