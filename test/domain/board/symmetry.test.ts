import { addShapes } from '@/domain/board/addShapes';
import { getShapes } from '@/domain/board/shapes';
import { getSymmetricCopies, type Symmetry } from '@/domain/board/symmetry';
import type { BoardDocument } from '@/domain/board/types';
import { getOutline, type Geometry } from '@/domain/geometry/outline';
import {
  buildCircle,
  buildDocument,
  buildMarker,
  buildPolygon,
  buildRect,
  buildTerrainPiece,
  EDIT_CONTEXT,
} from '@test/builders';

import { getVertices } from '../geometry/getVertices';

const ROTATED_RECT = { ...buildRect(2.125, 3.001, 9.377, 4.5), rotationDeg: 25 };
const ROTATED_POLYGON = { ...buildPolygon([3, 9], [9.333, 9], [4.5, 10.25], [3, 14]), rotationDeg: 310 };

function copyAllShapes(document: BoardDocument, symmetry: Symmetry) {
  return addShapes(document, getSymmetricCopies(document, getShapes(document), symmetry), EDIT_CONTEXT);
}

/** Returns a 48×36 board, whose centre is (24, 18). */
function buildWideBoard(...geometries: Geometry[]) {
  const terrain = geometries.map((geometry, index) =>
    buildTerrainPiece({ id: `piece-${index}`, ...geometry }),
  );
  return buildDocument({ widthIn: 48, terrain });
}

function buildZoneBoard(geometry: Geometry) {
  return buildDocument({ markers: [buildMarker({ type: 'deployA', geometry })] });
}

describe.each<[Symmetry, (vertex: number[]) => number[]]>([
  ['rotate', ([x, y]) => [48 - x, 36 - y]],
  ['mirrorLeftRight', ([x, y]) => [48 - x, y]],
  ['mirrorTopBottom', ([x, y]) => [x, 36 - y]],
])('the %s symmetry', (symmetry, mapVertex) => {
  it.each([ROTATED_RECT, ROTATED_POLYGON])('copies a rotated $shape to within 0.001 in', (geometry) => {
    const expectedVertices = getVertices(geometry).map((vertex) =>
      mapVertex(vertex).map((value) => expect.closeTo(value, 3)),
    );

    const { terrain } = copyAllShapes(buildWideBoard(geometry), symmetry);

    expect(getVertices(terrain[1])).toEqual(expect.arrayContaining(expectedVertices));
  });

  it('copies a circle', () => {
    const [x, y] = mapVertex([7.125, 9]);

    const { terrain } = copyAllShapes(buildWideBoard(buildCircle(7.125, 9, 2.25)), symmetry);

    expect(getOutline(terrain[1])).toEqual({ kind: 'circle', center: { x, y }, radiusIn: 2.25 });
  });

  it('doubles nothing at the centre', () => {
    const document = buildWideBoard(
      buildCircle(24, 18, 2),
      { ...buildRect(19, 17, 29, 19), rotationDeg: 30 },
      buildPolygon([20, 20], [28, 20], [23, 16]),
    );

    expect(copyAllShapes(document, symmetry)).toEqual(document);
  });

  it('doubles nothing when run twice', () => {
    const once = copyAllShapes(
      buildWideBoard(ROTATED_RECT, ROTATED_POLYGON, buildCircle(7, 30, 2)),
      symmetry,
    );

    expect(copyAllShapes(once, symmetry).terrain).toHaveLength(6);
  });
});

describe('getSymmetricCopies', () => {
  it('keeps the height class and the sight toggle', () => {
    const piece = buildTerrainPiece({ ...ROTATED_RECT, heightClass: 'medium', blocksLos: false });

    const { terrain } = copyAllShapes(buildDocument({ terrain: [piece] }), 'rotate');

    expect(terrain[1]).toMatchObject({ heightClass: 'medium', blocksLos: false });
  });

  it('turns zone A into zone B', () => {
    const { markers } = copyAllShapes(buildZoneBoard(buildRect(0, 30, 36, 36)), 'rotate');

    expect(markers[1]).toMatchObject({ type: 'deployB', geometry: buildRect(0, 0, 36, 6) });
  });

  it('completes a diagonal half-board zone', () => {
    const { markers } = copyAllShapes(buildZoneBoard(buildPolygon([0, 0], [36, 36], [0, 36])), 'rotate');

    expect(markers[1]).toMatchObject({ type: 'deployB', geometry: buildPolygon([36, 36], [0, 0], [36, 0]) });
  });

  it('doubles no zone when run twice', () => {
    const once = copyAllShapes(buildZoneBoard(buildRect(0, 30, 36, 36)), 'rotate');

    expect(copyAllShapes(once, 'rotate').markers).toHaveLength(2);
  });

  it('does not put zone B on top of zone A', () => {
    expect(copyAllShapes(buildZoneBoard(buildRect(0, 30, 36, 36)), 'mirrorLeftRight').markers).toHaveLength(
      1,
    );
  });
});
