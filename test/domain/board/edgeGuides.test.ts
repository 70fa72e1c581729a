import { getEdgeGuides, getLayoutGuides } from '@/domain/board/edgeGuides';
import { getOutline } from '@/domain/geometry/outline';
import {
  buildCircle,
  buildDocument,
  buildMarker,
  buildPolygon,
  buildRect,
  buildTerrainPiece,
} from '@test/builders';

const BOARD = { widthIn: 36, heightIn: 48 };

describe('getEdgeGuides', () => {
  it('runs from the two nearest table edges to the sides of a rect', () => {
    expect(getEdgeGuides(getOutline(buildRect(4, 40, 10, 42)), BOARD)).toEqual([
      { start: { x: 0, y: 41 }, end: { x: 4, y: 41 }, distanceIn: 4 },
      { start: { x: 7, y: 48 }, end: { x: 7, y: 42 }, distanceIn: 6 },
    ]);
  });

  it('measures to the centre of a circle', () => {
    expect(getEdgeGuides(getOutline(buildCircle(30, 9, 2)), BOARD)).toMatchObject([
      { distanceIn: 6 },
      { distanceIn: 9 },
    ]);
  });

  it('omits an edge that the shape touches or overhangs', () => {
    expect(getEdgeGuides(getOutline(buildRect(0, -2, 6, 4)), BOARD)).toEqual([]);
  });
});

describe('getLayoutGuides', () => {
  it('does not measure a vertex on the curve of a zone', () => {
    const geometry = buildPolygon([0, 31], [18, 30], [36, 31], [36, 36], [0, 36]);
    const document = buildDocument({ markers: [buildMarker({ type: 'deployA', geometry })] });

    expect(getLayoutGuides(document).map(({ distanceIn }) => distanceIn)).toEqual([5, 5]);
  });

  it('measures the depth of an edge zone at both of its inner corners', () => {
    const document = buildDocument({
      markers: [buildMarker({ type: 'deployA', geometry: buildRect(0, 31, 36, 36) })],
    });

    expect(getLayoutGuides(document).map(({ distanceIn }) => distanceIn)).toEqual([5, 5]);
  });

  it('measures every piece and marker', () => {
    const document = buildDocument({ terrain: [buildTerrainPiece()], markers: [buildMarker()] });

    expect(getLayoutGuides(document).map(({ distanceIn }) => distanceIn)).toEqual([17, 12, 18, 18]);
  });
});
