import { addShape, addShapes, copyLayout, duplicateShape, type NewShape } from '@/domain/board/addShapes';
import { createDefaultGeometry } from '@/domain/board/defaultShapes';
import { getShapes } from '@/domain/board/shapes';
import { getPivot } from '@/domain/geometry/outline';
import { buildDocument, buildMarker, buildRect, buildTerrainPiece, EDIT_CONTEXT } from '@test/builders';

const WALL: NewShape = { role: 'terrain', geometry: buildRect(1, 1, 5, 2), label: 'Wall 1' };

describe('addShape', () => {
  it('adds tall, blocking terrain by default', () => {
    expect(addShape(buildDocument(), WALL, EDIT_CONTEXT).terrain).toMatchObject([
      { heightClass: 'tall', blocksLos: true },
    ]);
  });

  it.each([
    [60, 'terrain'],
    [30, 'objective'],
  ] as const)('stops at %i %s shapes', (maxCount, role) => {
    const full = addShapes(buildDocument(), Array(maxCount).fill({ ...WALL, role }), EDIT_CONTEXT);

    const result = addShape(full, { ...WALL, role }, EDIT_CONTEXT);

    expect(getShapes(result)).toHaveLength(maxCount);
  });
});

describe('addShapes', () => {
  it('numbers repeated labels', () => {
    const { terrain } = addShapes(buildDocument(), [WALL, WALL], EDIT_CONTEXT);

    expect(terrain.map(({ label }) => label)).toEqual(['Wall 1', 'Wall 2']);
  });

  it('adds no shape when they do not all fit', () => {
    expect(addShapes(buildDocument(), Array(61).fill(WALL), EDIT_CONTEXT).terrain).toEqual([]);
  });
});

describe('duplicateShape', () => {
  it('offsets the copy toward the centre', () => {
    const document = buildDocument({ terrain: [buildTerrainPiece(buildRect(30, 0, 36, 2))] });

    expect(duplicateShape(document, 'wall', EDIT_CONTEXT).terrain[1]).toMatchObject(buildRect(27, 3, 33, 5));
  });
});

describe('copyLayout', () => {
  it('restores destroyed pieces', () => {
    const layout = { terrain: [buildTerrainPiece({ destroyed: true })], markers: [] };

    expect(copyLayout(buildDocument(), layout, EDIT_CONTEXT).terrain).toEqual([
      buildTerrainPiece({ id: expect.any(String) }),
    ]);
  });
});

describe('createDefaultGeometry', () => {
  const center = { x: 18, y: 18 };

  it('centres a shape on the nearest whole inch', () => {
    expect(getPivot(createDefaultGeometry(buildDocument(), 'terrain', 'rect', { x: 18.2, y: 17.7 }))).toEqual(
      center,
    );
  });

  it('avoids the centre of another shape', () => {
    const document = buildDocument({ markers: [buildMarker()] });

    expect(getPivot(createDefaultGeometry(document, 'objective', 'circle', center))).not.toEqual(center);
  });

  it.each([
    ['deployA', buildRect(0, 30, 36, 36)],
    ['deployB', buildRect(0, 0, 36, 6)],
  ] as const)('puts %s along its table edge', (role, expected) => {
    expect(createDefaultGeometry(buildDocument(), role, 'rect', center)).toEqual(expected);
  });
});
