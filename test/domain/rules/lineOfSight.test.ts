import type { Base, TerrainPiece } from '@/domain/board/types';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { checkLineOfSight, hasLineOfSight, type OccluderCache } from '@/domain/rules/lineOfSight';
import { buildCircle, buildPolygon, buildRect, buildTerrainPiece } from '@test/builders';

// The five segments run along y = 9, 9.5, 10, 10.5 and 11.
const SOURCE: Base = { x: 0, y: 10, baseRadiusIn: 1 };
const TARGET: Base = { x: 20, y: 10, baseRadiusIn: 1 };
const WALL = buildRect(9, 5, 11, 15);

function checkSightThrough(...pieces: Partial<TerrainPiece>[]) {
  return checkLineOfSight(SOURCE, TARGET, buildBlockerIndex(pieces.map(buildTerrainPiece)));
}

describe('checkLineOfSight', () => {
  it('is clear without terrain', () => {
    expect(checkSightThrough()).toMatchObject({ status: 'clear', blockedSegmentCount: 0, blockerIds: [] });
  });

  it('is blocked when all five segments are blocked', () => {
    expect(checkSightThrough(WALL)).toMatchObject({ status: 'blocked', blockedSegmentCount: 5 });
  });

  it('is partial when only some segments are blocked', () => {
    expect(checkSightThrough(buildRect(9, 5, 11, 9.7)).status).toBe('partial');
  });

  it('marks the blocked segments', () => {
    const { segments } = checkSightThrough(buildRect(9, 5, 11, 9.7));

    expect(segments.map((segment) => segment.isBlocked)).toEqual([true, true, false, false, false]);
  });

  it('scales the segment offsets by the radius of each base', () => {
    const { segments } = checkLineOfSight(SOURCE, { ...TARGET, baseRadiusIn: 2 }, []);

    expect(segments.map(({ start }) => start.y)).toEqual([9, 9.5, 10, 10.5, 11]);
    expect(segments.map(({ end }) => end.y)).toEqual([8, 9, 10, 11, 12]);
  });

  it('runs the centre segment from edge to edge', () => {
    expect(checkSightThrough().segments[2]).toMatchObject({ start: { x: 1 }, end: { x: 19 } });
  });

  it.each<[string, number, Partial<TerrainPiece>]>([
    ['an edge along a tangent', 1, buildRect(9, 5, 11, 9)],
    ['a corner on a tangent', 1, buildPolygon([10, 9], [8, 5], [12, 5])],
    ['a circle that touches a tangent', 1, buildCircle(10, 7, 2)],
    ['a circle 0.001 in from a tangent', 0, buildCircle(10, 7, 1.999)],
    ['a piece that contains both bases', 5, buildRect(-5, 0, 25, 20)],
    ['a piece behind the target', 0, buildRect(20.1, 5, 22, 15)],
    ['a wall rotated across the line', 5, { ...buildRect(5, 7, 15, 8), rotationDeg: 90 }],
    ['a concave piece around the target', 0, buildPolygon([15, 5], [30, 10], [15, 15], [25, 10])],
    ['low terrain', 0, { ...WALL, heightClass: 'low' }],
    ['destroyed terrain', 0, { ...WALL, destroyed: true }],
    ['terrain with blocksLos off', 0, { ...WALL, blocksLos: false }],
  ])('counts %s as blocking %i segments', (_, expectedCount, piece) => {
    expect(checkSightThrough(piece).blockedSegmentCount).toBe(expectedCount);
  });

  it('leaks nothing through the seam of two pieces', () => {
    expect(checkSightThrough(buildRect(9, 5, 11, 10), buildRect(9, 10, 11, 15)).status).toBe('blocked');
  });

  it('names every blocking piece in terrain order', () => {
    const { blockerIds } = checkSightThrough(
      { id: 'far', ...buildRect(14, 5, 15, 15) },
      { id: 'aside', ...buildRect(9, 0, 11, 2) },
      { id: 'near', ...buildRect(4, 5, 5, 15) },
    );

    expect(blockerIds).toEqual(['far', 'near']);
  });

  it('is clear between touching bases inside terrain', () => {
    const blockerIndex = buildBlockerIndex([buildTerrainPiece(buildRect(-5, 0, 25, 20))]);

    const result = checkLineOfSight(SOURCE, { ...TARGET, x: 2 }, blockerIndex);

    expect(result).toEqual({ status: 'clear', blockedSegmentCount: 0, blockerIds: [], segments: [] });
  });
});

describe('hasLineOfSight', () => {
  it('accepts partial sight', () => {
    const blockerIndex = buildBlockerIndex([buildTerrainPiece(buildRect(9, 5, 11, 10.7))]);

    expect(hasLineOfSight(SOURCE, TARGET, blockerIndex)).toBe(true);
  });

  it('ignores a cached occluder that lies behind the target', () => {
    const blockerIndex = buildBlockerIndex([buildTerrainPiece(WALL)]);
    const occluderCache: OccluderCache = [];
    hasLineOfSight(SOURCE, TARGET, blockerIndex, occluderCache);

    expect(hasLineOfSight(SOURCE, { ...TARGET, x: 6 }, blockerIndex, occluderCache)).toBe(true);
  });
});
