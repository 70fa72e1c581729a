import { findDraggableShapeAt, findNextShapeAt, findUnitAt } from '@/domain/board/hitTest';
import { getShapes } from '@/domain/board/shapes';
import { buildEnemy, buildMarker, buildRect, buildTerrainPiece, buildUnit } from '@test/builders';

const CENTER = { x: 18, y: 18 };
const STACKED_SHAPES = getShapes({
  terrain: [buildTerrainPiece()],
  markers: [buildMarker({ id: 'zone', type: 'deployA', geometry: buildRect(0, 0, 36, 36) }), buildMarker()],
});

describe('findUnitAt', () => {
  it.each([
    [7.9, 'lancer'],
    [8.1, undefined],
  ])('grows a small base to the touch radius: x = %p hits %p', (x, expectedId) => {
    expect(findUnitAt([buildUnit({ baseRadiusIn: 0.25 })], { x, y: 18 }, 2, null)?.id).toBe(expectedId);
  });

  it('returns the nearest unit', () => {
    expect(findUnitAt([buildUnit(), buildEnemy({ x: 8 })], { x: 7.2, y: 18 }, 2, 'lancer')?.id).toBe(
      'bulwark',
    );
  });

  it('returns the preferred of two stacked units', () => {
    expect(findUnitAt([buildUnit(CENTER), buildEnemy(CENTER)], CENTER, 2, 'bulwark')?.id).toBe('bulwark');
  });
});

describe('findNextShapeAt', () => {
  it.each([
    [null, 'marker'],
    ['marker', 'wall'],
    ['wall', 'zone'],
    ['zone', 'marker'],
  ])('cycles from %p to %p', (selectedId, expectedId) => {
    expect(findNextShapeAt(STACKED_SHAPES, CENTER, 0, selectedId)?.id).toBe(expectedId);
  });

  it('grows a thin piece to the touch size', () => {
    expect(findNextShapeAt(STACKED_SHAPES, { x: 19.9, y: 13 }, 2, null)?.id).toBe('wall');
  });
});

describe('findDraggableShapeAt', () => {
  it('skips an unselected zone, so that a pan can cross it', () => {
    expect(findDraggableShapeAt(STACKED_SHAPES, { x: 3, y: 3 }, 0, null)).toBeUndefined();
  });

  it('prefers the selected shape of a stack', () => {
    expect(findDraggableShapeAt(STACKED_SHAPES, CENTER, 0, 'zone')?.id).toBe('zone');
  });
});
