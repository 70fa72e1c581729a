import {
  deleteShape,
  findGeometryError,
  setShapeGeometry,
  setTerrainDestroyed,
} from '@/domain/board/shapeEdits';
import { endStep } from '@/domain/timeline/recordStep';
import { buildDocument, buildMarker, buildPolygon, buildRect } from '@test/builders';

import { applyPlayEdits, buildSkirmish } from '../editSequences';

const CROSSED_POLYGON = buildPolygon([0, 0], [4, 4], [4, 0], [0, 4]);

describe('findGeometryError', () => {
  it.each([
    ['a triangle', buildPolygon([0, 0], [4, 0], [0, 4])],
    ['a concave polygon', buildPolygon([0, 0], [4, 0], [1, 1], [0, 4])],
    ['a vertex in a straight edge', buildPolygon([0, 0], [2, 0], [4, 0], [0, 4])],
    ['the largest overhang', buildRect(-72, -72, 144, 144)],
  ])('accepts %s', (_, geometry) => {
    expect(findGeometryError(geometry)).toBeNull();
  });

  it.each([
    ['crossing edges', 'selfIntersecting', CROSSED_POLYGON],
    ['a vertex on another edge', 'selfIntersecting', buildPolygon([0, 0], [4, 0], [4, 4], [2, 0], [0, 4])],
    ['a repeated vertex', 'selfIntersecting', buildPolygon([0, 0], [4, 0], [4, 0], [0, 4])],
    ['a collinear triangle', 'selfIntersecting', buildPolygon([0, 0], [2, 2], [4, 4])],
    ['two vertices', 'vertexCount', buildPolygon([0, 0], [4, 0])],
    ['a point past 144 in', 'outOfRange', buildRect(0, 0, 144.001, 1)],
  ])('rejects %s as %s', (_, expected, geometry) => {
    expect(findGeometryError(geometry)).toBe(expected);
  });
});

describe('setShapeGeometry', () => {
  it('stores 3 decimals, the top-left corner first and a normalized angle', () => {
    const document = buildDocument({ markers: [buildMarker()] });

    const { markers } = setShapeGeometry(document, 'marker', {
      ...buildRect(9, 1, 10 / 3, 5),
      rotationDeg: -90,
    });

    expect(markers[0].geometry).toEqual({ ...buildRect(3.333, 1, 9, 5), rotationDeg: 270 });
  });

  it('refuses a self-intersecting polygon', () => {
    const document = buildSkirmish();

    expect(setShapeGeometry(document, 'wall', CROSSED_POLYGON)).toBe(document);
  });
});

describe('deleteShape', () => {
  it('removes a destroyed piece from the history', () => {
    const document = applyPlayEdits(
      buildSkirmish(),
      (current) => setTerrainDestroyed(current, 'wall', true),
      endStep,
    );

    expect(deleteShape(document, 'wall').snapshots[1].destroyedTerrainIds).toEqual([]);
  });
});
