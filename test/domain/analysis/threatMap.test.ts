import { completeJob } from '@/domain/analysis/job';
import { computeThreatMap, type ThreatMap, type ThreatMapInput } from '@/domain/analysis/threatMap';
import type { Unit } from '@/domain/board/types';
import { measureDistance } from '@/domain/geometry/point';
import { buildEnemy, buildRect, buildTerrainPiece } from '@test/builders';

import { BOARD, getDrawnCount } from './reference';

const INPUT: ThreatMapInput = { board: BOARD, terrain: [], enemies: [], baseRadiusIn: 1, mode: 'now' };

/** Stands at (4, 18), so its edge distance to a base of radius 1 at (x, 18) is x - 6. */
function buildShooter(...bands: [minIn: number, maxIn: number][]): Unit {
  return buildEnemy({
    x: 4,
    moveIn: 4,
    ranges: bands.map(([minIn, maxIn]) => ({ label: '', minIn, maxIn })),
  });
}

function computeMap(overrides: Partial<ThreatMapInput>): ThreatMap {
  return completeJob(computeThreatMap({ ...INPUT, ...overrides }));
}

function getCountsAlongRow(map: ThreatMap, xValues: number[]): number[] {
  return xValues.map((x) => getDrawnCount(map, { x, y: 18 }));
}

describe('computeThreatMap', () => {
  it.each<[string, Unit[]]>([
    ['no enemies', []],
    ['a destroyed enemy', [buildEnemy({ destroyed: true })]],
    ['an enemy without range bands', [buildShooter()]],
  ])('has three empty levels with %s', (_, enemies) => {
    expect(computeMap({ enemies, mode: 'afterMove' }).levels).toEqual([[], [], []]);
  });

  it('measures range from edge to edge', () => {
    const map = computeMap({ enemies: [buildShooter([0, 12])], baseRadiusIn: 3 });

    expect(getCountsAlongRow(map, [19.9, 20.1])).toEqual([1, 0]);
  });

  it('leaves out the distances below and between the bands', () => {
    const map = computeMap({ enemies: [buildShooter([4, 8], [12, 16])] });

    expect(getCountsAlongRow(map, [9, 12, 16, 20, 23])).toEqual([0, 1, 0, 1, 0]);
  });

  it('does not fill the inside of a band that is narrower than the probe spacing', () => {
    const map = computeMap({ enemies: [{ ...buildShooter([8, 8.5]), x: 18 }] });

    expect(getCountsAlongRow(map, [18, 27.5, 28.25, 29])).toEqual([0, 0, 1, 0]);
  });

  it('counts enemies up to three', () => {
    const map = computeMap({ enemies: [4, 8, 12, 16].map((maxIn) => buildShooter([0, maxIn])) });

    expect(getCountsAlongRow(map, [8, 12, 16, 20, 24])).toEqual([3, 3, 2, 1, 0]);
  });

  it('outlines the board for a range of 102 in', () => {
    const [[ring]] = computeMap({ enemies: [buildShooter([0, 102])] }).levels;
    const corners = [0, 36].flatMap((x) => [0, 36].map((y) => ({ x, y })));

    expect(ring).toEqual(expect.arrayContaining(corners));
  });

  it('draws a range limit within 0.02 in of its circle', () => {
    const enemy = buildEnemy({ x: 18 });

    const [[ring]] = computeMap({ enemies: [enemy] }).levels;

    const errorsIn = ring.map((point) => Math.abs(measureDistance(enemy, point) - 14));
    expect(Math.max(...errorsIn)).toBeLessThan(0.02);
  });

  it('stops at a wall that is thinner than a cell', () => {
    const terrain = [buildTerrainPiece(buildRect(12.1, -5, 12.11, 41))];

    const map = computeMap({ enemies: [buildShooter([0, 102])], terrain });

    expect(getCountsAlongRow(map, [13, 13.2])).toEqual([1, 0]);
  });

  it('reaches through a gap that is narrower than the bases', () => {
    const terrain = [buildRect(12, -5, 12.5, 17.8), buildRect(12, 18.2, 12.5, 41)].map(buildTerrainPiece);

    const map = computeMap({ enemies: [buildShooter([0, 102])], terrain });

    expect([18, 26].map((y) => getDrawnCount(map, { x: 30, y }))).toEqual([1, 0]);
  });

  it('extends both ends of a band by the move', () => {
    const map = computeMap({ enemies: [{ ...buildShooter([10, 12]), x: 8 }], mode: 'afterMove' });

    expect(getCountsAlongRow(map, [15.9, 16.1, 25.9, 26.1])).toEqual([0, 1, 1, 0]);
  });

  it('reports progress that ascends to 1', () => {
    const progressValues = [...computeThreatMap({ ...INPUT, enemies: [buildShooter([0, 12])] })];

    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });
});
